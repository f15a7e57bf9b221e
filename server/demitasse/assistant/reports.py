import logging
from email.message import EmailMessage
from email.utils import formatdate
from typing import Protocol

import aiosmtplib

from demitasse.assistant.schemas import AnswerReport
from demitasse.assistant.settings import MailSettings
from demitasse.errors import ServiceUnavailableError

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 8


class ReportSender(Protocol):
    async def send_report(self, report: AnswerReport) -> None: ...


class SmtpReportSender:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings

    async def send_report(self, report: AnswerReport) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._create_message(report),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPException as error:
            logger.error("answer report not sent", exc_info=error)
            raise ServiceUnavailableError("the mail server did not accept the report") from error

    def _create_message(self, report: AnswerReport) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.report_sender_address
        message["To"] = self._settings.report_recipient_address
        message["Date"] = formatdate()
        message["Subject"] = f"Answer reported: {report.reason}"
        answer_text = report.answer_text or "The user did not include the answer."
        message.set_content(
            f"Reason: {report.reason}\nModel: {report.model_name}\n\n{answer_text}\n"
        )
        return message
