"""The server-sent form of `POST /chat`."""

import asyncio
from collections.abc import AsyncIterator
from typing import BinaryIO
from uuid import UUID

from sse_starlette import EventSourceResponse
from starlette.background import BackgroundTask

from app.domain.errors import AppError
from app.routers.errors import log_dependency_failure
from app.routers.event_stream import convert_task_error, stream_events
from app.schemas.base import Schema
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.chat_events import ChatErrorEvent, ChatResultEvent, ProgressEvent
from app.services.chat.turn import answer_message
from app.services.runtime import Runtime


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

    async def generate_events() -> AsyncIterator[Schema]:
        event = first_event
        while event is not None:
            yield event
            event = await events.get()
        yield _build_last_event(turn)

    return stream_events(generate_events(), BackgroundTask(_wait_for_turn, turn, request_id))


def _build_last_event(turn: asyncio.Task[ChatResult]) -> ChatResultEvent | ChatErrorEvent:
    if error := turn.exception():
        return ChatErrorEvent(error=convert_task_error(error, "The answer could not be stored."))
    return ChatResultEvent(result=turn.result())


async def _wait_for_turn(turn: asyncio.Task[ChatResult], request_id: str) -> None:
    """Keep the request open until `turn` ends, so that a graceful shutdown waits for it."""
    try:
        await turn
    except AppError as error:
        log_dependency_failure(request_id, error)
