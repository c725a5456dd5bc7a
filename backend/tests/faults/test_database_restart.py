import asyncio
from uuid import uuid4

import pytest
from websockets import ConnectionClosedError, connect

from app.services.chat.ai_usage import LEASE_DURATION
from dev.loopback import serve_on_loopback
from tests.event_socket import receive_revision, subscribe_socket, wait_for_listeners
from tests.fakes.answers import build_answer, build_water_answer
from tests.fakes.database_proxy import DatabaseProxy
from tests.polling import poll_until_truthy
from tests.raw_sql import block_table_writes, wait_for_blocked_write

POOL_SIZE = 3


@pytest.fixture
async def proxy(database_url):
    async with DatabaseProxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def settings(settings, proxy):
    return settings.model_copy(update={"database_url": proxy.url, "database_pool_size": POOL_SIZE})


@pytest.fixture
async def socket(app, database_url):
    await wait_for_listeners(database_url, 1)
    async with (
        serve_on_loopback(app) as base_url,
        connect(f"{base_url.replace('http', 'ws')}/events") as socket,
    ):
        yield socket


async def saturate_pool(client):
    """Return the status codes of more concurrent requests than the pool has connections."""
    responses = await asyncio.gather(*(client.get("/sync") for _ in range(POOL_SIZE * 3)))
    return {response.status_code for response in responses}


@poll_until_truthy
async def wait_for_readiness(client):
    return (await client.get("/health/ready")).is_success


async def test_request_during_an_outage_is_retryable(client, proxy):
    await proxy.stop_database()

    response = await client.put_entry("water")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.parametrize(("check", "expected_status"), [("live", 200), ("ready", 503)])
async def test_outage_fails_only_readiness(client, proxy, check, expected_status):
    await proxy.stop_database()

    assert (await client.get(f"/health/{check}")).status_code == expected_status


async def test_failed_requests_leak_no_pooled_connection(client, proxy):
    await saturate_pool(client)
    await proxy.stop_database()
    await saturate_pool(client)

    proxy.start_database()

    assert await saturate_pool(client) == {200}


async def test_first_request_after_a_restart_replaces_every_stale_connection(client, proxy):
    await saturate_pool(client)
    await proxy.restart_database()

    await client.get("/health/ready")

    assert await saturate_pool(client) == {200}


async def test_interrupted_write_is_stored_once_after_its_replay(client, proxy, database_url):
    write = {"entry_id": uuid4(), "updatedAt": client.create_version()}
    async with block_table_writes(database_url, "water_entries"):
        interrupted_write = asyncio.create_task(client.put_entry("water", **write))
        await wait_for_blocked_write(database_url)
        await proxy.restart_database()
        await interrupted_write

    await client.put_entry("water", **write)

    assert len(await client.list_records("water")) == 1


async def test_interrupted_chat_is_saved_and_counted_once(
    client, proxy, database_url, language_model, clock
):
    client_id = uuid4()
    language_model.queue_answers(*[build_answer(build_water_answer())] * 2)
    async with block_table_writes(database_url, "messages"):
        interrupted_chat = asyncio.create_task(client.send_chat(client_id=client_id))
        await wait_for_blocked_write(database_url)
        await proxy.stop_database()
        await interrupted_chat
    proxy.start_database()
    clock.advance_time(seconds=LEASE_DURATION.total_seconds())

    await client.send_chat(client_id=client_id)

    assert len(await client.list_records("water")) == 1
    assert len(await client.list_records("messages")) == 2
    assert await client.get_remaining_ai_uses() == 14


async def test_open_socket_requests_a_pull_after_a_restart(client, proxy, socket):
    await subscribe_socket(socket, client)

    await proxy.restart_database()

    assert await receive_revision(socket) is None


async def test_open_socket_announces_writes_after_a_restart(client, proxy, socket):
    await subscribe_socket(socket, client)
    await proxy.restart_database()
    await wait_for_readiness(client)
    await receive_revision(socket)

    entry = (await client.put_entry("water")).json()

    assert await receive_revision(socket) == entry["revision"]


async def test_subscription_during_an_outage_is_closed_as_retryable(client, proxy, socket):
    await proxy.stop_database()

    await socket.send(client.token)

    with pytest.raises(ConnectionClosedError, match="1013"):
        await receive_revision(socket)
