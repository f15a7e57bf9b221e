"""A JVM in a private directory tree, and the interface of the launchers that start one."""

import asyncio
import os
import signal
import subprocess
import sys
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from io import FileIO
from pathlib import Path
from typing import Literal, Protocol

from demitasse.run_worker.jdks import Jdk
from demitasse.run_worker.jvm_options import JVM_ENVIRONMENT

# The two directories of the private tree. The first is the working directory.
PROJECT_DIRECTORY = "project"
CLASSES_DIRECTORY = "classes"

ExceededLimit = Literal["time", "file_count"]


@dataclass(frozen=True)
class LaunchRequest:
    jdk: Jdk
    role: Literal["program", "compiler"]
    arguments: Sequence[str]
    # Host files that the arguments name.
    artifacts: Sequence[Path]
    # Contents by path in the private tree.
    files: Mapping[str, bytes] = field(default_factory=dict)


class Process:
    """Leads its own process group. The caller must call `release_resources`."""

    def __init__(
        self, command: Sequence[str], directory: Path, descriptors: Sequence[int] = ()
    ) -> None:
        child_stdin, self._stdin_file = _open_pipe()
        self._stdout_file, child_stdout = _open_pipe()
        self._stderr_file, child_stderr = _open_pipe()
        with child_stdin, child_stdout, child_stderr:
            self._popen = subprocess.Popen(
                [argument.encode() for argument in command],
                stdin=child_stdin,
                stdout=child_stdout,
                stderr=child_stderr,
                cwd=directory,
                env=JVM_ENVIRONMENT,
                pass_fds=descriptors,
                start_new_session=True,
            )
        self.stdin = self._stdin_file.fileno()
        self.stdout = self._stdout_file.fileno()
        self.stderr = self._stderr_file.fileno()
        for descriptor in (self.stdin, self.stdout, self.stderr):
            os.set_blocking(descriptor, False)

    @property
    def is_alive(self) -> bool:
        return self._popen.poll() is None

    def close_stdin(self) -> None:
        self._stdin_file.close()

    def enforce_limits(self) -> ExceededLimit | None:
        """Called periodically, for the limits that the kernel cannot enforce by itself."""
        return None

    def get_exit_code(self) -> int:
        """Valid after `wait_for_exit`."""
        return self._popen.returncode

    def kill_group(self) -> None:
        if self.is_alive:
            # --die-with-parent does not yet apply to a sandbox that is still starting, so the
            # signal goes to the group. The group no longer exists if the process has just exited.
            with suppress(ProcessLookupError):
                os.killpg(self._popen.pid, signal.SIGKILL)

    async def wait_for_exit(self) -> None:
        if self.is_alive:
            await asyncio.to_thread(self._popen.wait)

    async def release_resources(self) -> None:
        self.kill_group()
        for file in (self._stdin_file, self._stdout_file, self._stderr_file):
            file.close()
        await self.wait_for_exit()


class Launcher(Protocol):
    def start_process(self, launch: LaunchRequest) -> Process: ...


def _open_pipe() -> tuple[FileIO, FileIO]:
    read_descriptor, write_descriptor = os.pipe()
    # A program that runs as another user can then open /dev/stdin and /dev/stdout.
    if sys.platform == "linux":
        os.fchmod(read_descriptor, 0o666)
    return FileIO(read_descriptor, "r"), FileIO(write_descriptor, "w")
