"""A logged day has a record that the user made, or lies inside a fast.

The app has the same rule; see contract/logged-days.json.
"""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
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
from app.services.prebuilt_queries import USER_ID, fetch_user_rows, prebuild_record_query
from app.services.sync.collections import COLLECTIONS

MAX_OFFSET_BEHIND_UTC = timedelta(hours=12)

# Each date is a scalar subquery so that PostgreSQL reuses a generic plan. Otherwise it replans a
# short range on every call, which takes longer than executing it.
START_DATE = select(bindparam("start_date", type_=Date)).scalar_subquery()
END_DATE = select(bindparam("end_date", type_=Date)).scalar_subquery()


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


_RECORD_DATES_QUERY = union(*select_logged_record_dates(USER_ID, START_DATE, END_DATE))
_OVERLAPPING_FASTS_QUERY = (
    prebuild_record_query(FastSession)
    .with_only_columns(FastSession.start_at, FastSession.timezone, FastSession.local_date)
    .where(_build_overlap_filter(bindparam("start_date"), bindparam("latest_end")))
)


async def _list_fasting_dates(context: UserContext, start_date: date, end_date: date) -> set[date]:
    """Return the dates in the range that lie inside a fast. An active fast lasts until today."""
    latest_end = _compute_latest_end(end_date)
    rows = await fetch_user_rows(
        context, _OVERLAPPING_FASTS_QUERY, start_date=start_date, latest_end=latest_end
    )
    dates: set[date] = set()
    for start_at, timezone, fast_end_date in rows:
        first_date = max(start_date, context.get_diary_date(start_at, timezone))
        last_date = min(end_date, fast_end_date or context.today)
        dates.update(list_dates(DateRange(first_date, last_date)))
    return dates


async def list_logged_dates(context: UserContext, start_date: date, end_date: date) -> set[date]:
    rows = await fetch_user_rows(
        context, _RECORD_DATES_QUERY, start_date=start_date, end_date=end_date
    )
    record_dates = {day for (day,) in rows}
    gaps = [day for day in list_dates(DateRange(start_date, end_date)) if day not in record_dates]
    if not gaps:
        return record_dates
    return record_dates | await _list_fasting_dates(context, gaps[0], gaps[-1])


async def find_first_counted_date(
    context: UserContext, start_date: date, days: Sequence[DayTotals], unlocked_start: date
) -> date:
    """Return the first date from `start_date` on that counts as logged or missed.

    Counting starts at sign-up, or at the first logged day if that is earlier. `days` are the
    unlocked days of the period; records before `unlocked_start` are ignored.
    """
    if context.sign_up_date <= start_date:
        return start_date
    earlier_dates = select_logged_record_dates(
        context.user.id, unlocked_start, start_date - ONE_DAY
    )
    if await context.session.scalar(union_all(*earlier_dates).limit(1)):
        return start_date
    return min([context.sign_up_date, *(day.date for day in days if day.is_logged)])
