"""Stages another app's export. It runs in a child process."""

from pydantic import ValidationError

from app.domain.errors import AppError
from app.domain.imports.errors import SkipReason
from app.domain.imports.reader import open_import
from app.domain.imports.records import SkippedRow
from app.services.imports.record_builder import RecordBuilder
from app.services.imports.staging import (
    OLDEST_REVISION,
    ImportUpload,
    StagedImport,
    StagingArea,
    TargetAccount,
)


def stage_foreign_export(
    upload: ImportUpload, account: TargetAccount, staging: StagingArea
) -> StagedImport:
    parsed = open_import(upload.content, upload.file_name, upload.options)
    builder = RecordBuilder(account, parsed.source, upload.timezone)
    staged = StagedImport(parsed.source)
    for row in parsed.rows:
        if isinstance(row, SkippedRow):
            staged.skip_log.add_row(row.file, row.line, row.reason)
            continue
        if builder.is_in_future(row.record):
            staged.skip_log.add_row(row.file, row.line, SkipReason.FUTURE_DATE)
            continue
        try:
            records = builder.build_records(row)
        except (AppError, ValidationError):
            staged.skip_log.add_row(row.file, row.line, SkipReason.OUT_OF_RANGE)
            continue
        for collection, record_id, values in records:
            columns = values | {"id": record_id, "revision": OLDEST_REVISION}
            staging.add_record(
                collection, columns, file=row.file, line=row.line, day=row.record.date
            )
    staging.flush_batches()
    return staged
