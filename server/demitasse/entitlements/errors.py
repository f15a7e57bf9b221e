from demitasse.errors import DemitasseError


class InvalidReceiptError(DemitasseError):
    status_code = 422
    code = "invalid_receipt"


class InstallLimitError(DemitasseError):
    status_code = 409
    code = "install_limit_reached"


class StoreUnavailableError(DemitasseError):
    status_code = 503
    code = "store_unavailable"
