"""Logs one line per request: its id, route template, status and duration."""

import time
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.domain.errors import AppError, ErrorCode
from app.logs import describe_exception
from app.routers.errors import build_error_response

logger = structlog.get_logger()


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        scope["request_id"] = request_id
        started_at = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception as error:
            # Not re-raised: the server would log the exception's text, which can quote user data.
            logger.error("request_failed", request_id=request_id, **describe_exception(error))
            if status_code is None:
                failure = AppError(ErrorCode.INTERNAL_ERROR, f"Request {request_id} failed.")
                await build_error_response(failure)(scope, receive, send_with_request_id)
        logger.info(
            "request",
            request_id=request_id,
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
        )
