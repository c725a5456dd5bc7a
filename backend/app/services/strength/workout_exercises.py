"""Matches the exercises of a workout with the exercise table."""

from app.data.exercises import find_exercise
from app.domain.strength.exercises import STRENGTH_ACTIVITY_ID, build_custom_exercise_id
from app.schemas.exercises import WorkoutExercise


def resolve_exercise_id(name: str) -> str:
    exercise = find_exercise(name)
    return exercise.id if exercise else build_custom_exercise_id(name)


def resolve_exercise(write: WorkoutExercise) -> WorkoutExercise:
    """Return `write` with its id, and with the muscle group that the table has for it."""
    exercise_id = write.exercise_id or resolve_exercise_id(write.name)
    exercise = find_exercise(exercise_id)
    if exercise is None:
        return write.model_copy(update={"exercise_id": exercise_id})
    return write.model_copy(
        update={"exercise_id": exercise.id, "muscle_group": exercise.muscle_group}
    )


def choose_activity_id(writes: list[WorkoutExercise]) -> str:
    """Return the activity that all exercises share, or else general strength training."""
    exercises = [find_exercise(write.exercise_id or write.name) for write in writes]
    activity_ids = {item.activity_id if item else STRENGTH_ACTIVITY_ID for item in exercises}
    return activity_ids.pop() if len(activity_ids) == 1 else STRENGTH_ACTIVITY_ID
