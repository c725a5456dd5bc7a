"""The dates that count toward each badge metric, oldest first."""

from collections.abc import Set
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Executable, Integer, Select, bindparam, func, union
from sqlalchemy.orm import InstrumentedAttribute

from app.domain.account.targets import Targets
from app.domain.coach.badges import BADGE_RULES, BadgeMetric, select_counted_dates
from app.models.entries import MealEntry, WaterEntry, WorkoutEntry
from app.models.health_days import HealthDaily
from app.models.mood_days import MoodDay
from app.models.promises import PromiseCheck
from app.models.users import DatedTargets
from app.services.context import UserContext
from app.services.prebuilt_queries import (
    USER_ID,
    fetch_user_rows,
    prebuild_record_query,
    prebuild_user_query,
)
from app.services.stats.logged_days import END_DATE, select_logged_record_dates
from app.services.strength.bests import find_first_best

EARLY_DATE_COUNT = 100
LOGGED_DAY_METRICS = {BadgeMetric.LOGGED_DAYS, BadgeMetric.CONSECUTIVE_LOGGED_DAYS}

_LIMIT = bindparam("limit", type_=Integer)


def _select_dates(
    date_column: InstrumentedAttribute[date], condition: ColumnElement[bool]
) -> Select[Any]:
    query = prebuild_record_query(date_column.parent.class_).where(condition)
    return query.with_only_columns(date_column).order_by(date_column).limit(_LIMIT)


def _select_water_target() -> ColumnElement[int]:
    """Select the target that was effective on the enclosing query's `WaterEntry.local_date`."""
    stored_target = (
        prebuild_user_query(DatedTargets)
        .with_only_columns(DatedTargets.water_target_glasses)
        .where(DatedTargets.effective_date <= WaterEntry.local_date)
        .order_by(DatedTargets.effective_date.desc())
        .limit(1)
    )
    return func.coalesce(stored_target.scalar_subquery(), Targets().water_target_glasses)


# Unlike in Stats, a fast counts as one day, however long it lasts.
_LOGGED_DATES_QUERY = union(
    *(
        query.distinct().order_by(*query.selected_columns).limit(_LIMIT)
        for query in select_logged_record_dates(USER_ID, date.min, END_DATE)
    )
)
_DATE_QUERIES = {
    BadgeMetric.DAYS_WITH_A_MEAL_LOGGED: _select_dates(
        MealEntry.local_date, ~MealEntry.is_draft
    ).distinct(),
    BadgeMetric.DAYS_AT_WATER_TARGET: _select_dates(WaterEntry.local_date, ~WaterEntry.is_draft)
    .group_by(WaterEntry.local_date)
    .having(func.sum(WaterEntry.glasses) >= _select_water_target()),
    BadgeMetric.WORKOUT_DAYS: _select_dates(
        WorkoutEntry.local_date, ~WorkoutEntry.is_draft
    ).distinct(),
    BadgeMetric.DAYS_WITH_MOOD_LOGGED: _select_dates(MoodDay.date, MoodDay.mood.is_not(None)),
    BadgeMetric.NIGHTS_WITH_SLEEP_LOGGED: _select_dates(
        HealthDaily.date, HealthDaily.sleep_min > 0
    ).distinct(),
    BadgeMetric.KEPT_PROMISES: _select_dates(PromiseCheck.date, PromiseCheck.done_at.is_not(None)),
}


async def load_metric_dates(
    context: UserContext, metrics: Set[BadgeMetric]
) -> dict[BadgeMetric, list[date]]:
    """A list may end at its metric's highest target."""
    dates_by_metric: dict[BadgeMetric, list[date]] = {}
    if metrics & LOGGED_DAY_METRICS:
        dates_by_metric |= dict.fromkeys(LOGGED_DAY_METRICS, await _list_logged_dates(context))
    if BadgeMetric.STRENGTH_BESTS in metrics:
        first_best = await find_first_best(context)
        dates_by_metric[BadgeMetric.STRENGTH_BESTS] = [first_best.date] if first_best else []
    for metric, query in _DATE_QUERIES.items():
        if metric in metrics:
            limit = max(rule.target for rule in BADGE_RULES.values() if rule.metric == metric)
            dates_by_metric[metric] = await _list_dates(context, query, limit)
    return dates_by_metric


async def _list_logged_dates(context: UserContext) -> list[date]:
    """Read the whole history only if the first EARLY_DATE_COUNT dates leave a badge unearned."""
    early_dates = await _list_dates(context, _LOGGED_DATES_QUERY, EARLY_DATE_COUNT)
    are_all_earned = all(
        len(select_counted_dates(rule, early_dates)) == rule.target
        for rule in BADGE_RULES.values()
        if rule.metric in LOGGED_DAY_METRICS
    )
    if are_all_earned or len(early_dates) < EARLY_DATE_COUNT:
        return early_dates
    return await _list_dates(context, _LOGGED_DATES_QUERY, limit=None)


async def _list_dates(context: UserContext, query: Executable, limit: int | None) -> list[date]:
    rows = await fetch_user_rows(context, query, limit=limit, end_date=context.today)
    return sorted(day for (day,) in rows)[:limit]
