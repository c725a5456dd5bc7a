"""Previews and imports an upload.

A child process reads the file while no database connection is held. One transaction then writes
every record, and takes the user's lock only for its last statements.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

from anyio import CapacityLimiter, to_process
from sqlalchemy import func
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.connection_timeout import restart_checkout_timeout
from app.domain.errors import AppError, ErrorCode
from app.domain.imports.errors import FileErrorReason, ImportFileError
from app.domain.limits import MAX_IMPORT_BYTES
from app.models.entries import WeightEntry
from app.models.imports import Import
from app.models.users import User
from app.schemas.imports import ImportPreview, ImportResult
from app.services.account.targets import get_targets
from app.services.context import UserContext, lock_user
from app.services.imports.batch_writes import insert_batch, lock_imports
from app.services.imports.child_process import stage_export
from app.services.imports.selection import RecordSelector
from app.services.imports.staging import ImportUpload, StagedImport, StagingArea, TargetAccount
from app.services.imports.unsynced_rows import restore_unsynced_rows
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.runtime import Runtime
from app.services.sync.records import require_snapshot, select_records

UPLOAD_RATE_LIMIT = RateLimit("import_upload", max_requests=120, window=timedelta(hours=1))
ERROR_CODES = {
    FileErrorReason.DAMAGED: ErrorCode.IMPORT_DAMAGED,
    FileErrorReason.DATE_ORDER_REQUIRED: ErrorCode.IMPORT_DATE_ORDER_REQUIRED,
    FileErrorReason.DISTANCE_UNIT_REQUIRED: ErrorCode.IMPORT_DISTANCE_UNIT_REQUIRED,
    FileErrorReason.ENCRYPTED: ErrorCode.IMPORT_ENCRYPTED,
    FileErrorReason.TOO_LARGE: ErrorCode.IMPORT_TOO_LARGE,
    FileErrorReason.UNKNOWN_FORMAT: ErrorCode.IMPORT_UNKNOWN_FORMAT,
    FileErrorReason.UNREADABLE_ENCODING: ErrorCode.IMPORT_UNREADABLE_ENCODING,
    FileErrorReason.WEIGHT_UNIT_REQUIRED: ErrorCode.IMPORT_WEIGHT_UNIT_REQUIRED,
}

_READER_LIMITER = CapacityLimiter(2)
_WRITER_LIMITER = CapacityLimiter(2)
"""Leaves the rest of the connection pool to other requests."""


@dataclass
class ImportProgress:
    staging: StagingArea | None = None
    saved_count: int = 0

    def count_read_records(self) -> int:
        return self.staging.count_records() if self.staging else 0


async def preview_import(runtime: Runtime, user_id: UUID, upload: ImportUpload) -> ImportPreview:
    with open_staging_area() as staging:
        staged = await _stage_upload(runtime, user_id, upload, staging)
        async with _WRITER_LIMITER, runtime.session_factory.begin() as session:
            selector = RecordSelector(await _load_context(runtime, session, user_id), staged)
            for batch in staging.read_batches():
                await selector.select_new_records(batch)
                await _finish_batch(session)
            return selector.build_preview()


async def import_upload(
    runtime: Runtime, user_id: UUID, upload: ImportUpload, progress: ImportProgress
) -> ImportResult:
    with open_staging_area() as staging:
        progress.staging = staging
        staged = await _stage_upload(runtime, user_id, upload, staging)
        async with _WRITER_LIMITER, runtime.session_factory.begin() as session:
            context = await _load_context(runtime, session, user_id)
            return await save_staged_import(context, staged, staging, progress)


async def save_staged_import(
    context: UserContext, staged: StagedImport, staging: StagingArea, progress: ImportProgress
) -> ImportResult:
    import_id = uuid4()
    await lock_imports(context.session, context.user.id)
    selector = RecordSelector(context, staged)
    for batch in staging.read_batches():
        new_batch = await selector.select_new_records(batch)
        if new_batch.records:
            await insert_batch(context, import_id, new_batch)
        await _finish_batch(context.session)
        progress.saved_count += len(batch.records)
    preview = selector.build_preview()
    if not preview.counts:
        return ImportResult(id=None, **dict(preview))
    await _complete_import(context, import_id, staged, preview)
    return ImportResult(id=import_id, **dict(preview))


@contextmanager
def open_staging_area() -> Iterator[StagingArea]:
    with TemporaryDirectory(prefix="haru-import-") as directory:
        yield StagingArea(Path(directory))


async def _stage_upload(
    runtime: Runtime, user_id: UUID, upload: ImportUpload, staging: StagingArea
) -> StagedImport:
    if len(upload.content) > MAX_IMPORT_BYTES:
        raise AppError(ErrorCode.IMPORT_TOO_LARGE, f"file exceeds {MAX_IMPORT_BYTES} bytes.")
    await enforce_rate_limit(runtime, UPLOAD_RATE_LIMIT, str(user_id))
    async with runtime.autocommit_session_factory() as session:
        account = await load_target_account(await _load_context(runtime, session, user_id))
    try:
        return await to_process.run_sync(
            stage_export, upload, account, staging, limiter=_READER_LIMITER
        )
    except ImportFileError as error:
        parameters = {"example": error.example} if error.example else {}
        raise AppError(ERROR_CODES[error.reason], error.message, **parameters) from error


async def _load_context(runtime: Runtime, session: AsyncSession, user_id: UUID) -> UserContext:
    user = await session.get(User, user_id)
    if user is None:
        raise AppError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
    return UserContext(session, user, runtime.integrations.clock.get_time())


async def load_target_account(context: UserContext) -> TargetAccount:
    daily_weights = await context.session.execute(
        select_records(context, WeightEntry)
        .with_only_columns(WeightEntry.local_date, func.avg(WeightEntry.kg))
        .where(~WeightEntry.is_draft)
        .group_by(WeightEntry.local_date)
        .order_by(WeightEntry.local_date)
    )
    return TargetAccount(
        user_id=context.user.id,
        now=context.now,
        locale=context.user.locale,
        glass_ml=(await get_targets(context, context.today)).glass_ml,
        weights=[(day, kg) for day, kg in daily_weights],
    )


async def _finish_batch(session: AsyncSession) -> None:
    """A batch without a statement would not yield to the event loop."""
    await restart_checkout_timeout(session)
    await asyncio.sleep(0)


async def _complete_import(
    context: UserContext, import_id: UUID, staged: StagedImport, preview: ImportPreview
) -> None:
    await lock_user(context.session, context.user.id)
    restored_keys = None
    if staged.unsynced_rows:
        restored_keys = await restore_unsynced_rows(context, staged.unsynced_rows)
    context.session.add(
        Import(
            user_id=context.user.id,
            id=import_id,
            source=staged.source,
            created_at=context.now,
            record_count=sum(preview.counts.values()),
            first_date=preview.first_date,
            last_date=preview.last_date,
            restored_keys=restored_keys,
        )
    )
    await require_snapshot(context, step=staged.highest_revision)
