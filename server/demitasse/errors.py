from collections.abc import Mapping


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
