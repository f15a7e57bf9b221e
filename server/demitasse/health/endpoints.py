from fastapi import APIRouter
from sqlalchemy import select

from demitasse.dependencies import SessionDependency
from demitasse.errors import ServiceUnavailableError
from demitasse.runs.dependencies import RunStoreDependency

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Returns 204 while the process is alive."""


@router.get("/ready", status_code=204)
async def check_readiness(session: SessionDependency, store: RunStoreDependency) -> None:
    """Returns 503 unless PostgreSQL and Redis respond and a run worker is alive."""
    await session.execute(select(1))
    if not await store.has_worker():
        raise ServiceUnavailableError("no run worker is available")
