"""A client for any server that implements the OpenAI-compatible chat protocol."""

import asyncio
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from typing import cast

import openai
from openai.types.chat import ChatCompletionChunk, ChatCompletionMessageParam

from demitasse.assistant.chat_model import AnswerChunk, ModelBusyError, ModelError, PromptMessage
from demitasse.assistant.settings import ModelSettings


class OpenAICompatibleModel:
    def __init__(self, settings: ModelSettings) -> None:
        self.name = settings.assistant_model
        self._max_output_tokens = settings.assistant_max_output_tokens
        self._stall_timeout_seconds = settings.assistant_stall_timeout_seconds
        # A provider's keep-alive comments reset the client's read timeout, so this class times
        # chunks itself. An automatic retry would make the user wait without feedback.
        self._client = openai.AsyncOpenAI(
            base_url=str(settings.assistant_base_url),
            api_key=settings.assistant_api_key.get_secret_value(),
            timeout=None,
            max_retries=0,
        )
        # The client imports this resource on first access, which would delay the first question.
        self._completions = self._client.chat.completions

    @asynccontextmanager
    async def open_answer(
        self, prompt: Sequence[PromptMessage]
    ) -> AsyncIterator[AsyncIterator[AnswerChunk]]:
        messages = [{"role": message.role, "content": message.content} for message in prompt]
        with _translate_errors():
            async with asyncio.timeout(self._stall_timeout_seconds):
                stream = await self._completions.create(
                    model=self.name,
                    messages=cast(list[ChatCompletionMessageParam], messages),
                    max_completion_tokens=self._max_output_tokens,
                    stream=True,
                )
        async with stream:
            yield self._read_chunks(stream)

    async def close_connections(self) -> None:
        await self._client.close()

    async def _read_chunks(
        self, stream: AsyncIterator[ChatCompletionChunk]
    ) -> AsyncIterator[AnswerChunk]:
        finish_reason = None
        # Reading to the end, past finish_reason, returns the connection to the pool.
        while chunk := await self._read_next_chunk(stream):
            # Chunks with usage or moderation data have no choices.
            for choice in chunk.choices or []:
                finish_reason = choice.finish_reason or finish_reason
                if choice.delta and choice.delta.content:
                    yield AnswerChunk(choice.delta.content)

        if finish_reason == "length":
            yield AnswerChunk("", is_truncated=True)
        elif finish_reason is None or finish_reason == "content_filter":
            raise ModelError(f"stream ended with finish_reason={finish_reason}")

    async def _read_next_chunk(
        self, stream: AsyncIterator[ChatCompletionChunk]
    ) -> ChatCompletionChunk | None:
        with _translate_errors():
            async with asyncio.timeout(self._stall_timeout_seconds):
                return await anext(stream, None)


@contextmanager
def _translate_errors() -> Iterator[None]:
    # The cause is dropped because a provider's error body can quote the prompt.
    try:
        yield
    except openai.RateLimitError:
        raise ModelBusyError("provider returned status 429") from None
    except openai.APIStatusError as error:
        raise ModelError(f"provider returned status {error.status_code}") from None
    except (openai.APIError, ValueError) as error:
        raise ModelError(f"provider call failed with {type(error).__name__}") from None
    except TimeoutError:
        raise ModelError("provider sent nothing within stall_timeout_seconds") from None
