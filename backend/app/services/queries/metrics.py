"""The table of query metrics.

A new metric needs a member of `QueryMetric`, a row here and a name in `locales/queries.py`.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from operator import attrgetter

from app.domain.account.targets import Targets
from app.domain.queries.queries import Aggregation, Measure, QueryMetric, QueryTopic
from app.domain.stats.day_totals import DayTotals
from app.models.entries import WorkoutEntry
from app.schemas.queries import QueryCard
from app.services.queries import current_state, diary, habits, measurements, mood, weight
from app.services.queries.entry_samples import (
    list_meal_samples,
    list_nutrient_samples,
    list_workout_samples,
)
from app.services.queries.formatter import MINUTES_PER_HOUR
from app.services.queries.query import Query
from app.services.queries.series import Series, answer_series
from app.services.queries.strength import answer_best_set, answer_volume

TOTAL_FIRST = (
    Aggregation.TOTAL,
    Aggregation.MEAN,
    Aggregation.MAX,
    Aggregation.MIN,
    Aggregation.LAST,
)
MEAN_FIRST = (
    Aggregation.MEAN,
    Aggregation.TOTAL,
    Aggregation.MAX,
    Aggregation.MIN,
    Aggregation.LAST,
)
COUNTING = (Aggregation.TOTAL, Aggregation.LAST)


@dataclass(frozen=True)
class MetricDefinition:
    topic: QueryTopic
    answer_query: Callable[[Query], Awaitable[QueryCard]]
    default_range: str | None = None
    """None for a metric of the present, which ignores the range."""
    is_filterable: bool = False


def _define_series(
    topic: QueryTopic, series: Series, default_range: str = "today"
) -> MetricDefinition:
    is_filterable = series.list_entry_samples is not None
    return MetricDefinition(topic, partial(answer_series, series), default_range, is_filterable)


def _define_nutrient(
    measure: Measure,
    day_field: str,
    meal_field: str,
    get_target: Callable[[Targets], float] | None = None,
) -> MetricDefinition:
    series = Series(
        measure,
        MEAN_FIRST,
        get_day_value=attrgetter(day_field),
        list_entry_samples=partial(list_nutrient_samples, meal_field),
        entry_measure=Measure.MEALS,
        get_target=get_target,
    )
    return _define_series(QueryTopic.MEALS, series)


def _define_workout_metric(
    measure: Measure,
    get_workout_value: Callable[[WorkoutEntry], float | None],
    get_day_value: Callable[[DayTotals], float | None] | None = None,
) -> MetricDefinition:
    series = Series(
        measure,
        COUNTING if measure == Measure.WORKOUTS else TOTAL_FIRST,
        get_day_value=get_day_value,
        list_entry_samples=partial(list_workout_samples, get_workout_value),
        entry_measure=Measure.WORKOUTS,
        is_selected_by_entry=True,
    )
    return _define_series(QueryTopic.WORKOUTS, series, "this_week")


def _define_measurement(field: str, measure: Measure) -> MetricDefinition:
    answer_query = partial(measurements.answer_measurement, field, measure)
    return MetricDefinition(QueryTopic.MEASUREMENTS, answer_query, "all")


def _get_fasting_minutes(day: DayTotals) -> float | None:
    return None if day.fasting_hours is None else day.fasting_hours * MINUTES_PER_HOUR


async def _answer_meals(query: Query) -> QueryCard:
    """The meals of one day are listed; those of a longer range are counted."""
    if query.dates.start == query.dates.end:
        return await diary.answer_meal_list(query)
    return await answer_series(
        Series(Measure.MEALS, COUNTING, list_entry_samples=list_meal_samples), query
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
        Measure.DURATION, attrgetter("duration_min"), attrgetter("workout_min")
    ),
    QueryMetric.KCAL_BURNED: _define_workout_metric(
        Measure.KCAL, attrgetter("kcal_burned"), attrgetter("kcal_out")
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
            MEAN_FIRST,
            attrgetter("glasses"),
            get_target=attrgetter("water_target_glasses"),
        ),
    ),
    QueryMetric.WEIGHT: MetricDefinition(QueryTopic.WEIGHT, weight.answer_weight, "last_30_days"),
    QueryMetric.FASTING_HOURS: _define_series(
        QueryTopic.FASTING,
        Series(Measure.DURATION, MEAN_FIRST, _get_fasting_minutes),
        "last_7_days",
    ),
    QueryMetric.STEPS: _define_series(
        QueryTopic.STEPS, Series(Measure.STEPS, MEAN_FIRST, attrgetter("steps"))
    ),
    QueryMetric.SLEEP: _define_series(
        QueryTopic.SLEEP, Series(Measure.DURATION, MEAN_FIRST, attrgetter("sleep_min"))
    ),
    QueryMetric.MOOD: MetricDefinition(QueryTopic.MOOD, mood.answer_mood, "last_7_days"),
    QueryMetric.WAIST: _define_measurement("waist_cm", Measure.LENGTH),
    QueryMetric.HIPS: _define_measurement("hips_cm", Measure.LENGTH),
    QueryMetric.BODY_FAT: _define_measurement("body_fat_percent", Measure.PERCENT),
    QueryMetric.LOGGED_DAYS: _define_series(
        QueryTopic.DIARY,
        Series(Measure.DAYS, COUNTING, lambda day: day.is_logged or None),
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
