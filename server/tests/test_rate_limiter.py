import pytest

from demitasse.rate_limiter import RateLimit, RateLimitedError, RateLimiter

LIMIT = RateLimit("requests", max_count=2, window_seconds=60)


@pytest.fixture
async def exhausted_limiter(redis, settings):
    limiter = RateLimiter(redis, settings.redis_key_prefix)
    await limiter.count_request(LIMIT, "first")
    await limiter.count_request(LIMIT, "first")
    return limiter


async def test_rejects_a_request_past_the_limit_with_a_retry_time(exhausted_limiter):
    with pytest.raises(RateLimitedError) as error:
        await exhausted_limiter.count_request(LIMIT, "first")

    assert 1 <= int(error.value.headers["Retry-After"]) <= 60


async def test_counts_subjects_separately(exhausted_limiter):
    assert await exhausted_limiter.count_request(LIMIT, "second") is None
