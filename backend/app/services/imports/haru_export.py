"""Stages Haru's own export. It runs in a child process."""

from collections.abc import Iterator
from contextlib import ExitStack
from datetime import date
from pathlib import Path
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import from_json, to_json

from app.db.base import Base
from app.domain.habits.fasting import compute_fast_state
from app.domain.imports.archive import UploadedFile
from app.domain.imports.errors import FileErrorReason, ImportFileError, RowError, SkipReason
from app.domain.imports.records import ImportSource
from app.domain.limits import MAX_UNDATED_RECORDS
from app.domain.stats.periods import ONE_DAY
from app.domain.sync.records import MAX_VERSION_LEAD, Collection, derive_daily_id
from app.models.users import User
from app.services.imports.haru_file import read_export_rows
from app.services.imports.haru_rows import check_record, parse_columns
from app.services.imports.staging import StagedImport, StagingArea, TargetAccount
from app.services.imports.unsynced_rows import ROW_PARSERS
from app.services.sync.collections import COLLECTIONS

# Messages come last, because their cards contain the ids of the other records.
COLLECTIONS_IN_ORDER = sorted(COLLECTIONS, key=lambda name: name == Collection.MESSAGES)


def stage_haru_export(
    document: UploadedFile, account: TargetAccount, staging: StagingArea
) -> StagedImport:
    tables = _TableFiles(document, staging.directory)
    staged = StagedImport(ImportSource.HARU)
    converter = _RecordConverter(_get_source_user_id(tables), account)
    for collection in COLLECTIONS_IN_ORDER:
        definition = COLLECTIONS[collection]
        file = to_camel(definition.model.__tablename__)
        for line, row in tables.read_rows(file):
            try:
                # Goals and messages with equal dates are sorted by their revisions.
                columns = converter.convert_row(collection, row, revision=line)
            except RowError as error:
                staged.skip_log.add_row(file, line, error.reason)
                continue
            day = _get_record_date(collection, columns)
            staging.add_record(collection, columns, file=file, line=line, day=day)
            staged.highest_revision = max(staged.highest_revision, line)
    staging.flush_batches()
    _stage_unsynced_rows(tables, staged)
    return staged


class _TableFiles:
    """Copies each restorable table to a file of JSON lines, to read the tables in any order."""

    def __init__(self, document: UploadedFile, directory: Path) -> None:
        record_table_names = [item.model.__tablename__ for item in COLLECTIONS.values()]
        self._paths = {
            to_camel(name): directory / f"{name}.jsonl"
            for name in (*record_table_names, *ROW_PARSERS)
        }
        with ExitStack() as stack:
            files = {
                name: stack.enter_context(path.open("wb")) for name, path in self._paths.items()
            }
            for table_name, row in read_export_rows(document):
                if table_name in files:
                    files[table_name].write(to_json(row) + b"\n")

    def read_rows(self, table_name: str) -> Iterator[tuple[int, dict[str, Any]]]:
        """Yield each row with its position, counted from 1."""
        with self._paths[table_name].open("rb") as file:
            yield from enumerate(map(from_json, file), start=1)


class _RecordConverter:
    """A record keeps its id, unless that derives from the id of the exporting user."""

    def __init__(self, source_user_id: UUID, account: TargetAccount) -> None:
        self._source_user_id = source_user_id
        self._account = account
        self._replaced_ids: dict[str, str] = {}

    def convert_row(
        self, collection: Collection, row: dict[str, Any], revision: int
    ) -> dict[str, Any]:
        table = Base.metadata.tables[COLLECTIONS[collection].model.__tablename__]
        try:
            columns = parse_columns(table, self._upgrade_row(collection, row))
            columns["revision"] = revision
            check_record(collection, columns)
        except ValueError as error:
            raise RowError(SkipReason.OUT_OF_RANGE) from error
        if columns["updated_at"] > self._account.now + MAX_VERSION_LEAD:
            raise RowError(SkipReason.FUTURE_DATE)
        if collection == Collection.FASTS:
            # The first release compared seconds, and so could store another state.
            times = (columns["start_at"], columns["end_at"])
            columns["state"] = compute_fast_state(columns["plan"], *times)
        if day := _get_record_date(collection, columns):
            if day > self._account.now.date() + ONE_DAY:
                raise RowError(SkipReason.FUTURE_DATE)
            columns["id"] = self._convert_id(collection, columns["id"], day)
        return columns

    def _upgrade_row(self, collection: Collection, row: dict[str, Any]) -> dict[str, Any]:
        if collection == Collection.HEALTH_DAYS:
            # The first release derived a reading's id from the user's id.
            return {"deviceId": self._source_user_id} | row
        if collection == Collection.MESSAGES:
            return row | {"cards": self._replace_ids(row.get("cards"))}
        return row

    def _convert_id(self, collection: Collection, record_id: UUID, day: date) -> UUID:
        is_device_reading = collection == Collection.HEALTH_DAYS
        if is_device_reading or record_id != derive_daily_id(self._source_user_id, collection, day):
            return record_id
        new_id = derive_daily_id(self._account.user_id, collection, day)
        self._replaced_ids[str(record_id)] = str(new_id)
        return new_id

    def _replace_ids(self, value: object) -> object:
        if isinstance(value, dict):
            return {key: self._replace_ids(item) for key, item in value.items()}
        if isinstance(value, list):
            return [self._replace_ids(item) for item in value]
        return self._replaced_ids.get(value, value) if isinstance(value, str) else value


def _get_source_user_id(tables: _TableFiles) -> UUID:
    try:
        [(_, user)] = tables.read_rows(User.__tablename__)
        return UUID(str(user.get("id")))
    except ValueError as error:
        message = "tables.users does not have exactly one row with an id."
        raise ImportFileError(FileErrorReason.DAMAGED, message) from error


def _get_record_date(collection: Collection, columns: dict[str, Any]) -> date | None:
    date_name = COLLECTIONS[collection].date_column_name
    day: date | None = columns[date_name] if date_name else None
    return day


def _stage_unsynced_rows(tables: _TableFiles, staged: StagedImport) -> None:
    for table_name, parse_row in ROW_PARSERS.items():
        file = to_camel(table_name)
        rows = staged.unsynced_rows[table_name] = []
        for line, row in tables.read_rows(file):
            if line > MAX_UNDATED_RECORDS:
                staged.skip_log.add_row(file, line, SkipReason.QUOTA_EXCEEDED)
                continue
            try:
                rows.append(parse_row(parse_columns(Base.metadata.tables[table_name], row)))
            except ValueError:
                staged.skip_log.add_row(file, line, SkipReason.OUT_OF_RANGE)
