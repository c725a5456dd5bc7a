import asyncio
import json

from tests.polling import TIMEOUT_SECONDS, poll_until_truthy
from tests.raw_sql import execute_sql


@poll_until_truthy
async def wait_for_listeners(database_url, listener_count):
    current_count = await execute_sql(
        database_url,
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND state = 'idle' AND starts_with(query, 'LISTEN')",
    )
    return current_count >= listener_count


async def receive_revision(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))["revision"]


async def subscribe_socket(socket, client):
    """Subscribe, and use one write to drain announcements of earlier commits, such as sign-in."""
    await socket.send(client.token)
    await receive_revision(socket)
    marker_revision = (await client.put_entry("weights")).json()["revision"]
    while await receive_revision(socket) != marker_revision:
        pass
