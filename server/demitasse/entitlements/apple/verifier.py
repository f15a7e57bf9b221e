"""Verifies StoreKit 2 transactions, and reads their state from the App Store Server API."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from cryptography import x509
from jose import jwt

from demitasse.entitlements.apple.payloads import (
    LastTransaction,
    RenewalInfo,
    StatusResponse,
    SubscriptionStatus,
    Transaction,
    TransactionInfoResponse,
)
from demitasse.entitlements.apple.signature import verify_signed_payload
from demitasse.entitlements.errors import InvalidReceiptError
from demitasse.entitlements.store_http import fetch_purchase_payload
from demitasse.entitlements.verifier import PurchaseState, PurchaseStatus, get_plan

PRODUCTION_API_URL = "https://api.storekit.apple.com"
SANDBOX_API_URL = "https://api.storekit-sandbox.apple.com"
API_TOKEN_LIFETIME = timedelta(minutes=5)

PURCHASE_STATUSES: Mapping[SubscriptionStatus, PurchaseStatus] = {
    SubscriptionStatus.ACTIVE: "active",
    SubscriptionStatus.EXPIRED: "expired",
    SubscriptionStatus.BILLING_RETRY: "onHold",
    SubscriptionStatus.BILLING_GRACE_PERIOD: "gracePeriod",
    SubscriptionStatus.REVOKED: "revoked",
}


@dataclass(frozen=True, repr=False)
class AppleVerifier:
    bundle_id: str
    root_certificate: x509.Certificate
    issuer_id: str
    key_id: str
    private_key_pem: str
    api_urls: Mapping[str, str]
    """The API's base URL for each accepted environment, "Production" or "Sandbox"."""

    async def verify_receipt(self, receipt: str) -> PurchaseState:
        # A receipt signed before a refund still verifies, so the state comes from the API.
        transaction = self._verify_transaction(receipt)
        return await self.fetch_purchase(format_store_reference(transaction))

    async def fetch_purchase(self, store_reference: str) -> PurchaseState:
        environment, resource, transaction_id = store_reference.split(":")
        self._require_accepted_environment(environment)
        url = f"{self.api_urls[environment]}/inApps/v1/{resource}/{transaction_id}"
        if resource == "transactions":
            return await self._fetch_lifetime_purchase(url)
        return await self._fetch_subscription(url, transaction_id)

    async def _fetch_lifetime_purchase(self, url: str) -> PurchaseState:
        response = await fetch_purchase_payload(url, self._sign_token(), TransactionInfoResponse)
        transaction = self._verify_transaction(response.signed_transaction_info)
        return PurchaseState(
            store_reference=format_store_reference(transaction),
            plan=get_plan(transaction.product_id),
            status="revoked" if transaction.revocation_date else "active",
        )

    async def _fetch_subscription(self, url: str, transaction_id: str) -> PurchaseState:
        response = await fetch_purchase_payload(url, self._sign_token(), StatusResponse)
        for group in response.data:
            for last_transaction in group.last_transactions:
                if last_transaction.original_transaction_id == transaction_id:
                    return self._verify_subscription(last_transaction)
        raise InvalidReceiptError("App Store has no subscription for originalTransactionId")

    def _verify_subscription(self, last_transaction: LastTransaction) -> PurchaseState:
        transaction = self._verify_transaction(last_transaction.signed_transaction_info)
        renewal_info = verify_signed_payload(
            last_transaction.signed_renewal_info, RenewalInfo, self.root_certificate
        )
        status = PURCHASE_STATUSES[last_transaction.status]
        return PurchaseState(
            store_reference=format_store_reference(transaction),
            plan=get_plan(transaction.product_id),
            status=status,
            expires_at=(
                renewal_info.grace_period_expires_date
                if status == "gracePeriod"
                else transaction.expires_date
            ),
            will_renew=renewal_info.auto_renew_status,
        )

    def _verify_transaction(self, signed_transaction: str) -> Transaction:
        transaction = verify_signed_payload(signed_transaction, Transaction, self.root_certificate)
        if transaction.bundle_id != self.bundle_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id!r} is not this app's")
        self._require_accepted_environment(transaction.environment)
        return transaction

    def _require_accepted_environment(self, environment: str) -> None:
        if environment not in self.api_urls:
            raise InvalidReceiptError(f"environment {environment!r} is not accepted")

    def _sign_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.issuer_id,
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.bundle_id,
        }
        return jwt.encode(claims, self.private_key_pem, "ES256", headers={"kid": self.key_id})


def format_store_reference(transaction: Transaction) -> str:
    """Returns "<environment>:<API resource>:<originalTransactionId>"; a plan change keeps it."""
    is_lifetime = get_plan(transaction.product_id) == "lifetime"
    resource = "transactions" if is_lifetime else "subscriptions"
    return f"{transaction.environment}:{resource}:{transaction.original_transaction_id}"
