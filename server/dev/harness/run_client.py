import json
import secrets
from collections.abc import AsyncGenerator
from contextlib import aclosing

import httpx

from demitasse.runs.schemas import RunRequest
from dev.harness.transcript import ReceivedEvent, Transcript


class RunClient(httpx.AsyncClient):
    """Calls the runs API over HTTP as one install."""

    def __init__(self, base_url: str) -> None:
        super().__init__(
            base_url=base_url,
            headers={"Authorization": f"Bearer {secrets.token_urlsafe(32)}"},
            timeout=60,
            trust_env=False,
            verify=False,  # Plain HTTP; this skips loading the certificate store.
        )

    async def submit_run(self, request: RunRequest) -> str:
        response = await self.post("/runs", json=request.model_dump())
        return str(response.raise_for_status().json()["runId"])

    async def cancel_run(self, run_id: str) -> None:
        (await self.post(f"/runs/{run_id}/cancel")).raise_for_status()

    async def stream_events(
        self, run_id: str, last_event_id: str | None = None
    ) -> AsyncGenerator[ReceivedEvent, None]:
        headers = {"Last-Event-ID": last_event_id} if last_event_id else {}
        async with self.stream("GET", f"/runs/{run_id}/events", headers=headers) as response:
            response.raise_for_status()
            pending = b""
            # Not aiter_lines(): it also splits at U+2028 and other separators inside the JSON.
            async for chunk in response.aiter_bytes():
                *blocks, pending = (pending + chunk).split(b"\r\n\r\n")
                for block in blocks:
                    fields = dict(line.split(": ", 1) for line in block.decode().split("\r\n"))
                    if "event" in fields:
                        yield ReceivedEvent(
                            fields["id"], fields["event"], json.loads(fields["data"])
                        )

    async def wait_for_event(self, run_id: str, name: str, **payload: str) -> ReceivedEvent:
        """Reads up to the first matching event, and then drops the connection."""
        async with aclosing(self.stream_events(run_id)) as events:
            async for event in events:
                if event.name == name and payload.items() <= event.data.items():
                    return event
        raise LookupError(f"the stream ended without a {name} event with {payload}")

    async def read_transcript(self, run_id: str, last_event_id: str | None = None) -> Transcript:
        return Transcript([event async for event in self.stream_events(run_id, last_event_id)])

    async def execute_run(self, request: RunRequest) -> Transcript:
        return await self.read_transcript(await self.submit_run(request))
