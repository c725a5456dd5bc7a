import asyncio
import socket
from contextlib import suppress

from sqlalchemy import make_url

from tests.raw_sql import execute_sql

POSTGRESQL_PORT = 5432
CHUNK_BYTES = 65536
APPLICATION_NAME = "haru-test-proxy"
"""Marks the proxied connections, so that only their backends are terminated."""


class DatabaseProxy:
    """A loopback TCP proxy that simulates a PostgreSQL restart or stall for one database."""

    def __init__(self, database_url):
        self._database_url = database_url
        self._listener = socket.create_server(("127.0.0.1", 0))
        self._is_database_running = True
        self._client_writers = []
        self._forwarding = asyncio.Event()
        self._forwarding.set()
        host, port = self._listener.getsockname()
        query = {"application_name": APPLICATION_NAME}
        proxied_url = make_url(database_url).set(host=host, port=port, query=query)
        self.url = proxied_url.render_as_string(hide_password=False)

    async def __aenter__(self):
        self._server = await asyncio.start_server(self._forward_connection, sock=self._listener)
        return self

    async def __aexit__(self, *_):
        self._server.close()
        self.resume_connections()
        self._abort_connections()

    async def stop_database(self):
        """Terminate the database's backends as a shutdown does, and reset new connections."""
        self._is_database_running = False
        await execute_sql(
            self._database_url,
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = %s",
            APPLICATION_NAME,
        )
        self._abort_connections()

    def start_database(self):
        self._is_database_running = True

    async def restart_database(self):
        await self.stop_database()
        self.start_database()

    def stall_connections(self):
        """Keep every connection open, but forward nothing."""
        self._forwarding.clear()

    def resume_connections(self):
        self._forwarding.set()

    def _abort_connections(self):
        while self._client_writers:
            self._client_writers.pop().transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        if not self._is_database_running:
            client_writer.transport.abort()
            return
        self._client_writers.append(client_writer)
        url = make_url(self._database_url)
        server_reader, server_writer = await asyncio.open_connection(
            url.host or "localhost", url.port or POSTGRESQL_PORT
        )
        await asyncio.gather(
            self._copy_stream(client_reader, server_writer),
            self._copy_stream(server_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self._forwarding.wait()
                writer.write(chunk)
                await writer.drain()
        writer.close()
