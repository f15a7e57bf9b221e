import os

# Without a host or user, asyncpg connects as psql does: local socket first, as the current user.
_LOCAL_DEFAULTS = {
    "DATABASE_URL": "postgresql:///demitasse",
    "REDIS_URL": "redis://127.0.0.1:6379",
}


def apply_local_defaults() -> None:
    for name, value in _LOCAL_DEFAULTS.items():
        os.environ.setdefault(name, value)
