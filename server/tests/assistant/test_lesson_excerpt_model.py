import pytest

from demitasse.assistant.chat_model import PromptMessage
from dev.lesson_excerpt_model import LessonExcerptModel


@pytest.fixture
async def stand_in_answer(tmp_path):
    (tmp_path / "basics").mkdir()
    for title in ["Arrays", "Loops"]:
        source = f'---\ntitle: {title}\n---\n\nText.\n\n```java run title="A"\nint a;\n```\n\nRest.'
        (tmp_path / "basics" / f"{title}.md").write_text(source)

    prompt = [PromptMessage("user", "How does a loop end?")]
    async with LessonExcerptModel(tmp_path).open_answer(prompt) as chunks:
        return "".join([chunk.text async for chunk in chunks])


def test_stand_in_identifies_itself(stand_in_answer):
    assert "Development stand-in" in stand_in_answer.splitlines()[0]


def test_stand_in_quotes_the_matching_lesson(stand_in_answer):
    _, excerpt = stand_in_answer.split("\n\n", 1)

    assert excerpt == "## Loops\n\nText.\n\n```java\nint a;\n```"
