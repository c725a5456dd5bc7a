import pytest
from websockets import ConnectionClosedError, connect

from app.api import create_app
from dev.loopback import serve_on_loopback
from tests.event_socket import receive_revision, subscribe_socket, wait_for_listeners


@pytest.fixture
async def socket(app, settings, integrations):
    """A socket to a second API instance, which shares only the database with `app`."""
    async with (
        serve_on_loopback(create_app(settings, integrations), lifespan="on") as base_url,
        connect(f"{base_url.replace('http', 'ws')}/events") as socket,
    ):
        await wait_for_listeners(settings.database_url, 2)
        yield socket


async def test_write_on_one_instance_is_announced_by_another(client, socket):
    await subscribe_socket(socket, client)

    entry = (await client.put_entry("water")).json()

    assert await receive_revision(socket) == entry["revision"]


async def test_another_users_write_is_not_announced(client, create_client, socket):
    await subscribe_socket(socket, client)

    await (await create_client()).put_entry("water")
    own_entry = (await client.put_entry("water")).json()

    assert await receive_revision(socket) == own_entry["revision"]


async def test_revoked_session_cannot_subscribe(client, socket):
    await client.post("/auth/sign-out")

    await socket.send(client.token)

    with pytest.raises(ConnectionClosedError, match="1008"):
        await receive_revision(socket)
