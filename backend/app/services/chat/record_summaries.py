"""Describes a stored record to the model, in few enough bytes for the prompt's limit."""

from datetime import date
from itertools import groupby

from app.ai.chat_context import EntryContext, ItemContext
from app.domain.chat.stated_days import WEEKDAY_NAMES
from app.domain.preferences import Units
from app.domain.units import convert_load
from app.models.users import User
from app.schemas.base import RecordRead
from app.schemas.cycle import CycleDayRead
from app.schemas.entries import EntryRead, MealRead, WaterRead, WeightRead, WorkoutRead
from app.schemas.exercises import ExerciseSetRead, WorkoutExerciseRead
from app.schemas.fasts import FastRead
from app.schemas.health_days import HealthDayRead
from app.schemas.measurements import MeasurementRead
from app.schemas.mood_days import MoodDayRead
from app.schemas.promises import EVERY_WEEKDAY, PromiseRead
from app.services.chat.record_types import RECORD_TYPES, TaggedRecord

MAX_LISTED_EXERCISE_COUNT = 6
MAX_LISTED_SET_GROUP_COUNT = 4
MAX_CONTEXT_NAME_LENGTH = 40
MAX_CONTEXT_ITEM_COUNT = 8
DAILY_AMOUNT_FIELDS = {"waist_cm", "hips_cm", "body_fat_percent", "steps", "sleep_min"}
DAY_NAMES = {0: "today", 1: "yesterday"}


def describe_record(user: User, index: int, recent: TaggedRecord, today: date) -> EntryContext:
    record = recent.record
    kind = RECORD_TYPES[recent.collection].kind
    entry = EntryContext(index=index, kind=kind, summary=_summarize_record(user, record))
    if isinstance(record, EntryRead):
        entry.day = DAY_NAMES.get((today - record.local_date).days, record.local_date.isoformat())
    if isinstance(record, EntryRead) and record.is_draft:
        entry.is_draft = True
    if isinstance(record, MealRead):
        entry.items = [
            ItemContext(
                name=truncate_name(item.name), grams=round(item.grams) if item.grams else None
            )
            for item in record.items[:MAX_CONTEXT_ITEM_COUNT]
        ] or [ItemContext(name=truncate_name(record.description))]
    return entry


def summarize_promise(promise: PromiseRead) -> str:
    parts = [truncate_name(promise.title), "any" if promise.is_any_time else promise.time]
    if promise.times_per_week:
        parts.append(f"{promise.times_per_week} per week")
    elif promise.repeat_days == list(EVERY_WEEKDAY):
        parts.append("daily")
    elif promise.repeat_days:
        parts.append(" ".join(WEEKDAY_NAMES[number - 1][:3] for number in promise.repeat_days))
    return ", ".join(parts)


def truncate_name(name: str) -> str:
    return name[:MAX_CONTEXT_NAME_LENGTH]


def _summarize_record(user: User, record: RecordRead) -> str:
    match record:
        case MealRead() if user.tracking.calories:
            return f"{record.meal_type}, {record.kcal} kcal"
        case MealRead():
            return record.meal_type
        case WorkoutRead():
            return _summarize_workout(record, user.units)
        case WaterRead():
            return f"{record.glasses} glasses"
        case WeightRead() | MeasurementRead() if not user.tracking.weight:
            return "hidden"
        case WeightRead():
            return f"{record.kg:.1f} kg"
        case FastRead():
            return f"{record.plan}, {record.state}"
        case PromiseRead():
            return summarize_promise(record)
    return _summarize_daily_record(record)


def _summarize_daily_record(record: RecordRead) -> str:
    match record:
        case CycleDayRead():
            return f"{record.date}, {record.flow}"
        case MoodDayRead():
            # Without the note, which the form stores even if it has a crisis signal.
            feelings = filter(None, [record.mood, *record.symptoms])
            return ", ".join([str(record.date), *feelings])
        case MeasurementRead() | HealthDayRead():
            amounts = record.model_dump(include=DAILY_AMOUNT_FIELDS, exclude_none=True)
            texts = (f"{name} {amount:g}" for name, amount in amounts.items())
            return ", ".join([str(record.date), *texts])
    raise TypeError(f"{type(record).__name__} is not a record that chat can create.")


def _summarize_workout(workout: WorkoutRead, units: Units) -> str:
    activity = truncate_name(workout.activity)
    if not workout.exercises:
        return f"{activity}, {workout.duration_min or 0} min"
    exercises = workout.exercises[:MAX_LISTED_EXERCISE_COUNT]
    return f"{activity}: {', '.join(_summarize_exercise(item, units) for item in exercises)}"


def _summarize_exercise(exercise: WorkoutExerciseRead, units: Units) -> str:
    """Return a text such as "Squat 2x8@80kg 1x6@85kg". An amend numbers only the working sets."""
    name = truncate_name(exercise.name)
    set_texts = [_format_set(item, units) for item in exercise.sets if not item.is_warm_up]
    group_texts = [f"{len(list(group))}x{text}" for text, group in groupby(set_texts)]
    if len(group_texts) > MAX_LISTED_SET_GROUP_COUNT:
        return f"{name} {len(set_texts)} sets (last {set_texts[-1]})"
    return " ".join([name, *group_texts])


def _format_set(exercise_set: ExerciseSetRead, units: Units) -> str:
    amount = str(exercise_set.reps) if exercise_set.reps else f"{exercise_set.seconds}s"
    if not exercise_set.load_kg:
        return amount
    load, unit = convert_load(exercise_set.load_kg, units)
    return f"{amount}@{load:g}{unit}"
