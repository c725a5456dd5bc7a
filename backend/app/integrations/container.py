from dataclasses import dataclass

from app.integrations.clock import Clock
from app.integrations.language_model import LanguageModel
from app.integrations.mail import MailSender


@dataclass(frozen=True)
class Integrations:
    """The external services that an entry point passes to the API."""

    clock: Clock
    language_model: LanguageModel
    mail_sender: MailSender
