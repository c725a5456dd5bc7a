"""Bounds on the number of records that one account stores."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, true

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_RECORDS_PER_DATE, MAX_UNDATED_RECORDS
from app.models.synced import SyncedRecord
from app.services.context import UserContext
from app.services.sync.collections import COLLECTIONS, COLLECTIONS_BY_MODEL


async def enforce_quotas(
    context: UserContext, model: type[SyncedRecord], values_by_id: Mapping[UUID, Mapping[str, Any]]
) -> None:
    """Reject a write that adds a record past a quota. A stored record can always be edited."""
    definition = COLLECTIONS[COLLECTIONS_BY_MODEL[model]]
    if not definition.has_quota:
        return
    if definition.max_live_count is not None:
        is_live = model.deleted_at.is_(None)
        await _enforce_quota(context, model, is_live, set(values_by_id), definition.max_live_count)
    date_name = definition.date_column_name
    if date_name is None:
        await _enforce_quota(context, model, true(), set(values_by_id), MAX_UNDATED_RECORDS)
        return
    ids_by_date: defaultdict[date | None, set[UUID]] = defaultdict(set)
    for record_id, values in values_by_id.items():
        ids_by_date[values.get(date_name)].add(record_id)
    for day, record_ids in ids_by_date.items():
        is_on_date = definition.get_date_column() == day
        await _enforce_quota(context, model, is_on_date, record_ids, get_date_quota(day))


def get_date_quota(day: date | None) -> int:
    return MAX_UNDATED_RECORDS if day is None else MAX_RECORDS_PER_DATE


async def _enforce_quota(
    context: UserContext,
    model: type[SyncedRecord],
    counted_filter: ColumnElement[bool],
    record_ids: set[UUID],
    limit: int,
) -> None:
    query = select(model.id).where(model.user_id == context.user.id, counted_filter)
    stored_ids = set(await context.session.scalars(query))
    if record_ids - stored_ids and len(record_ids | stored_ids) > limit:
        message = f"The write exceeds the quota of {limit} {model.__name__} records."
        raise AppError(ErrorCode.QUOTA_EXCEEDED, message, limit=limit)
