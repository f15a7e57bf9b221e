import pytest
from pydantic import ValidationError

from demitasse.assistant.openai_model import OpenAICompatibleModel
from demitasse.assistant.services import create_assistant_services
from dev.assistant import create_dev_assistant_services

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
def test_production_rejects_a_missing_setting(configured_environment, monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        create_assistant_services()


def test_development_uses_a_configured_model(configured_environment):
    assert isinstance(create_dev_assistant_services().model, OpenAICompatibleModel)
