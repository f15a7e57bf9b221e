"""The interface between the assistant and a language model."""

from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from typing import Literal, Protocol


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    content: str


@dataclass(frozen=True)
class AnswerChunk:
    text: str
    # True on the last chunk of an answer that reached the output limit.
    is_truncated: bool = False


class ModelError(Exception):
    """A model call failed. The message is logged, so it never holds prompt or answer text."""


class ModelBusyError(ModelError):
    """The provider rejected the call because of its own rate limit or quota."""


class ChatModel(Protocol):
    @property
    def name(self) -> str: ...

    def open_answer(
        self, prompt: Sequence[PromptMessage]
    ) -> AbstractAsyncContextManager[AsyncIterator[AnswerChunk]]:
        """Starts a model call. Exiting the context cancels it.

        Entering and iterating both raise `ModelError`.
        """
        ...

    async def close_connections(self) -> None: ...
