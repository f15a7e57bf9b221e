from fastapi import APIRouter
from sqlalchemy import select

from demitasse.dependencies import RedisDependency, SessionDependency

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health() -> None:
    """Answers while the process is alive."""


@router.get("/ready", status_code=204)
async def check_readiness(session: SessionDependency, redis: RedisDependency) -> None:
    """Answers 503 unless PostgreSQL and Redis respond."""
    await session.execute(select(1))
    await redis.ping()
