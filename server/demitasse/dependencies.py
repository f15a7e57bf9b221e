"""FastAPI dependencies for the resources that `create_app` puts in `app.state`."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from demitasse.rate_limiter import RateLimiter
from demitasse.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_rate_limiter(request: Request) -> RateLimiter:
    return cast(RateLimiter, request.app.state.rate_limiter)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Commits when the endpoint returns, before the response is sent; rolls back on an error."""
    async with request.app.state.session_factory.begin() as session:
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
