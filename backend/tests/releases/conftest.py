"""Runs the API on a copy of the first release's database, upgraded to the newest migration."""

from uuid import uuid4

import psycopg
import pytest
from alembic import command
from pydantic import SecretStr

from dev.config import DevSettings
from dev.database import (
    build_alembic_config,
    create_database,
    drop_database,
    prepare_database,
    replace_database_name,
)
from tests.api_client import ApiClient
from tests.releases.first_release import (
    CAPTURE_TIME,
    FIXTURE_DIRECTORY,
    MIGRATION_REVISION,
    PRO_MAX_EMAIL,
    SESSION_SECRET,
    read_fixture,
)


@pytest.fixture
def released_database_url():
    url = replace_database_name(DevSettings().database_url, f"haru_test_{uuid4().hex}")
    try:
        create_database(url)
        command.upgrade(build_alembic_config(url), MIGRATION_REVISION)
        with psycopg.connect(url) as connection:
            connection.execute((FIXTURE_DIRECTORY / "database.sql").read_bytes())
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def settings(settings, released_database_url):
    prepare_database(released_database_url)
    return settings.model_copy(
        update={"database_url": released_database_url, "session_secret": SecretStr(SESSION_SECRET)}
    )


@pytest.fixture
def clock(clock):
    clock.now = CAPTURE_TIME
    return clock


@pytest.fixture
def email():
    """The account under test. A test selects another by parametrizing this name."""
    return PRO_MAX_EMAIL


@pytest.fixture
def released_account(email):
    return read_fixture("accounts.json")[email]


@pytest.fixture
def client(app, clock, released_account):
    """Signed in with a token that the first release issued."""
    client = ApiClient(app, clock)
    client.set_session(released_account["token"], released_account["account"]["id"])
    return client
