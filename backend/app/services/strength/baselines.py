"""The few performances that a device needs to prefill sets and to detect a best.

A device has only the history window's workouts. The baselines inside the window keep a cached
response valid while the window moves.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import FromClause, SQLColumnExpression, column, func, true
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by

from app.domain.billing.tiers import get_history_window_start
from app.domain.strength.sets import compute_set_rank
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseSetRead, PerformanceRead
from app.services.context import UserContext
from app.services.strength.performances import list_performances, select_strength_workouts


@dataclass(frozen=True)
class LatestOccurrence:
    """The last workout in which an exercise had `exercise_set`."""

    exercise_set: ExerciseSetRead
    workout_id: UUID
    at: datetime


async def list_baselines(context: UserContext) -> list[PerformanceRead]:
    """Return each exercise's best and last performance, before the history window and in it."""
    keys: set[tuple[UUID, str]] = set()
    for (exercise_id, _), occurrences in (await _group_distinct_sets(context)).items():
        last = max(occurrences, key=lambda item: item.at)
        working_sets = [item for item in occurrences if not item.exercise_set.is_warm_up]
        best = max(
            working_sets,
            key=lambda item: compute_set_rank(item.exercise_set, exercise_id),
            default=last,
        )
        keys |= {(best.workout_id, exercise_id), (last.workout_id, exercise_id)}
    is_selected = WorkoutEntry.id.in_({workout_id for workout_id, _ in keys})
    performances = await list_performances(context, is_selected)
    return [item for item in performances if (item.workout_id, item.exercise_id) in keys]


async def _group_distinct_sets(
    context: UserContext,
) -> dict[tuple[str, bool], list[LatestOccurrence]]:
    """Group by exercise id and by `is_before_window`. Years of sets have few distinct values."""
    exercises = _expand_array(WorkoutEntry.exercises)
    sets = _expand_array(exercises.c.value["sets"])
    group_columns = (
        exercises.c.value["exercise_id"].astext.label("exercise_id"),
        (WorkoutEntry.local_date < get_history_window_start(context.today)).label(
            "is_before_window"
        ),
        sets.c.value,
    )
    latest_workout_id = func.array_agg(aggregate_order_by(WorkoutEntry.id, WorkoutEntry.at.desc()))[
        1
    ]
    rows = await context.session.execute(
        select_strength_workouts(context)
        .join(exercises, true())
        .join(sets, true())
        .with_only_columns(*group_columns, latest_workout_id, func.max(WorkoutEntry.at))
        .group_by(*group_columns)
    )
    groups: dict[tuple[str, bool], list[LatestOccurrence]] = defaultdict(list)
    for exercise_id, is_before_window, set_fields, workout_id, at in rows:
        occurrence = LatestOccurrence(ExerciseSetRead(**set_fields), workout_id, at)
        groups[exercise_id, is_before_window].append(occurrence)
    return groups


def _expand_array(array: SQLColumnExpression[Any]) -> FromClause:
    return func.jsonb_array_elements(array).table_valued(column("value", JSONB)).lateral()
