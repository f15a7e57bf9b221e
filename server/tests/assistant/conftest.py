import pytest

from tests.assistant.model_server import start_model_server


@pytest.fixture
async def model_server():
    async with start_model_server() as server:
        yield server
