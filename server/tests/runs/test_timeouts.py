"""A server with the production timeouts."""

import pytest

from demitasse.run_worker.settings import WorkerSettings
from dev.harness.run_client import RunClient
from tests.fixtures.runner import (
    create_main_request,
    get_quick_start_environment,
    open_running_server,
)

INFINITE_LOOP = 'System.out.print("started"); while (true) {}'

# javac copies a finally block for each exit path, so its work doubles with each level.
NESTED_FINALLY_BLOCKS = "try { args.clone(); } finally { " * 40 + "}" * 40


@pytest.fixture(scope="module")
async def timeout_client(database_url):
    settings = WorkerSettings()
    environment = {
        **get_quick_start_environment(),
        "COMPILE_TIMEOUT_SECONDS": str(settings.compile_timeout_seconds),
        "RUN_TIMEOUT_SECONDS": str(settings.run_timeout_seconds),
    }
    async with (
        open_running_server(database_url, **environment) as server,
        RunClient(server.url) as client,
    ):
        yield client


@pytest.fixture(scope="module")
async def infinite_loop_transcript(timeout_client):
    return await timeout_client.execute_run(create_main_request(INFINITE_LOOP))


@pytest.fixture(scope="module")
async def endless_compilation_transcript(timeout_client):
    return await timeout_client.execute_run(create_main_request(NESTED_FINALLY_BLOCKS))


def test_infinite_loop_times_out(infinite_loop_transcript):
    done = infinite_loop_transcript.done

    assert (done["status"], done["exitCode"]) == ("timedOut", None)


def test_timed_out_run_keeps_its_output(infinite_loop_transcript):
    assert infinite_loop_transcript.stdout == "started"


def test_endless_compilation_is_a_compile_error(endless_compilation_transcript):
    assert endless_compilation_transcript.status == "compileError"
    # A fast machine exhausts javac's heap before the timeout.
    assert endless_compilation_transcript.diagnostics[-1]["diagnosticCode"] in (
        "demitasse.err.compile.timeout",
        "demitasse.err.compiler.crash",
    )


@pytest.mark.usefixtures("endless_compilation_transcript")
async def test_compiler_is_replaced_after_an_endless_compilation(timeout_client):
    assert (await timeout_client.execute_run(create_main_request(""))).status == "succeeded"
