from redis.exceptions import ResponseError

from demitasse.errors import ConfigurationError
from demitasse.redis_client import create_redis_client


async def require_non_persistent_redis(redis_url: str) -> None:
    """A snapshot would put users' code on disk, and restoring it would repeat finished runs."""
    async with create_redis_client(redis_url) as redis:
        try:
            config = await redis.config_get("save") | await redis.config_get("appendonly")
        except ResponseError as error:
            raise ConfigurationError(
                "REDIS_URL: the user needs CONFIG GET to verify that persistence is off"
            ) from error
    if config.get("save") != "" or config.get("appendonly") != "no":
        raise ConfigurationError(
            'REDIS_URL: Redis persists to disk; start it with --save "" --appendonly no'
        )
