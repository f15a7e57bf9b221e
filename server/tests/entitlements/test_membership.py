from dataclasses import replace
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker

from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from demitasse.entitlements.membership import MembershipChecker
from demitasse.entitlements.purchases import MAX_INSTALL_COUNT, link_install, save_purchase
from demitasse.entitlements.verifier import PurchaseState

NOW = datetime(2027, 3, 10, tzinfo=UTC)
TOMORROW = NOW + timedelta(days=1)
EXPIRY = NOW + timedelta(hours=1)
LIFETIME = PurchaseState("reference", "lifetime", "active")
MONTHLY = PurchaseState("reference", "monthly", "active", expires_at=EXPIRY)


@pytest.fixture
def verifier():
    return AsyncMock()


@pytest.fixture
def checker(engine, settings, verifier):
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    return MembershipChecker(session_factory, {"apple": verifier})


async def record_purchase(checker, state, install_id="install", now=NOW):
    async with checker.session_factory.begin() as session:
        purchase = await save_purchase(session, "apple", state, now)
        await link_install(session, purchase.id, install_id, now)


async def test_install_without_a_purchase_is_not_a_member(checker):
    await record_purchase(checker, LIFETIME, install_id="buyer")

    assert not await checker.is_member("install", NOW)


@pytest.mark.parametrize("status", ["pending", "onHold", "expired", "revoked"])
async def test_inactive_status_is_not_a_membership(checker, status):
    await record_purchase(checker, replace(MONTHLY, status=status))

    assert not await checker.is_member("install", NOW)


async def test_grace_period_is_a_membership(checker):
    await record_purchase(checker, replace(MONTHLY, status="gracePeriod"))

    assert await checker.is_member("install", NOW)


async def test_record_before_refresh_at_needs_no_store_call(checker, verifier):
    await record_purchase(checker, LIFETIME)

    assert await checker.is_member("install", TOMORROW - timedelta(seconds=1))
    verifier.fetch_purchase.assert_not_called()


async def test_renewal_is_fetched_at_expiry(checker, verifier):
    await record_purchase(checker, MONTHLY)
    verifier.fetch_purchase.return_value = replace(MONTHLY, expires_at=TOMORROW)

    assert await checker.is_member("install", EXPIRY)


async def test_membership_ends_at_expiry_without_a_renewal(checker, verifier):
    await record_purchase(checker, MONTHLY)
    verifier.fetch_purchase.return_value = MONTHLY

    assert not await checker.is_member("install", EXPIRY)


async def test_refund_ends_the_membership_within_a_day(checker, verifier):
    await record_purchase(checker, LIFETIME)
    verifier.fetch_purchase.return_value = replace(LIFETIME, status="revoked")

    assert not await checker.is_member("install", TOMORROW)


async def test_refund_verified_by_one_install_applies_to_the_others(checker):
    await record_purchase(checker, LIFETIME)
    await record_purchase(checker, replace(LIFETIME, status="revoked"), install_id="tablet")

    assert not await checker.is_member("install", NOW)


async def test_purchase_unknown_to_the_store_is_revoked(checker, verifier):
    await record_purchase(checker, LIFETIME)
    verifier.fetch_purchase.side_effect = InvalidReceiptError("store has no such purchase")

    assert not await checker.is_member("install", TOMORROW)


async def test_store_outage_keeps_the_membership(checker, verifier):
    await record_purchase(checker, LIFETIME)
    verifier.fetch_purchase.side_effect = StoreUnavailableError("store returned HTTP 500")

    assert await checker.is_member("install", TOMORROW)


async def test_store_outage_is_not_retried_on_every_check(checker, verifier):
    await record_purchase(checker, LIFETIME)
    verifier.fetch_purchase.side_effect = StoreUnavailableError("store returned HTTP 500")

    await checker.is_member("install", TOMORROW)
    await checker.is_member("install", TOMORROW + timedelta(minutes=1))

    assert verifier.fetch_purchase.call_count == 1


async def test_new_install_replaces_the_one_idle_for_30_days(checker):
    later = NOW + timedelta(days=30)
    await record_purchase(checker, LIFETIME, install_id="idle")
    for index in range(MAX_INSTALL_COUNT):
        await record_purchase(checker, LIFETIME, install_id=f"install-{index}", now=later)

    assert not await checker.is_member("idle", later)
