"""What remains of a run after `done`."""

import secrets

import pytest

from demitasse.runs.store import FINISHED_RUN_TTL_SECONDS
from tests.fixtures.prerequisites import requires_sandbox
from tests.fixtures.runner import create_main_request

pytestmark = requires_sandbox


async def test_file_does_not_outlive_its_run(run_main):
    source = 'System.out.print(new File("/tmp/marker.txt").createNewFile());'
    await run_main(source)

    assert (await run_main(source)).stdout == "true"


@pytest.fixture
async def marker(run_main):
    """A unique text that a finished run had in its code, arguments and input."""
    marker = f"marker{secrets.token_hex()}"
    await run_main(f"int {marker};", args=marker, stdin=marker)
    return marker


async def test_request_does_not_outlive_its_run_in_redis(marker, shared_server, redis):
    keys = [key async for key in redis.scan_iter(f"{shared_server.key_prefix}:*", count=1000)]
    hashes = [await redis.hgetall(key) for key in keys if await redis.type(key) == b"hash"]

    assert hashes
    assert marker not in str(hashes)


def test_request_is_not_logged(marker, shared_server):
    assert marker not in "".join(process.read_log() for process in shared_server.processes)


async def test_events_expire_shortly_after_done(run_client, shared_server, redis):
    run_id = await run_client.submit_run(create_main_request(""))
    await run_client.read_transcript(run_id)

    keys = await redis.keys(f"{shared_server.key_prefix}:run:{run_id}*")

    lifetimes = [await redis.ttl(key) for key in keys]
    assert [0 < seconds <= FINISHED_RUN_TTL_SECONDS for seconds in lifetimes] == [True, True]
