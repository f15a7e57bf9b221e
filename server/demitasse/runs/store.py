"""The state of runs in Redis, shared by API processes and workers. Every key expires.

A run has a hash (owner, request, start time, end marker), an event stream and a lease. The lease
lasts while the run may wait in the queue, and then while its worker renews it.
"""

import secrets
import time
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime

from arq import ArqRedis

from demitasse.errors import DemitasseError, ServiceUnavailableError
from demitasse.rate_limiter import RateLimitedError
from demitasse.runs import scripts
from demitasse.runs.schemas import DonePayload, PhasePayload, RunRequest, RunStatus
from demitasse.schemas import Schema

JOB_NAME = "execute_run"
QUEUE_TIMEOUT_SECONDS = 30
LEASE_SECONDS = 5
ACTIVE_RUN_TTL_SECONDS = 60
FINISHED_RUN_TTL_SECONDS = 30
ORDER_DELAY_MS_PER_RUN = 1000

Event = tuple[str, Schema]


class QueueFullError(DemitasseError):
    status_code = 429
    code = "queue_full"


@dataclass(frozen=True)
class QueueLimits:
    max_queued_count: int
    # These two count unfinished runs, whether queued or in progress.
    max_runs_per_install: int
    max_runs_per_address: int


@dataclass(frozen=True)
class StoredEvent:
    id: str
    name: str
    data: str


@dataclass(frozen=True)
class RunState:
    install_id: str
    is_finished: bool
    has_lease: bool
    duration_ms: int


class RunStore:
    def __init__(self, redis: ArqRedis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = key_prefix
        self.queue_name = f"{key_prefix}:runs:queue"
        self._waiting_key = f"{key_prefix}:runs:waiting"
        self._worker_key = f"{key_prefix}:runs:worker"
        self._create_script = redis.register_script(scripts.CREATE_RUN)
        self._claim_script = redis.register_script(scripts.CLAIM_RUN)
        self._append_script = redis.register_script(scripts.APPEND_EVENTS)
        self._finish_script = redis.register_script(scripts.FINISH_RUN)

    async def enqueue_run(
        self, request: RunRequest, install_id: str, address_id: str, limits: QueueLimits
    ) -> str:
        run_id = secrets.token_hex(16)
        outcome, *details = await self._create_script(
            [
                *self._get_keys(run_id),
                f"{self._key_prefix}:runs:leases:{install_id}",
                f"{self._key_prefix}:runs:address_leases:{address_id}",
                f"{self._key_prefix}:runs:address_order:{address_id}",
            ],
            [
                run_id,
                install_id,
                request.model_dump_json(),
                PhasePayload(phase="queued").model_dump_json(),
                QUEUE_TIMEOUT_SECONDS,
                ACTIVE_RUN_TTL_SECONDS,
                limits.max_queued_count,
                limits.max_runs_per_install,
                limits.max_runs_per_address,
                ORDER_DELAY_MS_PER_RUN,
            ],
        )
        if outcome != b"created":
            raise _create_rejection_error(outcome, limits)

        # arq starts the job with the earliest due time. Every job is backdated by the maximum
        # delay, so that `order_ms` changes the order but holds no job from an idle worker.
        (order_ms,) = details
        due_time_ms = order_ms - limits.max_runs_per_address * ORDER_DELAY_MS_PER_RUN
        # The job holds only the id, so no code can reach arq's keys or log lines.
        await self._redis.enqueue_job(
            JOB_NAME,
            _job_id=run_id,
            _queue_name=self.queue_name,
            _defer_until=datetime.fromtimestamp(due_time_ms / 1000, UTC),
            _expires=ACTIVE_RUN_TTL_SECONDS,
        )
        return run_id

    async def claim_run(self, run_id: str) -> RunRequest | None:
        """Removes and returns the request, or None if it was claimed, cancelled or expired."""
        compiling_phase = PhasePayload(phase="compiling").model_dump_json()
        request_json = await self._claim_script(
            self._get_keys(run_id), [run_id, _get_time_ms(), compiling_phase, LEASE_SECONDS]
        )
        return RunRequest.model_validate_json(request_json) if request_json else None

    async def append_events(self, run_id: str, events: Sequence[Event]) -> bool:
        """Also renews the lease. Returns False, and appends nothing, once the run has ended."""
        fields = [field for name, payload in events for field in (name, payload.model_dump_json())]
        arguments = [str(LEASE_SECONDS), str(ACTIVE_RUN_TTL_SECONDS), *fields]
        return bool(await self._append_script(self._get_keys(run_id), arguments))

    async def finish_run(self, run_id: str, done: DonePayload) -> None:
        """Appends `done` unless the run has one already."""
        await self._finish_script(
            self._get_keys(run_id), [run_id, done.model_dump_json(), FINISHED_RUN_TTL_SECONDS]
        )

    async def abort_run(self, run_id: str, state: RunState, status: RunStatus) -> None:
        """Ends a run from outside its worker, which stops the program at its next renewal."""
        done = DonePayload(
            status=status, exit_code=None, duration_ms=state.duration_ms, output_truncated=False
        )
        await self.finish_run(run_id, done)

    async def get_state(self, run_id: str) -> RunState | None:
        run_key, _, lease_key, *_ = self._get_keys(run_id)
        async with self._redis.pipeline() as pipeline:
            pipeline.hmget(run_key, ["install_id", "is_finished", "start_time_ms"])
            pipeline.exists(lease_key)
            (install_id, is_finished, start_time_ms), has_lease = await pipeline.execute()
        if install_id is None:
            return None
        duration_ms = max(_get_time_ms() - int(start_time_ms), 0) if start_time_ms else 0
        return RunState(install_id.decode(), bool(is_finished), bool(has_lease), duration_ms)

    async def read_events(self, run_id: str, after_id: str, timeout_ms: int) -> list[StoredEvent]:
        _, events_key, *_ = self._get_keys(run_id)
        streams = await self._redis.xread({events_key: after_id}, block=timeout_ms)
        return [
            StoredEvent(event_id.decode(), fields[b"name"].decode(), fields[b"data"].decode())
            for _, entries in streams
            for event_id, fields in entries
        ]

    async def announce_worker(self) -> None:
        await self._redis.set(self._worker_key, 1, ex=LEASE_SECONDS)

    async def has_worker(self) -> bool:
        return bool(await self._redis.exists(self._worker_key))

    def _get_keys(self, run_id: str) -> list[str]:
        run_key = f"{self._key_prefix}:run:{run_id}"
        return [
            run_key,
            f"{run_key}:events",
            f"{run_key}:lease",
            self._waiting_key,
            self.queue_name,
            self._worker_key,
        ]


def _create_rejection_error(outcome: bytes, limits: QueueLimits) -> DemitasseError:
    headers = {"Retry-After": "5"}
    errors_by_outcome = {
        b"no_worker": ServiceUnavailableError("no run worker is available"),
        b"install_limit": RateLimitedError(
            f"this install has {limits.max_runs_per_install} unfinished runs", headers
        ),
        b"address_limit": RateLimitedError(
            f"this address has {limits.max_runs_per_address} unfinished runs", headers
        ),
        b"queue_full": QueueFullError(f"{limits.max_queued_count} runs are waiting", headers),
    }
    return errors_by_outcome[outcome]


def _get_time_ms() -> int:
    return round(time.time() * 1000)
