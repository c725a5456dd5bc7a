"""Logs a workout."""

from typing import Any, Literal
from uuid import uuid4

from app.ai.chat_amounts import Distance, Duration, Load, Repetitions, StatedValues
from app.ai.chat_fields import AnswerPart, EntryTiming, Text
from app.data.activities import find_activity
from app.data.exercises import find_exercise
from app.domain.sync.records import Collection
from app.domain.units import round_half_up
from app.schemas.entries import WorkoutRead, WorkoutWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.workout_exercises import (
    StatedExercise,
    apply_stated_exercises,
    dump_exercises,
)
from app.services.chat.turn_context import ChatTurnContext
from app.services.entries.workouts import save_workout

PROMPT = """\
workout: name, [english, met, hours, minutes, seconds, km | miles | meters, sets, reps, stated,
exercises, day, time, confidence]. english: the activity, such as running. met: only for a rare one.
  Strength training is one workout with exercises: a list of {name, [english, sets, reps, kg | lb,
seconds, warmup, bodyweight, set]}; repeat an exercise for sets that differ. To amend one, give its
name and new values; set: a set's number, to change or add only that set. remove: exercise names.
bodyweight: true for no load."""

ASSUMED_DURATION_MIN = 30
AMOUNT_FIELDS = {"duration_min", "distance_km", "reps", "exercises", "kcal_burned"}
"""A workout needs one of these."""


class Activity(AnswerPart):
    english: Text | None = None
    met: float | None = None


class WorkoutAmounts(Repetitions, Distance, Duration):
    stated: StatedValues | None = None
    exercises: list[StatedExercise] | None = None


class WorkoutOperation(Load, EntryTiming, WorkoutAmounts, Activity, Operation):
    """`Load` is not in the prompt: models state it beside `sets` and `reps` unasked."""

    action: Literal["workout"]
    name: Text

    def get_title(self) -> str:
        return self.name


async def apply_operation(turn: ChatTurnContext, operation: WorkoutOperation) -> list[AnyCard]:
    fields = {
        **turn.build_entry_fields(operation.confidence),
        **build_activity_fields(operation.name, operation),
        **build_amount_fields(operation),
        "at": turn.resolve_time(operation),
    }
    if stated_exercises := _list_stated_exercises(operation):
        fields |= dump_exercises(apply_stated_exercises([], stated_exercises))
    is_amount_missing = AMOUNT_FIELDS.isdisjoint(fields)
    if is_amount_missing:
        fields |= {"duration_min": ASSUMED_DURATION_MIN, "is_draft": True}
    card = build_created_card(
        await save_workout(turn.context, uuid4(), WorkoutWrite(**fields)),
        confidence=operation.confidence,
        missing_field="durationMin" if is_amount_missing else None,
    )
    return [card]


def _list_stated_exercises(operation: WorkoutOperation) -> list[StatedExercise]:
    """Reps with a load, or reps of a known exercise, make the workout itself an exercise."""
    if operation.exercises:
        return operation.exercises
    is_known = find_exercise(operation.name) or find_exercise(operation.english or "")
    if not operation.reps or not (is_known or operation.convert_to_load_kg()):
        return []
    keys = {"name", "english", "sets", "reps", "kg", "lb"}
    return [StatedExercise(**operation.model_dump(include=keys))]


def build_activity_fields(name: str, stated: Activity) -> dict[str, Any]:
    activity = find_activity(stated.english or name) or find_activity(name)
    return {
        "activity": name,
        "activity_id": activity.id if activity else None,
        "met": None if activity else stated.met or None,
    }


def build_amount_fields(amounts: WorkoutAmounts) -> dict[str, Any]:
    """Return the write fields of the stated amounts only."""
    fields = {"distance_km": amounts.convert_to_km(), "sets": amounts.sets, "reps": amounts.reps}
    fields = {name: value for name, value in fields.items() if value}
    if minutes := amounts.convert_to_minutes():
        fields |= {"duration_min": max(1, round_half_up(minutes)), "is_duration_estimated": False}
    if kcal := amounts.stated and amounts.stated.convert_to_kcal():
        fields |= {"kcal_burned": round_half_up(kcal), "is_kcal_computed": False}
    return fields


def has_assumed_duration(workout: WorkoutRead) -> bool:
    is_duration_alone = workout.distance_km is None and workout.reps is None
    return workout.is_draft and is_duration_alone and workout.duration_min == ASSUMED_DURATION_MIN


DEFINITION = OperationDefinition(WorkoutOperation, PROMPT, apply_operation, Collection.WORKOUTS)
