from dataclasses import replace

import pytest

from tests.assistant.model_server import create_model, start_model_server


@pytest.fixture
async def model_server():
    async with start_model_server() as server:
        yield server


@pytest.fixture
def app(app, model_server):
    services = app.state.assistant_services
    app.state.assistant_services = replace(services, model=create_model(model_server))
    return app
