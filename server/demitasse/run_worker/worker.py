import asyncio
import logging
import resource
import signal

from demitasse.redis_client import create_redis_client
from demitasse.run_worker.artifacts import prepare_artifacts
from demitasse.run_worker.consumer import supervise_consumer
from demitasse.run_worker.jdks import JdkSet
from demitasse.run_worker.process import Launcher
from demitasse.run_worker.runner import Runner
from demitasse.run_worker.self_check import verify_launch
from demitasse.run_worker.settings import WorkerSettings

logger = logging.getLogger(__name__)

# bubblewrap takes each file of a program as an open descriptor.
OPEN_FILE_LIMIT = 4096


async def run_worker(settings: WorkerSettings, launcher: Launcher, jdks: JdkSet) -> None:
    """Executes runs until SIGINT or SIGTERM, and then lets the runs in progress finish."""
    _raise_open_file_limit()
    artifacts = prepare_artifacts(jdks, settings.cache_directory)
    for jdk, archive in artifacts.archives.items():
        await verify_launch(launcher, jdk, archive)

    runner = Runner(settings, launcher, jdks, artifacts)
    try:
        await runner.warm_up_pools()
        stop_event = asyncio.Event()
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            asyncio.get_running_loop().add_signal_handler(signal_number, stop_event.set)
        async with create_redis_client(settings.redis_url) as redis, asyncio.TaskGroup() as tasks:
            refill_task = tasks.create_task(runner.jvm_pool.maintain_pool())
            await supervise_consumer(settings, redis, runner, stop_event)
            refill_task.cancel()
    finally:
        await runner.stop_processes()
    logger.info("worker stopped")


def _raise_open_file_limit() -> None:
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    if soft_limit < OPEN_FILE_LIMIT:
        resource.setrlimit(resource.RLIMIT_NOFILE, (min(OPEN_FILE_LIMIT, hard_limit), hard_limit))
