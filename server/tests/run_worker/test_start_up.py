import pytest

from demitasse.errors import ConfigurationError
from demitasse.redis_client import create_redis_client
from demitasse.redis_persistence import require_non_persistent_redis
from demitasse.run_worker.artifacts import prepare_artifacts
from demitasse.run_worker.settings import WorkerSettings
from demitasse.worker import start_worker
from dev.worker import create_launcher
from tests.fixtures.prerequisites import get_jdks, requires_sandbox


@pytest.mark.parametrize(("name", "value"), [("save", "3600 1"), ("appendonly", "yes")])
async def test_production_rejects_a_redis_that_persists(private_redis, name, value):
    async with create_redis_client(private_redis.url) as redis:
        await redis.config_set(name, value)

    with pytest.raises(ConfigurationError, match="Redis persists to disk"):
        await require_non_persistent_redis(private_redis.url)


@requires_sandbox
async def test_production_requires_all_five_jdks(private_redis):
    settings = WorkerSettings(redis_url=private_redis.url, java_homes=str(get_jdks().newest.home))

    with pytest.raises(ConfigurationError, match="no JDK for Java 8"):
        await start_worker(settings)


async def test_production_requires_the_sandbox(monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(ConfigurationError, match="bwrap was not found"):
        await start_worker(WorkerSettings())


def test_development_rejects_the_lan_option_without_the_sandbox():
    with pytest.raises(ConfigurationError, match="--lan needs the sandbox"):
        create_launcher("darwin", serves_lan=True)


def test_cache_directory_that_others_can_write_is_rejected(tmp_path):
    tmp_path.chmod(0o777)

    with pytest.raises(ConfigurationError, match="writable by another user"):
        prepare_artifacts(get_jdks(), tmp_path)
