import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request

from demitasse.assistant.errors import ClientDisconnectedError


@asynccontextmanager
async def cancel_on_disconnect(request: Request) -> AsyncIterator[None]:
    """Starlette does not cancel an endpoint on a disconnect. The body must have been read."""

    async def expire_deadline_on_disconnect(deadline: asyncio.Timeout) -> None:
        while (await request.receive())["type"] != "http.disconnect":
            pass
        deadline.reschedule(0)

    try:
        async with asyncio.timeout(None) as deadline:
            listener = asyncio.create_task(expire_deadline_on_disconnect(deadline))
            try:
                yield
            finally:
                listener.cancel()
    except TimeoutError as error:
        raise ClientDisconnectedError(
            "the client disconnected before the model responded"
        ) from error
