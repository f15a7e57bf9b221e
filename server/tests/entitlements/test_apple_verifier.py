from datetime import UTC, datetime

import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from jose import jwt

from demitasse.entitlements.apple.verifier import AppleVerifier
from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from tests.entitlements.apple_signer import (
    AppleSigner,
    convert_to_milliseconds,
    serialize_private_key,
)

SIGNER = AppleSigner()
API_KEY = ec.generate_private_key(ec.SECP256R1())
BUNDLE_ID = "com.example.app"
TRANSACTION_PATH = "/inApps/v1/transactions/1000"
EXPIRY = datetime(2031, 5, 1, tzinfo=UTC)
LATER_EXPIRY = datetime(2031, 6, 1, tzinfo=UTC)
MONTHLY = {"productId": "demitasse.monthly", "expiresDate": convert_to_milliseconds(EXPIRY)}


def sign_transaction(**overrides):
    fields = {
        "originalTransactionId": "1000",
        "bundleId": BUNDLE_ID,
        "productId": "demitasse.lifetime",
    }
    return SIGNER.sign_payload(**fields | overrides)


def set_lifetime_purchase(store_server, **overrides):
    payload = {"signedTransactionInfo": sign_transaction(**overrides)}
    store_server.responses[TRANSACTION_PATH] = (200, payload)


def set_subscription(store_server, status=1, renewal_info=None, **overrides):
    last_transaction = {
        "status": status,
        "originalTransactionId": "1000",
        "signedTransactionInfo": sign_transaction(**MONTHLY | overrides),
        "signedRenewalInfo": SIGNER.sign_payload(**{"autoRenewStatus": 1} | (renewal_info or {})),
    }
    payload = {"data": [{"lastTransactions": [last_transaction]}]}
    store_server.responses["/inApps/v1/subscriptions/1000"] = (200, payload)


@pytest.fixture
def verifier(store_server):
    return AppleVerifier(
        bundle_id=BUNDLE_ID,
        root_certificate=SIGNER.root,
        issuer_id="issuer-id",
        key_id="key-id",
        private_key_pem=serialize_private_key(API_KEY),
        api_urls={"Production": store_server.url},
    )


async def test_lifetime_purchase_is_active(verifier, store_server):
    set_lifetime_purchase(store_server)

    state = await verifier.verify_receipt(sign_transaction())

    assert (state.plan, state.status, state.expires_at) == ("lifetime", "active", None)


async def test_receipt_signed_before_a_refund_is_revoked(verifier, store_server):
    set_lifetime_purchase(store_server, revocationDate=convert_to_milliseconds(EXPIRY))

    assert (await verifier.verify_receipt(sign_transaction())).status == "revoked"


@pytest.mark.parametrize(
    ("apple_status", "expected_status"),
    [(1, "active"), (2, "expired"), (3, "onHold"), (4, "gracePeriod"), (5, "revoked")],
)
async def test_maps_the_subscription_status(verifier, store_server, apple_status, expected_status):
    set_subscription(store_server, apple_status)

    assert (await verifier.verify_receipt(sign_transaction(**MONTHLY))).status == expected_status


async def test_receipt_signed_before_a_renewal_gets_the_new_expiry(verifier, store_server):
    set_subscription(store_server, expiresDate=convert_to_milliseconds(LATER_EXPIRY))

    assert (await verifier.verify_receipt(sign_transaction(**MONTHLY))).expires_at == LATER_EXPIRY


async def test_grace_period_extends_the_expiry(verifier, store_server):
    renewal_info = {"gracePeriodExpiresDate": convert_to_milliseconds(LATER_EXPIRY)}
    set_subscription(store_server, status=4, renewal_info=renewal_info)

    assert (await verifier.verify_receipt(sign_transaction(**MONTHLY))).expires_at == LATER_EXPIRY


async def test_cancelled_subscription_will_not_renew(verifier, store_server):
    set_subscription(store_server, renewal_info={"autoRenewStatus": 0})

    assert (await verifier.verify_receipt(sign_transaction(**MONTHLY))).will_renew is False


async def test_plan_change_keeps_the_store_reference(verifier, store_server):
    set_subscription(store_server)
    reference = (await verifier.verify_receipt(sign_transaction(**MONTHLY))).store_reference
    set_subscription(store_server, productId="demitasse.yearly")

    state = await verifier.fetch_purchase(reference)

    assert (state.plan, state.store_reference) == ("yearly", reference)


@pytest.mark.parametrize(
    "overrides",
    [{"bundleId": "com.example.other"}, {"productId": "other.product"}, {"environment": "Sandbox"}],
    ids=lambda overrides: next(iter(overrides)),
)
async def test_rejects_a_transaction_with_an_unaccepted_field(verifier, store_server, overrides):
    set_lifetime_purchase(store_server)

    with pytest.raises(InvalidReceiptError, match=next(iter(overrides))):
        await verifier.verify_receipt(sign_transaction(**overrides))


async def test_rejects_a_transaction_unknown_to_the_store(verifier):
    with pytest.raises(InvalidReceiptError, match="no such purchase"):
        await verifier.verify_receipt(sign_transaction())


@pytest.mark.parametrize("status_code", [200, 401, 429, 500])
async def test_reports_a_failed_or_invalid_response_as_unavailable(
    verifier, store_server, status_code
):
    store_server.responses[TRANSACTION_PATH] = (status_code, {})

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_receipt(sign_transaction())


async def test_authenticates_with_a_token_signed_by_the_api_key(verifier, store_server):
    set_lifetime_purchase(store_server)

    await verifier.verify_receipt(sign_transaction())

    token = store_server.requests[0].headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, API_KEY.public_key(), ["ES256"], audience="appstoreconnect-v1")
    key_id = jwt.get_unverified_header(token)["kid"]
    assert (claims["iss"], claims["bid"], key_id) == ("issuer-id", BUNDLE_ID, "key-id")
