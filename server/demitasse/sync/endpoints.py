from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query, Response

from demitasse.dependencies import RateLimiterDependency, SessionDependency
from demitasse.installs.identity import AddressId, InstallId, hash_secret
from demitasse.rate_limiter import RateLimit
from demitasse.sync import service
from demitasse.sync.schemas import MAX_REVISION, SyncChanges, SyncReceipt, SyncWrite
from demitasse.sync.settings import SyncSettingsDependency


async def limit_request_rate(
    install_id: InstallId,
    address_id: AddressId,
    rate_limiter: RateLimiterDependency,
    settings: SyncSettingsDependency,
) -> None:
    install_limit = RateLimit("sync_per_install", settings.sync_requests_per_minute_per_install, 60)
    await rate_limiter.count_request(install_limit, install_id)
    address_limit = RateLimit("sync_per_address", settings.sync_requests_per_minute_per_address, 60)
    await rate_limiter.count_request(address_limit, address_id)


async def get_key_hash(key: Annotated[str, Path(pattern=r"^[0-9a-f]{64}$")]) -> str:
    return hash_secret(key)


KeyHash = Annotated[str, Depends(get_key_hash)]

router = APIRouter(prefix="/sync", tags=["sync"], dependencies=[Depends(limit_request_rate)])


@router.get("/{key}")
async def read_sync_changes(
    key_hash: KeyHash,
    session: SessionDependency,
    response: Response,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
    epoch: Annotated[UUID | None, Query(description="The epoch that `since` belongs to.")] = None,
) -> SyncChanges:
    # A phone's HTTP cache would store the key, and could answer a repeated `since` from disk.
    response.headers["Cache-Control"] = "no-store"
    return await service.read_changes(session, key_hash, epoch, since)


@router.put("/{key}/files")
async def write_sync_files(
    key_hash: KeyHash,
    write: SyncWrite,
    session: SessionDependency,
    address_id: AddressId,
    rate_limiter: RateLimiterDependency,
    settings: SyncSettingsDependency,
) -> SyncReceipt:
    if write.epoch is None:
        limit = RateLimit("sync_new_keys", settings.sync_new_keys_per_day_per_address, 24 * 3600)
        await rate_limiter.count_request(limit, address_id)
    return await service.write_project(session, key_hash, write, settings.sync_quota_bytes)


@router.delete("/{key}", status_code=204)
async def delete_sync_copy(key_hash: KeyHash, session: SessionDependency) -> None:
    await service.delete_group(session, key_hash)
