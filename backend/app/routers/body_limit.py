"""Rejects a request body that is oversized, before it is read into memory, or that stalls."""

import asyncio

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.domain.limits import MAX_BODY_BYTES, MAX_IMPORT_BYTES, MAX_PHOTO_BYTES

BYTE_LIMITS_BY_PATH = {
    "/chat": MAX_PHOTO_BYTES + MAX_BODY_BYTES,
    "/imports": MAX_IMPORT_BYTES + MAX_BODY_BYTES,
    "/imports/photos": MAX_PHOTO_BYTES + MAX_BODY_BYTES,
    "/imports/preview": MAX_IMPORT_BYTES + MAX_BODY_BYTES,
    "/label-readings": MAX_PHOTO_BYTES + MAX_BODY_BYTES,
}


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        byte_limit = BYTE_LIMITS_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0
        timeout_seconds = scope["app"].state.runtime.settings.body_timeout_seconds
        deadline: float | None = asyncio.get_running_loop().time() + timeout_seconds

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count, deadline
            _check_byte_count(declared_byte_count, byte_limit)
            message = await _receive_before_deadline(receive, deadline)
            if not message.get("more_body"):
                # Later calls wait for the client to disconnect from a streamed response.
                deadline = None
            received_byte_count += len(message.get("body", b""))
            _check_byte_count(received_byte_count, byte_limit)
            return message

        await self._app(scope, receive_within_limit, send)


async def _receive_before_deadline(receive: Receive, deadline: float | None) -> Message:
    try:
        async with asyncio.timeout_at(deadline):
            return await receive()
    except TimeoutError as error:
        raise HTTPException(408, "The request body did not arrive in time.") from error


def _check_byte_count(byte_count: int, byte_limit: int) -> None:
    if byte_count > byte_limit:
        # FastAPI turns any other exception from a body read into a 400.
        raise HTTPException(413, f"The request body exceeds {byte_limit} bytes.")
