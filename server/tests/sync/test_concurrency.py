import asyncio

from tests.sync.sync_client import get_record_ids


async def test_one_of_several_concurrent_writes_to_a_project_succeeds(sync_client, receipt):
    responses = await asyncio.gather(*(sync_client.replace_project(receipt) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_one_of_several_concurrent_first_writes_creates_the_key(sync_client):
    responses = await asyncio.gather(
        *(sync_client.write_project(f"project-{index}") for index in range(8))
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


async def test_reader_skips_no_concurrent_write(sync_client, receipt):
    project_ids = {f"project-{index}" for index in range(30)}
    writes = asyncio.gather(
        *(
            sync_client.write_project(project_id, epoch=receipt["epoch"])
            for project_id in project_ids
        )
    )

    received_ids = set()
    since = receipt["revision"]
    is_last_read = False
    while not is_last_read:
        is_last_read = writes.done()
        changes = await sync_client.read_changes(since=since, epoch=receipt["epoch"])
        received_ids.update(get_record_ids(changes["projects"]))
        since = changes["revision"]

    assert received_ids == project_ids
