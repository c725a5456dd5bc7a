"""The dates that count toward each badge metric, oldest first."""

from collections.abc import Set
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, func, union
from sqlalchemy.orm import InstrumentedAttribute

from app.domain.account.targets import Targets
from app.domain.coach.badges import BADGE_RULES, BadgeMetric, select_counted_dates
from app.models.entries import MealEntry, WaterEntry, WorkoutEntry
from app.models.health_days import HealthDaily
from app.models.mood_days import MoodDay
from app.models.promises import PromiseCheck
from app.models.users import DatedTargets
from app.services.context import UserContext
from app.services.stats.logged_days import select_logged_record_dates
from app.services.strength.bests import find_first_best
from app.services.sync.records import select_records, select_user_rows

EARLY_DATE_COUNT = 100
LOGGED_DAY_METRICS = {BadgeMetric.LOGGED_DAYS, BadgeMetric.CONSECUTIVE_LOGGED_DAYS}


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
    for metric, query in _build_date_queries(context).items():
        if metric in metrics:
            limit = max(rule.target for rule in BADGE_RULES.values() if rule.metric == metric)
            dates_by_metric[metric] = list(await context.session.scalars(query.limit(limit)))
    return dates_by_metric


async def _list_logged_dates(context: UserContext) -> list[date]:
    """Read the whole history only if the first EARLY_DATE_COUNT dates leave a badge unearned."""
    early_dates = await _list_record_dates(context, EARLY_DATE_COUNT)
    are_all_earned = all(
        len(select_counted_dates(rule, early_dates)) == rule.target
        for rule in BADGE_RULES.values()
        if rule.metric in LOGGED_DAY_METRICS
    )
    if are_all_earned or len(early_dates) < EARLY_DATE_COUNT:
        return early_dates
    return await _list_record_dates(context, limit=None)


async def _list_record_dates(context: UserContext, limit: int | None) -> list[date]:
    """Unlike in Stats, a fast counts as one day, however long it lasts."""
    queries = (
        query.distinct().order_by(*query.selected_columns).limit(limit)
        for query in select_logged_record_dates(context.user.id, date.min, context.today)
    )
    return sorted(await context.session.scalars(union(*queries)))[:limit]


def _build_date_queries(context: UserContext) -> dict[BadgeMetric, Select[Any]]:
    def select_dates(
        date_column: InstrumentedAttribute[date], condition: ColumnElement[bool]
    ) -> Select[Any]:
        query = select_records(context, date_column.parent.class_).where(condition)
        return query.with_only_columns(date_column).order_by(date_column)

    return {
        BadgeMetric.DAYS_WITH_A_MEAL_LOGGED: select_dates(
            MealEntry.local_date, ~MealEntry.is_draft
        ).distinct(),
        BadgeMetric.DAYS_AT_WATER_TARGET: select_dates(WaterEntry.local_date, ~WaterEntry.is_draft)
        .group_by(WaterEntry.local_date)
        .having(func.sum(WaterEntry.glasses) >= _select_water_target(context)),
        BadgeMetric.WORKOUT_DAYS: select_dates(
            WorkoutEntry.local_date, ~WorkoutEntry.is_draft
        ).distinct(),
        BadgeMetric.DAYS_WITH_MOOD_LOGGED: select_dates(MoodDay.date, MoodDay.mood.is_not(None)),
        BadgeMetric.NIGHTS_WITH_SLEEP_LOGGED: select_dates(
            HealthDaily.date, HealthDaily.sleep_min > 0
        ).distinct(),
        BadgeMetric.KEPT_PROMISES: select_dates(
            PromiseCheck.date, PromiseCheck.done_at.is_not(None)
        ),
    }


def _select_water_target(context: UserContext) -> ColumnElement[int]:
    """Select the target that was effective on the enclosing query's `WaterEntry.local_date`."""
    stored_target = (
        select_user_rows(context, DatedTargets)
        .with_only_columns(DatedTargets.water_target_glasses)
        .where(DatedTargets.effective_date <= WaterEntry.local_date)
        .order_by(DatedTargets.effective_date.desc())
        .limit(1)
    )
    return func.coalesce(stored_target.scalar_subquery(), Targets().water_target_glasses)
