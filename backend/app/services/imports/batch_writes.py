"""Adds and removes an import's records in bulk. The caller ends with `require_snapshot`."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    Executable,
    Text,
    Uuid,
    bindparam,
    cast,
    delete,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.db.base import Base
from app.domain.sync.records import Collection
from app.models.imports import ImportedRecordVersion
from app.services.context import UserContext
from app.services.imports.staging import RecordBatch
from app.services.sync.collections import MODELS_BY_COLLECTION


async def lock_imports(session: AsyncSession, user_id: UUID) -> None:
    """Wait for the account's other import or undo. Its ordinary writes are not blocked."""
    lock_key = func.hashtextextended(f"import:{user_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def insert_batch(context: UserContext, import_id: UUID, batch: RecordBatch) -> None:
    """Write `batch` in one statement. It replaces a deleted record, but never a live one."""
    rows_json = b"[%b]" % b",".join(record.columns_json for record in batch.records)
    await context.session.execute(
        _build_insertion(batch.collection, batch.column_names),
        {"owner_id": context.user.id, "new_import_id": import_id, "rows": rows_json.decode()},
    )


async def remove_unedited_records(
    context: UserContext, import_id: UUID, collection: Collection
) -> tuple[int, int]:
    """Return the numbers of removed records, and of live records that were edited and remain."""
    model = MODELS_BY_COLLECTION[collection]
    import_filters = (
        ImportedRecordVersion.user_id == context.user.id,
        ImportedRecordVersion.collection == collection,
        ImportedRecordVersion.import_id == import_id,
    )
    # A join could become quadratic with the planner's statistics from before the import.
    imported_version = (
        select(ImportedRecordVersion.version)
        .where(*import_filters, ImportedRecordVersion.record_id == model.id)
        .scalar_subquery()
    )
    live_filters = (model.user_id == context.user.id, model.deleted_at.is_(None))
    removed = delete(model).where(*live_filters, model.updated_at == imported_version)
    removed_count = await context.session.scalar(
        select(func.count()).select_from(removed.returning(model.id).cte())
    )
    kept_count = await context.session.scalar(
        select(func.count()).where(*live_filters, imported_version.is_not(None))
    )
    await context.session.execute(delete(ImportedRecordVersion).where(*import_filters))
    return removed_count or 0, kept_count or 0


@cache
def _build_insertion(collection: Collection, column_names: tuple[str, ...]) -> Executable:
    table = Base.metadata.tables[MODELS_BY_COLLECTION[collection].__tablename__]
    versions_table = Base.metadata.tables[ImportedRecordVersion.__tablename__]
    owner_id = bindparam("owner_id", type_=Uuid)
    rows = func.jsonb_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSONB)
    ).table_valued(*column_names)

    records = insert(table).from_select(["user_id", *column_names], select(owner_id, *rows.c))
    written = (
        records.on_conflict_do_update(
            index_elements=table.primary_key,
            set_={
                column.name: column
                for column in records.excluded
                if not table.c[column.name].computed
            },
            where=table.c.deleted_at.is_not(None),
        )
        .returning(table.c.id, table.c.updated_at)
        .cte()
    )
    versions = insert(versions_table).from_select(
        ["user_id", "collection", "import_id", "record_id", "version"],
        select(
            owner_id, literal(collection.value), bindparam("new_import_id", type_=Uuid), *written.c
        ),
    )
    return versions.on_conflict_do_update(
        index_elements=versions_table.primary_key,
        set_={"import_id": versions.excluded.import_id, "version": versions.excluded.version},
    )
