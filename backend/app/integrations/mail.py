from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from email_validator import validate_email
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.domain.errors import AppError, ErrorCode

UNKNOWN_RECIPIENT_CODES = (501, 550, 551, 553)
POLICY_STATUS_PREFIX = "5.7."
"""An enhanced status that rejects this sender, such as "relaying denied", whatever the address."""


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailSender(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raise `VALIDATION_FAILED` for a rejected address, or else `SERVICE_UNAVAILABLE`."""


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: str
    timeout_seconds: float = 10


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.host,
                port=settings.port,
                username=settings.username,
                password=settings.password.get_secret_value() if settings.password else None,
                use_tls=settings.security == "tls",
                start_tls=settings.security == "starttls",
                timeout=settings.timeout_seconds,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            if _is_address_rejected(error):
                message = "email: The mail server rejected the address."
                raise AppError(ErrorCode.VALIDATION_FAILED, message, field="email") from error
            raise AppError(
                ErrorCode.SERVICE_UNAVAILABLE, f"SMTP delivery failed: {type(error).__name__}."
            ) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = _encode_domain(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message


def _encode_domain(address: str) -> str:
    """Return `address` with its domain in IDNA's ASCII form, which needs no SMTPUTF8."""
    parts = validate_email(address, check_deliverability=False)
    return f"{parts.local_part}@{parts.ascii_domain}"


def _is_address_rejected(error: Exception) -> bool:
    if not isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return False
    [rejection] = error.recipients
    is_policy_rejection = rejection.message.startswith(POLICY_STATUS_PREFIX)
    return rejection.code in UNKNOWN_RECIPIENT_CODES and not is_policy_rejection
