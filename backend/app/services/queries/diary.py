"""Answers that list entries or foods."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cache
from itertools import groupby

from app.domain.foods.food_names import build_name_key
from app.domain.local_time import get_local_datetime
from app.domain.queries.queries import Measure, QueryTopic, is_query_hidden
from app.domain.queries.ranges import count_days
from app.locales.queries import METRIC_NAMES, PHRASES
from app.models.entries import MealEntry, WaterEntry, WeightEntry
from app.models.fasts import FastSession
from app.schemas.queries import QueryCard, QueryRow
from app.services.queries.entry_samples import list_entries, list_meals, list_workouts
from app.services.queries.query import Query
from app.services.sync.records import select_records

MAX_ENTRY_ROWS = 10
MAX_FOOD_ROWS = 5


@dataclass(frozen=True)
class ListedEntry:
    local_date: date
    local_time: datetime
    name: str
    value: float
    measure: Measure
    topic: QueryTopic


async def answer_entries(query: Query) -> QueryCard:
    """List the newest entries of every type that the filter matches."""
    entries = [*await _list_meals(query), *await _list_workouts(query)]
    if not query.filter_text:
        entries += await _list_unnamed_entries(query)
    tracking = query.context.user.tracking
    shown_entries = [
        entry for entry in entries if not is_query_hidden(query.metric, entry.topic, tracking)
    ]
    return _build_entries_card(query, shown_entries)


async def answer_meal_list(query: Query) -> QueryCard:
    entries = await _list_meals(query)
    card = _build_entries_card(query, entries)
    if entries and query.context.user.tracking.calories:
        count = query.formatter.format_quantity(len(entries), Measure.MEALS)
        card.value = sum(entry.value for entry in entries)
        card.figure = query.formatter.build_figure(card.value, Measure.KCAL)
        card.caption = query.formatter.format_phrase("in_count", count=count)
    return card


async def answer_top_foods(query: Query) -> QueryCard:
    names_by_key: dict[str, str] = {}
    meal_counts: Counter[str] = Counter()
    get_name_key = cache(build_name_key)
    for meal in reversed(await list_meals(query, query.visible_dates)):
        for key, name in {get_name_key(name): name for name in _list_food_names(meal)}.items():
            meal_counts[key] += 1
            names_by_key.setdefault(key, name)
    ranking = meal_counts.most_common(MAX_FOOD_ROWS)
    if not ranking:
        return query.build_empty_card()
    top_count = ranking[0][1]
    rows = [
        QueryRow(
            label=names_by_key[key],
            value_text=query.formatter.format_quantity(count, Measure.TIMES),
            progress=count / top_count,
        )
        for key, count in ranking
    ]
    return query.build_card(value=top_count, rows=rows)


def _list_food_names(meal: MealEntry) -> list[str]:
    """A meal that is named only by its type, as MyFitnessPal's are, names no food."""
    names = [item["name"] for item in meal.items] or [meal.description]
    return [name for name in names if name not in PHRASES[meal.meal_type].values()]


def _build_entries_card(query: Query, entries: list[ListedEntry]) -> QueryCard:
    if not entries:
        return query.build_empty_card()
    formatter = query.formatter
    is_one_day = count_days(query.dates) == 1
    rows = [
        QueryRow(
            label=entry.name,
            value_text=_format_value(query, entry),
            detail=formatter.format_time(entry.local_time)
            if is_one_day
            else formatter.format_relative_date(entry.local_date),
        )
        for entry in sorted(entries, key=lambda entry: entry.local_time)[-MAX_ENTRY_ROWS:]
    ]
    omitted_count = len(entries) - len(rows)
    return query.build_card(
        value=len(entries),
        figure=formatter.build_figure(len(entries), Measure.ENTRIES),
        rows=rows,
        note=formatter.format_phrase("more_rows", count=omitted_count) if omitted_count else None,
    )


def _format_value(query: Query, entry: ListedEntry) -> str:
    if entry.measure == Measure.KCAL and not query.context.user.tracking.calories:
        return ""
    return query.formatter.format_quantity(entry.value, entry.measure)


async def _list_meals(query: Query) -> list[ListedEntry]:
    return [
        ListedEntry(
            meal.local_date,
            get_local_datetime(meal.eaten_at, meal.timezone),
            meal.description,
            meal.kcal,
            Measure.KCAL,
            QueryTopic.MEALS,
        )
        for meal in await list_meals(query, query.visible_dates)
    ]


async def _list_workouts(query: Query) -> list[ListedEntry]:
    entries = []
    for workout in await list_workouts(query, query.visible_dates):
        local_time = get_local_datetime(workout.at, workout.timezone)
        measure = Measure.DURATION if workout.duration_min else Measure.KCAL
        value = workout.duration_min or workout.kcal_burned
        entries.append(
            ListedEntry(
                workout.local_date,
                local_time,
                workout.activity,
                value,
                measure,
                QueryTopic.WORKOUTS,
            )
        )
    return entries


async def _list_unnamed_entries(query: Query) -> list[ListedEntry]:
    """Return the weights, the fasts, and each day's water as one entry."""
    dates = query.visible_dates
    names = {metric: texts[query.formatter.language] for metric, texts in METRIC_NAMES.items()}
    entries = [
        ListedEntry(
            item.local_date,
            get_local_datetime(item.at, item.timezone),
            names["weight"],
            item.kg,
            Measure.WEIGHT,
            QueryTopic.WEIGHT,
        )
        for item in await list_entries(query, WeightEntry, WeightEntry.at, dates)
    ]
    water = await list_entries(query, WaterEntry, WaterEntry.at, dates)
    for day, group in groupby(water, key=lambda item: item.local_date):
        items = list(group)
        local_time = get_local_datetime(items[-1].at, items[-1].timezone)
        glasses = sum(item.glasses for item in items)
        entries.append(
            ListedEntry(day, local_time, names["water"], glasses, Measure.GLASSES, QueryTopic.WATER)
        )
    statement = select_records(query.context, FastSession).where(
        FastSession.local_date.between(*dates)
    )
    for fast in await query.context.session.scalars(statement):
        if fast.end_at and fast.local_date:
            local_time = get_local_datetime(fast.end_at, fast.timezone)
            minutes = (fast.end_at - fast.start_at) / timedelta(minutes=1)
            entries.append(
                ListedEntry(
                    fast.local_date,
                    local_time,
                    names["fasting_hours"],
                    minutes,
                    Measure.DURATION,
                    QueryTopic.FASTING,
                )
            )
    return entries
