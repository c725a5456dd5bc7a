"""A logged day has a record that the user made, or lies inside a fast.

The app has the same rule; see contract/logged-days.json.
"""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    or_,
    select,
    union,
    union_all,
)

from app.domain.diary_date import MAX_DAY_START_HOUR
from app.domain.stats.day_totals import DayTotals
from app.domain.stats.periods import ONE_DAY, DateRange, list_dates
from app.models.fasts import FastSession
from app.services.context import UserContext
from app.services.prebuilt_queries import execute_for_user, prebuild_user_query
from app.services.sync.collections import COLLECTIONS

MAX_OFFSET_BEHIND_UTC = timedelta(hours=12)


def select_logged_record_dates(
    user_id: UUID | SQLColumnExpression[UUID],
    start_date: date | SQLColumnExpression[date],
    end_date: date | SQLColumnExpression[date],
) -> list[Select[Any]]:
    """Return one query per collection for the dates of its records that make a logged day."""
    return [
        select(definition.get_date_column()).where(
            definition.model.user_id == user_id,
            definition.model.deleted_at.is_(None),
            definition.get_date_column().between(start_date, end_date),
            definition.logged_filter,
        )
        for definition in COLLECTIONS.values()
        if definition.logged_filter is not None
    ]


def build_fast_overlap_filter(start_date: date, end_date: date) -> ColumnElement[bool]:
    """Match the fasts that overlap the date range for at least one time zone and day start."""
    return _build_overlap_filter(start_date, _compute_latest_end(end_date))


def _build_overlap_filter(
    start_date: date | SQLColumnExpression[date],
    latest_end: datetime | SQLColumnExpression[datetime],
) -> ColumnElement[bool]:
    is_open_at_start = or_(FastSession.local_date >= start_date, FastSession.local_date.is_(None))
    return is_open_at_start & (FastSession.start_at <= latest_end)


def _compute_latest_end(day: date) -> datetime:
    """Return the last instant at which the diary date `day` can end."""
    return datetime.combine(day + ONE_DAY, time(MAX_DAY_START_HOUR), UTC) + MAX_OFFSET_BEHIND_UTC


_OVERLAPPING_FASTS_QUERY = (
    prebuild_user_query(FastSession)
    .with_only_columns(FastSession.start_at, FastSession.timezone, FastSession.local_date)
    .where(
        FastSession.deleted_at.is_(None),
        _build_overlap_filter(bindparam("start_date"), bindparam("latest_end")),
    )
)


async def list_fasting_dates(context: UserContext, start_date: date, end_date: date) -> set[date]:
    """Return the dates in the range that lie inside a fast. An active fast lasts until today."""
    latest_end = _compute_latest_end(end_date)
    rows = await execute_for_user(
        context, _OVERLAPPING_FASTS_QUERY, start_date=start_date, latest_end=latest_end
    )
    dates: set[date] = set()
    for start_at, timezone, fast_end_date in rows.all():
        first_date = max(start_date, context.get_diary_date(start_at, timezone))
        last_date = min(end_date, fast_end_date or context.today)
        dates.update(list_dates(DateRange(first_date, last_date)))
    return dates


async def list_logged_dates(context: UserContext, start_date: date, end_date: date) -> set[date]:
    query = union(*select_logged_record_dates(context.user.id, start_date, end_date))
    record_dates = set(await context.session.scalars(query))
    return record_dates | await list_fasting_dates(context, start_date, end_date)


async def find_first_counted_date(
    context: UserContext, start_date: date, days: Sequence[DayTotals], unlocked_start: date
) -> date:
    """Return the first date from `start_date` on that counts as logged or missed.

    Counting starts at sign-up, or at the first logged day if that is earlier. `days` are the
    unlocked days of the period; records before `unlocked_start` are ignored.
    """
    sign_up_date = context.get_diary_date(context.user.created_at)
    if sign_up_date <= start_date:
        return start_date
    earlier_dates = select_logged_record_dates(
        context.user.id, unlocked_start, start_date - ONE_DAY
    )
    if await context.session.scalar(union_all(*earlier_dates).limit(1)):
        return start_date
    return min([sign_up_date, *(day.date for day in days if day.is_logged)])
