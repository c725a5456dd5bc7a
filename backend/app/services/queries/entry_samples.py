"""Reads the entries that match a query's filter, oldest first."""

from collections.abc import Callable
from typing import Any, TypeVar

from sqlalchemy.orm import InstrumentedAttribute

from app.domain.queries.filters import is_activity_match, is_name_match
from app.domain.queries.samples import Sample
from app.domain.stats.periods import DateRange
from app.models.entries import Entry, MealEntry, WeightEntry, WorkoutEntry
from app.schemas.entries import MealItemRead
from app.services.queries.query import Query
from app.services.sync.records import select_records

EntryT = TypeVar("EntryT", bound=Entry)

FETCH_BATCH_SIZE = 250
"""Other requests run between batches, so that years of entries do not block the event loop."""


async def list_entries(
    query: Query,
    model: type[EntryT],
    time_column: InstrumentedAttribute[Any],
    dates: DateRange,
    is_match: Callable[[EntryT], bool] = lambda _: True,
) -> list[EntryT]:
    """Return the entries that count toward totals and satisfy `is_match`."""
    statement = (
        select_records(query.context, model)
        .where(~model.is_draft, model.local_date.between(*dates))
        .order_by(model.local_date, time_column)
        .execution_options(yield_per=FETCH_BATCH_SIZE)
    )
    entries = await query.context.session.stream_scalars(statement)
    return [entry async for batch in entries.partitions() for entry in batch if is_match(entry)]


async def list_meals(query: Query, dates: DateRange) -> list[MealEntry]:
    meal_type, food = query.meal_type, query.filter_text

    def is_match(meal: MealEntry) -> bool:
        if meal_type:
            return meal.meal_type == meal_type
        names = [meal.description, *(item["name"] for item in meal.items)]
        return not food or any(is_name_match(food, name) for name in names)

    return await list_entries(query, MealEntry, MealEntry.eaten_at, dates, is_match)


async def list_workouts(query: Query, dates: DateRange) -> list[WorkoutEntry]:
    workouts = await list_entries(query, WorkoutEntry, WorkoutEntry.at, dates)
    if not (name := query.filter_text):
        return workouts
    activity = query.activity
    return [
        workout
        for workout in workouts
        if is_name_match(name, workout.activity)
        or (activity and is_activity_match(activity.id, workout.activity_id or ""))
    ]


async def list_nutrient_samples(field_name: str, query: Query, dates: DateRange) -> list[Sample]:
    """For a food filter, a meal counts only with its matching items. Nulls are omitted."""
    food = None if query.meal_type else query.filter_text
    samples = []
    for meal in await list_meals(query, dates):
        items = _list_matching_items(meal, food) if food else []
        values = [getattr(item, field_name) for item in items] or [getattr(meal, field_name)]
        known_values = [value for value in values if value is not None]
        if known_values:
            samples.append(Sample(meal.local_date, sum(known_values), meal.description))
    return samples


async def list_meal_samples(query: Query, dates: DateRange) -> list[Sample]:
    return [Sample(meal.local_date, 1, meal.description) for meal in await list_meals(query, dates)]


async def list_workout_samples(
    get_value: Callable[[WorkoutEntry], float | None], query: Query, dates: DateRange
) -> list[Sample]:
    return [
        Sample(workout.local_date, value, workout.activity)
        for workout in await list_workouts(query, dates)
        if (value := get_value(workout)) is not None
    ]


async def list_weight_samples(query: Query, dates: DateRange) -> list[Sample]:
    weights = await list_entries(query, WeightEntry, WeightEntry.at, dates)
    return [Sample(weight.local_date, weight.kg) for weight in weights]


def _list_matching_items(meal: MealEntry, food: str) -> list[MealItemRead]:
    matching_items = [item for item in meal.items if is_name_match(food, item["name"])]
    return [MealItemRead.model_validate(item) for item in matching_items]
