import asyncio
import json
import os
import secrets
import subprocess
import sys
from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.databases import SERVER_DIRECTORY
from dev.harness.ports import reserve_port
from dev.harness.waiting import wait_until

# A first start builds the class-data archives.
START_TIMEOUT_SECONDS = 300


class ServerProcess:
    def __init__(
        self, arguments: Sequence[str], environment: Mapping[str, str], log_path: Path
    ) -> None:
        self._log_path = log_path
        with log_path.open("w") as log_file:
            self.popen = subprocess.Popen(
                [sys.executable, "-m", *arguments],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **environment},
                stdout=log_file,
                stderr=log_file,
            )

    def read_log(self) -> str:
        return self._log_path.read_text()

    def read_ended_run_ids(self) -> list[str]:
        entries = map(json.loads, self.read_log().splitlines())
        return [entry["run_id"] for entry in entries if entry["message"] == "run ended"]

    async def wait_for_log(self, text: str) -> None:
        def has_text() -> bool:
            has_exited = self.popen.poll() is not None
            if text in self.read_log():
                return True
            if has_exited:
                raise RuntimeError(f"process exited before it logged {text!r}:\n{self.read_log()}")
            return False

        await wait_until(has_text, START_TIMEOUT_SECONDS)

    async def stop_process(self) -> int:
        self.popen.terminate()
        return await asyncio.to_thread(self.popen.wait)


class LocalServer:
    """The dev entries as child processes, in their own Redis key space."""

    def __init__(self, environment: Mapping[str, str], log_directory: Path) -> None:
        self.key_prefix = f"demitasse_local_{secrets.token_hex(6)}"
        self.port = reserve_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.processes: list[ServerProcess] = []
        self.workers: list[ServerProcess] = []
        self._log_directory = log_directory
        self._environment = {
            "REDIS_KEY_PREFIX": self.key_prefix,
            "LOG_LEVEL": "INFO",
            "RUNS_PER_MINUTE_PER_INSTALL": "1000000",
            "RUNS_PER_MINUTE_PER_ADDRESS": "1000000",
            "MAX_UNFINISHED_RUNS_PER_INSTALL": "1000000",
            **environment,
        }

    async def start_api(self) -> ServerProcess:
        process = self._start_process(["dev.api", "--port", str(self.port)], {})
        await process.wait_for_log("Uvicorn running")
        return process

    async def start_worker(self, **environment: str) -> ServerProcess:
        process = self._start_process(["dev.worker"], environment)
        self.workers.append(process)
        await process.wait_for_log("worker ready")
        return process

    def _start_process(
        self, arguments: Sequence[str], environment: Mapping[str, str]
    ) -> ServerProcess:
        log_path = self._log_directory / f"{len(self.processes)}.log"
        process = ServerProcess(arguments, {**self._environment, **environment}, log_path)
        self.processes.append(process)
        return process


@asynccontextmanager
async def open_local_server(**environment: str) -> AsyncIterator[LocalServer]:
    """Stops every process that was started through the server."""
    with TemporaryDirectory(prefix="demitasse-logs-") as log_directory:
        server = LocalServer(environment, Path(log_directory))
        try:
            yield server
        finally:
            await asyncio.gather(*(process.stop_process() for process in server.processes))
