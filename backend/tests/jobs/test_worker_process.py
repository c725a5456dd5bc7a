"""Runs `python -m dev.worker`: Celery beat, the PostgreSQL broker and a Celery worker."""

import asyncio
import json
import os
import subprocess
import sys
from pathlib import Path

import httpx
import pytest

from dev.loopback import serve_on_loopback
from dev.routes import build_dev_router
from tests.fakes.coach_model import REPORT_ANSWER
from tests.fakes.completions_server import CompletionsServer, build_completion
from tests.polling import TIMEOUT_SECONDS, poll_until_truthy

BACKEND_DIRECTORY = Path(__file__).parents[2]


@poll_until_truthy
async def wait_for_reports(client):
    return await client.list_records("reports")


@pytest.fixture
def model_server():
    server = CompletionsServer()
    server.response = build_completion(json.dumps(REPORT_ANSWER))
    return server


@pytest.fixture
async def start_worker(app, settings, clock, mail_sender, model_server):
    app.include_router(build_dev_router(clock, mail_sender))
    workers = []
    async with serve_on_loopback(app) as api_url, serve_on_loopback(model_server) as model_url:
        environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "API_HOST": "127.0.0.1",
            "API_PORT": str(httpx.URL(api_url).port),
            "LLM_BASE_URL": model_url,
        }

        async def start_worker():
            worker = await asyncio.create_subprocess_exec(
                sys.executable, "-m", "dev.worker", cwd=BACKEND_DIRECTORY, env=environment
            )
            workers.append(worker)
            return worker

        yield start_worker
        for worker in workers:
            await kill_worker(worker)


async def kill_worker(worker):
    if worker.returncode is None:
        worker.kill()
    await worker.wait()


async def test_worker_writes_a_due_report(subscriber, start_worker, clock):
    clock.set_time("2027-01-10T22:00Z")

    await start_worker()

    [report] = await wait_for_reports(subscriber)
    assert (report["date"], report["suggestion"]) == ("2027-01-10", "Take a walk.")


async def test_job_of_a_killed_worker_completes_once(subscriber, start_worker, clock, model_server):
    clock.set_time("2027-01-10T22:00Z")
    model_server.delay_seconds = TIMEOUT_SECONDS
    worker = await start_worker()
    await model_server.wait_for_request()
    await kill_worker(worker)
    model_server.delay_seconds = 0
    # Past the 5-minute retry interval: the worker's copy of the clock is not exact.
    clock.advance_time(minutes=6)

    await start_worker()

    assert len(await wait_for_reports(subscriber)) == 1
    assert len(model_server.bodies) == 2


def test_production_entry_loads_without_push_credentials(tmp_path):
    output = subprocess.check_output(
        [sys.executable, "-c", "from app.worker import app; print(*app.conf.beat_schedule)"],
        cwd=tmp_path,
        env={
            "PYTHONPATH": str(BACKEND_DIRECTORY),
            "DATABASE_URL": "postgresql://localhost/unused",
            "CELERY_BROKER_URL": "memory://",
        },
        text=True,
    )

    assert output.split() == ["enqueue_due_jobs", "purge_expired_rows"]
