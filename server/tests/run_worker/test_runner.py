"""The runner in this process, where a test can choose its launcher and its JDKs."""

import asyncio
import os
from contextlib import AsyncExitStack

import pytest

from demitasse.run_worker import sandboxed_process
from demitasse.run_worker.artifacts import prepare_artifacts
from demitasse.run_worker.jdks import JdkSet
from demitasse.run_worker.runner import Runner
from demitasse.run_worker.sandbox import SandboxLauncher
from demitasse.run_worker.settings import WorkerSettings
from dev.harness.run_requests import create_request, wrap_in_main
from dev.harness.transcript import ReceivedEvent, Transcript
from dev.unsandboxed_launcher import UnsandboxedLauncher
from tests.fixtures.prerequisites import get_jdks, requires_sandbox

PRINT_AGENT_USE = """System.out.print(java.lang.management.ManagementFactory.getRuntimeMXBean()
    .getInputArguments().toString().contains("-javaagent"));"""


@pytest.fixture
async def create_runner():
    """The runner serves only Java 11, on the newest JDK."""
    async with AsyncExitStack() as stack:

        async def create_runner(launcher):
            settings = WorkerSettings(
                compiler_count=1,
                compiler_warmup_count=1,
                run_pool_size=1,
                compile_timeout_seconds=60,
                run_timeout_seconds=60,
            )
            jdks = JdkSet(get_jdks().newest, {"11": get_jdks().newest})
            artifacts = await asyncio.to_thread(prepare_artifacts, jdks, settings.cache_directory)
            runner = Runner(settings, launcher, jdks, artifacts)
            stack.push_async_callback(runner.stop_processes)
            await runner.warm_up_pools()
            return runner

        yield create_runner


async def execute_main(runner, statements, java_version="11", **fields):
    events = []

    async def publish_events(new_events):
        events.extend(ReceivedEvent("", name, data.model_dump()) for name, data in new_events)

    request = create_request(wrap_in_main(statements), java_version, **fields)
    result = await runner.execute_request(request, publish_events)
    return result, Transcript(events)


@requires_sandbox
async def test_prestarted_jvm_is_used_once(create_runner):
    runner = await create_runner(SandboxLauncher())

    outputs = [(await execute_main(runner, PRINT_AGENT_USE))[1].stdout for _ in range(2)]

    assert outputs == ["true", "false"]


@requires_sandbox
async def test_program_past_the_cpu_limit_times_out_before_the_wall_clock_limit(
    create_runner, monkeypatch
):
    runner = await create_runner(SandboxLauncher())
    monkeypatch.setattr(sandboxed_process, "MAX_CPU_SECONDS", 0)

    result, _ = await execute_main(runner, "Thread.sleep(30_000);")

    assert result.status == "timedOut"


@requires_sandbox
async def test_program_that_cannot_be_inspected_is_stopped(create_runner, monkeypatch):
    def deny_access(_path):
        raise PermissionError

    runner = await create_runner(SandboxLauncher())
    monkeypatch.setattr(os, "statvfs", deny_access)
    monkeypatch.setattr(sandboxed_process, "MAX_FAILED_CHECK_COUNT", 1)

    with pytest.RaisesGroup(sandboxed_process.SandboxError):
        await execute_main(runner, "Thread.sleep(30_000);")


@pytest.mark.parametrize("args", ["", "unpooled"])
async def test_unsandboxed_launcher_runs_a_program(create_runner, args):
    runner = await create_runner(UnsandboxedLauncher())

    _, transcript = await execute_main(
        runner,
        'System.out.print(new File("Main.java").exists() + " " + System.in.read());',
        args=args,
        stdin="A",
    )

    assert transcript.stdout == "true 65"


async def test_version_without_a_jdk_suggests_the_newest_one(create_runner):
    runner = await create_runner(UnsandboxedLauncher())

    result, transcript = await execute_main(runner, "", java_version="25")

    (error,) = transcript.diagnostics
    assert result.status == "compileError"
    assert error["diagnosticCode"] == "demitasse.err.version.unavailable"
    assert error["suggestedJavaVersion"] == "11"
