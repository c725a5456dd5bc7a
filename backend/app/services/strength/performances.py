"""Reads the history of exercises from the workouts. Nothing about a best is stored."""

from collections import defaultdict

from sqlalchemy import ColumnElement, Select

from app.domain.strength.sets import find_best_set
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseHistoryRead, PerformanceRead
from app.services.context import UserContext
from app.services.stats.stats import get_unlocked_start
from app.services.sync.records import select_records


def select_strength_workouts(
    context: UserContext, exercise_id: str | None = None
) -> Select[WorkoutEntry]:
    """Select the confirmed workouts that have `exercise_id`, or any exercise."""
    exercise_pattern = {"exercise_id": exercise_id} if exercise_id else {}
    has_exercise = WorkoutEntry.exercises.contains([exercise_pattern])
    return select_records(context, WorkoutEntry).where(~WorkoutEntry.is_draft, has_exercise)


async def list_performances(
    context: UserContext, *conditions: ColumnElement[bool], exercise_id: str | None = None
) -> list[PerformanceRead]:
    """Return the exercises of the confirmed workouts that match `conditions`, oldest first."""
    rows = await context.session.execute(
        select_strength_workouts(context, exercise_id)
        .with_only_columns(
            WorkoutEntry.id, WorkoutEntry.at, WorkoutEntry.local_date, WorkoutEntry.exercises
        )
        .where(*conditions)
        .order_by(WorkoutEntry.at, WorkoutEntry.id)
    )
    return [
        PerformanceRead(workout_id=workout_id, at=at, local_date=local_date, **exercise)
        for workout_id, at, local_date, exercises in rows
        for exercise in exercises or []
        if exercise_id in {None, exercise["exercise_id"]}
    ]


async def get_exercise_history(context: UserContext, exercise_id: str) -> ExerciseHistoryRead:
    is_unlocked = WorkoutEntry.local_date >= get_unlocked_start(context)
    locked_ids = select_strength_workouts(context, exercise_id).with_only_columns(WorkoutEntry.id)
    locked_id = await context.session.scalar(locked_ids.where(~is_unlocked).limit(1))
    return ExerciseHistoryRead(
        performances=await list_performances(context, is_unlocked, exercise_id=exercise_id),
        has_locked_days=locked_id is not None,
    )


def group_by_exercise(performances: list[PerformanceRead]) -> list[list[PerformanceRead]]:
    groups: dict[str, list[PerformanceRead]] = defaultdict(list)
    for performance in performances:
        groups[performance.exercise_id].append(performance)
    return list(groups.values())


def find_best_performance(performances: list[PerformanceRead]) -> PerformanceRead | None:
    """Return the first of one exercise's `performances` that has the best set."""
    sets = [item for performance in performances for item in performance.sets]
    best_set = find_best_set(sets, performances[0].exercise_id)
    return next((item for item in performances if best_set in item.sets), None)
