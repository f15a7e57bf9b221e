"""The stand-in for the assistant's model."""

import asyncio
import math
import re
from collections import Counter
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

from demitasse.assistant.chat_model import AnswerChunk, PromptMessage

LESSONS_DIRECTORY = Path(__file__).parents[2] / "content" / "lessons"
TITLE_WEIGHT = 4
WORD_INTERVAL_SECONDS = 0.015

STAND_IN_NOTICE = (
    "> **Development stand-in.** No model is connected, so this is an excerpt from a lesson."
)

# The title, then the body up to the end of its first code block.
_LESSON_PATTERN = re.compile(r"^title: (.+?)$.*?^---$(.*?^```$)", re.MULTILINE | re.DOTALL)


@dataclass(frozen=True)
class Lesson:
    title: str
    excerpt: str
    title_words: set[str]
    words: set[str]


class LessonExcerptModel:
    """Answers with the start of the lesson that shares the rarest words with the question."""

    name = "development-stand-in"

    def __init__(self, lessons_directory: Path = LESSONS_DIRECTORY) -> None:
        self._lessons_directory = lessons_directory

    @asynccontextmanager
    async def open_answer(
        self, prompt: Sequence[PromptMessage]
    ) -> AsyncIterator[AsyncIterator[AnswerChunk]]:
        lesson = self._find_lesson(prompt[-1].content)
        body = f"## {lesson.title}\n\n{lesson.excerpt}" if lesson else "No lesson was found."
        yield _stream_words(f"{STAND_IN_NOTICE}\n\n{body}")

    async def close_connections(self) -> None:
        """Holds no resource."""

    @cached_property
    def _lessons(self) -> list[Lesson]:
        paths = sorted(self._lessons_directory.glob("*/*.md"))
        return [lesson for path in paths if (lesson := _parse_lesson(path.read_text("utf-8")))]

    def _find_lesson(self, question: str) -> Lesson | None:
        question_words = _extract_words(question)
        lesson_counts = Counter(word for lesson in self._lessons for word in lesson.words)

        def score_lesson(lesson: Lesson) -> float:
            return sum(
                math.log(len(self._lessons) / lesson_counts[word])
                * (TITLE_WEIGHT if word in lesson.title_words else 1)
                for word in question_words & lesson.words
            )

        return max(self._lessons, key=score_lesson, default=None)


def _parse_lesson(source: str) -> Lesson | None:
    match = _LESSON_PATTERN.search(source)
    if match is None:
        return None
    title = match[1].strip('"')
    excerpt = re.sub(r"^!\[.*\n+", "", match[2], flags=re.MULTILINE)
    excerpt = re.sub(r"^```java .*", "```java", excerpt, flags=re.MULTILINE)
    return Lesson(title, excerpt.strip(), _extract_words(title), _extract_words(source))


def _extract_words(text: str) -> set[str]:
    return {word.removesuffix("s") for word in re.findall(r"[a-z]{3,}", text.lower())}


async def _stream_words(text: str) -> AsyncIterator[AnswerChunk]:
    for word in re.findall(r"\s*\S+", text):
        yield AnswerChunk(word)
        await asyncio.sleep(WORD_INTERVAL_SECONDS)
