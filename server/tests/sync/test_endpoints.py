import asyncio
import logging
import secrets
from base64 import b64decode, b64encode
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from demitasse.installs.identity import hash_secret
from demitasse.logs import JsonFormatter
from demitasse.sync.models import SyncGroup, SyncRecord
from demitasse.sync.service import MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT
from demitasse.sync.settings import SyncSettings, get_sync_settings
from tests.fixtures.api import create_auth_headers


def create_record(record_id, ciphertext=b"ciphertext"):
    return {
        "id": record_id,
        "updatedAt": "2026-01-01T00:00:00Z",
        "ciphertext": b64encode(ciphertext).decode(),
    }


def get_ids(records):
    return [record["id"] for record in records]


def override_settings(app, **values):
    app.dependency_overrides[get_sync_settings] = lambda: SyncSettings(**values)


class SyncClient:
    def __init__(self, client):
        self.client = client
        self.key = secrets.token_hex(32)

    async def read(self, **query):
        response = await self.client.get(f"/sync/{self.key}", params=query)
        return response.raise_for_status().json()

    async def write(self, project_id, files=(), *, epoch=None, base_revision=0, deleted_ids=()):
        body = {
            "epoch": epoch,
            "baseRevision": base_revision,
            "project": create_record(project_id),
            "files": list(files),
            "deletedFileIds": list(deleted_ids),
        }
        return await self.client.put(f"/sync/{self.key}/files", json=body)

    async def replace_project(self, receipt, files=(), deleted_ids=()):
        return await self.write(
            "lab",
            files,
            epoch=receipt["epoch"],
            base_revision=receipt["revision"],
            deleted_ids=deleted_ids,
        )


@pytest.fixture
def sync(client):
    return SyncClient(client)


@pytest.fixture
async def receipt(sync):
    """The response to storing the project "lab" with the files "main" and "util"."""
    response = await sync.write("lab", [create_record("main"), create_record("util")])
    return response.raise_for_status().json()


async def test_unknown_key_has_no_epoch_and_no_records(sync):
    assert await sync.read() == {
        "epoch": None,
        "revision": 0,
        "hasMore": False,
        "projects": [],
        "files": [],
    }


async def test_ciphertext_round_trips(sync):
    await sync.write("lab", [create_record("main", bytes(range(256)))])

    [file] = (await sync.read())["files"]
    assert b64decode(file["ciphertext"]) == bytes(range(256))


@pytest.mark.usefixtures("receipt")
async def test_keys_do_not_share_records(client):
    assert (await SyncClient(client).read())["projects"] == []


async def test_since_returns_only_later_changes(sync, receipt):
    await sync.replace_project(receipt, [create_record("util")])

    changes = await sync.read(since=receipt["revision"], epoch=receipt["epoch"])
    assert (get_ids(changes["projects"]), get_ids(changes["files"])) == (["lab"], ["util"])


async def test_deleted_file_is_removed(sync, receipt):
    await sync.replace_project(receipt, deleted_ids=["util"])

    assert get_ids((await sync.read())["files"]) == ["main"]


async def test_receipt_names_the_revision_before_the_write(sync, receipt):
    response = await sync.write("other", epoch=receipt["epoch"])

    assert response.json()["previousRevision"] == receipt["revision"]


async def test_stale_base_revision_is_refused(sync, receipt):
    await sync.replace_project(receipt)

    response = await sync.replace_project(receipt)

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


