"""Checks the prerequisites, creates the database if missing and migrates: python -m dev.prepare"""

import asyncio
import sys
from collections.abc import Callable

from asyncpg import PostgresError
from redis.exceptions import RedisError
from sqlalchemy.exc import DBAPIError

from demitasse.errors import ConfigurationError
from demitasse.redis_client import create_redis_client
from demitasse.run_worker.jdks import find_jdks
from demitasse.run_worker.settings import WorkerSettings
from demitasse.settings import Settings
from dev.databases import prepare_database
from dev.environment import apply_local_defaults
from dev.worker import create_launcher, parse_lan_option


async def check_database(database_url: str) -> str | None:
    try:
        await prepare_database(database_url)
    except OSError:
        return "PostgreSQL is not reachable. Start it, or set DATABASE_URL."
    except (PostgresError, DBAPIError) as error:
        reason = str(error.orig if isinstance(error, DBAPIError) else error).splitlines()[0]
        return (
            f"PostgreSQL refused: {reason}. Give your user a role "
            "(sudo -u postgres createuser --createdb $USER), or set DATABASE_URL."
        )
    return None


async def check_redis(redis_url: str) -> str | None:
    try:
        async with create_redis_client(redis_url) as redis:
            await redis.ping()
    except RedisError:
        return "Redis is not reachable. Start it, or set REDIS_URL."
    return None


def check_configuration(run_check: Callable[[], object]) -> str | None:
    try:
        run_check()
    except ConfigurationError as error:
        return str(error)
    return None


async def check_prerequisites(settings: Settings) -> list[str]:
    """Returns an error message for each failed check."""
    results = [
        await check_database(settings.database_url),
        await check_redis(settings.redis_url),
        check_configuration(lambda: find_jdks(WorkerSettings())),
        check_configuration(lambda: create_launcher(sys.platform, parse_lan_option())),
    ]
    return [message for message in results if message]


def main() -> None:
    apply_local_defaults()
    if error_messages := asyncio.run(check_prerequisites(Settings())):
        sys.exit("\n".join(error_messages))


if __name__ == "__main__":
    main()
