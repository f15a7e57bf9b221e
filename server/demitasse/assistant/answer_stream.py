import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import AsyncExitStack

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker
from sse_starlette import ServerSentEvent

from demitasse.assistant.chat_model import (
    AnswerChunk,
    ChatModel,
    ModelBusyError,
    ModelError,
    PromptMessage,
)
from demitasse.assistant.errors import AssistantBusyError, ModelFailedError
from demitasse.assistant.quota import Reservation, refund_budget, refund_question
from demitasse.assistant.schemas import (
    MAX_ANSWER_LENGTH,
    AnswerDeltaPayload,
    AnswerDonePayload,
    AnswerErrorPayload,
)

logger = logging.getLogger(__name__)

MODEL_FAILED_MESSAGE = "the model gave no complete answer"


class AnswerStream:
    """One model call and the question that was reserved for it.

    The question is refunded when the model fails, or when the client disconnects before any text.
    """

    def __init__(
        self,
        model: ChatModel,
        reservation: Reservation,
        session_factory: async_sessionmaker[AsyncSession],
    ) -> None:
        self._model = model
        self._reservation = reservation
        self._session_factory = session_factory
        self._exit_stack = AsyncExitStack()
        self._has_text = False
        self._refund_task: asyncio.Task[None] | None = None

    async def open_stream(self, prompt: Sequence[PromptMessage]) -> AsyncIterator[ServerSentEvent]:
        """Waits for the provider to accept the call, so that a rejection becomes an HTTP status."""
        try:
            chunks = await self._exit_stack.enter_async_context(self._model.open_answer(prompt))
        except ModelError as error:
            logger.warning("model call rejected: %s", error)
            await self._refund_reservation(includes_budget=True)
            if isinstance(error, ModelBusyError):
                raise AssistantBusyError("the model's provider is busy") from error
            raise ModelFailedError(MODEL_FAILED_MESSAGE) from error
        return self._generate_events(chunks)

    async def close_stream(self) -> None:
        """Cancels the model call if it still runs."""
        try:
            await self._exit_stack.aclose()
        finally:
            if not self._has_text:
                await self._refund_reservation(includes_budget=False)

    async def _generate_events(
        self, chunks: AsyncIterator[AnswerChunk]
    ) -> AsyncIterator[ServerSentEvent]:
        remaining_length = MAX_ANSWER_LENGTH
        is_truncated = False
        try:
            async for chunk in chunks:
                # Some providers ignore the token limit, and a longer answer is invalid as history.
                text = chunk.text[:remaining_length]
                remaining_length -= len(text)
                if text:
                    self._has_text = self._has_text or not text.isspace()
                    yield _create_event("delta", AnswerDeltaPayload(text=text))
                is_truncated = chunk.is_truncated or remaining_length == 0
                if is_truncated:
                    break
            if not self._has_text:
                raise ModelError("the answer is empty")
        except ModelError as error:
            logger.warning("model call failed: %s", error)
            # Refunded before the event, so that an immediate retry finds the question available.
            await self._refund_reservation(includes_budget=False)
            yield _create_event(
                "error", AnswerErrorPayload(code="model_failed", message=MODEL_FAILED_MESSAGE)
            )
        else:
            yield _create_event(
                "done", AnswerDonePayload(model_name=self._model.name, is_truncated=is_truncated)
            )

    async def _refund_reservation(self, *, includes_budget: bool) -> None:
        # A shielded task commits exactly once, even if a disconnect cancels this coroutine.
        if self._refund_task is None:
            self._refund_task = asyncio.create_task(self._commit_refund(includes_budget))
        await asyncio.shield(self._refund_task)

    async def _commit_refund(self, includes_budget: bool) -> None:
        async with self._session_factory.begin() as session:
            await refund_question(session, self._reservation)
            if includes_budget:
                await refund_budget(session, self._reservation)


def _create_event(
    name: str, payload: AnswerDeltaPayload | AnswerDonePayload | AnswerErrorPayload
) -> ServerSentEvent:
    return ServerSentEvent(payload.model_dump_json(), event=name)
