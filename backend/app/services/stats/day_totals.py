"""Per-day metrics of a date range. The aggregate statements are built once, at import."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    SQLColumnExpression,
    Subquery,
    cast,
    func,
    or_,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from app.domain.stats.day_totals import DayTotals
from app.models.entries import Entry, MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.fasts import FastSession
from app.models.health_days import IS_TYPED_READING, HealthDaily
from app.models.synced import SyncedRecord
from app.services.context import UserContext
from app.services.prebuilt_queries import USER_ID, fetch_user_rows
from app.services.stats.logged_days import END_DATE, START_DATE, list_logged_dates

SECONDS_PER_HOUR = 3600
ENTRY_METRICS = ("meal_count", "workout_count", "glasses", "weight_kg")
"""A date that has one of these has an entry, and so is a logged day."""


def build_counted_filter(
    model: type[SyncedRecord], user_id: SQLColumnExpression[UUID]
) -> ColumnElement[bool]:
    """Match the records of `user_id` that are neither deleted nor drafts."""
    is_live = (model.user_id == user_id) & model.deleted_at.is_(None)
    return is_live & ~model.is_draft if issubclass(model, Entry) else is_live


def _aggregate_by_date(
    date_column: InstrumentedAttribute[Any], **metrics: ColumnElement[Any]
) -> Subquery:
    return (
        select(date_column.label("date"), *(value.label(name) for name, value in metrics.items()))
        .where(build_counted_filter(date_column.parent.class_, USER_ID))
        .where(date_column.between(START_DATE, END_DATE))
        .group_by(date_column)
        .subquery()
    )


def _merge_readings(
    metric: InstrumentedAttribute[int | None], has_precedence: ColumnElement[bool]
) -> ColumnElement[Any]:
    """Select the value that has precedence, or else the largest; see contract/day-totals.json."""
    return func.coalesce(func.max(metric).filter(has_precedence), func.max(metric))


_FAST_DURATION = func.date_trunc("minute", FastSession.end_at) - func.date_trunc(
    "minute", FastSession.start_at
)
_FAST_SECONDS = cast(func.extract("epoch", _FAST_DURATION), Double)
_AGGREGATES = (
    _aggregate_by_date(
        MealEntry.local_date,
        meal_count=func.count(),
        kcal_in=func.sum(MealEntry.kcal),
        protein_g=func.sum(MealEntry.protein_g),
        carbs_g=func.sum(MealEntry.carbs_g),
        fat_g=func.sum(MealEntry.fat_g),
        sugar_g=func.sum(MealEntry.sugar_g),
    ),
    _aggregate_by_date(
        WorkoutEntry.local_date,
        workout_count=func.count(),
        kcal_out=func.sum(WorkoutEntry.kcal_burned),
        workout_min=func.coalesce(func.sum(WorkoutEntry.duration_min), 0),
    ),
    _aggregate_by_date(WaterEntry.local_date, glasses=func.sum(WaterEntry.glasses)),
    _aggregate_by_date(WeightEntry.local_date, weight_kg=func.avg(WeightEntry.kg)),
    _aggregate_by_date(
        FastSession.local_date, fasting_hours=func.sum(_FAST_SECONDS) / SECONDS_PER_HOUR
    ),
    _aggregate_by_date(
        HealthDaily.date,
        steps=_merge_readings(
            HealthDaily.steps, IS_TYPED_READING & HealthDaily.is_step_minimum.is_not(True)
        ),
        sleep_min=_merge_readings(HealthDaily.sleep_min, IS_TYPED_READING),
    ),
)


def _build_day_totals_query() -> Select[Any]:
    each_date = START_DATE + func.generate_series(0, END_DATE - START_DATE)
    dates = select(each_date.label("date")).subquery()
    metrics = {column.name: column for aggregate in _AGGREGATES for column in aggregate.c}
    has_entry = or_(*(metrics[name].is_not(None) for name in ENTRY_METRICS))
    columns = metrics | {"date": dates.c.date, "is_logged": has_entry}
    query = select(*(columns[name] for name in DayTotals._fields))
    for aggregate in _AGGREGATES:
        query = query.outerjoin_from(dates, aggregate, aggregate.c.date == dates.c.date)
    return query.order_by(dates.c.date)


_DAY_TOTALS_QUERY = _build_day_totals_query()
_QUERIES_BY_FIELD = {
    column.name: select(aggregate.c.date, cast(column, Double))
    .where(column.is_not(None))
    .order_by(aggregate.c.date)
    for aggregate in _AGGREGATES
    for column in aggregate.c
    if column is not aggregate.c.date
}


async def list_day_totals(
    context: UserContext, start_date: date, end_date: date
) -> list[DayTotals]:
    """Return one item for each date from `start_date` to `end_date` inclusive, oldest first.

    The tier's history window is not applied.
    """
    return await mark_logged_days(context, await list_day_metrics(context, start_date, end_date))


async def list_day_metrics(
    context: UserContext, start_date: date, end_date: date
) -> list[DayTotals]:
    """Like `list_day_totals`, but only an entry sets `is_logged`."""
    rows = await fetch_user_rows(
        context, _DAY_TOTALS_QUERY, start_date=start_date, end_date=end_date
    )
    return list(map(DayTotals._make, rows))


async def mark_logged_days(context: UserContext, days: list[DayTotals]) -> list[DayTotals]:
    """Set `is_logged` on those of `days`, oldest first, that another record or a fast covers."""
    gaps = [day.date for day in days if not day.is_logged]
    if not gaps:
        return days
    logged_dates = await list_logged_dates(context, gaps[0], gaps[-1])
    return [day._replace(is_logged=True) if day.date in logged_dates else day for day in days]


async def read_day_totals_field(
    field: str, context: UserContext, start_date: date, end_date: date
) -> dict[date, float]:
    """Return one `DayTotals` field for the dates that have it, oldest first. Reads one table."""
    query = _QUERIES_BY_FIELD[field]
    rows = await fetch_user_rows(context, query, start_date=start_date, end_date=end_date)
    return {day: value for day, value in rows if value is not None}
