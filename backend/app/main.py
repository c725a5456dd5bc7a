"""Production entry of the API: `uvicorn app.main:app`."""

from app.api import create_app
from app.config import Settings
from app.data.foods import load_food_catalog
from app.garbage_collection import tune_garbage_collector
from app.integrations.chat_completions.model import create_language_model
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.clock import SystemClock
from app.integrations.container import Integrations
from app.integrations.http_client import create_http_client
from app.integrations.mail import SmtpMailSender, SmtpSettings
from app.integrations.platform_clients import create_apple_id_client, create_purchase_verifiers
from app.logs import configure_logging

configure_logging()
http_client = create_http_client()

app = create_app(
    Settings(),
    Integrations(
        clock=SystemClock(),
        language_model=create_language_model(LanguageModelSettings()),
        mail_sender=SmtpMailSender(SmtpSettings()),
        apple_identity_verifier=create_apple_id_client(http_client),
        purchase_verifiers=create_purchase_verifiers(http_client),
    ),
)

load_food_catalog()
tune_garbage_collector()
