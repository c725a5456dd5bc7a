"""The server-sent form of `POST /imports`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from uuid import UUID

from sse_starlette import EventSourceResponse
from starlette.background import BackgroundTask

from app.domain.errors import AppError, ErrorCode
from app.routers.chat_stream import EVENT_STREAM_HEADERS, EVENT_STREAM_TYPE
from app.schemas.errors import ErrorRead
from app.schemas.imports import (
    ImportErrorEvent,
    ImportProgressEvent,
    ImportResult,
    ImportResultEvent,
)
from app.services.imports.imports import ImportProgress, import_upload
from app.services.imports.staging import ImportUpload
from app.services.runtime import Runtime

IMPORT_STREAM_CONTENT = {
    EVENT_STREAM_TYPE: {"schema": {"$ref": "#/components/schemas/ImportEvent"}}
}
PROGRESS_INTERVAL_SECONDS = 0.3


def stream_import(runtime: Runtime, user_id: UUID, upload: ImportUpload) -> EventSourceResponse:
    """The import is a task of its own, so it still commits after a disconnect."""
    progress = ImportProgress()
    task = asyncio.create_task(import_upload(runtime, user_id, upload, progress))

    async def serialize_events() -> AsyncIterator[str]:
        while not task.done():
            event = ImportProgressEvent(
                read_count=progress.count_read_records(), saved_count=progress.saved_count
            )
            yield event.model_dump_json(by_alias=True)
            await asyncio.wait([task], timeout=PROGRESS_INTERVAL_SECONDS)
        yield _build_last_event(task).model_dump_json(by_alias=True)

    return EventSourceResponse(
        serialize_events(),
        headers=EVENT_STREAM_HEADERS,
        background=BackgroundTask(_wait_for_import, task),
    )


def _build_last_event(task: asyncio.Task[ImportResult]) -> ImportResultEvent | ImportErrorEvent:
    error = task.exception()
    if error is None:
        return ImportResultEvent(result=task.result())
    if not isinstance(error, AppError):
        error = AppError(ErrorCode.INTERNAL_ERROR, "The import could not be stored.")
    return ImportErrorEvent(error=ErrorRead.model_validate(error))


async def _wait_for_import(task: asyncio.Task[ImportResult]) -> None:
    """Keep the request open until `task` ends, so that a graceful shutdown waits for it."""
    with suppress(AppError):
        await task
