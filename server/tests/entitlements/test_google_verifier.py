from dataclasses import replace
from datetime import UTC, datetime
from urllib.parse import parse_qs

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jose import jwt

from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from demitasse.entitlements.google.service_account import ServiceAccount, ServiceAccountKey
from demitasse.entitlements.google.verifier import GoogleVerifier
from tests.entitlements.apple_signer import serialize_private_key

ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASES_PATH = "/androidpublisher/v3/applications/com.example.app/purchases"
MONTHLY_RECEIPT = "demitasse.monthly:token.AO-J1_x"
LIFETIME_RECEIPT = "demitasse.lifetime:token.AO-J1_x"


def set_subscription(store_server, state="ACTIVE", line_item=None, **fields):
    default_line_item = {
        "productId": "demitasse.monthly",
        "expiryTime": "2031-05-01T10:00:00.123456789Z",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    payload = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [default_line_item | (line_item or {})],
        **fields,
    }
    path = f"{PURCHASES_PATH}/subscriptionsv2/tokens/token.AO-J1_x"
    store_server.responses[path] = (200, payload)


def set_product(store_server, state="PURCHASED", product_id="demitasse.lifetime", **fields):
    payload = {
        "purchaseStateContext": {"purchaseState": state},
        "productLineItem": [{"productId": product_id}],
        **fields,
    }
    store_server.responses[f"{PURCHASES_PATH}/productsv2/tokens/token.AO-J1_x"] = (200, payload)


@pytest.fixture
def verifier(store_server):
    store_server.responses["/token"] = (200, {"access_token": "access-token", "expires_in": 3600})
    key = ServiceAccountKey(
        client_email="verifier@example.com",
        private_key=serialize_private_key(ACCOUNT_KEY),
        token_uri=f"{store_server.url}/token",
    )
    return GoogleVerifier(
        "com.example.app",
        ServiceAccount(key),
        accepts_test_purchases=False,
        api_url=store_server.url,
    )


@pytest.mark.parametrize(
    ("play_state", "expected_status"),
    [
        ("ACTIVE", "active"),
        ("CANCELED", "active"),
        ("IN_GRACE_PERIOD", "gracePeriod"),
        ("PENDING", "pending"),
        ("ON_HOLD", "onHold"),
        ("PAUSED", "onHold"),
        ("EXPIRED", "expired"),
        ("PENDING_PURCHASE_CANCELED", "expired"),
    ],
)
async def test_maps_the_subscription_state(verifier, store_server, play_state, expected_status):
    set_subscription(store_server, play_state)

    assert (await verifier.verify_receipt(MONTHLY_RECEIPT)).status == expected_status


@pytest.mark.parametrize(
    ("play_state", "expected_status"),
    [("PURCHASED", "active"), ("PENDING", "pending"), ("CANCELLED", "revoked")],
)
async def test_maps_the_product_state(verifier, store_server, play_state, expected_status):
    set_product(store_server, play_state)

    assert (await verifier.verify_receipt(LIFETIME_RECEIPT)).status == expected_status


async def test_reads_the_next_renewal(verifier, store_server):
    set_subscription(store_server)

    state = await verifier.verify_receipt(MONTHLY_RECEIPT)

    expected_expiry = datetime(2031, 5, 1, 10, 0, 0, 123456, tzinfo=UTC)
    assert (state.expires_at, state.will_renew) == (expected_expiry, True)


async def test_omitted_auto_renew_flag_means_no_renewal(verifier, store_server):
    set_subscription(store_server, "CANCELED", line_item={"autoRenewingPlan": {}})

    assert (await verifier.verify_receipt(MONTHLY_RECEIPT)).will_renew is False


async def test_plan_comes_from_the_store_and_not_from_the_receipt(verifier, store_server):
    set_subscription(store_server)

    assert (await verifier.verify_receipt("demitasse.yearly:token.AO-J1_x")).plan == "monthly"


async def test_rejects_the_token_of_another_product(verifier, store_server):
    set_product(store_server, product_id="other.product")

    with pytest.raises(InvalidReceiptError, match="productId"):
        await verifier.verify_receipt(LIFETIME_RECEIPT)


async def test_rejects_a_test_subscription(verifier, store_server):
    set_subscription(store_server, testPurchase={})

    with pytest.raises(InvalidReceiptError, match="test purchases"):
        await verifier.verify_receipt(MONTHLY_RECEIPT)


async def test_rejects_a_test_product(verifier, store_server):
    set_product(store_server, testPurchaseContext={"fopType": "TEST"})

    with pytest.raises(InvalidReceiptError, match="test purchases"):
        await verifier.verify_receipt(LIFETIME_RECEIPT)


async def test_accepts_a_test_purchase_when_configured(verifier, store_server):
    set_subscription(store_server, testPurchase={})

    state = await replace(verifier, accepts_test_purchases=True).verify_receipt(MONTHLY_RECEIPT)

    assert state.status == "active"


@pytest.mark.parametrize("token", ["", "..", "a/b", "a?b", "a#b", "a%2Fb", "a\n", "a" * 2001])
async def test_rejects_a_malformed_token_without_a_request(verifier, store_server, token):
    with pytest.raises(InvalidReceiptError):
        await verifier.verify_receipt(f"demitasse.monthly:{token}")

    assert store_server.requests == []


async def test_reports_an_unknown_state_as_unavailable(verifier, store_server):
    set_subscription(store_server, "UNSPECIFIED")

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_receipt(MONTHLY_RECEIPT)


async def test_reports_rejected_credentials_as_unavailable(verifier, store_server):
    store_server.responses["/token"] = (400, {"error": "invalid_grant"})

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_receipt(MONTHLY_RECEIPT)


async def test_reports_a_refused_connection_as_unavailable(verifier, store_server):
    store_server.shutdown()
    store_server.server_close()

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_receipt(MONTHLY_RECEIPT)


async def test_requests_the_access_token_with_a_signed_assertion(verifier, store_server):
    set_product(store_server)

    await verifier.verify_receipt(LIFETIME_RECEIPT)

    [assertion] = parse_qs(store_server.requests[0].body)["assertion"]
    audience = f"{store_server.url}/token"
    claims = jwt.decode(assertion, ACCOUNT_KEY.public_key(), ["RS256"], audience=audience)
    assert claims["iss"] == "verifier@example.com"


async def test_reuses_the_access_token(verifier, store_server):
    set_product(store_server)

    await verifier.verify_receipt(LIFETIME_RECEIPT)
    await verifier.verify_receipt(LIFETIME_RECEIPT)

    authorizations = [request.headers["Authorization"] for request in store_server.requests]
    assert authorizations == [None, "Bearer access-token", "Bearer access-token"]
