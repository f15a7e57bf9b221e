import json
from typing import Any

from arq import ArqRedis
from redis.asyncio import ConnectionPool


def create_redis_client(redis_url: str) -> ArqRedis:
    """Returns a client that connects on first use. Jobs are JSON; arq's default is pickle."""
    pool = ConnectionPool.from_url(redis_url, socket_connect_timeout=2, socket_timeout=10)
    client = ArqRedis(pool, job_serializer=serialize_job, job_deserializer=json.loads)
    client.auto_close_connection_pool = True
    return client


def serialize_job(job: dict[str, Any]) -> bytes:
    # arq also serializes the exception of a failed job.
    return json.dumps(job, default=lambda value: type(value).__name__).encode()
