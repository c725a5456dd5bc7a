"""Reads the history of exercises from the workouts. Nothing about a best is stored."""

from collections import defaultdict

from sqlalchemy import ColumnElement, select

from app.domain.billing.tiers import get_history_window_start
from app.domain.strength.sets import find_best_set
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseHistoryRead, PerformanceRead
from app.services.context import UserContext


async def list_performances(
    context: UserContext, *conditions: ColumnElement[bool], exercise_id: str | None = None
) -> list[PerformanceRead]:
    """Return the exercises of the confirmed workouts that match `conditions`, oldest first."""
    exercise_pattern = {"exercise_id": exercise_id} if exercise_id else {}
    rows = await context.session.execute(
        select(WorkoutEntry.id, WorkoutEntry.at, WorkoutEntry.local_date, WorkoutEntry.exercises)
        .where(
            WorkoutEntry.user_id == context.user.id,
            WorkoutEntry.deleted_at.is_(None),
            ~WorkoutEntry.is_draft,
            WorkoutEntry.exercises.contains([exercise_pattern]),
            *conditions,
        )
        .order_by(WorkoutEntry.at, WorkoutEntry.id)
    )
    return [
        PerformanceRead(workout_id=workout_id, at=at, local_date=local_date, **exercise)
        for workout_id, at, local_date, exercises in rows
        for exercise in exercises or []
        if exercise_id in {None, exercise["exercise_id"]}
    ]


async def get_exercise_history(context: UserContext, exercise_id: str) -> ExerciseHistoryRead:
    performances = await list_performances(context, exercise_id=exercise_id)
    unlocked = [item for item in performances if not context.is_date_locked(item.local_date)]
    return ExerciseHistoryRead(
        performances=unlocked, has_locked_days=len(unlocked) < len(performances)
    )


async def list_baselines(context: UserContext) -> list[PerformanceRead]:
    """Return each exercise's best and last performance before the history window, and in it.

    A device has only the window's workouts, and needs these to prefill sets and detect a best.
    Those in the window keep a cached response valid while the window moves.
    """
    is_before_window = WorkoutEntry.local_date < get_history_window_start(context.today)
    baselines = []
    for condition in (is_before_window, ~is_before_window):
        for performances in group_by_exercise(await list_performances(context, condition)):
            best, last = find_best_performance(performances), performances[-1]
            baselines += [best, last] if best and best is not last else [last]
    return baselines


def group_by_exercise(performances: list[PerformanceRead]) -> list[list[PerformanceRead]]:
    groups: dict[str, list[PerformanceRead]] = defaultdict(list)
    for performance in performances:
        groups[performance.exercise_id].append(performance)
    return list(groups.values())


def find_best_performance(performances: list[PerformanceRead]) -> PerformanceRead | None:
    """Return the first of `performances` that has the best set."""
    best_set = find_best_set(item for performance in performances for item in performance.sets)
    return next((item for item in performances if best_set in item.sets), None)
