"""Turns the keys of an amend or a copy into the write fields that they alter."""

from datetime import timedelta
from typing import Any

from app.ai.chat_amounts import BodyMeasurements, BodyWeight, Duration, Load, Volume
from app.ai.chat_fields import AnswerPart, Text, Timing
from app.domain.entries.entries import MealType, is_weight_outlier
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.cycle import Flow
from app.domain.habits.fasting import FastPlan
from app.domain.habits.promises import compute_default_start_date
from app.schemas.base import RecordRead
from app.schemas.cycle import CycleDayRead
from app.schemas.entries import MealRead, WaterRead, WeightRead, WorkoutRead
from app.schemas.fasts import FastRead
from app.schemas.health_days import HealthDayRead
from app.schemas.measurements import MeasurementRead
from app.schemas.mood_days import MoodDayRead
from app.schemas.promises import PromiseRead
from app.services.chat.operations import health, mood, promise, water, workout, workout_exercises
from app.services.chat.operations.meal_changes import ItemChanges, build_item_changes
from app.services.chat.turn_context import ChatTurnContext

CONFIRMED_FIELDS = {"is_draft": False}
"""An amount that the user states confirms a draft."""


class Labels(AnswerPart):
    name: Text | None = None
    type: MealType | None = None


class EntryChanges(Timing, Volume, workout.WorkoutAmounts, workout.Activity, ItemChanges, Labels):
    """The changes of the records that can be copied."""


class RecordChanges(
    BodyMeasurements, mood.MoodValues, promise.PromiseOptions, EntryChanges, BodyWeight
):
    plan: FastPlan | None = None
    started: Timing | None = None
    ended: Timing | None = None
    flow: Flow | None = None
    steps: int | None = None


def _list_keys(*parts: type[AnswerPart]) -> set[str]:
    return set(Timing.model_fields).union(*(part.model_fields for part in parts))


KEYS_BY_RECORD_TYPE: dict[type[RecordRead], set[str]] = {
    MealRead: _list_keys(Labels, ItemChanges) | {"stated"},
    WorkoutRead: _list_keys(workout.WorkoutAmounts, workout.Activity, Load) | {"name", "remove"},
    WaterRead: _list_keys(Volume),
    WeightRead: _list_keys(BodyWeight),
    FastRead: _list_keys(Duration) | {"plan", "started", "ended"},
    CycleDayRead: {"day", "flow", "note"},
    MoodDayRead: _list_keys(mood.MoodValues) | {"remove"},
    MeasurementRead: _list_keys(BodyMeasurements),
    HealthDayRead: _list_keys(Duration) | {"steps"},
    PromiseRead: _list_keys(promise.PromiseOptions) | {"name"},
}


async def build_changed_fields(
    turn: ChatTurnContext, record: RecordRead, changes: RecordChanges
) -> dict[str, Any]:
    stated_keys = {key for key in RecordChanges.model_fields if getattr(changes, key)}
    if foreign_keys := stated_keys - KEYS_BY_RECORD_TYPE[type(record)]:
        message = f"{min(foreign_keys)} does not apply to a {type(record).__name__}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field=min(foreign_keys))
    match record:
        case MealRead():
            return await _change_meal(turn, record, changes)
        case WorkoutRead():
            return _change_workout(record, changes) | _move_entry(turn, record, changes)
        case WaterRead():
            fields = water.build_amount_fields(turn, changes)
            return (fields and fields | CONFIRMED_FIELDS) | _move_entry(turn, record, changes)
        case WeightRead():
            return _change_weight(turn, record, changes) | _move_entry(turn, record, changes)
        case FastRead():
            return _change_fast(turn, record, changes)
        case PromiseRead():
            return _change_promise(turn, record, changes)
    return _change_daily_record(turn, record, changes)


def _change_daily_record(
    turn: ChatTurnContext, record: RecordRead, changes: RecordChanges
) -> dict[str, Any]:
    match record:
        case MoodDayRead():
            return mood.build_mood_fields(changes, record, changes.remove)
        case MeasurementRead():
            return changes.convert_to_fields()
        case HealthDayRead():
            return health.build_health_fields(turn, record.date, changes, changes.steps)
    return changes.model_dump(include={"flow", "note"}, exclude_none=True)


