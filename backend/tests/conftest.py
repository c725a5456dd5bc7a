"""Each run gets its own migrated database on the server that DATABASE_URL names."""

from contextlib import asynccontextmanager
from uuid import uuid4

import psycopg
import pytest

from app.api import create_app
from app.config import Settings
from app.db.base import Base
from app.integrations.container import Integrations
from app.services.context import UserContext, lock_user
from dev.config import DevSettings
from dev.database import drop_database, prepare_database, replace_database_name
from dev.fakes.apple_identity import FakeAppleIdentityVerifier
from dev.fakes.mail import ConsoleMailSender
from dev.fakes.purchases import create_fake_purchase_verifiers
from dev.logins import DevLogin, start_dev_session
from tests.api_client import ApiClient
from tests.fakes.clock import ManualClock
from tests.fakes.language_model import CannedModel


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    url = replace_database_name(DevSettings().database_url, f"haru_test_{uuid4().hex}")
    try:
        prepare_database(url)
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def settings(database_url):
    """Settings for an empty database."""
    with psycopg.connect(database_url) as connection:
        for table in Base.metadata.tables.values():
            if not table.foreign_keys:
                connection.execute(f"DELETE FROM {table.name}")
    return Settings(
        database_url=database_url,
        session_secret="test-secret-with-at-least-32-bytes",
        public_base_url="http://haru.test",
        database_timeout_seconds=DevSettings().database_timeout_seconds,
    )


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def language_model():
    return CannedModel()


@pytest.fixture
def mail_sender():
    return ConsoleMailSender()


@pytest.fixture
def apple_identity_verifier():
    return FakeAppleIdentityVerifier()


@pytest.fixture
def purchase_verifiers(clock):
    return create_fake_purchase_verifiers(clock)


@pytest.fixture
def integrations(clock, language_model, mail_sender, apple_identity_verifier, purchase_verifiers):
    return Integrations(
        clock=clock,
        language_model=language_model,
        mail_sender=mail_sender,
        apple_identity_verifier=apple_identity_verifier,
        purchase_verifiers=purchase_verifiers,
    )


@pytest.fixture
async def app(settings, integrations):
    app = create_app(settings, integrations)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def anonymous_client(app, clock):
    return ApiClient(app, clock)


@pytest.fixture
def create_client(app, clock):
    """Return a function that signs in, with the fields of `DevLogin` as arguments."""

    async def create_client(email=None, **login_fields):
        login = DevLogin(email=email or f"{uuid4().hex}@example.com", **login_fields)
        session = await start_dev_session(app.state.runtime, login)
        client = ApiClient(app, clock)
        client.set_session(session.token, session.account.id)
        return client

    return create_client


@pytest.fixture
async def client(create_client):
    """An onboarded, consenting Basic user in UTC."""
    return await create_client()


@pytest.fixture
def open_context(app, clock):
    """Return a context manager for calling services directly, in one transaction."""

    @asynccontextmanager
    async def open_context(user_id):
        async with app.state.runtime.session_factory.begin() as session:
            yield UserContext(session, await lock_user(session, user_id), clock.now)

    return open_context
