"""Verifies Play purchase tokens through the Google Play Developer API."""

import re
from collections.abc import Mapping
from dataclasses import dataclass

from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from demitasse.entitlements.google.payloads import ProductPurchase, SubscriptionPurchase
from demitasse.entitlements.google.service_account import ServiceAccount
from demitasse.entitlements.store_http import PayloadT, fetch_purchase_payload
from demitasse.entitlements.verifier import PurchaseState, PurchaseStatus, get_plan

API_URL = "https://androidpublisher.googleapis.com"

# The token becomes a URL path segment, so it holds no separator and cannot be "." or "..".
RECEIPT_PATTERN = re.compile(r"(?P<product_id>[\w.]{1,100}):(?P<token>[\w-][\w.-]{0,1999})", re.A)

SUBSCRIPTION_STATUSES: Mapping[str, PurchaseStatus] = {
    "SUBSCRIPTION_STATE_ACTIVE": "active",
    # A cancelled subscription keeps its access until expiryTime.
    "SUBSCRIPTION_STATE_CANCELED": "active",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": "gracePeriod",
    "SUBSCRIPTION_STATE_PENDING": "pending",
    "SUBSCRIPTION_STATE_ON_HOLD": "onHold",
    "SUBSCRIPTION_STATE_PAUSED": "onHold",
    # Play reports a subscription that was refunded and revoked as expired.
    "SUBSCRIPTION_STATE_EXPIRED": "expired",
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": "expired",
}

PRODUCT_STATUSES: Mapping[str, PurchaseStatus] = {
    "PURCHASED": "active",
    "PENDING": "pending",
    "CANCELLED": "revoked",
}


@dataclass(frozen=True)
class GoogleVerifier:
    package_name: str
    service_account: ServiceAccount
    accepts_test_purchases: bool
    api_url: str = API_URL

    async def verify_receipt(self, receipt: str) -> PurchaseState:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not in the form <productId>:<purchaseToken>")
        # The client's productId selects only the API resource. The plan comes from the response.
        is_lifetime = get_plan(match["product_id"]) == "lifetime"
        resource = "productsv2" if is_lifetime else "subscriptionsv2"
        return await self.fetch_purchase(f"{resource}/tokens/{match['token']}")

    async def fetch_purchase(self, store_reference: str) -> PurchaseState:
        if store_reference.startswith("productsv2/"):
            return await self._fetch_lifetime_purchase(store_reference)
        return await self._fetch_subscription(store_reference)

    async def _fetch_lifetime_purchase(self, store_reference: str) -> PurchaseState:
        purchase = await self._fetch_payload(store_reference, ProductPurchase)
        self._require_accepted_purchase(is_test_purchase=purchase.test_purchase_context is not None)
        return PurchaseState(
            store_reference=store_reference,
            plan=get_plan(purchase.product_line_item[0].product_id),
            status=get_status(PRODUCT_STATUSES, purchase.purchase_state_context.purchase_state),
        )

    async def _fetch_subscription(self, store_reference: str) -> PurchaseState:
        purchase = await self._fetch_payload(store_reference, SubscriptionPurchase)
        self._require_accepted_purchase(is_test_purchase=purchase.test_purchase is not None)
        line_item = purchase.line_items[0]
        return PurchaseState(
            store_reference=store_reference,
            plan=get_plan(line_item.product_id),
            status=get_status(SUBSCRIPTION_STATUSES, purchase.subscription_state),
            expires_at=line_item.expiry_time,
            will_renew=line_item.auto_renewing_plan.auto_renew_enabled,
        )

    async def _fetch_payload(self, store_reference: str, payload_type: type[PayloadT]) -> PayloadT:
        base_url = f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}"
        access_token = await self.service_account.get_access_token()
        return await fetch_purchase_payload(
            f"{base_url}/purchases/{store_reference}", access_token, payload_type
        )

    def _require_accepted_purchase(self, *, is_test_purchase: bool) -> None:
        if is_test_purchase and not self.accepts_test_purchases:
            raise InvalidReceiptError("test purchases are not accepted")


def get_status(statuses: Mapping[str, PurchaseStatus], play_state: str) -> PurchaseStatus:
    if play_state not in statuses:
        raise StoreUnavailableError(f"Google Play returned the unknown state {play_state!r}")
    return statuses[play_state]
