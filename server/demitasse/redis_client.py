import json
import socket
import sys
from typing import Any

from arq import ArqRedis
from redis.asyncio import ConnectionPool

_KEEPALIVE_OPTIONS: dict[int, int] = {}
if sys.platform == "linux":
    _KEEPALIVE_OPTIONS = {
        socket.TCP_KEEPIDLE: 5,
        socket.TCP_KEEPINTVL: 2,
        socket.TCP_USER_TIMEOUT: 10_000,
    }


def create_redis_client(redis_url: str) -> ArqRedis:
    """Returns a client that connects on first use. Jobs are JSON; arq's default is pickle."""
    # No socket_timeout: redis-py applies it with asyncio.wait_for, which on Python 3.11 can
    # suppress a task's cancellation. TCP keepalive detects an unreachable peer instead.
    pool = ConnectionPool.from_url(
        redis_url,
        socket_connect_timeout=2,
        socket_keepalive=True,
        socket_keepalive_options=_KEEPALIVE_OPTIONS,
    )
    client = ArqRedis(pool, job_serializer=serialize_job, job_deserializer=json.loads)
    client.auto_close_connection_pool = True
    return client


def serialize_job(job: dict[str, Any]) -> bytes:
    # arq also serializes the exception of a failed job.
    return json.dumps(job, default=lambda value: type(value).__name__).encode()
