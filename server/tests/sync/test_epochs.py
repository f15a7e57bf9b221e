"""An epoch changes when the database is restored or the synced copy is deleted."""

from uuid import uuid4

from sqlalchemy import func, update

from demitasse.sync.models import SyncGroup
from tests.sync.sync_client import get_record_ids


async def test_stale_epoch_reads_from_the_start(sync_client, receipt):
    changes = await sync_client.read_changes(since=receipt["revision"], epoch=str(uuid4()))

    assert (changes["epoch"], get_record_ids(changes["projects"])) == (receipt["epoch"], ["lab"])


async def test_stale_epoch_cannot_write(sync_client, receipt):
    assert (
        await sync_client.replace_project({**receipt, "epoch": str(uuid4())})
    ).status_code == 409


async def test_client_ahead_of_the_database_starts_a_new_epoch(sync_client, receipt):
    changes = await sync_client.read_changes(since=receipt["revision"] + 1, epoch=receipt["epoch"])

    assert changes["epoch"] != receipt["epoch"]
    assert await sync_client.read_changes() == changes


async def test_documented_restore_statement_starts_a_new_epoch(sync_client, receipt, session):
    await session.execute(update(SyncGroup).values(epoch=func.gen_random_uuid()))
    await session.commit()

    changes = await sync_client.read_changes(since=receipt["revision"], epoch=receipt["epoch"])
    assert get_record_ids(changes["projects"]) == ["lab"]


async def test_write_from_before_a_deletion_does_not_recreate_the_copy(
    client, sync_client, receipt
):
    await client.delete(f"/sync/{sync_client.key}")

    assert (await sync_client.write_project("other", epoch=receipt["epoch"])).status_code == 409


async def test_recreated_copy_has_a_new_epoch(client, sync_client, receipt):
    await client.delete(f"/sync/{sync_client.key}")

    assert (await sync_client.write_project("lab")).json()["epoch"] != receipt["epoch"]
