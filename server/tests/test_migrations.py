from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from demitasse.database import Model


def find_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Model.metadata)


async def test_migrations_produce_the_schema_of_the_models(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(find_schema_differences) == []
