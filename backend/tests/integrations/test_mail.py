from dataclasses import replace

import pytest

from app.domain.errors import AppError
from app.integrations.mail import Mail, SmtpMailSender, SmtpSettings
from tests.fakes.smtp_server import serve_smtp
from tests.loopback import find_free_port

MAIL = Mail("mina@example.com", "Haru 로그인 코드", "코드: 123456", "<p>코드: 123456</p>")


def create_sender(port, **settings):
    return SmtpMailSender(
        SmtpSettings(host="127.0.0.1", port=port, sender="Haru <hello@example.com>", **settings)
    )


async def test_delivers_text_and_html():
    with serve_smtp() as inbox:
        await create_sender(inbox.port, security="none").send_mail(MAIL)

    [message] = inbox.messages
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert [part.get_content().strip() for part in message.iter_parts()] == [MAIL.text, MAIL.html]


async def test_rejects_a_server_without_tls_by_default():
    with serve_smtp() as inbox, pytest.raises(AppError, match="SMTP delivery failed"):
        await create_sender(inbox.port).send_mail(MAIL)


async def test_reports_an_unreachable_server():
    with pytest.raises(AppError, match="SMTPConnectError"):
        await create_sender(find_free_port()).send_mail(MAIL)


async def test_sends_to_the_ascii_form_of_a_domain():
    mail = replace(MAIL, recipient="mina@españa.example.com")

    with serve_smtp() as inbox:
        await create_sender(inbox.port, security="none").send_mail(mail)

    assert inbox.recipients == ["mina@xn--espaa-rta.example.com"]
