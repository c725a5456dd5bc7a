"""The read and write path of every synced record.

Each write increments the owner's revision counter, which locks the user's row until commit.
Revisions therefore become visible in order, and a puller's cursor never skips one.
"""

from collections.abc import Mapping
from datetime import datetime
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Executable, Select, and_, bindparam, case, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm.attributes import set_committed_value

from app.db.revision_listener import REVISION_CHANNEL
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import MAX_VERSION_LEAD, compute_next_version, reject_future_version
from app.models.synced import SyncedRecord, UserOwnedRow
from app.models.users import User
from app.services.context import UserContext, lock_user
from app.services.prebuilt_queries import USER_ID, execute_for_user
from app.services.sync.quotas import enforce_quotas

RecordT = TypeVar("RecordT", bound=SyncedRecord)
RowT = TypeVar("RowT", bound=UserOwnedRow)

# Every write runs it. It names the table, because the ORM copies an UPDATE at each execution.
_USERS = User.metadata.tables[User.__tablename__]
_REVISION_UPDATE = (
    update(_USERS)
    .where(_USERS.c.id == USER_ID)
    .values(revision=_USERS.c.revision + bindparam("step"))
    .returning(
        _USERS.c.revision,
        func.pg_notify(REVISION_CHANNEL, func.concat(_USERS.c.id, ":", _USERS.c.revision)),
    )
)


def select_user_rows(context: UserContext, model: type[RowT]) -> Select[RowT]:
    """Start a query over the user's own rows of any table."""
    return select(model).where(model.user_id == context.user.id)


def select_records(
    context: UserContext, model: type[RecordT], *, include_deleted: bool = False
) -> Select[RecordT]:
    """Start a query over the user's own synced records."""
    query = select_user_rows(context, model)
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
    """Do `save_record` for several records with the same columns, in consecutive revisions."""
    for record_id, values in values_by_id.items():
        await _check_version(context, model, record_id, values["updated_at"])
    last_revision = await advance_revision(context, step=len(values_by_id))
    await enforce_quotas(context, model, values_by_id)
    first_revision = last_revision - len(values_by_id) + 1
    rows = [
        {
            "deleted_at": None,
            **values,
            "user_id": context.user.id,
            "id": record_id,
            "revision": revision,
        }
        for revision, (record_id, values) in enumerate(values_by_id.items(), start=first_revision)
    ]
    result = await context.session.scalars(_build_upsert(model, tuple(rows[0])), rows)
    written_records = {record.id: record for record in result}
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
    reject_future_version(version, context.now, record.updated_at)
    if version > record.updated_at:
        await _write_columns(context, record, {**changes, "updated_at": version})
    return record


async def update_derived_columns(
    context: UserContext, record: SyncedRecord, changes: Mapping[str, Any]
) -> None:
    """Change columns that only the server sets. The version stays, so no queued write loses."""
    await _write_columns(context, record, changes)


async def delete_record(
    context: UserContext, model: type[RecordT], record_id: UUID, updated_at: datetime | None = None
) -> RecordT:
    """Mark a record as deleted. The row stays as a tombstone, which syncs to other devices."""
    return await update_record(context, model, record_id, {"deleted_at": context.now}, updated_at)


async def advance_revision(context: UserContext, step: int = 1) -> int:
    """Add `step` to the user's revision and return it. Their devices are notified on commit."""
    result = await execute_for_user(context, _REVISION_UPDATE, step=step)
    revision: int | None = result.scalar()
    if revision is None:
        raise AppError(ErrorCode.ACCOUNT_DELETED, "The account has been deleted.")
    set_committed_value(context.user, "revision", revision)
    return revision


async def require_snapshot(context: UserContext, step: int = 1) -> None:
    """Make every device replace its copy, after writes that bypass the change feed."""
    context.user.snapshot_revision = await advance_revision(context, step)


async def _write_columns(
    context: UserContext, record: SyncedRecord, changes: Mapping[str, Any]
) -> None:
    record.revision = await advance_revision(context)
    for name, value in changes.items():
        setattr(record, name, value)
    await context.session.flush()


async def _check_version(
    context: UserContext, model: type[SyncedRecord], record_id: UUID, version: datetime
) -> None:
    if version > context.now + MAX_VERSION_LEAD:
        stored = await find_record(context, model, record_id)
        reject_future_version(version, context.now, stored.updated_at if stored else None)


@cache
def _build_upsert(model: type[SyncedRecord], column_names: tuple[str, ...]) -> Executable:
    """Insert a row, or replace one with an older `updated_at`. Return the written record.

    `from_statement` bypasses the ORM's bulk insert, which copies the statement at each execution.
    """
    insertion = insert(model)
    updates: dict[str, Any] = {name: insertion.excluded[name] for name in column_names}
    if model.local_date_sources:
        stored, written = model.__table__.c, insertion.excluded
        is_time_unchanged = and_(
            *(stored[name] == written[name] for name in model.local_date_sources)
        )
        updates["local_date"] = case(
            (is_time_unchanged, stored.local_date), else_=written.local_date
        )
    upsert = insertion.on_conflict_do_update(
        index_elements=[model.user_id, model.id],
        set_=updates,
        where=model.updated_at < insertion.excluded.updated_at,
    ).returning(model)
    return select(model).from_statement(upsert).execution_options(populate_existing=True)
