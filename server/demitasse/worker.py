"""Production entry of the run worker: python -m demitasse.worker"""

import asyncio
import sys

from demitasse.errors import ConfigurationError
from demitasse.logs import configure_logging
from demitasse.redis_persistence import require_non_persistent_redis
from demitasse.run_worker.jdks import find_jdks
from demitasse.run_worker.sandbox import SandboxLauncher
from demitasse.run_worker.settings import WorkerSettings
from demitasse.run_worker.worker import run_worker


async def start_worker(settings: WorkerSettings) -> None:
    launcher = SandboxLauncher()
    await require_non_persistent_redis(settings.redis_url)
    jdks = find_jdks(settings)
    if jdks.missing_versions:
        raise ConfigurationError(f"JAVA_HOMES: no JDK for Java {', '.join(jdks.missing_versions)}.")
    await run_worker(settings, launcher, jdks)


def main() -> None:
    configure_logging()
    try:
        asyncio.run(start_worker(WorkerSettings()))
    except ConfigurationError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
