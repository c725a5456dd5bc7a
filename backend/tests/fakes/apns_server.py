"""An HTTP/2 server without TLS. Uvicorn speaks only HTTP/1.1, which APNs rejects."""

import asyncio
import json
from contextlib import asynccontextmanager

from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded


class ApnsServer:
    """Records requests, and answers with the queued `(status, body)` pairs, then with 200."""

    def __init__(self):
        self.responses = []
        self.headers = []
        self.bodies = []

    @asynccontextmanager
    async def serve_on_loopback(self):
        async with await asyncio.start_server(self._handle_connection, "127.0.0.1", 0) as server:
            yield f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"

    async def _handle_connection(self, reader, writer):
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
