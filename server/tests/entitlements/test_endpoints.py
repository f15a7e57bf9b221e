import asyncio
from collections import Counter
from unittest.mock import AsyncMock

import pytest

from demitasse.entitlements.dependencies import IsMember
from demitasse.entitlements.endpoints import INSTALL_RATE_LIMIT
from demitasse.entitlements.errors import StoreUnavailableError
from demitasse.entitlements.purchases import MAX_INSTALL_COUNT
from tests.fixtures.api import create_auth_headers

LIFETIME_RECEIPT = "fake/demitasse.lifetime/1/1700000000"


@pytest.fixture
def app(app):
    @app.get("/is-member")
    async def get_is_member(is_member: IsMember) -> bool:
        return is_member

    return app


def verify_receipt(client, receipt=LIFETIME_RECEIPT, headers=None):
    body = {"store": "apple", "receipt": receipt}
    return client.post("/entitlement/verify", json=body, headers=headers)


async def test_returns_the_state_of_the_purchase(client):
    response = await verify_receipt(client, "fake/demitasse.monthly/1/1700000000")

    purchase = response.json()
    del purchase["purchaseId"]
    assert purchase == {
        "plan": "monthly",
        "status": "expired",
        "expiresAt": "2023-12-14T22:13:20Z",
        "willRenew": False,
    }


async def test_verified_install_becomes_a_member(client):
    await verify_receipt(client)

    assert (await client.get("/is-member")).json() is True


async def test_purchase_has_the_same_id_on_another_install(client):
    first_response = await verify_receipt(client)
    second_response = await verify_receipt(client, headers=create_auth_headers())

    assert second_response.json()["purchaseId"] == first_response.json()["purchaseId"]


async def test_install_limit_holds_under_concurrent_requests(client):
    requests = (
        verify_receipt(client, headers=create_auth_headers()) for _ in range(MAX_INSTALL_COUNT + 3)
    )

    responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {200: 10, 409: 3}


async def test_linked_install_can_verify_again_at_the_install_limit(client):
    await verify_receipt(client)
    for _ in range(MAX_INSTALL_COUNT - 1):
        await verify_receipt(client, headers=create_auth_headers())

    assert (await verify_receipt(client)).status_code == 200


async def test_invalid_receipt_is_a_422(client):
    response = await verify_receipt(client, "not a receipt")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_receipt")


async def test_receipt_of_a_disabled_store_is_a_422(app, client):
    app.state.purchase_verifiers = {}

    assert (await verify_receipt(client)).status_code == 422


async def test_store_outage_is_a_503(app, client):
    verifier = AsyncMock()
    verifier.verify_receipt.side_effect = StoreUnavailableError("store returned HTTP 500")
    app.state.purchase_verifiers = {"apple": verifier}

    assert (await verify_receipt(client)).status_code == 503


async def test_verifications_are_rate_limited(client):
    for _ in range(INSTALL_RATE_LIMIT.max_count):
        await verify_receipt(client, "not a receipt")

    assert (await verify_receipt(client)).status_code == 429
