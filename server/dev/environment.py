import os

# Without a host or user, asyncpg connects as psql does: local socket first, as the current user.
_CONNECTION_DEFAULTS = {
    "DATABASE_URL": "postgresql:///demitasse",
    "REDIS_URL": "redis://127.0.0.1:6379",
}

# These trade run latency for a shorter start-up and less idle CPU use.
_WORKER_DEFAULTS = {
    "COMPILER_COUNT": "1",
    "COMPILER_WARMUP_COUNT": "5",
    "RUN_POOL_SIZE": "1",
    "QUEUE_POLL_SECONDS": "0.02",
}


def apply_connection_defaults() -> None:
    os.environ.update(_CONNECTION_DEFAULTS | dict(os.environ))


def apply_local_defaults() -> None:
    os.environ.update(_CONNECTION_DEFAULTS | _WORKER_DEFAULTS | dict(os.environ))
