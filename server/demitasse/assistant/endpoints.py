from collections.abc import AsyncIterator
from contextlib import AsyncExitStack
from datetime import UTC, datetime
from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from sse_starlette import EventSourceResponse

from demitasse.assistant.answer_stream import AnswerStream
from demitasse.assistant.disconnect import cancel_on_disconnect
from demitasse.assistant.prompt import build_prompt
from demitasse.assistant.quota import Caller, reserve_question
from demitasse.assistant.schemas import AnswerEvent, AnswerReport, QuestionRequest
from demitasse.assistant.services import AssistantServices
from demitasse.dependencies import RateLimiterDependency, SessionDependency
from demitasse.entitlements.dependencies import IsMember
from demitasse.installs.identity import AddressId, InstallId
from demitasse.rate_limiter import RateLimit
from demitasse.serving import SHUTDOWN_TIMEOUT_SECONDS

router = APIRouter(prefix="/assistant", tags=["assistant"])

PING_INTERVAL_SECONDS = 5


async def get_assistant_services(request: Request) -> AssistantServices:
    return cast(AssistantServices, request.app.state.assistant_services)


async def open_exit_stack() -> AsyncIterator[AsyncExitStack]:
    """Unwinds after the response has ended, also when the client has disconnected."""
    async with AsyncExitStack() as exit_stack:
        yield exit_stack


ServicesDependency = Annotated[AssistantServices, Depends(get_assistant_services)]


@router.post("", response_class=EventSourceResponse, responses={200: {"model": AnswerEvent}})
async def ask_assistant(
    question: QuestionRequest,
    request: Request,
    install_id: InstallId,
    address_id: AddressId,
    is_member: IsMember,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
    services: ServicesDependency,
    exit_stack: Annotated[AsyncExitStack, Depends(open_exit_stack)],
) -> EventSourceResponse:
    """Streams a Markdown answer. 402 and 429 mean that the install's daily quota is exhausted."""
    limits = services.limits
    prompt = build_prompt(question, limits.assistant_history_budget_bytes)
    caller = Caller(
        install_id,
        address_id,
        is_member,
        question.utc_offset_minutes,
        question.device_question_count,
    )
    reservation = await reserve_question(session, rate_limiter, limits, caller, datetime.now(UTC))
    # Releases the row locks and the connection before the wait for the model.
    await session.commit()

    answer = AnswerStream(services.model, reservation, request.app.state.session_factory)
    exit_stack.push_async_callback(answer.close_stream)
    async with cancel_on_disconnect(request):
        events = await answer.open_stream(prompt)
    return EventSourceResponse(
        events, ping=PING_INTERVAL_SECONDS, shutdown_grace_period=SHUTDOWN_TIMEOUT_SECONDS - 1
    )


@router.post("/reports", status_code=204)
async def report_answer(
    report: AnswerReport,
    install_id: InstallId,
    address_id: AddressId,
    rate_limiter: RateLimiterDependency,
    services: ServicesDependency,
) -> None:
    """Mails the report to the operator. Nothing is stored."""
    limits = services.limits
    for name, max_count, subject in [
        ("install_reports", limits.assistant_reports_per_hour_per_install, install_id),
        ("address_reports", limits.assistant_reports_per_hour_per_address, address_id),
    ]:
        await rate_limiter.count_request(RateLimit(name, max_count, window_seconds=3600), subject)
    report.model_name = report.model_name or services.model.name
    await services.report_sender.send_report(report)
