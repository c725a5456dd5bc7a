"""The table of metrics, for chat's queries and for trends.

A new metric needs a member of `QueryMetric`, a row here and a name in `locales/queries.py`.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date
from functools import partial
from operator import attrgetter

from app.domain.account.targets import Targets
from app.domain.queries.queries import Aggregation, Measure, QueryMetric, QueryTopic
from app.models.entries import WorkoutEntry
from app.schemas.queries import QueryCard
from app.services.context import UserContext
from app.services.queries import current_state, diary, habits, measurements, mood, weight
from app.services.queries.entry_samples import (
    list_meal_samples,
    list_nutrient_samples,
    list_workout_samples,
)
from app.services.queries.formatter import MINUTES_PER_HOUR
from app.services.queries.query import Query
from app.services.queries.series import DayValueReader, Series, answer_series
from app.services.queries.strength import answer_best_set, answer_volume
from app.services.stats.day_totals import read_day_totals_field
from app.services.stats.logged_days import list_logged_dates

TOTAL_FIRST_AGGREGATIONS = (
    Aggregation.TOTAL,
    Aggregation.MEAN,
    Aggregation.MAX,
    Aggregation.MIN,
    Aggregation.LAST,
)
MEAN_FIRST_AGGREGATIONS = (
    Aggregation.MEAN,
    Aggregation.TOTAL,
    Aggregation.MAX,
    Aggregation.MIN,
    Aggregation.LAST,
)
COUNT_AGGREGATIONS = (Aggregation.TOTAL, Aggregation.LAST)


@dataclass(frozen=True)
class MetricDefinition:
    topic: QueryTopic
    answer_query: Callable[[Query], Awaitable[QueryCard]]
    default_range: str | None = None
    """None for a metric of the present, which ignores the range."""
    is_filterable: bool = False
    series: Series | None = None
    """Required for a member of `TrendMetric`."""


def _create_reader(day_field: str) -> DayValueReader:
    return partial(read_day_totals_field, day_field)


def _define_series(
    topic: QueryTopic, series: Series, default_range: str = "today"
) -> MetricDefinition:
    is_filterable = series.list_entry_samples is not None
    answer_query = partial(answer_series, series)
    return MetricDefinition(topic, answer_query, default_range, is_filterable, series)


def _define_nutrient(
    measure: Measure,
    day_field: str,
    meal_field: str,
    get_target: Callable[[Targets], float] | None = None,
) -> MetricDefinition:
    series = Series(
        measure,
        MEAN_FIRST_AGGREGATIONS,
        read_day_values=_create_reader(day_field),
        list_entry_samples=partial(list_nutrient_samples, meal_field),
        entry_measure=Measure.MEALS,
        get_target=get_target,
    )
    return _define_series(QueryTopic.MEALS, series)


def _define_workout_metric(
    measure: Measure,
    get_workout_value: Callable[[WorkoutEntry], float | None],
    read_day_values: DayValueReader | None = None,
) -> MetricDefinition:
    series = Series(
        measure,
        COUNT_AGGREGATIONS if measure == Measure.WORKOUTS else TOTAL_FIRST_AGGREGATIONS,
        read_day_values=read_day_values,
        list_entry_samples=partial(list_workout_samples, get_workout_value),
        entry_measure=Measure.WORKOUTS,
        is_selected_by_entry=True,
    )
    return _define_series(QueryTopic.WORKOUTS, series, "this_week")


def _define_measurement(field: str, measure: Measure) -> MetricDefinition:
    series = measurements.define_series(field, measure)
    answer_query = partial(measurements.answer_measurement, series)
    return MetricDefinition(QueryTopic.MEASUREMENTS, answer_query, "all", series=series)


async def _read_fasting_minutes(context: UserContext, start: date, end: date) -> dict[date, float]:
    hours_by_date = await read_day_totals_field("fasting_hours", context, start, end)
    return {day: hours * MINUTES_PER_HOUR for day, hours in hours_by_date.items()}


async def _read_logged_days(context: UserContext, start: date, end: date) -> dict[date, float]:
    return dict.fromkeys(sorted(await list_logged_dates(context, start, end)), 1)


async def _answer_meals(query: Query) -> QueryCard:
    """The meals of one day are listed; those of a longer range are counted."""
    if query.dates.start == query.dates.end:
        return await diary.answer_meal_list(query)
    return await answer_series(
        Series(Measure.MEALS, COUNT_AGGREGATIONS, list_entry_samples=list_meal_samples), query
    )


METRICS: dict[QueryMetric, MetricDefinition] = {
    QueryMetric.KCAL: _define_nutrient(
        Measure.KCAL, "kcal_in", "kcal", attrgetter("calorie_target")
    ),
    QueryMetric.PROTEIN: _define_nutrient(
        Measure.GRAMS, "protein_g", "protein_g", attrgetter("protein_g")
    ),
    QueryMetric.CARBS: _define_nutrient(Measure.GRAMS, "carbs_g", "carbs_g", attrgetter("carbs_g")),
    QueryMetric.FAT: _define_nutrient(Measure.GRAMS, "fat_g", "fat_g", attrgetter("fat_g")),
    QueryMetric.SUGAR: _define_nutrient(Measure.GRAMS, "sugar_g", "sugar_g"),
    QueryMetric.MEALS: MetricDefinition(
        QueryTopic.MEALS, _answer_meals, "today", is_filterable=True
    ),
    QueryMetric.WORKOUTS: _define_workout_metric(Measure.WORKOUTS, lambda _: 1),
    QueryMetric.WORKOUT_MINUTES: _define_workout_metric(
        Measure.DURATION, attrgetter("duration_min"), _create_reader("workout_min")
    ),
    QueryMetric.KCAL_BURNED: _define_workout_metric(
        Measure.KCAL, attrgetter("kcal_burned"), _create_reader("kcal_out")
    ),
    QueryMetric.DISTANCE: _define_workout_metric(Measure.DISTANCE, attrgetter("distance_km")),
    QueryMetric.BEST_SET: MetricDefinition(
        QueryTopic.WORKOUTS, answer_best_set, "all", is_filterable=True
    ),
    QueryMetric.VOLUME: MetricDefinition(
        QueryTopic.WORKOUTS, answer_volume, "this_week", is_filterable=True
    ),
    QueryMetric.WATER: _define_series(
        QueryTopic.WATER,
        Series(
            Measure.GLASSES,
            MEAN_FIRST_AGGREGATIONS,
            _create_reader("glasses"),
            get_target=attrgetter("water_target_glasses"),
        ),
    ),
    QueryMetric.WEIGHT: MetricDefinition(
        QueryTopic.WEIGHT, weight.answer_weight, "last_30_days", series=weight.WEIGHT_SERIES
    ),
    QueryMetric.FASTING_HOURS: _define_series(
        QueryTopic.FASTING,
        Series(Measure.DURATION, MEAN_FIRST_AGGREGATIONS, _read_fasting_minutes),
        "last_7_days",
    ),
    QueryMetric.STEPS: _define_series(
        QueryTopic.STEPS, Series(Measure.STEPS, MEAN_FIRST_AGGREGATIONS, _create_reader("steps"))
    ),
    QueryMetric.SLEEP: _define_series(
        QueryTopic.SLEEP,
        Series(Measure.DURATION, MEAN_FIRST_AGGREGATIONS, _create_reader("sleep_min")),
    ),
    QueryMetric.MOOD: MetricDefinition(QueryTopic.MOOD, mood.answer_mood, "last_7_days"),
    QueryMetric.WAIST: _define_measurement("waist_cm", Measure.LENGTH),
    QueryMetric.HIPS: _define_measurement("hips_cm", Measure.LENGTH),
    QueryMetric.BODY_FAT: _define_measurement("body_fat_percent", Measure.PERCENT),
    QueryMetric.LOGGED_DAYS: _define_series(
        QueryTopic.DIARY,
        Series(Measure.DAYS, COUNT_AGGREGATIONS, _read_logged_days),
        "this_month",
    ),
    QueryMetric.ENTRIES: MetricDefinition(
        QueryTopic.DIARY, diary.answer_entries, "today", is_filterable=True
    ),
    QueryMetric.TOP_FOODS: MetricDefinition(
        QueryTopic.MEALS, diary.answer_top_foods, "last_30_days", is_filterable=True
    ),
    QueryMetric.LEFT_TODAY: MetricDefinition(QueryTopic.MEALS, current_state.answer_left_today),
    QueryMetric.STREAK: MetricDefinition(QueryTopic.STREAK, current_state.answer_streak),
    QueryMetric.WEIGHT_GOAL: MetricDefinition(QueryTopic.WEIGHT, weight.answer_weight_goal),
    QueryMetric.GOALS: MetricDefinition(QueryTopic.GOALS, habits.answer_goals),
    QueryMetric.PROMISES: MetricDefinition(
        QueryTopic.PROMISES, habits.answer_promises, "last_7_days", is_filterable=True
    ),
    QueryMetric.ACTIVE_FAST: MetricDefinition(QueryTopic.FASTING, current_state.answer_active_fast),
    QueryMetric.CYCLE: MetricDefinition(QueryTopic.CYCLE, current_state.answer_cycle),
}
