import logging
from collections.abc import AsyncIterator

from redis.exceptions import RedisError
from sse_starlette import ServerSentEvent

from demitasse.runs.store import RunStore

logger = logging.getLogger(__name__)

LEASE_CHECK_INTERVAL_MS = 1000


async def generate_events(
    store: RunStore, run_id: str, last_event_id: str
) -> AsyncIterator[ServerSentEvent]:
    """Yields the events after `last_event_id`. Ends without `done` only if Redis loses the run."""
    was_finished = False
    try:
        while True:
            events = await store.read_events(run_id, last_event_id, LEASE_CHECK_INTERVAL_MS)
            for event in events:
                yield ServerSentEvent(event.data, event=event.name, id=event.id)
                if event.name == "done":
                    return
                last_event_id = event.id
            if events:
                continue

            state = await store.get_state(run_id)
            # A run seen finished before an empty read has no event after `last_event_id`.
            if state is None or was_finished:
                return
            was_finished = state.is_finished
            if not state.is_finished and not state.has_lease:
                logger.warning("run lease expired", extra={"run_id": run_id})
                await store.abort_run(run_id, state, "failed")
    except RedisError:
        logger.exception("event stream interrupted", extra={"run_id": run_id})
