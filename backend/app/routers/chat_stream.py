"""The server-sent form of `POST /chat`."""

import asyncio
from collections.abc import AsyncIterator
from typing import BinaryIO
from uuid import UUID

from sse_starlette import EventSourceResponse
from starlette.background import BackgroundTask

from app.domain.errors import AppError, ErrorCode
from app.routers.errors import log_dependency_failure
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.chat_events import ChatErrorEvent, ChatResultEvent, ProgressEvent
from app.schemas.errors import ErrorRead
from app.services.chat.turn import answer_message
from app.services.runtime import Runtime

EVENT_STREAM_TYPE = "text/event-stream"
EVENT_STREAM_HEADERS = {"Cache-Control": "no-store, no-transform"}
"""`no-transform` keeps a proxy from compressing, and so buffering, the events."""
EVENT_STREAM_CONTENT = {EVENT_STREAM_TYPE: {"schema": {"$ref": "#/components/schemas/ChatEvent"}}}


async def stream_answer(
    runtime: Runtime, user_id: UUID, request: ChatRequest, upload: BinaryIO | None, request_id: str
) -> EventSourceResponse:
    """Respond once the model call starts, so that an earlier failure has its HTTP status.

    The turn is a task of its own: after a disconnect it still commits, and a resend reads that.
    """
    events: asyncio.Queue[ProgressEvent | None] = asyncio.Queue()
    turn = asyncio.create_task(answer_message(runtime, user_id, request, upload, events.put_nowait))
    turn.add_done_callback(lambda _: events.put_nowait(None))
    first_event = await events.get()
    if first_event is None and (error := turn.exception()):
        raise error

    async def serialize_events() -> AsyncIterator[str]:
        event = first_event
        while event is not None:
            yield event.model_dump_json(by_alias=True)
            event = await events.get()
        yield _build_last_event(turn).model_dump_json(by_alias=True)

    return EventSourceResponse(
        serialize_events(),
        headers=EVENT_STREAM_HEADERS,
        background=BackgroundTask(_wait_for_turn, turn, request_id),
    )


def _build_last_event(turn: asyncio.Task[ChatResult]) -> ChatResultEvent | ChatErrorEvent:
    error = turn.exception()
    if error is None:
        return ChatResultEvent(result=turn.result())
    if not isinstance(error, AppError):
        error = AppError(ErrorCode.INTERNAL_ERROR, "The answer could not be stored.")
    return ChatErrorEvent(error=ErrorRead.model_validate(error))


async def _wait_for_turn(turn: asyncio.Task[ChatResult], request_id: str) -> None:
    """Keep the request open until `turn` ends, so that a graceful shutdown waits for it."""
    try:
        await turn
    except AppError as error:
        log_dependency_failure(request_id, error)
