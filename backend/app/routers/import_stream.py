"""The server-sent form of `POST /imports`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress
from uuid import UUID

from sse_starlette import EventSourceResponse
from starlette.background import BackgroundTask

from app.domain.errors import AppError
from app.routers.event_stream import convert_task_error, stream_events
from app.schemas.base import Schema
from app.schemas.imports import (
    ImportErrorEvent,
    ImportProgressEvent,
    ImportResult,
    ImportResultEvent,
)
from app.services.imports.imports import ImportProgress, import_upload
from app.services.imports.staging import ImportUpload
from app.services.runtime import Runtime

PROGRESS_INTERVAL_SECONDS = 0.3


def stream_import(runtime: Runtime, user_id: UUID, upload: ImportUpload) -> EventSourceResponse:
    """The import is a task of its own, so it still commits after a disconnect."""
    progress = ImportProgress()
    task = asyncio.create_task(import_upload(runtime, user_id, upload, progress))

    async def generate_events() -> AsyncIterator[Schema]:
        while not task.done():
            yield ImportProgressEvent(
                read_count=progress.count_read_records(), saved_count=progress.saved_count
            )
            await asyncio.wait([task], timeout=PROGRESS_INTERVAL_SECONDS)
        yield _build_last_event(task)

    return stream_events(generate_events(), BackgroundTask(_wait_for_import, task))


def _build_last_event(task: asyncio.Task[ImportResult]) -> ImportResultEvent | ImportErrorEvent:
    if error := task.exception():
        return ImportErrorEvent(error=convert_task_error(error, "The import could not be stored."))
    return ImportResultEvent(result=task.result())


async def _wait_for_import(task: asyncio.Task[ImportResult]) -> None:
    """Keep the request open until `task` ends, so that a graceful shutdown waits for it."""
    with suppress(AppError):
        await task
