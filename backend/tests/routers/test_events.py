import asyncio
import json

import pytest
from websockets import ConnectionClosedError, connect

from app.api import create_app
from tests.loopback import serve_on_loopback


@pytest.fixture
async def socket(settings, integrations):
    """A socket to a second API instance, which shares only the database with `client`."""
    async with (
        serve_on_loopback(create_app(settings, integrations), lifespan="on") as base_url,
        connect(f"{base_url.replace('http', 'ws')}/events") as socket,
    ):
        yield socket


async def subscribe_socket(socket, token):
    await socket.send(token)
    await socket.recv()


async def write_until_announced(socket, *clients):
    """Write as each of `clients` until a revision arrives; LISTEN may start after the socket."""
    async with asyncio.timeout(10):
        while True:
            for client in clients:
                entry = (await client.put_entry("water")).json()
            if revision := json.loads(await socket.recv())["revision"]:
                return entry, revision


async def test_write_on_one_instance_is_announced_by_another(client, socket):
    await subscribe_socket(socket, client.token)

    entry, announced_revision = await write_until_announced(socket, client)

    assert announced_revision == entry["revision"]


async def test_another_users_write_is_not_announced(client, create_client, socket):
    other_client = await create_client()
    await other_client.put_entry("water")
    await subscribe_socket(socket, client.token)

    own_entry, announced_revision = await write_until_announced(socket, other_client, client)

    assert announced_revision == own_entry["revision"]


async def test_revoked_session_cannot_subscribe(client, socket):
    await client.post("/auth/sign-out")

    with pytest.raises(ConnectionClosedError, match="1008"):
        await subscribe_socket(socket, client.token)
