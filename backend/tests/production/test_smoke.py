import pytest


async def test_user_who_signed_in_by_mail_logs_an_entry_by_chat(client):
    await client.send_chat("two glasses of water")

    assert [entry["glasses"] for entry in await client.list_records("water")] == [2]


@pytest.mark.parametrize("secret", ["", "too-short"], ids=["missing", "short"])
async def test_api_rejects_to_start_without_a_secret(deployment, secret):
    deployment.environment["SESSION_SECRET"] = secret

    exit_code = await deployment.run_module("uvicorn", "app.main:app", "--port=0")

    assert exit_code != 0
    assert "session_secret" in deployment.read_output()
