from demitasse.sync.settings import SyncSettings, get_sync_settings
from tests.fixtures.api import create_auth_headers
from tests.sync.sync_client import SyncClient, create_record


def override_sync_settings(app, **values):
    app.dependency_overrides[get_sync_settings] = lambda: SyncSettings(**values)


async def test_write_over_the_quota_is_rejected(app, sync_client, receipt):
    override_sync_settings(app, sync_quota_bytes=4096)

    response = await sync_client.replace_project(receipt, [create_record("main", bytes(4096))])

    assert (response.status_code, response.json()["code"]) == (413, "quota_exceeded")


async def test_write_over_the_quota_changes_nothing(app, sync_client, receipt):
    override_sync_settings(app, sync_quota_bytes=4096)
    expected_changes = await sync_client.read_changes()

    await sync_client.replace_project(receipt, [create_record("main", bytes(4096))], ["util"])

    assert await sync_client.read_changes() == expected_changes


async def test_deletion_is_accepted_over_the_quota(app, sync_client, receipt):
    override_sync_settings(app, sync_quota_bytes=1)

    assert (await sync_client.replace_project(receipt, deleted_ids=["util"])).status_code == 200


async def test_requests_are_rate_limited(app, client, sync_client):
    override_sync_settings(app, sync_requests_per_minute_per_install=1)
    await sync_client.read_changes()

    assert (await client.get(f"/sync/{sync_client.key}")).status_code == 429


async def test_address_is_rate_limited_across_installs(app, client, sync_client):
    override_sync_settings(app, sync_requests_per_minute_per_address=1)
    await sync_client.read_changes()

    headers = create_auth_headers()
    assert (await client.get(f"/sync/{sync_client.key}", headers=headers)).status_code == 429


async def test_new_keys_are_rate_limited(app, client):
    override_sync_settings(app, sync_new_keys_per_day_per_address=1)
    await SyncClient(client).write_project("lab")

    assert (await SyncClient(client).write_project("lab")).status_code == 429
