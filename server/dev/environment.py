import os

# Without a host or user, asyncpg connects as psql does: local socket first, as the current user.
_LOCAL_DEFAULTS = {
    "DATABASE_URL": "postgresql:///demitasse",
    "REDIS_URL": "redis://127.0.0.1:6379",
    # A quick start and a quiet laptop matter more here than the last milliseconds.
    "COMPILER_COUNT": "1",
    "COMPILER_WARMUP_COUNT": "5",
    "RUN_POOL_SIZE": "1",
    "QUEUE_POLL_SECONDS": "0.02",
}


def apply_local_defaults() -> None:
    for name, value in _LOCAL_DEFAULTS.items():
        os.environ.setdefault(name, value)
