from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from demitasse.database import Model


class SyncGroup(Model):
    """The devices that share one sync key."""

    __tablename__ = "sync_groups"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    # Revisions are comparable only within one epoch.
    epoch: Mapped[UUID]
    revision: Mapped[int] = mapped_column(BigInteger)


class SyncRecord(Model):
    """A project's encrypted manifest if `id` equals `project_id`, else one of its files."""

    __tablename__ = "sync_records"
    __table_args__ = (UniqueConstraint("key_hash", "revision"),)

    key_hash: Mapped[str] = mapped_column(
        ForeignKey("sync_groups.key_hash", ondelete="CASCADE"), primary_key=True
    )
    project_id: Mapped[str] = mapped_column(String(64), primary_key=True)
    id: Mapped[str] = mapped_column(String(64), primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    ciphertext: Mapped[bytes]
