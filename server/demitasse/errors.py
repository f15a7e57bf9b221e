import logging
from collections.abc import Mapping
from http import HTTPStatus

import redis.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from demitasse.schemas import ErrorResponse

logger = logging.getLogger(__name__)

# asyncpg reports a refused connection as a plain OSError.
_CONNECTION_ERRORS = (
    OSError,
    redis.exceptions.ConnectionError,
    redis.exceptions.OutOfMemoryError,
    redis.exceptions.TimeoutError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.TimeoutError,
)


class ConfigurationError(Exception):
    """A process cannot start. The message tells the operator what to change."""


class DemitasseError(Exception):
    """An error that the client sees as `{code, message}`. Subclasses set the status and code."""

    status_code = 500
    code = "internal_error"

    def __init__(self, message: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class UnauthorizedError(DemitasseError):
    status_code = 401
    code = "unauthorized"


class NotFoundError(DemitasseError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(DemitasseError):
    status_code = 413
    code = "payload_too_large"


class InvalidRequestError(DemitasseError):
    status_code = 422
    code = "invalid_request"


class ServiceUnavailableError(DemitasseError):
    status_code = 503
    code = "service_unavailable"


def add_error_handlers(app: FastAPI) -> None:
    handled_types = (DemitasseError, RequestValidationError, HTTPException, *_CONNECTION_ERRORS)
    for error_type in (*handled_types, Exception):
        app.add_exception_handler(error_type, _handle_error)


async def _handle_error(_request: Request, error: Exception) -> JSONResponse:
    public_error = _convert_error(error)
    body = ErrorResponse(code=public_error.code, message=public_error.message)
    return JSONResponse(body.model_dump(), public_error.status_code, public_error.headers)


def _convert_error(error: Exception) -> DemitasseError:
    if isinstance(error, DemitasseError):
        return error
    if isinstance(error, RequestValidationError):
        return InvalidRequestError(_describe_validation_error(error))
    if isinstance(error, HTTPException):
        return _convert_http_exception(error)
    if isinstance(error, _CONNECTION_ERRORS):
        logger.error("backing service unreachable", exc_info=error)
        return ServiceUnavailableError("a backing service is unreachable")
    # Starlette raises the error again after this response, and uvicorn logs it.
    return DemitasseError("internal server error")


def _convert_http_exception(error: HTTPException) -> DemitasseError:
    if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return PayloadTooLargeError(error.detail)
    public_error = DemitasseError(error.detail, error.headers)
    public_error.status_code = error.status_code
    public_error.code = HTTPStatus(error.status_code).name.lower()
    return public_error


def _describe_validation_error(error: RequestValidationError) -> str:
    """Formats the first problem as "files.0.path: reason"."""
    problem = error.errors()[0]
    source, *field_path = problem["loc"]
    is_field_error = field_path and problem["type"] != "json_invalid"
    field = ".".join(map(str, field_path)) if is_field_error else source
    return f"{field}: {problem['msg'].removeprefix('Value error, ')}"
