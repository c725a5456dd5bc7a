import asyncio
import re

import pytest
from sqlalchemy.exc import OperationalError

from app.config import DatabaseSettings
from app.db.engine import create_database_engine
from app.services.chat.ai_usage import LEASE_DURATION
from app.services.coach.job_runner import JOB_LEASE_DURATION
from tests.production.processes import DEPLOY_DIRECTORY

SSL_REQUEST_BYTES = 8


def read_unit_file(name):
    return (DEPLOY_DIRECTORY / "systemd" / name).read_text()


def read_seconds(unit_name, option):
    return int(re.search(rf"{option}[ =](\d+)", read_unit_file(unit_name))[1])


def read_shared_environment():
    drop_in = read_unit_file("haru-.service.d/database-tls.conf")
    return dict(re.findall(r"^Environment=(\w+)=(.*)$", drop_in, re.MULTILINE))


async def decline_tls(reader, writer):
    await reader.readexactly(SSL_REQUEST_BYTES)
    writer.write(b"N")
    writer.close()


def test_api_shutdown_outlasts_two_model_attempts():
    graceful_seconds = read_seconds("haru-api@.service", "--timeout-graceful-shutdown")
    kill_seconds = read_seconds("haru-api@.service", "TimeoutStopSec")

    assert LEASE_DURATION.total_seconds() <= graceful_seconds < kill_seconds


def test_worker_shutdown_outlasts_a_task():
    kill_seconds = read_seconds("haru-worker@.service", "TimeoutStopSec")

    assert JOB_LEASE_DURATION.total_seconds() < kill_seconds


def test_home_is_outside_the_directories_of_protect_home():
    assert not read_shared_environment()["HOME"].startswith(("/home", "/root", "/run/user"))


async def test_database_without_tls_is_rejected(monkeypatch):
    for name, value in read_shared_environment().items():
        monkeypatch.setenv(name, value)
    async with await asyncio.start_server(decline_tls, "127.0.0.1", 0) as server:
        url = f"postgresql://127.0.0.1:{server.sockets[0].getsockname()[1]}/haru"
        engine = create_database_engine(DatabaseSettings(database_url=url))

        with pytest.raises(OperationalError, match="SSL was required"):
            await engine.connect()
