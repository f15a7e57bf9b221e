"""Every test breaks a process that it started, and then checks that the next run works."""

import asyncio
import os
import signal
from contextlib import AsyncExitStack

import pytest

from dev.harness.local_server import open_local_server
from dev.harness.process_tree import find_descendants, read_process
from dev.harness.run_client import RunClient
from dev.harness.transcript import Transcript
from dev.harness.waiting import wait_until
from tests.fixtures.runner import (
    COMPILER_HANG,
    SLEEP,
    create_main_request,
    find_jvms,
    get_jdks,
    requires_sandbox,
)

pytestmark = requires_sandbox

COMPILER_CLASS = "demitasse.compiler.CompileServer"
SHORT_PROGRAM = 'System.out.print("started "); Thread.sleep(1500); System.out.print("finished");'


@pytest.fixture
async def start_server(database_url):
    """Starts an API and a worker with one JDK, which starts faster than five."""
    async with AsyncExitStack() as stack:

        async def start_server(**overrides):
            environment = {
                "DATABASE_URL": database_url,
                "JAVA_HOMES": str(get_jdks().newest.home),
                "COMPILER_WARMUP_COUNT": "1",
            }
            server = await stack.enter_async_context(open_local_server(**environment | overrides))
            api, worker = await asyncio.gather(server.start_api(), server.start_worker())
            client = await stack.enter_async_context(RunClient(server.url))
            return server, api, worker, client

        yield start_server


async def start_run(client, statements, **fields):
    run_id = await client.submit_run(create_main_request(statements, **fields))
    await client.wait_for_event(run_id, "stdout")
    return run_id


async def start_hanging_compilation(client):
    run_id = await client.submit_run(create_main_request(COMPILER_HANG))
    await client.wait_for_event(run_id, "phase", phase="compiling")
    return run_id


async def open_stream(client, run_id):
    """Returns, once the stream is open, a task that reads it to its end."""
    events = client.stream_events(run_id)
    first_event = await anext(events)

    async def read_remainder():
        return Transcript([first_event, *[event async for event in events]])

    return asyncio.create_task(read_remainder())


async def assert_next_run_works(client):
    transcript = await client.execute_run(create_main_request('System.out.print("next");'))
    assert (transcript.status, transcript.stdout) == ("succeeded", "next")


async def get_readiness(client):
    return (await client.get("/ready")).status_code


async def is_ready(client):
    return await get_readiness(client) == 204


def has_memory_grown(process):
    """A compiler that takes much more memory than it did when idle is working on a request."""
    return read_process(process.pid).resident_kibibytes > process.resident_kibibytes + 1024


async def test_run_of_a_killed_worker_fails_and_is_not_repeated(start_server):
    server, _, worker, client = await start_server()
    run_id = await start_run(client, SLEEP)

    worker.popen.kill()

    _, transcript = await asyncio.gather(server.start_worker(), client.read_transcript(run_id))
    assert (transcript.status, transcript.stdout) == ("failed", "started\n")
    await assert_next_run_works(client)


async def test_killed_worker_leaves_no_process(start_server):
    _, _, worker, client = await start_server(RUN_POOL_SIZE="0")
    await start_run(client, SLEEP)
    descendants = find_descendants(worker.popen.pid)

    worker.popen.kill()

    assert [process.name for process in descendants].count("java") == 2
    await wait_until(lambda: not any(read_process(process.pid) for process in descendants))


async def test_run_of_a_killed_compiler_fails(start_server):
    _, _, worker, client = await start_server()
    (compiler,) = find_jvms(worker, COMPILER_CLASS)
    run_id = await start_hanging_compilation(client)
    await wait_until(lambda: has_memory_grown(compiler))

    os.kill(compiler.pid, signal.SIGKILL)

    assert (await client.read_transcript(run_id)).status == "failed"
    await assert_next_run_works(client)


async def test_killed_idle_jvms_are_replaced(start_server):
    _, _, worker, client = await start_server()
    descendants = find_descendants(worker.popen.pid)

    for process in descendants:
        if process.name == "java":
            os.kill(process.pid, signal.SIGKILL)
    await wait_until(lambda: not find_descendants(worker.popen.pid))

    await assert_next_run_works(client)


async def test_source_that_hangs_the_compiler_gets_a_diagnostic(start_server):
    _, _, _, client = await start_server()

    transcript = await client.read_transcript(await start_hanging_compilation(client))

    assert transcript.status == "compileError"
    assert transcript.diagnostics[-1]["diagnosticCode"] in (
        "demitasse.err.compile.timeout",
        "demitasse.err.compiler.crash",
    )
    await assert_next_run_works(client)


async def test_hanging_compilation_does_not_stall_another_run(start_server):
    _, _, _, client = await start_server(COMPILE_TIMEOUT_SECONDS="50")
    run_id = await start_hanging_compilation(client)

    await assert_next_run_works(client)

    await client.cancel_run(run_id)
    assert (await client.read_transcript(run_id)).status == "cancelled"


async def test_redis_restart_ends_the_stream_cleanly_and_stops_the_program(
    start_server, private_redis
):
    _, _, worker, client = await start_server(REDIS_URL=private_redis.url)
    stream = await open_stream(client, await start_run(client, SLEEP, args="marker"))

    await private_redis.kill_server()

    assert (await stream).get_payloads("done") == []
    assert await get_readiness(client) == 503
    await wait_until(lambda: not find_jvms(worker, "marker"), timeout_seconds=5)
    await private_redis.start_server()
    await wait_until(lambda: is_ready(client))
    await assert_next_run_works(client)


async def test_postgres_restart_does_not_disturb_runs(start_server, private_postgres):
    _, _, _, client = await start_server(DATABASE_URL=private_postgres.url)
    assert await get_readiness(client) == 204
    run_id = await start_run(client, SHORT_PROGRAM)

    private_postgres.stop_server()

    assert await get_readiness(client) == 503
    assert (await client.read_transcript(run_id)).status == "succeeded"
    private_postgres.start_server()
    assert await get_readiness(client) == 204
    await assert_next_run_works(client)


async def test_shutdown_of_api_and_worker_drains_the_run_in_progress(start_server):
    _, api, worker, client = await start_server()
    stream = await open_stream(client, await start_run(client, SHORT_PROGRAM))

    _, worker_exit_code = await asyncio.gather(api.stop_process(), worker.stop_process())

    transcript = await stream
    assert (transcript.status, transcript.stdout) == ("succeeded", "started finished")
    assert worker_exit_code == 0


async def test_two_workers_share_one_queue_and_execute_each_run_once(start_server):
    server, _, _, client = await start_server(MAX_CONCURRENT_RUN_COUNT="1")
    await server.start_worker()

    run_ids = [await client.submit_run(create_main_request(SHORT_PROGRAM)) for _ in range(4)]
    await asyncio.gather(*map(client.read_transcript, run_ids))
    await asyncio.gather(*(worker.stop_process() for worker in server.workers))

    first_ids, second_ids = (worker.read_ended_run_ids() for worker in server.workers)
    assert first_ids
    assert second_ids
    assert sorted(first_ids + second_ids) == sorted(run_ids)
