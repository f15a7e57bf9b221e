from dataclasses import dataclass

from redis.asyncio import Redis

from demitasse.errors import DemitasseError


class RateLimitedError(DemitasseError):
    status_code = 429
    code = "rate_limited"


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


class RateLimiter:
    """Counts requests in fixed windows that all API processes share."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._redis = redis
        self._key_prefix = key_prefix

    async def count_request(self, limit: RateLimit, subject: str) -> None:
        """Counts one request of `subject`, and raises RateLimitedError past the limit."""
        key = f"{self._key_prefix}:rate:{limit.name}:{subject}"
        async with self._redis.pipeline() as pipeline:
            pipeline.set(key, 0, ex=limit.window_seconds, nx=True)
            pipeline.incr(key)
            pipeline.ttl(key)
            _, request_count, remaining_seconds = await pipeline.execute()
        if request_count > limit.max_count:
            raise RateLimitedError(
                f"{limit.name}: the limit is {limit.max_count} in {limit.window_seconds} seconds",
                {"Retry-After": str(max(remaining_seconds, 1))},
            )
