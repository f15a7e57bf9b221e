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


async def find_database_problem(database_url: str) -> str | None:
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


async def find_redis_problem(redis_url: str) -> str | None:
    try:
        async with create_redis_client(redis_url) as redis:
            await redis.ping()
    except RedisError:
        return "Redis is not reachable. Start it, or set REDIS_URL."
    return None


def find_configuration_problem(check: Callable[[], object]) -> str | None:
    try:
        check()
    except ConfigurationError as error:
        return str(error)
    return None


async def find_problems(settings: Settings) -> list[str]:
    results = [
        await find_database_problem(settings.database_url),
        await find_redis_problem(settings.redis_url),
        find_configuration_problem(lambda: find_jdks(WorkerSettings())),
        find_configuration_problem(lambda: create_launcher(sys.platform, parse_lan_option())),
    ]
    return [problem for problem in results if problem]


def main() -> None:
    apply_local_defaults()
    if problems := asyncio.run(find_problems(Settings())):
        sys.exit("\n".join(problems))


if __name__ == "__main__":
    main()
