import asyncio
from uuid import uuid4

import httpx
import pytest

from app.services.chat.ai_usage import LEASE_DURATION
from tests.polling import TIMEOUT_SECONDS
from tests.raw_sql import block_table_writes, execute_sql, wait_for_blocked_write

CLIENT_ID = uuid4()
ONE_EXCHANGE = {"water_count": 1, "message_count": 2, "ai_use_count": 1}


@pytest.fixture
def kill_api_in_chat(client, deployment):
    """Return a function that sends the message and kills the API once `condition` completes."""

    async def kill_api_in_chat(condition):
        chat = asyncio.create_task(client.send_chat(client_id=CLIENT_ID))
        await condition
        deployment.kill_processes()
        with pytest.raises(httpx.TransportError):
            await chat

    return kill_api_in_chat


@pytest.fixture
def resend_chat(client, deployment, database_url):
    """Return a function that resends the message to a new process, one lease duration later."""

    async def resend_chat():
        client.base_url = await deployment.start_api()
        statement = "UPDATE ai_reservations SET expires_at = expires_at - %s"
        await execute_sql(database_url, statement, LEASE_DURATION)
        await client.send_chat(client_id=CLIENT_ID)

    return resend_chat


async def count_chat_effects(client):
    page = await client.get_json("/sync")
    ai_usage = page["account"]["aiUsage"]
    return {
        "water_count": len(page["records"]["water"]),
        "message_count": len(page["records"]["messages"]),
        "ai_use_count": ai_usage["limit"] - ai_usage["remaining"],
    }


async def test_chat_killed_in_the_model_call_completes_once(
    client, model_server, kill_api_in_chat, resend_chat
):
    model_server.delay_seconds = TIMEOUT_SECONDS
    await kill_api_in_chat(model_server.wait_for_request())
    model_server.delay_seconds = 0

    await resend_chat()

    assert await count_chat_effects(client) == ONE_EXCHANGE


async def test_chat_killed_between_its_writes_completes_once(
    client, database_url, kill_api_in_chat, resend_chat
):
    async with block_table_writes(database_url, "messages"):
        await kill_api_in_chat(wait_for_blocked_write(database_url))

    await resend_chat()

    assert await count_chat_effects(client) == ONE_EXCHANGE
