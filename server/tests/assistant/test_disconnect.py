"""Calls the ASGI app directly, since httpx's in-process transport cannot disconnect."""

import asyncio
import json

import pytest

from dev.harness.waiting import wait_until
from tests.assistant.model_server import STALL, format_chunk
from tests.assistant.questions import QUESTION, get_question_count


@pytest.fixture
def disconnect_in_phase(app, install_token, model_server):
    """Sends a question, and disconnects while the model stalls in `phase`."""

    async def disconnect_in_phase(phase):
        model_server.status = STALL if phase == "before headers" else 200
        model_server.steps = [format_chunk("Use "), STALL] if phase == "after text" else [STALL]
        received_text = asyncio.Event()
        requests = [{"type": "http.request", "body": json.dumps(QUESTION).encode()}]

        async def receive_message():
            if requests:
                return requests.pop()
            await (received_text if phase == "after text" else model_server.stalled).wait()
            return {"type": "http.disconnect"}

        async def send_message(message):
            if b"delta" in message.get("body", b""):
                received_text.set()

        headers = [
            (b"authorization", f"Bearer {install_token}".encode()),
            (b"content-type", b"application/json"),
        ]
        scope = {"type": "http", "method": "POST", "path": "/assistant", "query_string": b""}
        async with asyncio.timeout(20):
            await app({**scope, "headers": headers}, receive_message, send_message)

    return disconnect_in_phase


@pytest.fixture
async def app(app):
    # The shutdown also closes the model's connections, so it must follow the assertions.
    async with app.router.lifespan_context(app):
        yield app


@pytest.mark.parametrize("phase", ["before headers", "before text", "after text"])
async def test_disconnect_cancels_the_model_call(disconnect_in_phase, model_server, phase):
    await disconnect_in_phase(phase)

    await wait_until(model_server.client_disconnected.is_set)


@pytest.mark.parametrize(
    ("phase", "expected_count"), [("before headers", 0), ("before text", 0), ("after text", 1)]
)
async def test_disconnect_counts_the_question_only_after_text(
    disconnect_in_phase, session, phase, expected_count
):
    await disconnect_in_phase(phase)

    assert await get_question_count(session) == expected_count
