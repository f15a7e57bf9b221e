from functools import cache
from typing import Annotated

from fastapi import Depends
from pydantic_settings import BaseSettings


class SyncSettings(BaseSettings):
    sync_quota_bytes: int = 50 * 1024 * 1024
    sync_requests_per_minute_per_install: int = 600
    # 300 students behind one address, each pulling and uploading every two seconds.
    sync_requests_per_minute_per_address: int = 18_000
    # 300 students behind one address, each turning sync on twice.
    sync_new_keys_per_day_per_address: int = 600


@cache
def get_sync_settings() -> SyncSettings:
    return SyncSettings()


SyncSettingsDependency = Annotated[SyncSettings, Depends(get_sync_settings)]
