"""Converts every exception of a request to a `{code, message}` response."""

import logging
from http import HTTPStatus

import redis.exceptions
import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from demitasse.errors import (
    DemitasseError,
    InvalidRequestError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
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
    """Formats the first error as "files.0.path: reason"."""
    first_error = error.errors()[0]
    source, *field_path = first_error["loc"]
    is_field_error = field_path and first_error["type"] != "json_invalid"
    field = ".".join(map(str, field_path)) if is_field_error else source
    return f"{field}: {first_error['msg'].removeprefix('Value error, ')}"
