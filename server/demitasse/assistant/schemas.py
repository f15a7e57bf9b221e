from typing import Annotated, Literal

from pydantic import Field, RootModel, field_validator

from demitasse.runs.schemas import JavaVersion
from demitasse.schemas import Schema, limit_size

MAX_CONTEXT_CODE_BYTES = 16 * 1024
MAX_MESSAGE_COUNT = 100
MAX_QUESTION_LENGTH = 4000
MAX_ANSWER_LENGTH = 32_000

ContextCode = Annotated[str, limit_size(MAX_CONTEXT_CODE_BYTES)]


class ChatMessage(Schema):
    role: Literal["user", "assistant"]
    text: str = Field(min_length=1, max_length=MAX_ANSWER_LENGTH)
    context_code: ContextCode | None = Field(
        default=None, description="Code that was attached to an earlier question."
    )


class QuestionRequest(Schema):
    messages: list[ChatMessage] = Field(
        min_length=1,
        max_length=MAX_MESSAGE_COUNT,
        description="Oldest first. The last one is the question.",
    )
    context_code: ContextCode | None = Field(
        default=None, description="Code attached to the question; at most 16 KB of UTF-8."
    )
    java_version: JavaVersion = "21"
    locale: str = Field(default="en", pattern=r"^[A-Za-z]{2,8}(-[A-Za-z0-9]{1,8}){0,8}$")
    utc_offset_minutes: int = Field(
        default=0, ge=-12 * 60, le=14 * 60, description="Minutes that the device is ahead of UTC."
    )
    device_question_count: int | None = Field(
        default=None,
        ge=0,
        description="Today's earlier questions by the app's own count, which omits lost answers.",
    )

    @field_validator("messages")
    @classmethod
    def validate_messages(cls, messages: list[ChatMessage]) -> list[ChatMessage]:
        question = messages[-1]
        if question.role != "user" or question.text.isspace():
            raise ValueError("the last message must be a user message that is not blank")
        if len(question.text) > MAX_QUESTION_LENGTH:
            raise ValueError(
                f"the question has {len(question.text)} characters; "
                f"the limit is {MAX_QUESTION_LENGTH}"
            )
        return messages


class AnswerDeltaPayload(Schema):
    text: str


class AnswerDonePayload(Schema):
    model_name: str
    is_truncated: bool = Field(description="The answer was cut off at the output limit.")


class AnswerErrorPayload(Schema):
    code: Literal["model_failed"]
    message: str


class AnswerDeltaEvent(Schema):
    event: Literal["delta"]
    data: AnswerDeltaPayload


class AnswerDoneEvent(Schema):
    event: Literal["done"]
    data: AnswerDonePayload


class AnswerErrorEvent(Schema):
    event: Literal["error"]
    data: AnswerErrorPayload


class AnswerEvent(RootModel[AnswerDeltaEvent | AnswerDoneEvent | AnswerErrorEvent]):
    """Any number of `delta` events, then `done` or `error`. `data` is the JSON payload."""


class AnswerReport(Schema):
    reason: Literal["incorrect", "offensive", "unsafe", "other"]
    model_name: str | None = Field(
        default=None,
        max_length=200,
        pattern=r"^[^\r\n]+$",
        description="From the answer's `done` event. Defaults to the configured model.",
    )
    answer_text: str | None = Field(
        default=None, max_length=MAX_ANSWER_LENGTH, description="Only with the user's permission."
    )
