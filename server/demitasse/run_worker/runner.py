"""Compiles and runs one request."""

import asyncio
import shlex
from collections.abc import Sequence
from itertools import cycle, islice

from demitasse.run_worker import diagnostics
from demitasse.run_worker.artifacts import Artifacts
from demitasse.run_worker.compiler import Compiler, CompileRequest, CompileResult
from demitasse.run_worker.compiler_pool import CompilerPool
from demitasse.run_worker.execution import EventPublisher, RunResult, execute_program
from demitasse.run_worker.jdks import JdkSet
from demitasse.run_worker.jvm_pool import JvmPool, Program
from demitasse.run_worker.process import CLASSES_DIRECTORY, PROJECT_DIRECTORY, Launcher
from demitasse.run_worker.sample import create_sample_request
from demitasse.run_worker.settings import WorkerSettings
from demitasse.runs.schemas import Diagnostic, PhasePayload, RunRequest


class Runner:
    def __init__(
        self, settings: WorkerSettings, launcher: Launcher, jdks: JdkSet, artifacts: Artifacts
    ) -> None:
        self._settings = settings
        self._jdks = jdks
        self._versions = list(jdks.by_version)
        self._compiler_pool = CompilerPool(
            lambda: Compiler(launcher, jdks.newest, artifacts.compiler_jar), settings
        )
        self.jvm_pool = JvmPool(launcher, artifacts, settings.run_pool_size)

    async def warm_up_pools(self) -> None:
        async def warm_up_compiler() -> None:
            versions = cycle(reversed(self._versions))
            for version in islice(versions, self._settings.compiler_warmup_count):
                await self._compiler_pool.compile_sources(create_sample_request(version))

        async with asyncio.TaskGroup() as tasks:
            for _ in range(self._settings.compiler_count):
                tasks.create_task(warm_up_compiler())
            tasks.create_task(self.jvm_pool.fill_pool())

    async def stop_processes(self) -> None:
        await self._compiler_pool.stop_compilers()
        await self.jvm_pool.stop_jvms()

    async def execute_request(
        self, request: RunRequest, publish_events: EventPublisher
    ) -> RunResult:
        result, compile_diagnostics = await self._compile_request(request)
        events = [("diagnostic", diagnostic) for diagnostic in compile_diagnostics]
        if result is None:
            await publish_events(events)
            return RunResult("compileError")

        started_program = await self.jvm_pool.start_program(self._create_program(request, result))
        try:
            await publish_events([*events, ("phase", PhasePayload(phase="running"))])
            timeout_seconds = self._settings.run_timeout_seconds
            return await execute_program(started_program, timeout_seconds, publish_events)
        finally:
            await started_program.process.release_resources()

    async def _compile_request(
        self, request: RunRequest
    ) -> tuple[CompileResult | None, Sequence[Diagnostic]]:
        """The result is None if there is nothing to run."""
        version = request.java_version
        if version not in self._versions:
            return None, [diagnostics.create_unavailable_version_error(version, self._versions[-1])]

        sources = {file.path: file.content.encode() for file in request.files if file.is_source}
        compile_request = CompileRequest(version, request.main_file, sources)
        result = await self._compiler_pool.compile_sources(compile_request)
        if result.outcome in diagnostics.ERRORS_BY_OUTCOME:
            return None, [*result.diagnostics, diagnostics.ERRORS_BY_OUTCOME[result.outcome]]
        if result.outcome != "compiled":
            return None, await diagnostics.add_version_hints(
                compile_request, result, self._versions, self._compiler_pool.compile_sources
            )
        if not result.main_class:
            error = diagnostics.create_no_main_class_error(request.main_file)
            return None, [*result.diagnostics, error]
        return result, result.diagnostics

    def _create_program(self, request: RunRequest, result: CompileResult) -> Program:
        files = {
            f"{PROJECT_DIRECTORY}/{file.path}": file.content.encode() for file in request.files
        }
        files |= {f"{CLASSES_DIRECTORY}/{path}": data for path, data in result.class_files.items()}
        return Program(
            jdk=self._jdks.by_version[request.java_version],
            main_class=result.main_class,
            arguments=shlex.split(request.args),
            files=files,
            stdin=request.stdin.encode(),
        )
