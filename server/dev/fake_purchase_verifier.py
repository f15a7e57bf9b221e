"""Accepts the receipts of the app's dev/billing.fake.ts."""

import re
from datetime import UTC, datetime, timedelta

from demitasse.entitlements.errors import InvalidReceiptError
from demitasse.entitlements.verifier import PurchaseState, PurchaseVerifiers, get_plan

RECEIPT_PATTERN = re.compile(
    r"fake/(?P<product_id>[\w.]+)/[\w-]{1,64}/(?P<purchase_time_seconds>\d{1,10})", re.ASCII
)

BILLING_PERIODS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


class FakePurchaseVerifier:
    """Derives the state from the receipt alone. A subscription expires after one period."""

    async def verify_receipt(self, receipt: str) -> PurchaseState:
        return await self.fetch_purchase(receipt)

    async def fetch_purchase(self, store_reference: str) -> PurchaseState:
        match = RECEIPT_PATTERN.fullmatch(store_reference)
        if match is None:
            raise InvalidReceiptError("receipt: expected fake/<productId>/<id>/<Unix time>")
        plan = get_plan(match["product_id"])
        if plan == "lifetime":
            return PurchaseState(store_reference, plan, status="active")

        purchased_at = datetime.fromtimestamp(int(match["purchase_time_seconds"]), UTC)
        expires_at = purchased_at + BILLING_PERIODS[plan]
        is_active = expires_at > datetime.now(UTC)
        return PurchaseState(
            store_reference,
            plan,
            status="active" if is_active else "expired",
            expires_at=expires_at,
            will_renew=is_active,
        )


FAKE_PURCHASE_VERIFIERS: PurchaseVerifiers = {
    "apple": FakePurchaseVerifier(),
    "google": FakePurchaseVerifier(),
}
