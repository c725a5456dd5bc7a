"""Builds and changes the exercises of a workout from the model's answer."""

from typing import Any

from app.ai.chat_amounts import Load, Repetitions
from app.ai.chat_fields import AnswerPart, Text
from app.data.exercises import find_exercise
from app.domain.chat.stated_names import list_matching_indexes
from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_WORKOUT_SETS
from app.domain.strength.exercises import build_custom_exercise_id
from app.schemas.exercises import ExerciseSetRead, WorkoutExerciseRead


class SetAmounts(Load, Repetitions):
    seconds: int | None = None
    warmup: bool | None = None
    bodyweight: bool | None = None
    """Removes the load. `kg: 0` cannot, because models write 0 for an unstated amount."""


class ExerciseName(AnswerPart):
    name: Text
    english: Text | None = None


class StatedExercise(SetAmounts, ExerciseName):
    """Equal sets of one exercise."""

    set: int | None = None
    """The number, from 1, of the one set that an amend changes or adds."""


def apply_stated_exercises(
    exercises: list[WorkoutExerciseRead], stated_exercises: list[StatedExercise]
) -> list[WorkoutExerciseRead]:
    """The first mention of one of `exercises` changes its sets. Any other mention adds sets."""
    exercises_by_id = {item.exercise_id: item.model_copy(deep=True) for item in exercises}
    unmentioned_ids = set(exercises_by_id)
    for stated in stated_exercises:
        new_exercise = _build_empty_exercise(stated)
        exercise = exercises_by_id.setdefault(new_exercise.exercise_id, new_exercise)
        if stated.set and exercise.sets:
            exercise.sets = _change_one_set(exercise.sets, stated.set, stated)
        elif exercise.exercise_id in unmentioned_ids and not stated.warmup:
            exercise.sets = _change_working_sets(exercise.sets, stated)
        else:
            exercise.sets += _build_sets(exercise.sets, stated)
        unmentioned_ids.discard(exercise.exercise_id)
    return list(exercises_by_id.values())


def _change_working_sets(sets: list[ExerciseSetRead], stated: SetAmounts) -> list[ExerciseSetRead]:
    working_sets = [_change_set(item, stated) for item in sets if not item.is_warm_up]
    if stated.sets:
        set_count = _get_set_count(stated)
        working_sets = (working_sets + working_sets[-1:] * set_count)[:set_count]
    return [item for item in sets if item.is_warm_up] + working_sets


def remove_exercises(
    exercises: list[WorkoutExerciseRead], names: list[str]
) -> list[WorkoutExerciseRead]:
    for name in names:
        exercise_id = _build_empty_exercise(ExerciseName(name=name)).exercise_id
        matches = [item for item in exercises if item.exercise_id == exercise_id] or [
            exercises[index]
            for index in list_matching_indexes(name, [item.name for item in exercises])
        ]
        if len(matches) != 1:
            message = f"remove matches {len(matches)} exercises."
            raise AppError(ErrorCode.VALIDATION_FAILED, message, field="exercises")
        exercises = [item for item in exercises if item not in matches]
    return exercises


def dump_exercises(exercises: list[WorkoutExerciseRead]) -> dict[str, Any]:
    """Return the write field of `exercises`."""
    return {"exercises": [exercise.model_dump() for exercise in exercises]}


def _build_empty_exercise(stated: ExerciseName) -> WorkoutExerciseRead:
    known = find_exercise(stated.name) or find_exercise(stated.english or stated.name)
    exercise_id = known.id if known else build_custom_exercise_id(stated.name)
    return WorkoutExerciseRead(exercise_id=exercise_id, name=stated.name, sets=[])


def _build_sets(previous_sets: list[ExerciseSetRead], stated: SetAmounts) -> list[ExerciseSetRead]:
    """What `stated` omits is as in the last of `previous_sets`."""
    template = previous_sets[-1] if previous_sets else ExerciseSetRead()
    new_set = _change_set(template.model_copy(update={"is_warm_up": False}), stated)
    if not new_set.reps and not new_set.seconds:
        raise AppError(ErrorCode.VALIDATION_FAILED, "A set needs reps or seconds.", field="reps")
    return [new_set] * _get_set_count(stated)


def _change_one_set(
    sets: list[ExerciseSetRead], set_number: int, stated: SetAmounts
) -> list[ExerciseSetRead]:
    """Sets are numbered as in the form, without warm-ups. A negative number is the last set."""
    working_indexes = [index for index, item in enumerate(sets) if not item.is_warm_up]
    if not working_indexes or set_number > len(working_indexes):
        return sets + _build_sets(sets, stated)
    index = working_indexes[max(set_number - 1, -1)]
    return [*sets[:index], _change_set(sets[index], stated), *sets[index + 1 :]]


def _change_set(exercise_set: ExerciseSetRead, stated: SetAmounts) -> ExerciseSetRead:
    changes: dict[str, Any] = {}
    if stated.reps:
        changes |= {"reps": stated.reps, "seconds": None}
    elif stated.seconds:
        changes |= {"reps": None, "seconds": stated.seconds}
    if load_kg := stated.convert_to_load_kg():
        changes["load_kg"] = load_kg
    elif stated.bodyweight:
        changes["load_kg"] = None
    if stated.warmup:
        changes["is_warm_up"] = True
    return exercise_set.model_copy(update=changes)


def _get_set_count(stated: SetAmounts) -> int:
    set_count = stated.sets or 1
    if not 1 <= set_count <= MAX_WORKOUT_SETS:
        message = f"sets must be from 1 to {MAX_WORKOUT_SETS}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="sets")
    return set_count
