"""The fields that this server reads from the Google Play Developer API."""

from pydantic import AwareDatetime, Field

from demitasse.entitlements.store_http import StorePayload


class AutoRenewingPlan(StorePayload):
    # The API omits fields that are false.
    auto_renew_enabled: bool = False


class SubscriptionLineItem(StorePayload):
    product_id: str
    expiry_time: AwareDatetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class SubscriptionPurchase(StorePayload):
    subscription_state: str
    line_items: list[SubscriptionLineItem] = Field(min_length=1)
    test_purchase: dict[str, object] | None = None


class ProductLineItem(StorePayload):
    product_id: str


class PurchaseStateContext(StorePayload):
    purchase_state: str


class ProductPurchase(StorePayload):
    product_line_item: list[ProductLineItem] = Field(min_length=1)
    purchase_state_context: PurchaseStateContext
    test_purchase_context: dict[str, object] | None = None
