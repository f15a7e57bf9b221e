from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A 4 MB project plus the overhead of JSON escapes and base64.
MAX_BODY_BYTES = 12 * 1024 * 1024


class BodyLimitMiddleware:
    """Rejects an oversized body as `{code, message}`; FastAPI's own limit returns plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_limited_message() -> Message:
            nonlocal received_bytes
            _check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self._app(
            scope, receive_limited_message if scope["type"] == "http" else receive, send
        )


def _check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_BODY_BYTES:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(413, f"body: the limit is {MAX_BODY_BYTES} bytes")
