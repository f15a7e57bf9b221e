"""Decides whether an install is a member, refreshing its purchases from the stores when due."""

import logging
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from demitasse.entitlements.errors import InvalidReceiptError, StoreUnavailableError
from demitasse.entitlements.models import Purchase, PurchaseInstall
from demitasse.entitlements.purchases import RETRY_INTERVAL, save_purchase
from demitasse.entitlements.verifier import PurchaseState, PurchaseVerifiers

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MembershipChecker:
    """Uses its own transactions: none spans a store call or rolls back with the request."""

    session_factory: async_sessionmaker[AsyncSession]
    verifiers: PurchaseVerifiers

    async def is_member(self, install_id: str, now: datetime) -> bool:
        for purchase in await self._load_purchases(install_id):
            if purchase.refresh_at <= now and purchase.store in self.verifiers:
                purchase = await self._refresh_purchase(purchase, now)
            if purchase.is_active(now):
                return True
        return False

    async def _load_purchases(self, install_id: str) -> list[Purchase]:
        query = select(Purchase).join(PurchaseInstall).filter_by(install_id=install_id)
        async with self.session_factory() as session:
            return list(await session.scalars(query))

    async def _refresh_purchase(self, purchase: Purchase, now: datetime) -> Purchase:
        try:
            state = await self.verifiers[purchase.store].fetch_purchase(purchase.store_reference)
        except InvalidReceiptError:
            state = PurchaseState(purchase.store_reference, purchase.plan, status="revoked")
        except StoreUnavailableError as error:
            logger.warning("purchase refresh failed", extra={"reason": error.message})
            return await self._postpone_refresh(purchase, now)
        async with self.session_factory.begin() as session:
            return await save_purchase(session, purchase.store, state, now)

    async def _postpone_refresh(self, purchase: Purchase, now: datetime) -> Purchase:
        async with self.session_factory.begin() as session:
            session.add(purchase)
            purchase.refresh_at = now + RETRY_INTERVAL
        return purchase
