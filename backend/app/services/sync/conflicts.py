"""Keeps the version that a concurrent write replaces, so that its author can restore it.

The newer version always wins. A device whose write arrives second and loses sees that in the
response. A device whose write arrived first and loses finds it in its next pull.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, delete, select, union_all

from app.domain.sync.records import NO_VERSION
from app.models.overwritten_records import OverwrittenRecord
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.prebuilt_queries import execute_for_user
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.record_sets import build_record_set, select_tagged_rows

_RECORD_QUERY = union_all(
    *(
        select_tagged_rows(model)
        .add_columns(model.updated_at, model.deleted_at)
        .where(model.id == bindparam("record_id"))
        for model in MODELS_BY_COLLECTION.values()
    )
)


@asynccontextmanager
async def keep_overwritten_version(
    context: UserContext, session_id: UUID, record_id: UUID, base_version: datetime
) -> AsyncIterator[None]:
    """Wrap a write of `record_id` by a device that last saw `base_version` of it.

    The user's row must be locked.
    """
    stored = await _find_row(context, record_id)
    yield
    if stored is None or not _is_unseen(stored, base_version):
        return
    # The write is based on the device's own overwritten version, which needs no notice.
    await context.session.execute(
        delete(OverwrittenRecord).filter_by(
            user_id=context.user.id, record_id=record_id, version=base_version
        )
    )
    written = await _find_row(context, record_id)
    if written and written.updated_at != stored.updated_at:
        context.session.add(
            OverwrittenRecord(
                user_id=context.user.id,
                revision=written.revision,
                session_id=session_id,
                collection=stored.collection,
                record_id=record_id,
                version=stored.updated_at,
                record=stored.record,
                created_at=context.now,
            )
        )


async def list_overwritten_records(
    context: UserContext, session_id: UUID | None, *, after_revision: int, until_revision: int
) -> RecordSet:
    """Return the versions that sessions other than `session_id` replaced, oldest first."""
    if after_revision == until_revision:
        return RecordSet()
    query = (
        select(OverwrittenRecord.collection, OverwrittenRecord.record)
        .where(
            OverwrittenRecord.user_id == context.user.id,
            OverwrittenRecord.revision.between(after_revision + 1, until_revision),
            OverwrittenRecord.session_id != session_id,
        )
        .order_by(OverwrittenRecord.revision)
    )
    return build_record_set(await context.session.execute(query))


async def _find_row(context: UserContext, record_id: UUID) -> Row[Any] | None:
    return (await execute_for_user(context, _RECORD_QUERY, record_id=record_id)).first()


def _is_unseen(stored: Row[Any], base_version: datetime) -> bool:
    """A device need not hold a tombstone, so creating a record over one is no conflict."""
    is_recreation = base_version == NO_VERSION and stored.deleted_at is not None
    return stored.updated_at != base_version and not is_recreation
