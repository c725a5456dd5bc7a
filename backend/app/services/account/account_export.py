"""A user's data as one JSON document. The metadata lists the tables, so new ones are included."""

from collections.abc import Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Column, ColumnElement, Executable, Table, Text, func, select

from app.db.base import Base
from app.domain.errors import AppError, ErrorCode
from app.models.users import User
from app.services.context import UserContext

ROWS_PER_FETCH = 1000
CHUNK_SIZE_BYTES = 256 * 1024

EXCLUDED_TABLES = {
    "ai_reservations",
    "coach_jobs",
    "devices",
    "health_sample_links",
    "imported_records",
    "label_readings",
    "overwritten_records",
    "user_sessions",
}
EXCLUDED_COLUMNS = {
    # Credentials.
    "apple_identities.refresh_token",
    "subscriptions.replaced_store_id",
    "subscriptions.store_id",
    # Served by GET /photos/{id}.
    "photos.jpeg",
    # Only the server can interpret them.
    "imports.restored_keys",
    "users.has_health_samples",
    "users.snapshot_revision",
}
INTERNAL_COLUMN_NAMES = {"deleted_at", "revision", "search_text", "setting_versions", "user_id"}
SORT_COLUMN_NAMES = (
    "eaten_at",
    "at",
    "start_at",
    "date",
    "start_date",
    "effective_date",
    "created_at",
)


@dataclass(frozen=True)
class ExportFile:
    file: IO[bytes]
    size_bytes: int

    def iterate_chunks(self) -> Iterator[bytes]:
        """Yield the content, then close the file, which deletes it."""
        with self.file:
            self.file.seek(0)
            while chunk := self.file.read(CHUNK_SIZE_BYTES):
                yield chunk


async def create_export_file(context: UserContext) -> ExportFile:
    """Buffer on disk, so that memory stays bounded and a slow download holds no connection."""
    await _lock_export(context)
    with ExitStack() as close_on_error:
        file = close_on_error.enter_context(TemporaryFile())
        file.write(f'{{"exportedAt":"{context.now.isoformat()}","tables":{{'.encode())
        separator = ""
        for table_name, query in _build_queries(context.user.id).items():
            file.write(f'{separator}\n"{table_name}":'.encode())
            await _write_json_array(context, query, file)
            separator = ","
        file.write(b"}}")
        close_on_error.pop_all()
    return ExportFile(file, size_bytes=file.tell())


async def _lock_export(context: UserContext) -> None:
    """Allow one export per account until the transaction ends, without blocking its writes."""
    lock_key = func.hashtextextended(f"export:{context.user.id}", 0)
    if not await context.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise AppError(ErrorCode.EXPORT_IN_PROGRESS, "Another export of this account is running.")


async def _write_json_array(context: UserContext, query: Executable, file: IO[bytes]) -> None:
    result = await context.session.stream_scalars(query)
    file.write(b"[\n")
    separator = ""
    async for json_rows in result.partitions(ROWS_PER_FETCH):
        file.write((separator + ",\n".join(json_rows)).encode())
        separator = ",\n"
    file.write(b"]")


def _build_queries(user_id: UUID) -> dict[str, Executable]:
    queries = {}
    for table in Base.metadata.sorted_tables:
        owner_column = table.c.get("id" if table.name == User.__tablename__ else "user_id")
        if owner_column is not None and table.name not in EXCLUDED_TABLES:
            queries[to_camel(table.name)] = _build_query(table, owner_column == user_id)
    return queries


def _build_query(table: Table, owner_filter: ColumnElement[bool]) -> Executable:
    """Select the live rows that match `owner_filter`, each serialized to JSON by PostgreSQL."""
    columns = [
        column.label(to_camel(column.name)) for column in table.c if is_column_exported(column)
    ]
    owned_rows = select(*columns).where(owner_filter)
    if "deleted_at" in table.c:
        owned_rows = owned_rows.where(table.c.deleted_at.is_(None))
    rows = owned_rows.subquery()
    sort_columns = [rows.c[to_camel(name)] for name in SORT_COLUMN_NAMES if name in table.c]
    return select(func.row_to_json(rows.table_valued()).cast(Text)).order_by(*sort_columns)


def is_column_exported(column: Column[Any]) -> bool:
    qualified_name = f"{column.table.name}.{column.name}"
    return column.name not in INTERNAL_COLUMN_NAMES and qualified_name not in EXCLUDED_COLUMNS
