"""The app opens Membership on 402 and 429, so only an exhausted quota uses those statuses."""

from demitasse.errors import DemitasseError, ServiceUnavailableError


class FreeQuotaExceededError(DemitasseError):
    status_code = 402
    code = "free_quota_exceeded"


class MemberQuotaExceededError(DemitasseError):
    status_code = 429
    code = "member_quota_exceeded"


class AssistantBusyError(ServiceUnavailableError):
    code = "assistant_busy"


class ModelFailedError(DemitasseError):
    status_code = 502
    code = "model_failed"


class ClientDisconnectedError(DemitasseError):
    """Reaches only the access log."""

    status_code = 499
    code = "client_disconnected"
