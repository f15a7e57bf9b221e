import pytest

from tests.sync.sync_client import SyncClient, create_record


@pytest.fixture
def sync_client(client):
    return SyncClient(client)


@pytest.fixture
async def receipt(sync_client):
    """The response to storing the project "lab" with the files "main" and "util"."""
    response = await sync_client.write_project(
        "lab", [create_record("main"), create_record("util")]
    )
    return response.raise_for_status().json()
