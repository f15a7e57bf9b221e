from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from demitasse.database import Model
from demitasse.entitlements.verifier import Plan, PurchaseStatus, Store


class Purchase(Model):
    """The last state that a store reported for a purchase."""

    __tablename__ = "purchases"
    __table_args__ = (UniqueConstraint("store", "store_reference"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    store: Mapped[Store] = mapped_column(Text)
    store_reference: Mapped[str] = mapped_column(Text)
    plan: Mapped[Plan] = mapped_column(Text)
    status: Mapped[PurchaseStatus] = mapped_column(Text)
    expires_at: Mapped[datetime | None]
    refresh_at: Mapped[datetime]

    def is_active(self, now: datetime) -> bool:
        if self.status not in ("active", "gracePeriod"):
            return False
        return self.plan == "lifetime" or (self.expires_at is not None and self.expires_at > now)


class PurchaseInstall(Model):
    """An install that presented the receipt of a purchase."""

    __tablename__ = "purchase_installs"

    purchase_id: Mapped[UUID] = mapped_column(
        ForeignKey(Purchase.id, ondelete="CASCADE"), primary_key=True
    )
    install_id: Mapped[str] = mapped_column(Text, primary_key=True, index=True)
    verified_at: Mapped[datetime]
