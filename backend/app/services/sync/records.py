"""The read and write path of every synced record.

Each write increments the owner's revision counter, which locks the user's row until commit.
Revisions therefore become visible in order, and a puller's cursor never skips one.
"""

from collections.abc import Mapping
from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, Select, bindparam, cast, func, select, union_all, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value
from sqlalchemy.sql.dml import ReturningUpdate

from app.db.base import Base
from app.db.revision_listener import REVISION_CHANNEL
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import compute_next_version
from app.models.synced import SyncedRecord
from app.models.users import User
from app.services.context import UserContext, lock_user

RecordT = TypeVar("RecordT", bound=SyncedRecord)

_users = Base.metadata.tables[User.__tablename__]


def _build_revision_advance(step: int) -> ReturningUpdate[int, Any]:
    notification = func.concat(_users.c.id, ":", _users.c.revision)
    return (
        update(_users)
        .where(_users.c.id == bindparam("owner_id"))
        .values(revision=_users.c.revision + step)
        .returning(_users.c.revision, func.pg_notify(REVISION_CHANNEL, notification))
    )


_ADVANCE_REVISION = _build_revision_advance(1)


def select_records(
    context: UserContext, model: type[RecordT], *, include_deleted: bool = False
) -> Select[RecordT]:
    """Start a query over the user's own records."""
    query = select(model).where(model.user_id == context.user.id)
    return query if include_deleted else query.where(model.deleted_at.is_(None))


async def find_record(
    context: UserContext, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    """Return the user's record with `record_id`, even if it is deleted."""
    return await context.session.get(model, (context.user.id, record_id))


async def get_record(context: UserContext, model: type[RecordT], record_id: UUID) -> RecordT:
    record = await find_record(context, model, record_id)
    if record is None:
        raise AppError(ErrorCode.NOT_FOUND, f"No {model.__name__} has id {record_id}.")
    return record


async def save_record(
    context: UserContext, model: type[RecordT], record_id: UUID, values: Mapping[str, Any]
) -> RecordT:
    """Create, replace or restore a record, and return the stored row.

    `values` holds the model's own columns and `updated_at`. The write is ignored unless
    `updated_at` is newer than the stored one, so a replay changes nothing.
    """
    return (await save_records(context, model, {record_id: values}))[0]


async def save_records(
    context: UserContext, model: type[RecordT], values_by_id: Mapping[UUID, Mapping[str, Any]]
) -> list[RecordT]:
    """Do `save_record` in one statement for several records that have the same columns."""
    rows = [
        {"deleted_at": None, **values, "id": record_id}
        for record_id, values in values_by_id.items()
    ]
    parameters = {
        f"row_{index}_{name}": value
        for index, row in enumerate(rows)
        for name, value in row.items()
    }
    upsert = _build_upsert(model, tuple(rows[0]), len(rows))
    result = await context.session.scalars(upsert, {"owner_id": context.user.id, **parameters})
    written_records = {record.id: record for record in result.all()}
    return [
        written_records.get(record_id) or await get_record(context, model, record_id)
        for record_id in values_by_id
    ]


async def update_record(
    context: UserContext,
    model: type[RecordT],
    record_id: UUID,
    changes: Mapping[str, Any],
    updated_at: datetime | None = None,
) -> RecordT:
    """Change some columns of an existing record, and return the stored row.

    Without `updated_at`, the change is the server's own and always applies.
    """
    await lock_user(context.session, context.user.id)
    record = await get_record(context, model, record_id)
    version = updated_at or compute_next_version(context.now, record.updated_at)
    if version > record.updated_at:
        record.revision = await advance_revision(context)
        record.updated_at = version
        for name, value in changes.items():
            setattr(record, name, value)
        await context.session.flush()
    return record


async def delete_record(
    context: UserContext, model: type[RecordT], record_id: UUID, updated_at: datetime | None = None
) -> RecordT:
    """Mark a record as deleted. The row stays, so that other devices learn of the deletion."""
    return await update_record(context, model, record_id, {"deleted_at": context.now}, updated_at)


async def advance_revision(context: UserContext) -> int:
    """Increment the user's revision; their devices are notified on commit."""
    result = await context.session.execute(_ADVANCE_REVISION, {"owner_id": context.user.id})
    revision: int = result.scalar_one()
    set_committed_value(context.user, "revision", revision)
    return revision


@cache
def _build_upsert(
    model: type[SyncedRecord], column_names: tuple[str, ...], row_count: int
) -> Executable:
    """Build one statement that advances the revision and writes rows with consecutive revisions."""
    table = Base.metadata.tables[model.__tablename__]
    advance = _build_revision_advance(row_count).cte("advance")
    last_revision = select(advance.c.revision).scalar_subquery()
    # SQLAlchemy does not cache the SQL of a multi-row VALUES clause.
    rows = (
        select(
            bindparam("owner_id", type_=table.c.user_id.type),
            last_revision - (row_count - 1 - index),
            *(
                cast(bindparam(f"row_{index}_{column.name}", type_=column.type), column.type)
                for column in table.c[column_names]
            ),
        )
        for index in range(row_count)
    )
    insertion = insert(table).from_select(["user_id", "revision", *column_names], union_all(*rows))
    upsert = insertion.on_conflict_do_update(
        constraint=table.primary_key,
        set_={name: insertion.excluded[name] for name in (*column_names, "revision")},
        where=table.c.updated_at < insertion.excluded.updated_at,
    )
    statement = select(model).from_statement(upsert.returning(table))
    return statement.execution_options(populate_existing=True)
