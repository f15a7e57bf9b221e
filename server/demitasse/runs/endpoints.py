from typing import Annotated

from fastapi import APIRouter, Header, Path
from sse_starlette import EventSourceResponse

from demitasse.dependencies import RateLimiterDependency, SettingsDependency
from demitasse.errors import NotFoundError
from demitasse.installs.identity import AddressId, InstallId
from demitasse.rate_limiter import RateLimit
from demitasse.runs.dependencies import RunStoreDependency
from demitasse.runs.event_stream import generate_events
from demitasse.runs.schemas import RunCreated, RunEvent, RunRequest
from demitasse.runs.store import QueueLimits, RunState, RunStore
from demitasse.serving import SHUTDOWN_TIMEOUT_SECONDS

router = APIRouter(prefix="/runs", tags=["runs"])

# The first stream and one reconnection.
STREAMS_PER_RUN = 2

RunId = Annotated[str, Path(alias="runId")]
LastEventId = Annotated[str, Header(alias="Last-Event-ID", pattern=r"^[0-9]{1,18}-[0-9]{1,18}$")]


@router.post("", status_code=202)
async def create_run(
    run: RunRequest,
    install_id: InstallId,
    address_id: AddressId,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    store: RunStoreDependency,
) -> RunCreated:
    """Queues a run. Returns 429 past a rate limit or when the queue is full."""
    # The install is checked first, so that its rejected requests do not count against its address.
    install_limit = RateLimit("runs_per_install", settings.runs_per_minute_per_install, 60)
    await rate_limiter.count_request(install_limit, install_id)
    address_limit = RateLimit("runs_per_address", settings.runs_per_minute_per_address, 60)
    await rate_limiter.count_request(address_limit, address_id)
    queue_limits = QueueLimits(
        max_queued_count=settings.max_queued_run_count,
        max_runs_per_install=settings.max_unfinished_runs_per_install,
        max_runs_per_address=settings.max_unfinished_runs_per_address,
    )
    run_id = await store.enqueue_run(run, install_id, address_id, queue_limits)
    return RunCreated(run_id=run_id)


@router.get(
    "/{runId}/events", response_class=EventSourceResponse, responses={200: {"model": RunEvent}}
)
async def stream_run_events(
    run_id: RunId,
    install_id: InstallId,
    address_id: AddressId,
    settings: SettingsDependency,
    rate_limiter: RateLimiterDependency,
    store: RunStoreDependency,
    last_event_id: LastEventId = "0-0",
) -> EventSourceResponse:
    """Streams the run's events from the start, or after Last-Event-ID, up to `done`."""
    await _get_owned_run_state(store, run_id, install_id)
    # Each open stream holds a Redis connection.
    max_stream_count = settings.runs_per_minute_per_address * STREAMS_PER_RUN
    await rate_limiter.count_request(
        RateLimit("streams_per_address", max_stream_count, 60), address_id
    )
    return EventSourceResponse(
        generate_events(store, run_id, last_event_id),
        ping=5,
        send_timeout=30,
        shutdown_grace_period=SHUTDOWN_TIMEOUT_SECONDS - 1,
    )


@router.post("/{runId}/cancel", status_code=204)
async def cancel_run(run_id: RunId, install_id: InstallId, store: RunStoreDependency) -> None:
    """Stops the run in any phase. Has no effect on a run that has ended."""
    state = await _get_owned_run_state(store, run_id, install_id)
    await store.abort_run(run_id, state, "cancelled")


async def _get_owned_run_state(store: RunStore, run_id: str, install_id: str) -> RunState:
    # An id with ":" would address another of the run's keys.
    state = await store.get_state(run_id) if run_id.isalnum() else None
    if state is None or state.install_id != install_id:
        raise NotFoundError("runId: this install has no such run, or it has expired")
    return state
