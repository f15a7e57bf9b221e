"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from demitasse.database import create_database_engine

SERVER_DIRECTORY = Path(__file__).parent.parent


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def prepare_database(database_url: str) -> None:
    """Creates the database if it is missing, and applies all migrations."""
    name = make_url(database_url).database or ""
    async with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            await connection.execute(text(f"CREATE DATABASE {quoted_name}"))
    # migrations/env.py starts its own event loop.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")


async def drop_database(database_url: str) -> None:
    name = make_url(database_url).database or ""
    async with _connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    engine = create_database_engine(replace_database_name(database_url, "postgres"))
    try:
        async with engine.connect() as connection:
            yield await connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        await engine.dispose()
