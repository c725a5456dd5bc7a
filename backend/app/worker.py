"""Production entry of the jobs: `celery -A app.worker worker` and `celery -A app.worker beat`."""

from app.db.engine import create_database_engine, create_session_factory
from app.integrations.chat_completions.model import create_language_model
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.clock import SystemClock
from app.integrations.http_client import create_http_client
from app.integrations.platform_clients import create_push_senders
from app.jobs.celery_app import WorkerSettings, create_celery_app
from app.logs import configure_logging
from app.services.coach.runtime import WorkerRuntime

configure_logging()
settings = WorkerSettings()
http_client = create_http_client()

app = create_celery_app(
    settings,
    WorkerRuntime(
        session_factory=create_session_factory(create_database_engine(settings)),
        clock=SystemClock(),
        language_model=create_language_model(LanguageModelSettings()),
        push_senders=create_push_senders(http_client),
    ),
)
