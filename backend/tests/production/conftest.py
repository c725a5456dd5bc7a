"""The production entry points, with their own database, Redis, SMTP and model servers."""

import json
import os
import subprocess
import sys
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from app.domain.coach.coach_schedule import REPORT_DELAY
from dev.config import DevSettings
from dev.database import create_database, drop_database, replace_database_name
from dev.loopback import serve_on_loopback
from tests.api_client import ApiClient
from tests.fakes.answers import build_answer, build_water_answer
from tests.fakes.coach_model import REPORT_ANSWER
from tests.fakes.completions_server import CompletionsServer, build_completion
from tests.fakes.smtp_server import serve_smtp
from tests.production.processes import BACKEND_DIRECTORY, Deployment
from tests.production.redis_server import RedisServer
from tests.raw_sql import execute_sql


@pytest.fixture(scope="session")
def database_url():
    """A new database, migrated by the command that a release runs."""
    url = replace_database_name(DevSettings().database_url, f"haru_test_{uuid4().hex}")
    try:
        create_database(url)
        subprocess.check_call(
            [sys.executable, "-m", "alembic", "upgrade", "head"],
            cwd=BACKEND_DIRECTORY,
            env=os.environ | {"DATABASE_URL": url},
        )
        yield url
    finally:
        drop_database(url)


@pytest.fixture
def inbox():
    with serve_smtp() as inbox:
        yield inbox


@pytest.fixture
def model_server():
    server = CompletionsServer()
    server.response = build_completion(json.dumps(build_answer(build_water_answer(2))))
    return server


@pytest.fixture
def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    server.start_process()
    yield server
    server.kill_process()


@pytest.fixture
async def deployment(tmp_path, database_url, inbox, model_server, redis_server):
    async with serve_on_loopback(model_server) as model_url:
        settings = {
            "DATABASE_URL": database_url,
            "SESSION_SECRET": "test-secret-with-at-least-32-bytes",
            "PUBLIC_BASE_URL": "http://haru.test",
            "LLM_BASE_URL": model_url,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "Haru <hello@example.com>",
            "CELERY_BROKER_URL": redis_server.url,
            "SCHEDULER_INTERVAL_SECONDS": "1",
        }
        deployment = Deployment(tmp_path, settings)
        yield deployment
        deployment.kill_processes()


@pytest.fixture
async def client(deployment, inbox, clock):
    """A consenting user of a running API process, signed in with a mailed code."""
    clock.now = datetime.now(UTC)
    email = f"{uuid4().hex}@example.com"
    async with ApiClient(None, clock, base_url=await deployment.start_api()) as client:
        await client.post("/auth/email", json={"email": email})
        verification = {"email": email, "code": inbox.read_sign_in_code()}
        session = (await client.post("/auth/email/verify", json=verification)).json()
        client.set_session(session["token"], session["account"]["id"])
        await client.put("/account/consent", json={"granted": True})
        yield client


@pytest.fixture
def make_report_due(client, database_url, model_server, clock):
    async def make_report_due():
        model_server.response = build_completion(json.dumps(REPORT_ANSWER))
        # At any time of day, the report of one of these two dates is due.
        now = clock.now
        for age in (timedelta(days=1), REPORT_DELAY):
            clock.now = now - age
            await client.put_entry("water")
        await execute_sql(
            database_url, "UPDATE users SET tier = 'promax' WHERE id = %s", client.user_id
        )

    return make_report_due
