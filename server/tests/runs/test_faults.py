"""Each test stops or kills a process that it started."""

import asyncio
import os
import signal
from contextlib import AsyncExitStack

import pytest

from demitasse.run_worker.compiler import COMPILER_MAIN_CLASS
from dev.harness.process_tree import find_descendants, read_process
from dev.harness.run_client import RunClient
from dev.harness.transcript import Transcript
from dev.harness.waiting import wait_until
from tests.fixtures.prerequisites import requires_sandbox
from tests.fixtures.runner import (
    SLEEP,
    create_main_request,
    find_jvms,
    get_quick_start_environment,
    open_running_server,
    start_run,
)

pytestmark = requires_sandbox

SHORT_PROGRAM = 'System.out.print("started "); Thread.sleep(1500); System.out.print("finished");'


@pytest.fixture
async def start_server(database_url):
    """Returns a server, its worker and a client."""
    async with AsyncExitStack() as stack:

        async def start_server(**overrides):
            environment = get_quick_start_environment() | overrides
            server = await stack.enter_async_context(
                open_running_server(database_url, **environment)
            )
            client = await stack.enter_async_context(RunClient(server.url))
            return server, server.workers[0], client

        yield start_server


async def start_blocked_compilation(worker, client):
    """Suspends the only compiler and gives it a run. Returns the compiler's pid and the run id."""
    (compiler,) = find_jvms(worker, COMPILER_MAIN_CLASS)
    os.kill(compiler.pid, signal.SIGSTOP)
    run_id = await client.submit_run(create_main_request(""))
    await client.wait_for_event(run_id, "phase", phase="compiling")
    return compiler.pid, run_id


async def open_stream(client, run_id):
    """Returns, once the stream is open, a task that reads it to its end."""
    events = client.stream_events(run_id)
    first_event = await anext(events)

    async def read_remainder():
        return Transcript([first_event, *[event async for event in events]])

    return asyncio.create_task(read_remainder())


async def assert_next_run_succeeds(client):
    transcript = await client.execute_run(create_main_request('System.out.print("next");'))
    assert (transcript.status, transcript.stdout) == ("succeeded", "next")


async def get_readiness_status(client):
    return (await client.get("/ready")).status_code


async def is_ready(client):
    return await get_readiness_status(client) == 204


async def test_run_of_a_killed_worker_fails_and_is_not_repeated(start_server):
    server, worker, client = await start_server()
    run_id = await start_run(client, SLEEP)

    worker.popen.kill()

    _, transcript = await asyncio.gather(server.start_worker(), client.read_transcript(run_id))
    assert (transcript.status, transcript.stdout) == ("failed", "started")
    await assert_next_run_succeeds(client)


async def test_killed_worker_leaves_no_process(start_server):
    _, worker, client = await start_server(RUN_POOL_SIZE="0")
    await start_run(client, SLEEP)
    descendants = find_descendants(worker.popen.pid)

    worker.popen.kill()

    assert [process.name for process in descendants].count("java") == 2
    await wait_until(lambda: not any(read_process(process.pid) for process in descendants))


async def test_blocked_compilation_does_not_block_another_run(start_server):
    _, worker, client = await start_server()
    _, run_id = await start_blocked_compilation(worker, client)

    await assert_next_run_succeeds(client)

    # The status shows that the first run was still compiling.
    await client.cancel_run(run_id)
    assert (await client.read_transcript(run_id)).status == "cancelled"


async def test_run_of_a_killed_compiler_fails(start_server):
    _, worker, client = await start_server()
    compiler_pid, run_id = await start_blocked_compilation(worker, client)
    # This run gets the compile slot only after the first has acquired the suspended compiler.
    await assert_next_run_succeeds(client)

    os.kill(compiler_pid, signal.SIGKILL)

    assert (await client.read_transcript(run_id)).status == "failed"
    await assert_next_run_succeeds(client)


async def test_killed_idle_jvms_are_replaced(start_server):
    _, worker, client = await start_server()

    for process in find_descendants(worker.popen.pid):
        if process.name == "java":
            os.kill(process.pid, signal.SIGKILL)
    await wait_until(lambda: not find_descendants(worker.popen.pid))

    await assert_next_run_succeeds(client)


async def test_redis_outage_ends_the_stream_without_done(start_server, private_redis):
    _, _, client = await start_server(REDIS_URL=private_redis.url)
    stream = await open_stream(client, await start_run(client, SLEEP))

    await private_redis.kill_server()

    assert (await stream).get_payloads("done") == []


async def test_redis_outage_stops_the_program(start_server, private_redis):
    _, worker, client = await start_server(REDIS_URL=private_redis.url)
    await start_run(client, SLEEP, args="marker")
    (jvm,) = find_jvms(worker, "marker")

    await private_redis.kill_server()

    await wait_until(lambda: read_process(jvm.pid) is None)


async def test_server_recovers_from_a_redis_restart(start_server, private_redis):
    _, _, client = await start_server(REDIS_URL=private_redis.url)
    await private_redis.kill_server()
    assert await get_readiness_status(client) == 503

    await private_redis.start_server()

    await wait_until(lambda: is_ready(client))
    await assert_next_run_succeeds(client)


async def test_run_succeeds_during_a_postgres_outage(start_server, private_postgres):
    _, _, client = await start_server(DATABASE_URL=private_postgres.url)
    run_id = await start_run(client, SHORT_PROGRAM)

    private_postgres.stop_server()

    assert (await client.read_transcript(run_id)).status == "succeeded"
    await assert_next_run_succeeds(client)


async def test_readiness_follows_a_postgres_restart(start_server, private_postgres):
    _, _, client = await start_server(DATABASE_URL=private_postgres.url)

    statuses = [await get_readiness_status(client)]
    private_postgres.stop_server()
    statuses.append(await get_readiness_status(client))
    private_postgres.start_server()
    statuses.append(await get_readiness_status(client))

    assert statuses == [204, 503, 204]


async def test_shutdown_of_api_and_worker_drains_the_run_in_progress(start_server):
    server, worker, client = await start_server()
    stream = await open_stream(client, await start_run(client, SHORT_PROGRAM))

    await asyncio.gather(*(process.stop_process() for process in server.processes))

    transcript = await stream
    assert (transcript.status, transcript.stdout) == ("succeeded", "started finished")
    assert worker.popen.returncode == 0


async def test_two_workers_each_execute_one_of_two_concurrent_runs(start_server):
    server, first_worker, client = await start_server(MAX_CONCURRENT_RUN_COUNT="1")
    second_worker = await server.start_worker()

    run_ids = await asyncio.gather(start_run(client, SLEEP), start_run(client, SLEEP))
    await asyncio.gather(*map(client.cancel_run, run_ids))
    await asyncio.gather(first_worker.stop_process(), second_worker.stop_process())

    (first_id,) = first_worker.read_ended_run_ids()
    (second_id,) = second_worker.read_ended_run_ids()
    assert {first_id, second_id} == set(run_ids)
