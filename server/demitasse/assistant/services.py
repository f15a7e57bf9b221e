from dataclasses import dataclass, field

from demitasse.assistant.chat_model import ChatModel
from demitasse.assistant.openai_model import OpenAICompatibleModel
from demitasse.assistant.reports import ReportSender, SmtpReportSender
from demitasse.assistant.settings import LimitSettings, MailSettings, ModelSettings


@dataclass(frozen=True)
class AssistantServices:
    model: ChatModel
    report_sender: ReportSender
    limits: LimitSettings = field(default_factory=LimitSettings)


def create_assistant_services() -> AssistantServices:
    """Raises a ValidationError that names each missing setting."""
    return AssistantServices(
        OpenAICompatibleModel(ModelSettings()), SmtpReportSender(MailSettings())
    )
