"""Bounds on the number of records that one account stores."""

from collections import defaultdict
from collections.abc import Mapping
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_RECORDS_PER_DATE, MAX_UNDATED_RECORDS
from app.models.synced import SyncedRecord
from app.services.context import UserContext
from app.services.prebuilt_queries import fetch_user_rows, prebuild_user_query
from app.services.sync.collections import COLLECTIONS, COLLECTIONS_BY_MODEL


async def enforce_quotas(
    context: UserContext, model: type[SyncedRecord], values_by_id: Mapping[UUID, Mapping[str, Any]]
) -> None:
    """Reject a write that adds a record past a quota. A stored record can always be edited."""
    definition = COLLECTIONS[COLLECTIONS_BY_MODEL[model]]
    if not definition.has_quota:
        return
    if definition.max_live_count is not None:
        query = _select_ids(model).where(model.deleted_at.is_(None))
        live_ids = await _read_ids(context, query)
        _check_quota(model, live_ids, set(values_by_id), definition.max_live_count)
    date_name = definition.date_column_name
    if date_name is None:
        stored_ids = await _read_ids(context, _select_ids(model))
        _check_quota(model, stored_ids, set(values_by_id), MAX_UNDATED_RECORDS)
        return
    ids_by_date: defaultdict[date | None, set[UUID]] = defaultdict(set)
    for record_id, values in values_by_id.items():
        ids_by_date[values.get(date_name)].add(record_id)
    for day, record_ids in ids_by_date.items():
        query = _select_ids_on_date(model, is_date_null=day is None)
        stored_ids = await _read_ids(context, query, day=day)
        _check_quota(model, stored_ids, record_ids, get_date_quota(day))


def get_date_quota(day: date | None) -> int:
    return MAX_UNDATED_RECORDS if day is None else MAX_RECORDS_PER_DATE


def _select_ids(model: type[SyncedRecord]) -> Select[UUID]:
    return prebuild_user_query(model).with_only_columns(model.id)


@cache
def _select_ids_on_date(model: type[SyncedRecord], *, is_date_null: bool) -> Select[UUID]:
    date_column = COLLECTIONS[COLLECTIONS_BY_MODEL[model]].get_date_column()
    is_on_date = date_column.is_(None) if is_date_null else date_column == bindparam("day")
    return _select_ids(model).where(is_on_date)


async def _read_ids(context: UserContext, query: Select[UUID], **parameters: object) -> set[UUID]:
    return {record_id for (record_id,) in await fetch_user_rows(context, query, **parameters)}


def _check_quota(
    model: type[SyncedRecord], stored_ids: set[UUID], record_ids: set[UUID], limit: int
) -> None:
    if record_ids - stored_ids and len(record_ids | stored_ids) > limit:
        message = f"The write exceeds the quota of {limit} {model.__name__} records."
        raise AppError(ErrorCode.QUOTA_EXCEEDED, message, limit=limit)
