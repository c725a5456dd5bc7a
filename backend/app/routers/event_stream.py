"""What the routes that answer with server-sent events share."""

from collections.abc import AsyncIterator
from typing import Any

from fastapi import Request
from sse_starlette import EventSourceResponse
from starlette.background import BackgroundTask

from app.domain.errors import AppError, ErrorCode
from app.schemas.base import Schema
from app.schemas.errors import ErrorRead

EVENT_STREAM_TYPE = "text/event-stream"
EVENT_STREAM_HEADERS = {"Cache-Control": "no-store, no-transform"}
"""`no-transform` keeps a proxy from compressing, and so buffering, the events."""


def declare_event_stream(event_schema_name: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` of a route that can also answer with events."""
    schema = {"$ref": f"#/components/schemas/{event_schema_name}"}
    return {200: {"content": {EVENT_STREAM_TYPE: {"schema": schema}}}}


def is_event_stream_accepted(request: Request) -> bool:
    return EVENT_STREAM_TYPE in request.headers.get("Accept", "")


def stream_events(events: AsyncIterator[Schema], background: BackgroundTask) -> EventSourceResponse:
    data = (event.model_dump_json(by_alias=True) async for event in events)
    return EventSourceResponse(data, headers=EVENT_STREAM_HEADERS, background=background)


def convert_task_error(error: BaseException, internal_message: str) -> ErrorRead:
    """`internal_message` replaces that of an unexpected error, which can quote user data."""
    if not isinstance(error, AppError):
        error = AppError(ErrorCode.INTERNAL_ERROR, internal_message)
    return ErrorRead.model_validate(error)
