from datetime import datetime
from uuid import UUID

from pydantic import Field

from demitasse.entitlements.verifier import Plan, PurchaseStatus, Store
from demitasse.schemas import Schema

# An App Store JWS with its three certificates is about 6 KB.
MAX_RECEIPT_LENGTH = 32 * 1024


class VerificationRequest(Schema):
    store: Store
    receipt: str = Field(min_length=1, max_length=MAX_RECEIPT_LENGTH)


class VerifiedPurchase(Schema):
    purchase_id: UUID
    plan: Plan
    status: PurchaseStatus
    expires_at: datetime | None
    will_renew: bool
