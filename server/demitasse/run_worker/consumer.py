"""Consumes the run queue with arq."""

import asyncio
import json
import logging
from typing import Any

from arq import ArqRedis, Worker, func
from redis.exceptions import RedisError

from demitasse.redis_client import serialize_job
from demitasse.run_worker.job import execute_run
from demitasse.run_worker.runner import Runner
from demitasse.run_worker.settings import WorkerSettings
from demitasse.runs.store import JOB_NAME, RunStore

logger = logging.getLogger(__name__)

JOB_TIMEOUT_SECONDS = 60
ANNOUNCE_INTERVAL_SECONDS = 1
RECONNECT_DELAY_SECONDS = 0.5


async def supervise_consumer(
    settings: WorkerSettings, redis: ArqRedis, runner: Runner, stop_event: asyncio.Event
) -> None:
    """arq's loop ends when Redis does. Starting a new one here keeps the compilers warm."""
    store = RunStore(redis, settings.redis_key_prefix)
    while not stop_event.is_set():
        consumer = _create_consumer(settings, redis, store, runner)
        try:
            await _consume_queue(consumer, store, stop_event)
        except* RedisError:
            logger.exception("Redis is unreachable")
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
        finally:
            # Each job has logged its own failure.
            await asyncio.gather(*consumer.tasks.values(), return_exceptions=True)


async def _consume_queue(consumer: Worker, store: RunStore, stop_event: asyncio.Event) -> None:
    async def announce_worker() -> None:
        while True:
            await asyncio.sleep(ANNOUNCE_INTERVAL_SECONDS)
            await store.announce_worker()

    await store.announce_worker()
    logger.info("worker ready")
    async with asyncio.TaskGroup() as tasks:
        announce_task = tasks.create_task(announce_worker())
        consume_task = tasks.create_task(consumer.async_run())
        await stop_event.wait()
        announce_task.cancel()
        # Cancelling at once could interrupt arq between taking a job and starting it.
        consumer.allow_pick_jobs = False
        logger.info("worker draining")
        while consumer.job_counter > 0:  # noqa: ASYNC110  (arq has no event for this)
            await asyncio.sleep(0.05)
        consume_task.cancel()


def _create_consumer(
    settings: WorkerSettings, redis: ArqRedis, store: RunStore, runner: Runner
) -> Worker:
    async def execute_job(ctx: dict[Any, Any], *_args: Any, **_kwargs: Any) -> None:
        await execute_run(store, runner, ctx["job_id"])

    return Worker(
        [func(execute_job, name=JOB_NAME)],
        redis_pool=redis,
        queue_name=store.queue_name,
        max_jobs=settings.max_concurrent_run_count,
        poll_delay=settings.queue_poll_seconds,
        job_timeout=JOB_TIMEOUT_SECONDS,
        job_serializer=serialize_job,
        job_deserializer=json.loads,
        max_tries=1,
        retry_jobs=False,
        keep_result=0,
        health_check_interval=60,
        handle_signals=False,
    )
