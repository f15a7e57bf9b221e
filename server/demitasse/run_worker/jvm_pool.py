"""Starts the JVM of a program, from a pool of pre-started single-use JVMs where possible."""

import asyncio
import logging
import time
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from demitasse.run_worker.artifacts import Artifacts
from demitasse.run_worker.jdks import Jdk
from demitasse.run_worker.jvm_options import get_program_options
from demitasse.run_worker.messages import encode_message, flatten_files, read_message
from demitasse.run_worker.process import CLASSES_DIRECTORY, Launcher, LaunchRequest, Process

logger = logging.getLogger(__name__)

POOLED_MAIN_CLASS = "Main"
# A pre-started JVM costs more CPU than a plain one, so the pool refills only between launches.
REFILL_DELAY_SECONDS = 0.1
PRESTART_TIMEOUT_SECONDS = 30
RETRY_DELAY_SECONDS = 5


@dataclass(frozen=True)
class Program:
    jdk: Jdk
    main_class: str
    arguments: Sequence[str]
    files: Mapping[str, bytes]
    stdin: bytes


@dataclass(frozen=True)
class StartedProgram:
    process: Process
    # For a pooled JVM, the program's files precede its input.
    pending_stdin: bytes


class JvmPool:
    def __init__(self, launcher: Launcher, artifacts: Artifacts, size_per_jdk: int) -> None:
        self._launcher = launcher
        self._artifacts = artifacts
        self._size_per_jdk = size_per_jdk
        self._processes: dict[Jdk, list[Process]] = {jdk: [] for jdk in artifacts.archives}
        self._needs_refill = asyncio.Event()
        self._last_launch_time = 0.0

    async def start_program(self, program: Program) -> StartedProgram:
        self._last_launch_time = time.monotonic()
        processes = self._processes[program.jdk]
        while processes and program.main_class == POOLED_MAIN_CLASS and not program.arguments:
            process = processes.pop(0)
            self._needs_refill.set()
            if process.is_alive:
                files_message = encode_message(flatten_files(program.files))
                return StartedProgram(process, files_message + program.stdin)
            await process.release_resources()

        arguments = [*self._get_options(program.jdk), program.main_class, *program.arguments]
        archive = self._artifacts.archives[program.jdk]
        launch = LaunchRequest(program.jdk, "program", arguments, [archive], program.files)
        return StartedProgram(self._launcher.start_process(launch), program.stdin)

    async def maintain_pool(self) -> None:
        while True:
            try:
                await self.fill_pool()
            except (EOFError, OSError, ValueError):
                logger.exception("pre-starting a JVM failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            else:
                self._needs_refill.clear()
                await self._needs_refill.wait()

    async def fill_pool(self) -> None:
        while True:
            jdk, processes = min(self._processes.items(), key=lambda item: len(item[1]))
            if len(processes) >= self._size_per_jdk:
                return
            remaining_seconds = self._last_launch_time + REFILL_DELAY_SECONDS - time.monotonic()
            if remaining_seconds > 0:
                await asyncio.sleep(remaining_seconds)
            else:
                processes.append(await self._prestart_process(jdk))

    async def stop_jvms(self) -> None:
        for processes in self._processes.values():
            while processes:
                await processes.pop().release_resources()

    async def _prestart_process(self, jdk: Jdk) -> Process:
        agent_jar = self._artifacts.agent_jar
        arguments = [*self._get_options(jdk), f"-javaagent:{agent_jar}", POOLED_MAIN_CLASS]
        launch = LaunchRequest(
            jdk, "program", arguments, [self._artifacts.archives[jdk], agent_jar]
        )
        process = self._launcher.start_process(launch)
        try:
            async with asyncio.timeout(PRESTART_TIMEOUT_SECONDS):
                await read_message(process.stdout)
        except BaseException:
            await process.release_resources()
            raise
        return process

    def _get_options(self, jdk: Jdk) -> list[str]:
        # The working directory is on the class path so that .txt files also load as resources.
        class_path = f"../{CLASSES_DIRECTORY}:."
        return [*get_program_options(jdk, self._artifacts.archives[jdk]), "-cp", class_path]
