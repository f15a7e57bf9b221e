import pytest
from pydantic import ValidationError

from demitasse.assistant.chat_model import PromptMessage
from demitasse.assistant.openai_model import OpenAICompatibleModel
from demitasse.assistant.services import create_assistant_services
from dev.assistant import create_dev_assistant_services
from dev.lesson_excerpt_model import LessonExcerptModel

REQUIRED_VARIABLES = {
    "ASSISTANT_BASE_URL": "http://127.0.0.1:9/v1",
    "ASSISTANT_MODEL": "test-model",
    "ASSISTANT_API_KEY": "test-key",
    "SMTP_HOST": "127.0.0.1",
    "REPORT_SENDER_ADDRESS": "app@example.com",
    "REPORT_RECIPIENT_ADDRESS": "operator@example.com",
}


@pytest.fixture
def configured_environment(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_refuses_a_missing_setting(configured_environment, monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        create_assistant_services()


def test_development_uses_a_configured_model(configured_environment):
    assert isinstance(create_dev_assistant_services().model, OpenAICompatibleModel)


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
