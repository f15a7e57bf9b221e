"""A local HTTP server that implements the OpenAI-compatible chat protocol and injects faults."""

import asyncio
import json
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from demitasse.assistant.openai_model import OpenAICompatibleModel
from demitasse.assistant.settings import ModelSettings

STALL = object()
DISCONNECT = object()
END_OF_STREAM = "data: [DONE]\n\n"


def format_chunk(content=None, finish_reason=None):
    chunk = {
        "id": "chatcmpl-1",
        "object": "chat.completion.chunk",
        "created": 0,
        "model": "test-model",
        "choices": [{"index": 0, "delta": {"content": content}, "finish_reason": finish_reason}],
    }
    return f"data: {json.dumps(chunk)}\n\n"


def format_answer(*texts, finish_reason="stop"):
    return [*map(format_chunk, texts), format_chunk(None, finish_reason), END_OF_STREAM]


@dataclass
class ReceivedRequest:
    path: str
    headers: dict
    body: dict


@dataclass
class ModelServer:
    base_url: str = ""
    # An HTTP status, or STALL to send no response.
    status: object = 200
    # Frames to send, STALL to wait until the client disconnects, or DISCONNECT to close.
    steps: list = field(default_factory=lambda: format_answer("Use ", "`equals`."))
    requests: list = field(default_factory=list)
    stalled: asyncio.Event = field(default_factory=asyncio.Event)
    client_disconnected: asyncio.Event = field(default_factory=asyncio.Event)

    async def handle_connection(self, reader, writer):
        try:
            self.requests.append(await read_request(reader))
            if self.status is STALL:
                await self.wait_for_disconnect(reader)
            elif self.status == 200:
                await self.send_stream(reader, writer)
            else:
                self.send_error(writer)
        finally:
            writer.close()

    async def send_stream(self, reader, writer):
        write_response_head(writer, 200, "text/event-stream")
        for step in self.steps:
            if step is STALL:
                await self.wait_for_disconnect(reader)
            if step is STALL or step is DISCONNECT:
                return
            write_body_chunk(writer, step)
        write_body_chunk(writer, "")

    def send_error(self, writer):
        # Some providers quote the request in an error.
        message = f"Cannot process {self.requests[-1].body['messages'][-1]['content']}"
        write_response_head(writer, self.status, "application/json")
        write_body_chunk(writer, json.dumps({"error": {"message": message}}))
        write_body_chunk(writer, "")

    async def wait_for_disconnect(self, reader):
        self.stalled.set()
        await reader.read()
        self.client_disconnected.set()


async def read_request(reader):
    head = (await reader.readuntil(b"\r\n\r\n")).decode().strip()
    request_line, *header_lines = head.split("\r\n")
    header_fields = (line.split(": ", 1) for line in header_lines)
    headers = {name.lower(): value for name, value in header_fields}
    body = await reader.readexactly(int(headers["content-length"]))
    return ReceivedRequest(request_line.split()[1], headers, json.loads(body))


def write_response_head(writer, status, content_type):
    writer.write(
        f"HTTP/1.1 {status} Status\r\ncontent-type: {content_type}\r\n"
        "transfer-encoding: chunked\r\nconnection: close\r\n\r\n".encode()
    )


def write_body_chunk(writer, text):
    data = text.encode()
    writer.write(b"%x\r\n%s\r\n" % (len(data), data))


@asynccontextmanager
async def start_model_server():
    model_server = ModelServer()
    async with await asyncio.start_server(model_server.handle_connection, "127.0.0.1", 0) as server:
        model_server.base_url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}/v1"
        yield model_server


def create_model(model_server, stall_timeout_seconds=30):
    return OpenAICompatibleModel(
        ModelSettings(
            assistant_base_url=model_server.base_url,
            assistant_model="test-model",
            assistant_api_key="test-key",
            assistant_max_output_tokens=100,
            assistant_stall_timeout_seconds=stall_timeout_seconds,
        )
    )
