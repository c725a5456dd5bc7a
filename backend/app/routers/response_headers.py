"""Adds the headers that every response has."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.services.runtime import Runtime

SERVER_TIME_HEADER = "X-Server-Time"
"""The app measures its clock's offset by it. A proxy can rewrite `Date`, which lacks fractions."""


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                runtime: Runtime = scope["app"].state.runtime
                now = runtime.integrations.clock.get_time()
                headers = MutableHeaders(scope=message)
                headers.setdefault("Cache-Control", "no-store")
                headers[SERVER_TIME_HEADER] = now.isoformat(timespec="milliseconds")
            await send(message)

        await self._app(scope, receive, send_with_headers)
