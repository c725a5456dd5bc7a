"""Email sign-in through the production adapter, against an SMTP server that misbehaves."""

import pytest

from app.integrations.mail import SmtpMailSender, SmtpSettings
from app.services.auth.mail_limits import EXTRA_MAILS, MAILS_PER_MAILBOX
from tests.fakes.smtp_server import ACCEPTED_REPLY, serve_smtp

EMAIL = "mina@example.com"
OUTAGE_REPLY = "421 Service not available"


@pytest.fixture
def inbox():
    with serve_smtp() as inbox:
        yield inbox


@pytest.fixture
def mail_sender(inbox):
    return SmtpMailSender(
        SmtpSettings(host="127.0.0.1", port=inbox.port, security="none", sender="hi@example.com")
    )


async def request_code(client):
    return await client.post("/auth/email", json={"email": EMAIL})


@pytest.mark.parametrize(
    "smtp_reply",
    [OUTAGE_REPLY, "554 Rejected", "<h1>Bad Gateway</h1>", b"\xff\x00\xfe", "5" * 100_000],
    ids=["outage", "rejection", "html", "binary", "long-line"],
)
async def test_failed_delivery_is_retryable(anonymous_client, inbox, smtp_reply):
    inbox.data_reply = smtp_reply

    assert (await request_code(anonymous_client)).json()["code"] == "service_unavailable"


async def test_failed_delivery_keeps_the_delivered_code_valid(anonymous_client, inbox):
    await request_code(anonymous_client)
    verification = {"email": EMAIL, "code": inbox.read_sign_in_code()}
    inbox.data_reply = OUTAGE_REPLY

    await request_code(anonymous_client)

    assert (await anonymous_client.post("/auth/email/verify", json=verification)).is_success


async def test_failed_deliveries_do_not_use_up_the_address_limit(anonymous_client, inbox):
    inbox.data_reply = OUTAGE_REPLY
    for _ in range(MAILS_PER_MAILBOX.max_requests + EXTRA_MAILS.max_requests):
        await request_code(anonymous_client)
    inbox.data_reply = ACCEPTED_REPLY

    assert (await request_code(anonymous_client)).status_code == 204


@pytest.mark.parametrize(
    ("smtp_reply", "expected_code"),
    [
        ("550 5.1.1 User unknown", "validation_failed"),
        ("553 Mailbox name not allowed", "validation_failed"),
        ("550 5.7.1 Relaying denied", "service_unavailable"),
        ("450 4.2.1 Try again later", "service_unavailable"),
    ],
)
async def test_only_an_unknown_recipient_is_a_wrong_address(
    anonymous_client, inbox, smtp_reply, expected_code
):
    inbox.recipient_reply = smtp_reply

    assert (await request_code(anonymous_client)).json()["code"] == expected_code
