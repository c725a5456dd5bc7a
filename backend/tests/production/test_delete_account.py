import asyncio
import subprocess
import sys

import pytest


@pytest.fixture
def run_deletion(deployment, tmp_path):
    """Return a function that runs the command and answers its confirmation prompt."""

    async def run_deletion(email, answer):
        return await asyncio.to_thread(
            subprocess.run,
            [sys.executable, "-m", "scripts.delete_account", email],
            input=f"{answer}\n",
            cwd=tmp_path,
            env=deployment.environment,
            capture_output=True,
            text=True,
        )

    return run_deletion


@pytest.fixture
async def email(client):
    return (await client.get_json("/account"))["email"]


async def test_confirmed_command_deletes_the_account(client, email, run_deletion):
    await run_deletion(email.upper(), "y")

    assert (await client.get("/account")).status_code == 401


async def test_unconfirmed_command_keeps_the_account(client, email, run_deletion):
    await run_deletion(email, "")

    assert (await client.get("/account")).status_code == 200


async def test_unknown_address_is_reported(run_deletion):
    result = await run_deletion("nobody@example.com", "y")

    assert "No account has the email address nobody@example.com." in result.stderr
