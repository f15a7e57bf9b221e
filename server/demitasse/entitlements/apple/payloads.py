"""The fields that this server reads from App Store payloads."""

from enum import IntEnum

from pydantic import AwareDatetime, Field

from demitasse.entitlements.store_http import StorePayload


class SignedPayload(StorePayload):
    # Apple's dates are Unix times in milliseconds, which pydantic parses as such.
    signed_date: AwareDatetime
    environment: str


class Transaction(SignedPayload):
    original_transaction_id: str = Field(pattern=r"^[0-9]+$")
    bundle_id: str
    product_id: str
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    auto_renew_status: bool
    grace_period_expires_date: AwareDatetime | None = None


class TransactionInfoResponse(StorePayload):
    signed_transaction_info: str


class SubscriptionStatus(IntEnum):
    ACTIVE = 1
    EXPIRED = 2
    BILLING_RETRY = 3
    BILLING_GRACE_PERIOD = 4
    REVOKED = 5


class LastTransaction(StorePayload):
    status: SubscriptionStatus
    original_transaction_id: str
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StorePayload):
    last_transactions: list[LastTransaction]


class StatusResponse(StorePayload):
    data: list[SubscriptionGroup]
