"""A new best is a set that outranks every set of its exercise in earlier workouts."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import date

from sqlalchemy import or_

from app.domain.strength.sets import compute_set_rank, find_best_set
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseSetRead, PerformanceRead
from app.services.context import UserContext
from app.services.strength.performances import list_performances, select_strength_workouts

EARLY_WORKOUT_COUNT = 20


@dataclass(frozen=True)
class NewBest:
    date: date
    exercise_id: str
    exercise_name: str
    exercise_set: ExerciseSetRead


async def find_first_best(context: UserContext) -> NewBest | None:
    """Read the whole history only if the first EARLY_WORKOUT_COUNT workouts have no best."""
    early_ids = (
        select_strength_workouts(context)
        .with_only_columns(WorkoutEntry.id)
        .order_by(WorkoutEntry.local_date, WorkoutEntry.at)
        .limit(EARLY_WORKOUT_COUNT)
    )
    early_performances = await list_performances(context, WorkoutEntry.id.in_(early_ids))
    if not early_performances:
        return None
    early_best = next(_iterate_bests(early_performances), None)
    return early_best or next(_iterate_bests(await list_performances(context)), None)


async def list_bests_on_date(context: UserContext, day: date) -> list[NewBest]:
    performances = await list_performances(context, WorkoutEntry.local_date == day)
    if not performances:
        return []
    has_same_exercise = or_(
        *(
            WorkoutEntry.exercises.contains([{"exercise_id": performance.exercise_id}])
            for performance in performances
        )
    )
    history = await list_performances(context, has_same_exercise, WorkoutEntry.local_date <= day)
    return [best for best in _iterate_bests(history) if best.date == day]


def _iterate_bests(performances: Iterable[PerformanceRead]) -> Iterator[NewBest]:
    """`performances` are oldest first. The first one of an exercise is not a best."""
    best_ranks: dict[str, tuple[int, int, int]] = {}
    for performance in performances:
        exercise_id = performance.exercise_id
        best_set = find_best_set(performance.sets, exercise_id)
        if best_set is None:
            continue
        rank = compute_set_rank(best_set, exercise_id)
        if rank > best_ranks.setdefault(exercise_id, rank):
            best_ranks[exercise_id] = rank
            yield NewBest(performance.local_date, exercise_id, performance.name, best_set)
