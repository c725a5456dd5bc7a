"""The few performances that a device needs to prefill sets and to detect a best.

A device has only the history window's workouts. The baselines inside the window keep a cached
response valid while the window moves.
"""

from collections import defaultdict
from datetime import datetime
from typing import Any

from sqlalchemy import Boolean, Double, Integer, Row, Text, column, func, true
from sqlalchemy.dialects.postgresql import JSONB

from app.domain.billing.tiers import get_history_window_start
from app.domain.strength.sets import find_best_set
from app.models.entries import WorkoutEntry
from app.schemas.exercises import PerformanceRead
from app.services.context import UserContext
from app.services.strength.performances import list_performances, select_strength_workouts

DistinctSet = Row[*tuple[Any, ...]]
"""The fields of `SetValues`, and `last_at`: the time of the last workout that had such a set."""

_EXERCISES = (
    func.jsonb_to_recordset(WorkoutEntry.exercises)
    .table_valued(column("exercise_id", Text), column("sets", JSONB))
    .render_derived(with_types=True)
    .lateral()
)
_SETS = (
    func.jsonb_to_recordset(_EXERCISES.c.sets)
    .table_valued(
        column("reps", Integer),
        column("seconds", Integer),
        column("load_kg", Double),
        column("is_warm_up", Boolean),
    )
    .render_derived(with_types=True)
    .lateral()
)


async def list_baselines(context: UserContext) -> list[PerformanceRead]:
    """Return each exercise's best and last performance, before the history window and in it."""
    keys: set[tuple[datetime, str]] = set()
    for (exercise_id, _), sets in (await _group_distinct_sets(context)).items():
        last = sets[0]
        best = find_best_set(sets, exercise_id) or last
        keys |= {(best.last_at, exercise_id), (last.last_at, exercise_id)}
    performances = await list_performances(context, WorkoutEntry.at.in_({at for at, _ in keys}))
    return [item for item in performances if (item.at, item.exercise_id) in keys]


async def _group_distinct_sets(context: UserContext) -> dict[tuple[str, bool], list[DistinctSet]]:
    """Group by exercise id and by `is_before_window`, latest first. Sets repeat over the years."""
    is_before_window = WorkoutEntry.local_date < get_history_window_start(context.today)
    group_columns = (_EXERCISES.c.exercise_id, is_before_window.label("is_before_window"), *_SETS.c)
    last_at = func.max(WorkoutEntry.at).label("last_at")
    rows = await context.session.execute(
        select_strength_workouts(context)
        .join(_EXERCISES, true())
        .join(_SETS, true())
        .with_only_columns(*group_columns, last_at)
        .group_by(*group_columns)
        .order_by(last_at.desc())
    )
    groups: dict[tuple[str, bool], list[DistinctSet]] = defaultdict(list)
    for row in rows.all():
        groups[row.exercise_id, row.is_before_window].append(row)
    return groups
