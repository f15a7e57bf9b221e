"""The interface that each store's verifier implements."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from demitasse.entitlements.errors import InvalidReceiptError

Store = Literal["apple", "google"]
Plan = Literal["monthly", "yearly", "lifetime"]
PurchaseStatus = Literal["active", "gracePeriod", "pending", "onHold", "expired", "revoked"]

PLANS_BY_PRODUCT_ID: Mapping[str, Plan] = {
    "demitasse.monthly": "monthly",
    "demitasse.yearly": "yearly",
    "demitasse.lifetime": "lifetime",
}


@dataclass(frozen=True)
class PurchaseState:
    """A purchase as its store reports it now."""

    store_reference: str
    """Identifies the purchase across renewals and devices; the argument of fetch_purchase."""
    plan: Plan
    status: PurchaseStatus
    expires_at: datetime | None = None
    will_renew: bool = False


class PurchaseVerifier(Protocol):
    """Both methods raise InvalidReceiptError or StoreUnavailableError."""

    async def verify_receipt(self, receipt: str) -> PurchaseState:
        """Authenticates an untrusted receipt and returns the purchase's current state."""

    async def fetch_purchase(self, store_reference: str) -> PurchaseState:
        """Returns the current state of a purchase that verify_receipt accepted before."""


PurchaseVerifiers = Mapping[Store, PurchaseVerifier]


def get_plan(product_id: str) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError(f"productId {product_id!r} is not a membership product")
    return PLANS_BY_PRODUCT_ID[product_id]
