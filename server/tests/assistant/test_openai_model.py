import traceback

import pytest

from demitasse.assistant.chat_model import AnswerChunk, ModelBusyError, ModelError, PromptMessage
from tests.assistant.model_server import (
    DISCONNECT,
    END_OF_STREAM,
    STALL,
    create_model,
    format_answer,
    format_chunk,
)

QUESTION = "What is a record?"


async def read_answer(model_server, stall_timeout_seconds=30):
    model = create_model(model_server, stall_timeout_seconds)
    try:
        async with model.open_answer([PromptMessage("user", QUESTION)]) as chunks:
            return [chunk async for chunk in chunks]
    finally:
        await model.close_connections()


async def test_yields_each_content_delta(model_server):
    model_server.steps = format_answer("A record ", "holds 数据.")

    assert await read_answer(model_server) == [AnswerChunk("A record "), AnswerChunk("holds 数据.")]


async def test_authenticates_with_the_configured_key(model_server):
    await read_answer(model_server)

    [request] = model_server.requests
    assert request.headers["authorization"] == "Bearer test-key"


async def test_requests_a_streamed_completion_of_the_configured_model(model_server):
    await read_answer(model_server)

    [request] = model_server.requests
    assert request.path == "/v1/chat/completions"
    assert request.body == {
        "model": "test-model",
        "messages": [{"role": "user", "content": QUESTION}],
        "max_completion_tokens": 100,
        "stream": True,
    }


@pytest.mark.parametrize("frame", [": keep-alive\n\n", 'data: {"choices": []}\n\n'])
async def test_skips_a_frame_without_content(model_server, frame):
    model_server.steps = [frame, *format_answer("Yes")]

    assert await read_answer(model_server) == [AnswerChunk("Yes")]


async def test_marks_an_answer_truncated_at_the_output_limit(model_server):
    model_server.steps = format_answer("A record", finish_reason="length")

    assert (await read_answer(model_server))[-1].is_truncated


async def test_reports_status_429_as_busy(model_server):
    model_server.status = 429

    with pytest.raises(ModelBusyError):
        await read_answer(model_server)


@pytest.mark.parametrize("status", [401, 404, 500, 503])
async def test_reports_an_error_status(model_server, status):
    model_server.status = status

    with pytest.raises(ModelError, match=f"status {status}"):
        await read_answer(model_server)


async def test_does_not_retry_a_failed_call(model_server):
    model_server.status = 500

    with pytest.raises(ModelError):
        await read_answer(model_server)

    assert len(model_server.requests) == 1


async def test_error_omits_the_prompt_that_the_provider_quotes(model_server):
    model_server.status = 400

    with pytest.raises(ModelError) as raised:
        await read_answer(model_server)

    assert QUESTION not in "".join(traceback.format_exception(raised.value))


async def test_times_out_before_the_response_headers(model_server):
    model_server.status = STALL

    with pytest.raises(ModelError, match="stall_timeout_seconds"):
        await read_answer(model_server, stall_timeout_seconds=0.3)


async def test_times_out_between_chunks(model_server):
    model_server.steps = [format_chunk("A record"), STALL]

    with pytest.raises(ModelError, match="stall_timeout_seconds"):
        await read_answer(model_server, stall_timeout_seconds=0.3)


@pytest.mark.parametrize(
    "last_steps",
    [
        pytest.param([DISCONNECT], id="dropped connection"),
        pytest.param([], id="no finish_reason"),
        pytest.param([format_chunk(None, "content_filter"), END_OF_STREAM], id="content filter"),
        pytest.param(['data: {"error": {"message": "overloaded"}}\n\n'], id="error event"),
        pytest.param(["data: {not json\n\n"], id="malformed event"),
    ],
)
async def test_fails_when_the_stream_is_incomplete(model_server, last_steps):
    model_server.steps = [format_chunk("A record"), *last_steps]

    with pytest.raises(ModelError):
        await read_answer(model_server)
