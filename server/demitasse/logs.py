"""JSON logs that hold no user data."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime
from typing import Literal

from pydantic_settings import BaseSettings
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

_STANDARD_ATTRIBUTES = {*vars(logging.makeLogRecord({})), "message", "color_message"}


class JsonFormatter(logging.Formatter):
    """Writes one object a line, with the fields that were passed as `extra`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname.lower(),
            "logger": record.name,
            "message": record.getMessage(),
            **{
                key: value for key, value in vars(record).items() if key not in _STANDARD_ATTRIBUTES
            },
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _describe_exception(record.exc_info[1])
        return json.dumps(entry, default=str)


def _describe_exception(error: BaseException) -> dict[str, object]:
    """Returns the type and frames but not the text, in which libraries quote their input."""
    frames = traceback.extract_tb(error.__traceback__)
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return {
        "type": type(error).__name__,
        "frames": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
        "causes": [_describe_exception(cause) for cause in causes if cause],
    }


class LogSettings(BaseSettings):
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=LogSettings().log_level, handlers=[handler], force=True)
    # At INFO these log every job and every URL, which can hold a sync key or a purchase token.
    for name in ("arq", "httpx", "httpx2", "openai", "uvicorn.access"):
        logging.getLogger(name).setLevel(logging.WARNING)


class AccessLogMiddleware:
    """Logs the route template, never the path, query or client address."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.monotonic()

        async def send_logged_message(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "route": scope["route"].path if "route" in scope else None,
                    "status": message["status"],
                    "duration_ms": round((time.monotonic() - start_time) * 1000),
                }
                logger.info("request", extra=fields)

        await self._app(scope, receive, send_logged_message)
