"""An HTTP/2 server without TLS. Uvicorn speaks only HTTP/1.1, which APNs rejects."""

import asyncio
import json
from contextlib import asynccontextmanager

import httpx
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

from app.integrations.push.apns import ApnsSender, ApnsSettings
from tests.fakes.signing_keys import encode_private_key, generate_ec_key

PRIVATE_KEY = generate_ec_key()


def build_rejection(status, reason):
    return status, json.dumps({"reason": reason})


class ApnsServer:
    """Records requests, and answers with the queued `(status, body)` pairs, then with 200."""

    def __init__(self):
        self.responses = []
        self.closes_next_connection = False
        self.headers = []
        self.bodies = []

    @asynccontextmanager
    async def connect_sender(self, key_directory):
        """Serve on loopback, and yield the production adapter."""
        key_path = key_directory / "key.p8"
        key_path.write_text(encode_private_key(PRIVATE_KEY))
        # Without TLS there is no protocol negotiation, so HTTP/1.1 must be disabled.
        http_client = httpx.AsyncClient(http1=False, http2=True, trust_env=False)
        server = await asyncio.start_server(self._handle_connection, "127.0.0.1", 0)
        async with server, http_client:
            url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
            settings = ApnsSettings(
                team_id="TEAM", key_id="KEY", private_key_path=key_path, base_url=url
            )
            yield ApnsSender(settings, http_client)

    async def _handle_connection(self, reader, writer):
        if self.closes_next_connection:
            self.closes_next_connection = False
            writer.close()
            return
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        while data := await reader.read(65536):
            for event in connection.receive_data(data):
                self._handle_event(connection, event)
            writer.write(connection.data_to_send())
        writer.close()

    def _handle_event(self, connection, event):
        match event:
            case RequestReceived():
                self.headers.append(dict(event.headers))
            case DataReceived() if event.data:
                self.bodies.append(json.loads(event.data))
            case StreamEnded():
                status, body = self.responses.pop(0) if self.responses else (200, "")
                connection.send_headers(event.stream_id, [(":status", str(status))])
                connection.send_data(event.stream_id, body.encode(), end_stream=True)
