from base64 import b64decode

import pytest

from demitasse.sync.service import MAX_PAGE_BYTES, MAX_PAGE_RECORD_COUNT
from tests.sync.sync_client import SyncClient, create_record, get_record_ids


async def test_unknown_key_has_no_epoch_and_no_records(sync_client):
    assert await sync_client.read_changes() == {
        "epoch": None,
        "revision": 0,
        "hasMore": False,
        "projects": [],
        "files": [],
    }


async def test_ciphertext_round_trips(sync_client):
    await sync_client.write_project("lab", [create_record("main", bytes(range(256)))])

    [file] = (await sync_client.read_changes())["files"]
    assert b64decode(file["ciphertext"]) == bytes(range(256))


@pytest.mark.usefixtures("receipt")
async def test_keys_do_not_share_records(client):
    assert (await SyncClient(client).read_changes())["projects"] == []


async def test_since_returns_only_later_changes(sync_client, receipt):
    await sync_client.replace_project(receipt, [create_record("util")])

    changes = await sync_client.read_changes(since=receipt["revision"], epoch=receipt["epoch"])
    assert (get_record_ids(changes["projects"]), get_record_ids(changes["files"])) == (
        ["lab"],
        ["util"],
    )


async def test_deleted_file_is_removed(sync_client, receipt):
    await sync_client.replace_project(receipt, deleted_ids=["util"])

    assert get_record_ids((await sync_client.read_changes())["files"]) == ["main"]


async def test_receipt_names_the_revision_before_the_write(sync_client, receipt):
    response = await sync_client.write_project("other", epoch=receipt["epoch"])

    assert response.json()["previousRevision"] == receipt["revision"]


async def test_stale_base_revision_is_rejected(sync_client, receipt):
    await sync_client.replace_project(receipt)

    response = await sync_client.replace_project(receipt)

    assert (response.status_code, response.json()["code"]) == (409, "stale_write")


async def test_pages_are_limited_by_record_count(sync_client):
    await sync_client.write_project(
        "lab", [create_record(f"f{index}") for index in range(MAX_PAGE_RECORD_COUNT)]
    )

    first_page = await sync_client.read_changes()
    last_page = await sync_client.read_changes(
        since=first_page["revision"], epoch=first_page["epoch"]
    )

    assert (len(first_page["files"]), first_page["hasMore"]) == (MAX_PAGE_RECORD_COUNT, True)
    assert (get_record_ids(last_page["projects"]), last_page["hasMore"]) == (["lab"], False)


async def test_pages_are_limited_by_size(sync_client):
    await sync_client.write_project(
        "lab", [create_record("large", bytes(MAX_PAGE_BYTES)), create_record("next")]
    )

    page = await sync_client.read_changes()

    assert (get_record_ids(page["files"]), page["hasMore"]) == (["large"], True)


async def test_malformed_key_is_rejected(client):
    assert (await client.get("/sync/short")).status_code == 422


async def test_repeated_id_is_rejected(sync_client):
    assert (await sync_client.write_project("lab", [create_record("lab")])).status_code == 422


async def test_request_without_an_install_token_is_rejected(client, sync_client):
    response = await client.get(f"/sync/{sync_client.key}", headers={"Authorization": ""})

    assert response.status_code == 401


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
async def test_time_outside_the_supported_range_is_rejected(sync_client, updated_at):
    response = await sync_client.write_project(
        "lab", [create_record("main") | {"updatedAt": updated_at}]
    )

    assert response.status_code == 422
