import json
import os
from collections.abc import Sequence
from io import FileIO
from pathlib import Path

from demitasse.run_worker.process import ExceededLimit, Process

MAX_CPU_SECONDS = 20
MAX_FILE_COUNT = 10_000
# Past this CPU time a program's niceness is raised by NICENESS_INCREMENT.
FULL_PRIORITY_CPU_SECONDS = 1
NICENESS_INCREMENT = 10
MAX_FAILED_CHECK_COUNT = 30


class SandboxError(Exception):
    """The sandbox failed, as opposed to the program in it."""


class SandboxedProcess(Process):
    def __init__(
        self, command: Sequence[str], descriptors: Sequence[int], status_file: FileIO
    ) -> None:
        super().__init__(command, Path("/"), [*descriptors, status_file.fileno()])
        self._status_file = status_file
        self._failed_check_count = 0

    def enforce_limits(self) -> ExceededLimit | None:
        pid = self._read_status().get("child-pid")
        if pid is None:
            return None
        try:
            cpu_seconds = _read_cpu_seconds(pid)
            if cpu_seconds > FULL_PRIORITY_CPU_SECONDS:
                niceness = os.getpriority(os.PRIO_PROCESS, 0) + NICENESS_INCREMENT
                os.setpriority(os.PRIO_PGRP, os.getpgid(pid), niceness)
            file_count = _count_files(pid)
        except (FileNotFoundError, PermissionError, ProcessLookupError) as error:
            # Expected while the sandbox starts or exits. A program must not stay unobservable.
            self._failed_check_count += 1
            if self._failed_check_count > MAX_FAILED_CHECK_COUNT:
                raise SandboxError(f"process {pid} cannot be inspected") from error
            return None
        if cpu_seconds > MAX_CPU_SECONDS:
            return "time"
        return "file_count" if file_count > MAX_FILE_COUNT else None

    def get_exit_code(self) -> int:
        exit_code = self._read_status().get("exit-code")
        if exit_code is None:
            raise SandboxError(f"bubblewrap exited with {super().get_exit_code()}")
        return exit_code

    async def release_resources(self) -> None:
        self._status_file.close()
        await super().release_resources()

    def _read_status(self) -> dict[str, int]:
        """Merges the complete JSON lines that bubblewrap has written so far."""
        *lines, _ = os.pread(self._status_file.fileno(), 4096, 0).split(b"\n")
        return {key: value for line in lines for key, value in json.loads(line).items()}


def _read_cpu_seconds(pid: int) -> float:
    # utime and stime are the 12th and 13th fields after the parenthesized command name.
    fields = Path(f"/proc/{pid}/stat").read_bytes().rpartition(b")")[2].split()
    return (int(fields[11]) + int(fields[12])) / os.sysconf("SC_CLK_TCK")


def _count_files(pid: int) -> int:
    """The size of a tmpfs does not bound its inodes, and bubblewrap has no option for them."""
    usage = os.statvfs(f"/proc/{pid}/root/tmp")
    # Until the sandbox has changed its root, the path is the host's /tmp.
    is_private = usage.f_fsid != os.statvfs("/tmp").f_fsid
    return usage.f_files - usage.f_ffree if is_private else 0
