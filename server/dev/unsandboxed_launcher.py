"""Runs Java with the developer's own permissions, on a system without bubblewrap."""

from pathlib import Path
from tempfile import TemporaryDirectory

from demitasse.run_worker.process import (
    CLASSES_DIRECTORY,
    PROJECT_DIRECTORY,
    LaunchRequest,
    Process,
)


class UnsandboxedProcess(Process):
    def __init__(self, launch: LaunchRequest) -> None:
        self._directory = TemporaryDirectory(prefix="demitasse-run-")
        root = Path(self._directory.name)
        for name in (CLASSES_DIRECTORY, PROJECT_DIRECTORY):
            (root / name).mkdir()
        for path, content in launch.files.items():
            (root / path).parent.mkdir(parents=True, exist_ok=True)
            (root / path).write_bytes(content)
        super().__init__([str(launch.jdk.java), *launch.arguments], root / PROJECT_DIRECTORY)

    async def release_resources(self) -> None:
        await super().release_resources()
        self._directory.cleanup()


class UnsandboxedLauncher:
    def start_process(self, launch: LaunchRequest) -> Process:
        return UnsandboxedProcess(launch)
