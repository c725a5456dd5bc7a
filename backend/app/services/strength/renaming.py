"""Renames one of the user's own exercises, which exist only inside workouts."""

from app.data.exercises import find_exercise
from app.models.entries import WorkoutEntry
from app.schemas.exercises import ExerciseRename, RenamedExerciseRead, WorkoutExerciseRead
from app.services.context import UserContext
from app.services.strength.workout_exercises import resolve_exercise_id
from app.services.sync.records import select_records, update_derived_columns


async def rename_exercise(context: UserContext, rename: ExerciseRename) -> RenamedExerciseRead:
    """The workouts keep their versions, so an edit that another device has queued still applies."""
    renamed = RenamedExerciseRead(exercise_id=resolve_exercise_id(rename.name), name=rename.name)
    new_fields = renamed.model_dump()
    if table_exercise := find_exercise(rename.name):
        new_fields["muscle_group"] = table_exercise.muscle_group
    has_exercise = WorkoutEntry.exercises.contains([{"exercise_id": rename.exercise_id}])
    workouts = await context.session.scalars(
        select_records(context, WorkoutEntry).where(has_exercise)
    )
    for workout in workouts.all():
        exercises = [
            WorkoutExerciseRead.model_validate(
                fields | new_fields if fields["exercise_id"] == rename.exercise_id else fields
            )
            for fields in workout.exercises or []
        ]
        merged_exercises = [item.model_dump(mode="json") for item in _merge_duplicates(exercises)]
        # A workout with one exercise is named after it by default.
        is_named_after_exercise = resolve_exercise_id(workout.activity) == rename.exercise_id
        activity = rename.name if is_named_after_exercise else workout.activity
        await update_derived_columns(
            context, workout, {"activity": activity, "exercises": merged_exercises}
        )
    return renamed


def _merge_duplicates(exercises: list[WorkoutExerciseRead]) -> list[WorkoutExerciseRead]:
    """Append the sets of a repeated exercise id to its first occurrence."""
    exercises_by_id: dict[str, WorkoutExerciseRead] = {}
    for exercise in exercises:
        if exercise.exercise_id in exercises_by_id:
            exercises_by_id[exercise.exercise_id].sets += exercise.sets
        else:
            exercises_by_id[exercise.exercise_id] = exercise
    return list(exercises_by_id.values())
