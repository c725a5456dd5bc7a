"""Saves the workouts, water and weights of an answer through the services that forms use."""

from uuid import uuid4

from app.ai.chat_answer import WaterAnswer, WeightAnswer, WorkoutAnswer
from app.data.activities import find_activity
from app.domain.chat.stated_amounts import (
    convert_to_glasses,
    convert_to_kcal,
    convert_to_kg,
    convert_to_km,
    convert_to_whole_minutes,
)
from app.domain.entries.entries import is_weight_outlier
from app.domain.units import round_half_up
from app.schemas.entries import WaterWrite, WeightWrite, WorkoutWrite
from app.services.chat.scope import AnswerScope, RecordChange
from app.services.entries.entries import save_water, save_weight
from app.services.entries.workouts import save_workout


async def create_workout(scope: AnswerScope, answer: WorkoutAnswer) -> RecordChange:
    activity = find_activity(answer.standard_name) or find_activity(answer.name)
    distance, stated_kcal = answer.distance, answer.stated_kcal
    # Models write 0 as well as null for an amount that was not stated.
    write = WorkoutWrite(
        at=scope.resolve_time(answer.days_ago, answer.time),
        activity=answer.name,
        activity_id=activity.id if activity else None,
        met=None if activity else answer.met,
        duration_min=convert_to_whole_minutes(answer.minutes) if answer.minutes else None,
        distance_km=convert_to_km(distance, answer.distance_unit or "km") if distance else None,
        sets=answer.sets or None,
        reps=answer.reps or None,
        kcal_burned=round_half_up(convert_to_kcal(stated_kcal, "kcal")) if stated_kcal else None,
        **scope.build_entry_fields(answer),
    )
    return RecordChange(await save_workout(scope.context, uuid4(), write))


async def create_water(scope: AnswerScope, answer: WaterAnswer) -> RecordChange:
    write = WaterWrite(
        at=scope.resolve_time(answer.days_ago, answer.time),
        glasses=convert_to_glasses(answer.amount, answer.unit, scope.snapshot.targets.glass_ml),
        **scope.build_entry_fields(answer),
    )
    return RecordChange(await save_water(scope.context, uuid4(), write))


async def create_weight(scope: AnswerScope, answer: WeightAnswer) -> RecordChange:
    kg = convert_to_kg(answer.amount, answer.unit)
    fields = scope.build_entry_fields(answer)
    fields["is_draft"] |= is_weight_outlier(kg, scope.snapshot.find_latest_weight_kg())
    write = WeightWrite(at=scope.resolve_time(answer.days_ago, answer.time), kg=kg, **fields)
    return RecordChange(await save_weight(scope.context, uuid4(), write))
