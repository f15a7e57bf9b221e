"""Reads the process table from Linux's /proc."""

from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class ProcessInfo:
    pid: int
    parent_pid: int
    name: str
    arguments: list[str]
    resident_kibibytes: int


def read_process(pid: int) -> ProcessInfo | None:
    """Returns None once the process has exited."""
    with suppress(FileNotFoundError, ProcessLookupError):
        lines = Path(f"/proc/{pid}/status").read_text(errors="replace").splitlines()
        status = {key: value.strip() for key, _, value in (line.partition(":") for line in lines)}
        arguments = Path(f"/proc/{pid}/cmdline").read_text(errors="replace").split("\0")[:-1]
        if not status["State"].startswith(("Z", "X")):
            # An exiting process releases its memory before it becomes a zombie.
            resident_kibibytes = int(status.get("VmRSS", "0").split()[0])
            return ProcessInfo(
                pid, int(status["PPid"]), status["Name"], arguments, resident_kibibytes
            )
    return None


def find_descendants(ancestor_pid: int) -> list[ProcessInfo]:
    processes = [
        process
        for path in Path("/proc").glob("[0-9]*")
        if (process := read_process(int(path.name)))
    ]
    descendants = [process for process in processes if process.parent_pid == ancestor_pid]
    for descendant in descendants:
        descendants.extend(child for child in processes if child.parent_pid == descendant.pid)
    return descendants
