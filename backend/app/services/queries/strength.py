"""Answers about the best sets and the volume of strength workouts."""

from collections import defaultdict

from app.data.exercises import find_exercise
from app.domain.queries.queries import Measure
from app.domain.strength.sets import estimate_one_rep_max_kg, find_best_set, sum_volume_kg
from app.domain.text import normalize_text
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseSetRead, PerformanceRead
from app.schemas.queries import FigurePart, QueryCard, QueryRow
from app.services.queries.query import Query
from app.services.strength.performances import (
    find_best_performance,
    group_by_exercise,
    list_performances,
)

MAX_ROW_COUNT = 5


async def answer_best_set(query: Query) -> QueryCard:
    """The figure is that of the exercise with the most workouts. Other matches are rows."""
    groups = sorted(group_by_exercise(await _list_matches(query)), key=len, reverse=True)
    bests = [
        (performance, best_set)
        for performance in filter(None, map(find_best_performance, groups))
        if (best_set := find_best_set(performance.sets, performance.exercise_id))
    ]
    if not bests:
        return query.build_empty_card()
    formatter = query.formatter
    (performance, best_set), *other_bests = bests
    note = None
    if one_rep_max_kg := estimate_one_rep_max_kg(best_set, performance.exercise_id):
        weight = formatter.format_quantity(one_rep_max_kg, Measure.WEIGHT)
        note = formatter.format_phrase("one_rep_max", weight=weight)
    date = formatter.format_relative_date(performance.local_date)
    return query.build_card(
        value=best_set.load_kg or best_set.reps or best_set.seconds,
        figure=_build_set_figure(query, best_set),
        caption=f"{_get_name(query, performance)} · {date}",
        note=note,
        rows=[
            QueryRow(label=_get_name(query, item), value_text=_format_set(query, item_set))
            for item, item_set in other_bests[:MAX_ROW_COUNT]
        ],
    )


async def answer_volume(query: Query) -> QueryCard:
    volumes_kg: dict[str, float] = defaultdict(float)
    for performance in await _list_matches(query):
        volumes_kg[_get_name(query, performance)] += sum_volume_kg(
            performance.sets, performance.exercise_id
        )
    total_kg = sum(volumes_kg.values())
    if not total_kg:
        return query.build_empty_card()
    rows = [
        QueryRow(label=name, value_text=query.formatter.format_quantity(kg, Measure.WEIGHT))
        for name, kg in sorted(volumes_kg.items(), key=lambda item: item[1], reverse=True)
        if kg
    ]
    return query.build_card(
        value=total_kg,
        figure=query.formatter.build_figure(total_kg, Measure.WEIGHT),
        caption=query.formatter.format_phrase("lifted"),
        rows=rows[:MAX_ROW_COUNT] if len(rows) > 1 else [],
    )


async def _list_matches(query: Query) -> list[PerformanceRead]:
    """The filter is an exercise of the table, a muscle group, or part of an exercise's name."""
    exercise = find_exercise(query.filter_text or "")
    is_in_range = WorkoutEntry.local_date.between(
        query.visible_dates.start, query.visible_dates.end
    )
    performances = await list_performances(
        query.context, is_in_range, exercise_id=exercise.id if exercise else None
    )
    if exercise or not query.filter_text:
        return performances
    text = normalize_text(query.filter_text)
    return [
        item
        for item in performances
        if text == item.muscle_group or text in normalize_text(item.name)
    ]


def _get_name(query: Query, performance: PerformanceRead) -> str:
    exercise = find_exercise(performance.exercise_id)
    return exercise.names[query.formatter.language] if exercise else performance.name


def _build_set_figure(query: Query, exercise_set: ExerciseSetRead) -> list[FigurePart]:
    amounts = {
        Measure.LOAD: exercise_set.load_kg,
        Measure.REPS: exercise_set.reps,
        Measure.SECONDS: exercise_set.seconds,
    }
    return [
        part
        for measure, amount in amounts.items()
        if amount
        for part in query.formatter.build_figure(amount, measure)
    ]


def _format_set(query: Query, exercise_set: ExerciseSetRead) -> str:
    return " × ".join(
        query.formatter.format_phrase("quantity", value=part.value, unit=part.unit or "")
        for part in _build_set_figure(query, exercise_set)
    )
