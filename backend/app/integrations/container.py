from collections.abc import Mapping
from dataclasses import dataclass

from app.domain.billing.subscriptions import Store
from app.integrations.apple_identity import AppleIdentityVerifier
from app.integrations.clock import Clock
from app.integrations.language_model import LanguageModel
from app.integrations.mail import MailSender
from app.integrations.purchases.verifier import PurchaseVerifier


@dataclass(frozen=True)
class Integrations:
    """The external services that an entry point passes to the API."""

    clock: Clock
    language_model: LanguageModel
    mail_sender: MailSender
    apple_identity_verifier: AppleIdentityVerifier | None
    """None without Apple's credentials."""
    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    """Only the stores whose credentials are configured."""
