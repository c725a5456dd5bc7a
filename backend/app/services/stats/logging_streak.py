"""The number of consecutive days with an entry."""

from datetime import date

from sqlalchemy import ColumnElement, Date, Integer, Select, bindparam, cast, func, select, true

from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.schemas.stats import LoggingStreakRead
from app.services.context import UserContext
from app.services.stats.day_totals import build_counted_filter

MAX_STREAK_DAYS = 365
"""Each day of a streak costs one index lookup, so the limit bounds the statement's cost."""

_TODAY = bindparam("today", type_=Date)


def _build_is_logged(day: ColumnElement[date]) -> ColumnElement[bool]:
    # COALESCE stops at the first match; EXISTS may be planned as a scan of all the user's rows.
    lookups = (
        select(true())
        .where(build_counted_filter(model), model.local_date == day)
        .limit(1)
        .scalar_subquery()
        for model in (MealEntry, WaterEntry, WeightEntry, WorkoutEntry, FastSession)
    )
    return func.coalesce(*lookups).is_not(None)


def _build_streak_query() -> Select[int]:
    offsets = (
        func.generate_series(1, MAX_STREAK_DAYS)
        .table_valued("days_ago", with_ordinality="position")
        .render_derived()
    )
    # Ordering by the ordinality needs no sort, so the lookups stop at the first gap.
    past_day_count = (
        select(offsets.c.days_ago - 1)
        .where(~_build_is_logged(_TODAY - offsets.c.days_ago))
        .order_by(offsets.c.position)
        .limit(1)
        .scalar_subquery()
    )
    today_count = cast(_build_is_logged(_TODAY), Integer)
    return select(func.coalesce(past_day_count + today_count, MAX_STREAK_DAYS))


_STREAK_QUERY = _build_streak_query()


async def read_logging_streak(context: UserContext) -> LoggingStreakRead:
    """Count back from yesterday to the first gap, and add today only if it is logged."""
    parameters = {"user_id": context.user.id, "today": context.today}
    day_count = (await context.session.execute(_STREAK_QUERY, parameters)).scalar_one()
    return LoggingStreakRead(day_count=day_count, is_capped=day_count == MAX_STREAK_DAYS)
