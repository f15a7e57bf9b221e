from fastapi import APIRouter
from sse_starlette import EventSourceResponse

from demitasse.errors import ServiceUnavailableError
from demitasse.installs.identity import InstallId
from demitasse.runs.schemas import RunCreated, RunEvent, RunRequest

router = APIRouter(prefix="/runs", tags=["runs"])


@router.post("", status_code=202)
async def create_run(run: RunRequest, install_id: InstallId) -> RunCreated:
    raise ServiceUnavailableError("no worker is running")


@router.get(
    "/{runId}/events", response_class=EventSourceResponse, responses={200: {"model": RunEvent}}
)
async def stream_run_events(runId: str, install_id: InstallId) -> EventSourceResponse:  # noqa: N803
    raise ServiceUnavailableError("no worker is running")


@router.post("/{runId}/cancel", status_code=204)
async def cancel_run(runId: str, install_id: InstallId) -> None:  # noqa: N803
    raise ServiceUnavailableError("no worker is running")
