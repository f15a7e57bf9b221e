"""POST /assistant/reports through aiosmtplib and a local SMTP server."""

import asyncio
import email
import email.policy
from dataclasses import replace

import pytest
from aiosmtpd.smtp import SMTP

from demitasse.assistant.reports import SmtpReportSender
from demitasse.assistant.settings import MailSettings
from tests.fixtures.api import create_auth_headers

REPORT = {"reason": "incorrect", "modelName": "test-model"}


class Mailbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.reply


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def app(app, mailbox):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(mailbox, hostname="test"), "127.0.0.1", 0)
    mail_settings = MailSettings(
        smtp_host="127.0.0.1",
        smtp_port=server.sockets[0].getsockname()[1],
        smtp_security="none",
        report_sender_address="app@example.com",
        report_recipient_address="operator@example.com",
    )
    services = app.state.assistant_services
    app.state.assistant_services = replace(services, report_sender=SmtpReportSender(mail_settings))
    async with server:
        yield app


async def test_mails_the_report_to_the_operator(client, mailbox):
    await client.post("/assistant/reports", json=REPORT)

    assert [message["To"] for message in mailbox.messages] == ["operator@example.com"]


async def test_mail_holds_the_reason_and_model(client, mailbox):
    await client.post("/assistant/reports", json=REPORT)

    [message] = mailbox.messages
    assert message.get_content().splitlines() == [
        "Reason: incorrect",
        "Model: test-model",
        "",
        "The user did not include the answer.",
    ]


async def test_includes_the_answer_when_it_is_sent(client, mailbox):
    await client.post("/assistant/reports", json={**REPORT, "answerText": "Use 数据"})

    assert "Use 数据" in mailbox.messages[0].get_content()


async def test_defaults_to_the_configured_model(app, client, mailbox):
    await client.post("/assistant/reports", json={"reason": "other"})

    assert f"Model: {app.state.assistant_services.model.name}" in mailbox.messages[0].get_content()


async def test_limits_the_reports_of_an_install(client):
    responses = [await client.post("/assistant/reports", json=REPORT) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_limits_the_reports_of_an_address(app, client):
    app.state.assistant_services.limits.assistant_reports_per_hour_per_address = 1
    await client.post("/assistant/reports", json=REPORT)

    response = await client.post("/assistant/reports", json=REPORT, headers=create_auth_headers())

    assert response.status_code == 429


async def test_rejected_mail_is_503(client, mailbox):
    mailbox.reply = "554 Transaction failed"

    assert (await client.post("/assistant/reports", json=REPORT)).status_code == 503


async def test_rejects_a_line_break_in_the_model_name(client):
    report = {**REPORT, "modelName": "x\r\nReason: other"}

    assert (await client.post("/assistant/reports", json=report)).status_code == 422
