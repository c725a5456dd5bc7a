"""Logs and counts each request, by its route template, status and duration."""

import time
from http import HTTPMethod
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.domain.errors import AppError, ErrorCode
from app.logs import describe_exception
from app.metrics import HTTP_REQUEST_DURATION, HTTP_REQUESTS
from app.routers.errors import build_error_response

KNOWN_METHODS = frozenset(HTTPMethod.__members__)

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
        route = getattr(scope.get("route"), "path", None)
        duration_seconds = time.perf_counter() - started_at
        _record_metrics(scope["method"], route, status_code, duration_seconds)
        logger.info(
            "request",
            request_id=request_id,
            method=scope["method"],
            route=route,
            status=status_code,
            duration_ms=round(duration_seconds * 1000, 1),
        )


def _record_metrics(
    method: str, route: str | None, status_code: int | None, duration_seconds: float
) -> None:
    """A client's unknown method or path must not become a label, as each creates a series."""
    labels = (method if method in KNOWN_METHODS else "other", route or "unmatched")
    HTTP_REQUESTS.labels(*labels, status_code or "disconnected").inc()
    HTTP_REQUEST_DURATION.labels(*labels).observe(duration_seconds)
