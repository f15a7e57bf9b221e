"""The arq job: claims a run, renews its lease, and ends it with `done`."""

import asyncio
import logging
import time
from collections.abc import Sequence

from redis.exceptions import RedisError

from demitasse.run_worker.execution import RunResult
from demitasse.run_worker.runner import Runner
from demitasse.runs.schemas import DonePayload, RunRequest
from demitasse.runs.store import Event, RunStore

logger = logging.getLogger(__name__)

# Also the longest time that a cancelled program keeps running.
LEASE_RENEWAL_INTERVAL_SECONDS = 0.2


class RunEndedError(Exception):
    """The API has ended the run: it was cancelled, or its lease expired."""


async def execute_run(store: RunStore, runner: Runner, run_id: str) -> None:
    request = await store.claim_run(run_id)
    if request is None:
        return

    start_time = time.monotonic()
    result = RunResult("failed")
    try:
        result = await _execute_request_with_lease(store, runner, run_id, request)
    except* RunEndedError:
        result = RunResult("cancelled")
    except* Exception:
        logger.exception("run failed", extra={"run_id": run_id})
    finally:
        done = DonePayload(
            status=result.status,
            exit_code=result.exit_code,
            duration_ms=round((time.monotonic() - start_time) * 1000),
            output_truncated=result.output_truncated,
        )
        await _finish_run(store, run_id, done)
    fields = {"java_version": request.java_version, "status": done.status}
    logger.info("run ended", extra={"run_id": run_id, "duration_ms": done.duration_ms, **fields})


async def _execute_request_with_lease(
    store: RunStore, runner: Runner, run_id: str, request: RunRequest
) -> RunResult:
    async def publish_events(events: Sequence[Event]) -> None:
        if not await store.append_events(run_id, events):
            raise RunEndedError

    async def renew_lease() -> None:
        while True:
            await asyncio.sleep(LEASE_RENEWAL_INTERVAL_SECONDS)
            await publish_events([])

    # A failed renewal cancels the body of the group, which kills the program.
    async with asyncio.TaskGroup() as tasks:
        renewal_task = tasks.create_task(renew_lease())
        result = await runner.execute_request(request, publish_events)
        renewal_task.cancel()
    return result


async def _finish_run(store: RunStore, run_id: str, done: DonePayload) -> None:
    try:
        await store.finish_run(run_id, done)
    except RedisError:
        # The lease expires, and the API ends the stream.
        logger.exception("sending done failed", extra={"run_id": run_id})