async def test_one_of_several_concurrent_writes_to_a_project_succeeds(sync, receipt):
    responses = await asyncio.gather(*(sync.replace_project(receipt) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_one_of_several_concurrent_first_writes_creates_the_key(sync):
    responses = await asyncio.gather(*(sync.write(f"project-{index}") for index in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_reader_skips_no_concurrent_write(sync, receipt):
    project_ids = {f"project-{index}" for index in range(30)}
    writes = asyncio.gather(
        *(sync.write(project_id, epoch=receipt["epoch"]) for project_id in project_ids)
    )

    received_ids = set()
    since = receipt["revision"]
    is_last_read = False
    while not is_last_read:
        is_last_read = writes.done()
        changes = await sync.read(since=since, epoch=receipt["epoch"])
        received_ids.update(get_ids(changes["projects"]))
        since = changes["revision"]

    assert received_ids == project_ids


async def test_pages_are_limited_by_record_count(sync):
    await sync.write("lab", [create_record(f"f{index}") for index in range(MAX_PAGE_RECORD_COUNT)])

    first_page = await sync.read()
    last_page = await sync.read(since=first_page["revision"], epoch=first_page["epoch"])

    assert (len(first_page["files"]), first_page["hasMore"]) == (MAX_PAGE_RECORD_COUNT, True)
    assert (get_ids(last_page["projects"]), last_page["hasMore"]) == (["lab"], False)


async def test_pages_are_limited_by_size(sync):
    await sync.write("lab", [create_record("large", bytes(MAX_PAGE_BYTES)), create_record("next")])

    page = await sync.read()

    assert (get_ids(page["files"]), page["hasMore"]) == (["large"], True)


async def test_write_over_the_quota_is_refused(app, sync, receipt):
    override_settings(app, sync_quota_bytes=4096)

    response = await sync.replace_project(receipt, [create_record("main", bytes(4096))])

    assert (response.status_code, response.json()["code"]) == (413, "quota_exceeded")


async def test_write_over_the_quota_changes_nothing(app, sync, receipt):
    override_settings(app, sync_quota_bytes=4096)
    expected_changes = await sync.read()

    await sync.replace_project(receipt, [create_record("main", bytes(4096))], ["util"])

    assert await sync.read() == expected_changes


async def test_deletion_is_accepted_over_the_quota(app, sync, receipt):
    override_settings(app, sync_quota_bytes=1)

    assert (await sync.replace_project(receipt, deleted_ids=["util"])).status_code == 200


async def test_stale_epoch_reads_from_the_start(sync, receipt):
    changes = await sync.read(since=receipt["revision"], epoch=str(uuid4()))

    assert (changes["epoch"], get_ids(changes["projects"])) == (receipt["epoch"], ["lab"])


async def test_stale_epoch_cannot_write(sync, receipt):
    assert (await sync.replace_project({**receipt, "epoch": str(uuid4())})).status_code == 409


async def test_client_ahead_of_the_database_starts_a_new_epoch(sync, receipt):
    changes = await sync.read(since=receipt["revision"] + 1, epoch=receipt["epoch"])

    assert changes["epoch"] != receipt["epoch"]
    assert await sync.read() == changes


async def test_documented_restore_statement_starts_a_new_epoch(sync, receipt, session):
    await session.execute(update(SyncGroup).values(epoch=func.gen_random_uuid()))
    await session.commit()

    changes = await sync.read(since=receipt["revision"], epoch=receipt["epoch"])
    assert get_ids(changes["projects"]) == ["lab"]


@pytest.mark.usefixtures("receipt")
async def test_deleting_the_copy_removes_every_row(client, sync, session):
    await client.delete(f"/sync/{sync.key}")

    assert (await session.scalars(select(SyncGroup))).all() == []
    assert (await session.scalars(select(SyncRecord))).all() == []


async def test_write_from_before_a_deletion_does_not_recreate_the_copy(client, sync, receipt):
    await client.delete(f"/sync/{sync.key}")

    assert (await sync.write("other", epoch=receipt["epoch"])).status_code == 409


async def test_recreated_copy_has_a_new_epoch(client, sync, receipt):
    await client.delete(f"/sync/{sync.key}")

    assert (await sync.write("lab")).json()["epoch"] != receipt["epoch"]


@pytest.mark.usefixtures("receipt")
async def test_only_the_hash_of_the_key_is_stored(sync, session):
    assert (await session.scalars(select(SyncGroup.key_hash))).all() == [hash_secret(sync.key)]


async def test_key_is_not_logged(client, sync, caplog):
    caplog.set_level(logging.DEBUG, "demitasse")

    await sync.write("lab")
    await sync.write("lab")
    await sync.write("invalid id")
    await sync.read()
    await client.delete(f"/sync/{sync.key}")

    lines = [JsonFormatter().format(record) for record in caplog.records]
    assert len(lines) == 5
    assert sync.key not in "".join(lines)


async def test_malformed_key_is_refused(client):
    assert (await client.get("/sync/short")).status_code == 422


async def test_repeated_id_is_refused(sync):
    assert (await sync.write("lab", [create_record("lab")])).status_code == 422


async def test_request_without_an_install_token_is_refused(client, sync):
    response = await client.get(f"/sync/{sync.key}", headers={"Authorization": ""})

    assert response.status_code == 401


async def test_requests_are_rate_limited(app, client, sync):
    override_settings(app, sync_requests_per_minute_per_install=1)
    await sync.read()

    assert (await client.get(f"/sync/{sync.key}")).status_code == 429


async def test_address_is_rate_limited_across_installs(app, client, sync):
    override_settings(app, sync_requests_per_minute_per_address=1)
    await sync.read()

    headers = create_auth_headers()
    assert (await client.get(f"/sync/{sync.key}", headers=headers)).status_code == 429


async def test_changes_are_not_cacheable(client, sync):
    response = await client.get(f"/sync/{sync.key}")

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_time_outside_the_supported_range_is_refused(sync, updated_at):
    response = await sync.write("lab", [create_record("main") | {"updatedAt": updated_at}])

    assert response.status_code == 422


async def test_new_keys_are_rate_limited(app, client):
    override_settings(app, sync_new_keys_per_day_per_address=1)
    await SyncClient(client).write("lab")

    assert (await SyncClient(client).write("lab")).status_code == 429
