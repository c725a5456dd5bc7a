"""Passes validated records from the child process that reads a file to the API process.

They go through a temporary directory in batches, so neither process holds the whole file's records.
"""

import pickle
from collections import Counter
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from pathlib import Path
from typing import Any, NamedTuple
from uuid import UUID

from pydantic_core import to_json

from app.domain.imports.errors import SkipReason
from app.domain.imports.options import ImportOptions
from app.domain.imports.records import ImportSource, SkippedRow
from app.domain.limits import MAX_BODY_BYTES
from app.domain.preferences import Locale
from app.domain.sync.records import Collection

MAX_BATCH_RECORDS = 1000
MAX_LISTED_ROWS_PER_REASON = 1000
OLDEST_REVISION = 1


@dataclass(frozen=True)
class ImportUpload:
    content: bytes
    file_name: str
    timezone: str
    options: ImportOptions


@dataclass(frozen=True)
class TargetAccount:
    """What the child process, which has no database access, needs of the importing account."""

    user_id: UUID
    now: datetime
    locale: Locale
    glass_ml: int
    weights: list[tuple[date, float]]
    """The mean kg of each date, oldest first."""


class StagedRecord(NamedTuple):
    file: str
    line: int
    id: int
    """`UUID.int`, which takes less memory and is faster to pickle."""
    legacy_id: int | None
    date: date | None
    columns_json: bytes


@dataclass
class RecordBatch:
    collection: Collection
    column_names: tuple[str, ...]
    records: list[StagedRecord] = field(default_factory=list)
    size_bytes: int = 0


@dataclass
class SkipLog:
    counts: Counter[SkipReason] = field(default_factory=Counter)
    rows: list[SkippedRow] = field(default_factory=list)

    def add_row(self, file: str, line: int, reason: SkipReason) -> None:
        self.counts[reason] += 1
        if self.counts[reason] <= MAX_LISTED_ROWS_PER_REASON:
            self.rows.append(SkippedRow(file, line, reason))


@dataclass
class StagedImport:
    source: ImportSource
    skip_log: SkipLog = field(default_factory=SkipLog)
    highest_revision: int = OLDEST_REVISION
    unsynced_rows: dict[str, list[dict[str, Any]]] = field(default_factory=dict)
    """For Haru's export: the settings and the other rows that are not records, by table name."""


@dataclass
class StagingArea:
    """A batch's file name is the number of records up to and including that batch."""

    directory: Path
    _open_batches: dict[Collection, RecordBatch] = field(default_factory=dict)
    _written_count: int = 0

    def add_record(
        self,
        collection: Collection,
        columns: Mapping[str, Any],
        *,
        file: str,
        line: int,
        day: date | None,
        legacy_id: UUID | None = None,
    ) -> None:
        """`columns` has the same keys, `id` among them, for every record of `collection`."""
        if collection not in self._open_batches:
            self._open_batches[collection] = RecordBatch(collection, tuple(columns))
        batch = self._open_batches[collection]
        legacy_int = legacy_id.int if legacy_id else None
        record = StagedRecord(file, line, columns["id"].int, legacy_int, day, to_json(columns))
        batch.records.append(record)
        batch.size_bytes += len(record.columns_json)
        if len(batch.records) == MAX_BATCH_RECORDS or batch.size_bytes >= MAX_BODY_BYTES:
            self._write_batch(collection)

    def flush_batches(self) -> None:
        for collection in list(self._open_batches):
            self._write_batch(collection)

    def count_records(self) -> int:
        return max(self._list_batch_numbers(), default=0)

    def read_batches(self) -> Iterator[RecordBatch]:
        for number in sorted(self._list_batch_numbers()):
            yield pickle.loads((self.directory / f"{number}.batch").read_bytes())

    def _list_batch_numbers(self) -> list[int]:
        return [int(path.stem) for path in self.directory.glob("*.batch")]

    def _write_batch(self, collection: Collection) -> None:
        batch = self._open_batches.pop(collection)
        self._written_count += len(batch.records)
        (self.directory / f"{self._written_count}.batch").write_bytes(pickle.dumps(batch))
