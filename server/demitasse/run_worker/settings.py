import os
from pathlib import Path

from pydantic import Field

from demitasse.settings import ConnectionSettings


class WorkerSettings(ConnectionSettings):
    java_homes: str = ""
    java_home: str = ""
    # Not under the home directory: a worker started by root runs Java as another user.
    cache_directory: Path = Path(f"/var/tmp/demitasse-{os.getuid()}")

    max_concurrent_run_count: int = Field(default=16, ge=1)
    run_pool_size: int = Field(default=2, ge=0)
    compiler_count: int = Field(default=2, ge=1)
    compiler_warmup_count: int = Field(default=200, ge=1)
    queue_poll_seconds: float = Field(default=0.003, gt=0)

    compile_timeout_seconds: float = Field(default=10, gt=0)
    run_timeout_seconds: float = Field(default=10, gt=0)
