"""Reads everything that the API process prints, so that the libraries' logs count too."""

import json

import pytest

from tests.fakes.completions_server import build_completion
from tests.polling import poll_until_truthy
from tests.raw_sql import execute_sql

PRIVATE_TEXT = "endometriosis"
PRIVATE_WEIGHT_KG = 87.6543


@pytest.fixture
def read_log_lines(deployment):
    """Return a function that waits for a response's log lines, and returns them by event."""

    @poll_until_truthy
    async def read_log_lines(response):
        request_id = response.headers["X-Request-Id"]
        output_lines = deployment.read_output().splitlines()
        lines = [json.loads(line) for line in output_lines if request_id in line]
        lines_by_event = {line["event"]: line for line in lines}
        return lines_by_event if "request" in lines_by_event else None

    return read_log_lines


@pytest.fixture
async def failing_weight_table(database_url):
    """Make a weight write raise an unhandled error whose message quotes the row."""
    alter_table = "ALTER TABLE weight_entries"
    await execute_sql(database_url, f"{alter_table} ADD CONSTRAINT fault CHECK (false) NOT VALID")
    yield
    await execute_sql(database_url, f"{alter_table} DROP CONSTRAINT fault")


async def test_logs_hold_no_user_data(client, deployment, model_server, read_log_lines):
    email = (await client.get_json("/account"))["email"]
    await client.get("/auth/email/link", params={"email": email, "code": "123456"})
    await client.get("/foods", params={"query": PRIVATE_TEXT})
    await client.put_entry("weights", kg=PRIVATE_WEIGHT_KG)
    await client.put_entry("weights", kg=PRIVATE_TEXT)
    await client.send_chat(PRIVATE_TEXT)
    model_server.response = build_completion(PRIVATE_TEXT)

    await read_log_lines(await client.send_chat(PRIVATE_TEXT))

    private_values = [email, client.token, "code=", PRIVATE_TEXT, str(PRIVATE_WEIGHT_KG)]
    assert [value for value in private_values if value in deployment.read_output()] == []


@pytest.mark.usefixtures("failing_weight_table")
async def test_unhandled_error_is_logged_without_its_message(client, deployment, read_log_lines):
    lines = await read_log_lines(await client.put_entry("weights", kg=PRIVATE_WEIGHT_KG))

    assert (lines["request"]["route"], lines["request"]["status"]) == ("/entries/weights/{id}", 500)
    assert lines["request_failed"]["frames"]
    assert str(PRIVATE_WEIGHT_KG) not in deployment.read_output()


async def test_outage_is_logged_with_its_cause(client, model_server, read_log_lines):
    model_server.response.status_code = 404

    lines = await read_log_lines(await client.send_chat())

    assert lines["dependency_failed"]["reason"] == "The model server answered HTTP 404."
