"""Stand-ins for the assistant's model and mail server."""

import logging
import os

from demitasse.assistant.openai_model import OpenAICompatibleModel
from demitasse.assistant.reports import SmtpReportSender
from demitasse.assistant.schemas import AnswerReport
from demitasse.assistant.services import AssistantServices
from demitasse.assistant.settings import MailSettings, ModelSettings
from dev.lesson_excerpt_model import LessonExcerptModel

logger = logging.getLogger(__name__)


class LoggingReportSender:
    async def send_report(self, report: AnswerReport) -> None:
        fields = {"reason": report.reason, "has_answer_text": report.answer_text is not None}
        logger.info("answer report not mailed: SMTP_HOST is unset", extra=fields)


def create_dev_assistant_services() -> AssistantServices:
    """Uses the real client of each service that is configured."""
    has_model = os.environ.get("ASSISTANT_BASE_URL")
    has_mail_server = os.environ.get("SMTP_HOST")
    return AssistantServices(
        OpenAICompatibleModel(ModelSettings()) if has_model else LessonExcerptModel(),
        SmtpReportSender(MailSettings()) if has_mail_server else LoggingReportSender(),
    )
