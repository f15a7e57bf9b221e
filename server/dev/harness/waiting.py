import asyncio
import inspect
from collections.abc import Callable

POLL_INTERVAL_SECONDS = 0.02


async def wait_until(condition: Callable[[], object], timeout_seconds: float = 30) -> None:
    """Polls a function, or a coroutine function, until its result is true."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
