"""Stores verified purchases and the installs that use them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from demitasse.entitlements.errors import InstallLimitError
from demitasse.entitlements.models import Purchase, PurchaseInstall
from demitasse.entitlements.verifier import PurchaseState, Store

MAX_INSTALL_COUNT = 10
# The app verifies weekly, so an install that is idle for this long was most likely deleted.
INSTALL_IDLE_PERIOD = timedelta(days=30)

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=5)


def get_refresh_time(state: PurchaseState, now: datetime) -> datetime:
    """Returns the earlier of expires_at and REFRESH_INTERVAL; RETRY_INTERVAL while unpaid."""
    if state.status in ("pending", "onHold"):
        return now + RETRY_INTERVAL
    if state.status in ("expired", "revoked") or state.expires_at is None:
        return now + REFRESH_INTERVAL
    if state.expires_at <= now:
        return now + RETRY_INTERVAL
    return min(state.expires_at, now + REFRESH_INTERVAL)


async def save_purchase(
    session: AsyncSession, store: Store, state: PurchaseState, now: datetime
) -> Purchase:
    """Inserts or updates the purchase. Its row stays locked until the transaction ends."""
    values = {
        "plan": state.plan,
        "status": state.status,
        "expires_at": state.expires_at,
        "refresh_at": get_refresh_time(state, now),
    }
    statement = (
        insert(Purchase)
        .values(store=store, store_reference=state.store_reference, **values)
        .on_conflict_do_update(index_elements=["store", "store_reference"], set_=values)
        .returning(Purchase)
    )
    return (await session.scalars(statement)).one()


async def link_install(
    session: AsyncSession, purchase_id: UUID, install_id: str, now: datetime
) -> None:
    """Call after save_purchase, whose row lock makes MAX_INSTALL_COUNT hold under concurrency."""
    other_installs = (
        await session.scalars(
            select(PurchaseInstall)
            .where(PurchaseInstall.purchase_id == purchase_id)
            .where(PurchaseInstall.install_id != install_id)
            .order_by(PurchaseInstall.verified_at)
        )
    ).all()
    if len(other_installs) >= MAX_INSTALL_COUNT:
        oldest_install = other_installs[0]
        if now - oldest_install.verified_at < INSTALL_IDLE_PERIOD:
            raise InstallLimitError(f"receipt: already in use on {MAX_INSTALL_COUNT} installs")
        await session.delete(oldest_install)
    await session.merge(
        PurchaseInstall(purchase_id=purchase_id, install_id=install_id, verified_at=now)
    )