def _move_entry(
    turn: ChatTurnContext, entry: MealRead | WorkoutRead | WaterRead | WeightRead, timing: Timing
) -> dict[str, Any]:
    if not timing.is_timed:
        return {}
    field = "eaten_at" if isinstance(entry, MealRead) else "at"
    instant = turn.resolve_time(timing, default=getattr(entry, field))
    return {field: instant, "timezone": turn.request.timezone}


async def _change_meal(
    turn: ChatTurnContext, meal: MealRead, changes: RecordChanges
) -> dict[str, Any]:
    fields = await build_item_changes(turn, meal, changes, changes.stated)
    if fields:
        fields |= CONFIRMED_FIELDS
    if changes.type:
        fields["meal_type"] = changes.type
    if changes.name:
        fields["description"] = changes.name
    return fields | _move_entry(turn, meal, changes)


def _change_workout(record: WorkoutRead, changes: RecordChanges) -> dict[str, Any]:
    fields = workout.build_amount_fields(changes) | _change_exercises(record, changes)
    if not workout.AMOUNT_FIELDS.isdisjoint(fields):
        if workout.has_assumed_duration(record):
            fields = {"duration_min": None} | fields
        fields |= CONFIRMED_FIELDS
    if name := changes.name or changes.english:
        fields |= workout.build_activity_fields(name, changes)
    return fields


def _change_exercises(record: WorkoutRead, changes: RecordChanges) -> dict[str, Any]:
    """Sets, reps or a load without an exercise's name refer to the workout's only exercise."""
    exercises = record.exercises or []
    amounts = changes.model_dump(include={"sets", "reps", "kg", "lb"}, exclude_none=True)
    has_load = bool(changes.kg or changes.lb)
    stated_exercises = changes.exercises or []
    if not stated_exercises and (has_load or (exercises and any(amounts.values()))):
        if len(exercises) > 1:
            message = "The change names no exercise, and the workout has several."
            raise AppError(ErrorCode.VALIDATION_FAILED, message, field="exercises")
        subject = {"name": record.activity, "sets": record.sets, "reps": record.reps}
        if exercises:
            subject = {"name": exercises[0].name, "english": exercises[0].exercise_id}
        stated_exercises = [workout_exercises.StatedExercise(**subject | amounts)]
    if not stated_exercises and not changes.remove:
        return {}
    exercises = workout_exercises.remove_exercises(exercises, changes.remove or [])
    exercises = workout_exercises.apply_stated_exercises(exercises, stated_exercises)
    return workout_exercises.dump_exercises(exercises)


def _change_weight(
    turn: ChatTurnContext, weight: WeightRead, changes: RecordChanges
) -> dict[str, Any]:
    kg = changes.convert_to_kg()
    if kg is None:
        return {}
    if kg == weight.kg:
        return CONFIRMED_FIELDS
    latest_kg = turn.user_state.find_latest_weight_kg(excluded_id=weight.id)
    return {"kg": kg, "is_draft": is_weight_outlier(kg, latest_kg)}


def _change_fast(turn: ChatTurnContext, fast: FastRead, changes: RecordChanges) -> dict[str, Any]:
    """A bare time is the end of a finished fast, and a bare day moves all of it."""
    start_at, end_at = fast.start_at, fast.end_at
    if changes.is_timed and end_at:
        moved_end_at = turn.resolve_time(changes, default=end_at)
        if not changes.time:
            start_at += moved_end_at - end_at
        end_at = moved_end_at
    elif changes.is_timed:
        start_at = turn.resolve_time(changes, default=start_at)
    if changes.started:
        start_at = turn.resolve_time(changes.started, default=start_at)
    if changes.ended:
        end_at = turn.resolve_time(changes.ended, default=end_at)
    if minutes := changes.convert_to_minutes():
        start_at = (end_at or turn.user_state.written_at) - timedelta(minutes=minutes)
    return {"start_at": start_at, "end_at": end_at, "plan": changes.plan or fast.plan}


def _change_promise(
    turn: ChatTurnContext, record: PromiseRead, changes: RecordChanges
) -> dict[str, Any]:
    fields = promise.build_schedule_fields(turn, changes, changes.day, changes.time)
    if record.is_any_time and fields.get("is_any_time") is False:
        fields.setdefault("alarm", True)
    if record.repeat_days and changes.repeat == [] and not changes.per_week:
        time = fields.get("time", record.time)
        fields.setdefault(
            "start_date", compute_default_start_date(turn.user_state.written_at, time)
        )
    return fields | {"title": changes.name or record.title}
