"""Stores opaque records under a sync key.

Every operation first locks the key's `SyncGroup` row until its transaction ends. Revisions
therefore commit in order, and a reader that has seen revision N has seen all before it.
"""

from base64 import b64encode
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from demitasse.errors import DemitasseError
from demitasse.sync.models import SyncGroup, SyncRecord
from demitasse.sync.schemas import SyncChanges, SyncReceipt, SyncRecordChange, SyncWrite

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_BYTES = 2 * 1024 * 1024
# Counted for each row, so that the quota also bounds the number of empty records.
RECORD_OVERHEAD_BYTES = 512

_ciphertext_size = func.octet_length(SyncRecord.ciphertext)


class StaleWriteError(DemitasseError):
    status_code = 409
    code = "stale_write"


class QuotaExceededError(DemitasseError):
    status_code = 413
    code = "quota_exceeded"


async def read_changes(
    session: AsyncSession, key_hash: str, epoch: UUID | None, since_revision: int
) -> SyncChanges:
    """Returns one page of records after `since_revision`, or from 0 if `epoch` is stale."""
    group = await _lock_group(session, key_hash)
    if group is None:
        return SyncChanges(epoch=None, revision=0, has_more=False, projects=[], files=[])

    if epoch == group.epoch and since_revision > group.revision:
        # The client has seen a revision that this database has not, so it was restored.
        group.epoch = uuid4()
    if epoch not in (None, group.epoch):
        since_revision = 0

    last_revision = await _find_last_revision_of_page(session, group, since_revision)
    records = await session.scalars(
        select(SyncRecord)
        .where(SyncRecord.key_hash == key_hash)
        .where(SyncRecord.revision > since_revision, SyncRecord.revision <= last_revision)
        .order_by(SyncRecord.revision)
    )
    projects: list[SyncRecordChange] = []
    files: list[SyncRecordChange] = []
    for record in records:
        (projects if record.id == record.project_id else files).append(_convert_record(record))
    return SyncChanges(
        epoch=group.epoch,
        revision=last_revision,
        has_more=last_revision < group.revision,
        projects=projects,
        files=files,
    )


async def write_project(
    session: AsyncSession, key_hash: str, write: SyncWrite, quota_bytes: int
) -> SyncReceipt:
    group = await _lock_group_for_write(session, key_hash, write.epoch)
    project_conditions = (
        SyncRecord.key_hash == key_hash,
        SyncRecord.project_id == write.project.id,
    )
    stored_revision = await session.scalar(
        select(SyncRecord.revision).where(*project_conditions, SyncRecord.id == write.project.id)
    )
    if write.base_revision != (stored_revision or 0):
        raise StaleWriteError(
            f"baseRevision is {write.base_revision}; the project is at {stored_revision or 0}"
        )

    previous_revision = group.revision
    previous_used_bytes = await _get_used_bytes(session, key_hash)
    # The manifest takes the last revision, so a reader receives it after its files.
    records = [*write.files, write.project]
    replaced_ids = [*write.deleted_file_ids, *(record.id for record in records)]
    await session.execute(
        delete(SyncRecord).where(*project_conditions, SyncRecord.id.in_(replaced_ids))
    )
    for record in records:
        group.revision += 1
        session.add(
            SyncRecord(
                key_hash=key_hash,
                project_id=write.project.id,
                id=record.id,
                revision=group.revision,
                updated_at=record.updated_at,
                ciphertext=record.ciphertext,
            )
        )

    used_bytes = await _get_used_bytes(session, key_hash)
    # A write that frees space is accepted even while the key is over a lowered quota.
    if used_bytes > max(quota_bytes, previous_used_bytes):
        raise QuotaExceededError(
            f"the key would use {used_bytes} bytes; the quota is {quota_bytes}"
        )
    return SyncReceipt(
        epoch=group.epoch, previous_revision=previous_revision, revision=group.revision
    )


async def delete_group(session: AsyncSession, key_hash: str) -> None:
    await session.execute(delete(SyncGroup).where(SyncGroup.key_hash == key_hash))


async def _lock_group(session: AsyncSession, key_hash: str) -> SyncGroup | None:
    return await session.get(SyncGroup, key_hash, with_for_update=True)


async def _lock_group_for_write(
    session: AsyncSession, key_hash: str, epoch: UUID | None
) -> SyncGroup:
    """Creates the group if `epoch` is None."""
    expected_epoch = epoch or uuid4()
    if epoch is None:
        await session.execute(
            insert(SyncGroup)
            .values(key_hash=key_hash, epoch=expected_epoch, revision=0)
            .on_conflict_do_nothing()
        )
    group = await _lock_group(session, key_hash)
    if group is None or group.epoch != expected_epoch:
        raise StaleWriteError(f"epoch {epoch} is not the key's current epoch")
    return group


async def _find_last_revision_of_page(
    session: AsyncSession, group: SyncGroup, since_revision: int
) -> int:
    """A page ends with the record that reaches either limit, so it is never empty."""
    rows = await session.execute(
        select(SyncRecord.revision, _ciphertext_size)
        .where(SyncRecord.key_hash == group.key_hash, SyncRecord.revision > since_revision)
        .order_by(SyncRecord.revision)
        .limit(MAX_PAGE_RECORD_COUNT)
    )
    page_bytes = 0
    for record_count, (revision, size_bytes) in enumerate(rows, start=1):
        page_bytes += size_bytes
        if record_count == MAX_PAGE_RECORD_COUNT or page_bytes >= MAX_PAGE_BYTES:
            return int(revision)
    return group.revision


async def _get_used_bytes(session: AsyncSession, key_hash: str) -> int:
    used_bytes = await session.scalar(
        select(func.sum(_ciphertext_size + RECORD_OVERHEAD_BYTES)).where(
            SyncRecord.key_hash == key_hash
        )
    )
    return used_bytes or 0


def _convert_record(record: SyncRecord) -> SyncRecordChange:
    return SyncRecordChange(
        id=record.id,
        revision=record.revision,
        updated_at=record.updated_at,
        ciphertext=b64encode(record.ciphertext).decode(),
    )
