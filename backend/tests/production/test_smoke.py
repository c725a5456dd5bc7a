import json
from datetime import timedelta

import pytest

from app.domain.coach.coach_schedule import REPORT_DELAY
from tests.fakes.coach_model import REPORT_ANSWER
from tests.fakes.completions_server import build_completion
from tests.polling import poll_until_truthy
from tests.raw_sql import execute_sql


async def test_user_who_signed_in_by_mail_logs_an_entry_by_chat(client):
    await client.send_chat("two glasses of water")

    assert [entry["glasses"] for entry in await client.list_records("water")] == [2]


async def test_worker_writes_a_report(client, deployment, database_url, model_server, clock):
    model_server.response = build_completion(json.dumps(REPORT_ANSWER))
    await execute_sql(
        database_url, "UPDATE users SET tier = 'promax' WHERE id = %s", client.user_id
    )
    # At any time of day, the report of one of these two dates is due.
    now = clock.now
    for age in (timedelta(days=1), REPORT_DELAY):
        clock.now = now - age
        await client.put_entry("water")

    deployment.start_worker()

    reports = await poll_until_truthy(client.list_records)("reports")
    assert reports[0]["suggestion"] == REPORT_ANSWER["suggestion"]


@pytest.mark.parametrize("secret", ["", "too-short"], ids=["missing", "short"])
async def test_api_rejects_to_start_without_a_secret(deployment, secret):
    deployment.environment["SESSION_SECRET"] = secret

    exit_code = await deployment.run_module("uvicorn", "app.main:app", "--port=0")

    assert exit_code != 0
    assert "session_secret" in deployment.read_output()
