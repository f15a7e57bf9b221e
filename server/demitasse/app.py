from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from demitasse.assistant.endpoints import router as assistant_router
from demitasse.assistant.services import AssistantServices
from demitasse.body_limit import BodyLimitMiddleware
from demitasse.database import create_database_engine
from demitasse.entitlements.endpoints import router as entitlements_router
from demitasse.entitlements.verifier import PurchaseVerifiers
from demitasse.error_handlers import add_error_handlers
from demitasse.health.endpoints import router as health_router
from demitasse.logs import AccessLogMiddleware
from demitasse.rate_limiter import RateLimiter
from demitasse.redis_client import create_redis_client
from demitasse.runs.endpoints import router as runs_router
from demitasse.schemas import ErrorResponse
from demitasse.settings import Settings
from demitasse.sync.endpoints import router as sync_router

ROUTERS: list[APIRouter] = [
    assistant_router,
    entitlements_router,
    health_router,
    runs_router,
    sync_router,
]


def create_routed_app() -> FastAPI:
    """Returns the routes and error handlers without any resource; enough to describe the API."""
    app = FastAPI(
        title="Demitasse",
        version="1",
        openapi_url=None,
        lifespan=_close_resources,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app


def create_app(
    settings: Settings,
    *,
    assistant_services: AssistantServices,
    purchase_verifiers: PurchaseVerifiers,
) -> FastAPI:
    """Takes each external service as an argument, so that an entry point can inject a stand-in."""
    app = create_routed_app()
    app.state.settings = settings
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = async_sessionmaker(app.state.engine, expire_on_commit=False)
    app.state.redis = create_redis_client(settings.redis_url)
    app.state.rate_limiter = RateLimiter(app.state.redis, settings.redis_key_prefix)
    app.state.assistant_services = assistant_services
    app.state.purchase_verifiers = purchase_verifiers
    return app


@asynccontextmanager
async def _close_resources(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.assistant_services.model.close_connections()
    await app.state.redis.aclose()
    await app.state.engine.dispose()
