from typing import Literal
from uuid import UUID

from pydantic import RootModel

from app.domain.imports.errors import SkipReason
from app.domain.imports.records import ImportSource
from app.domain.sync.records import Collection
from app.schemas.base import Instant, LocalDate, Schema
from app.schemas.errors import ErrorRead
from app.schemas.record_set import RecordSet


class SkippedRowRead(Schema):
    file: str
    """For Haru's export, the name of the table."""
    line: int
    reason: SkipReason


class ImportPreview(Schema):
    source: ImportSource
    counts: dict[Collection, int]
    """The records that the file adds."""
    existing_count: int
    """The records that the account already has. They remain unchanged."""
    first_date: LocalDate | None
    """Of the added records, as is `lastDate`."""
    last_date: LocalDate | None
    samples: RecordSet
    skipped_counts: dict[SkipReason, int]
    skipped_rows: list[SkippedRowRead]
    """Up to 1,000 for each reason."""


class ImportResult(ImportPreview):
    id: UUID | None
    """Null if the file added nothing."""


class ImportRead(Schema):
    id: UUID
    source: ImportSource
    created_at: Instant
    record_count: int
    first_date: LocalDate | None
    last_date: LocalDate | None


class ImportUndoResult(Schema):
    removed_count: int
    kept_count: int
    """The records that were edited after the import."""


class ImportProgressEvent(Schema):
    """Both counts rise to about the preview's `counts` plus its `existingCount`."""

    type: Literal["progress"] = "progress"
    read_count: int
    saved_count: int


class ImportResultEvent(Schema):
    type: Literal["result"] = "result"
    result: ImportResult


class ImportErrorEvent(Schema):
    """Nothing was stored."""

    type: Literal["error"] = "error"
    error: ErrorRead


class ImportEvent(RootModel[ImportProgressEvent | ImportResultEvent | ImportErrorEvent]):
    """The `data` of one server-sent event of `POST /imports`."""
