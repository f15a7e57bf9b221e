import logging

import pytest
from sqlalchemy import select

from demitasse.installs.identity import hash_secret
from demitasse.logs import JsonFormatter
from demitasse.sync.models import SyncGroup, SyncRecord


@pytest.mark.usefixtures("receipt")
async def test_deleting_the_copy_removes_every_row(client, sync_client, session):
    await client.delete(f"/sync/{sync_client.key}")

    assert (await session.scalars(select(SyncGroup))).all() == []
    assert (await session.scalars(select(SyncRecord))).all() == []


@pytest.mark.usefixtures("receipt")
async def test_only_the_hash_of_the_key_is_stored(sync_client, session):
    assert (await session.scalars(select(SyncGroup.key_hash))).all() == [
        hash_secret(sync_client.key)
    ]


async def test_key_is_not_logged(client, sync_client, caplog):
    caplog.set_level(logging.DEBUG, "demitasse")

    await sync_client.write_project("lab")
    await sync_client.write_project("lab")
    await sync_client.write_project("invalid id")
    await sync_client.read_changes()
    await client.delete(f"/sync/{sync_client.key}")

    lines = [JsonFormatter().format(record) for record in caplog.records]
    assert caplog.messages.count("request") == 5
    assert sync_client.key not in "".join(lines)


async def test_changes_are_not_cacheable(client, sync_client):
    response = await client.get(f"/sync/{sync_client.key}")

    assert response.headers["Cache-Control"] == "no-store"
