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
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.entries.entries import save_water, save_weight
from app.services.entries.workouts import save_workout


async def create_workout(turn: ChatTurnContext, answer: WorkoutAnswer) -> RecordChange:
    activity = find_activity(answer.standard_name) or find_activity(answer.name)
    distance, stated_kcal = answer.distance, answer.stated_kcal
    # Models write 0 as well as null for an amount that was not stated.
    write = WorkoutWrite(
        at=turn.resolve_time(answer.days_ago, answer.time),
        activity=answer.name,
        activity_id=activity.id if activity else None,
        met=None if activity else answer.met,
        duration_min=convert_to_whole_minutes(answer.minutes) if answer.minutes else None,
        distance_km=convert_to_km(distance, answer.distance_unit or "km") if distance else None,
        sets=answer.sets or None,
        reps=answer.reps or None,
        kcal_burned=round_half_up(convert_to_kcal(stated_kcal, "kcal")) if stated_kcal else None,
        **turn.build_entry_fields(answer),
    )
    return RecordChange(await save_workout(turn.context, uuid4(), write))


async def create_water(turn: ChatTurnContext, answer: WaterAnswer) -> RecordChange:
    write = WaterWrite(
        at=turn.resolve_time(answer.days_ago, answer.time),
        glasses=convert_to_glasses(answer.amount, answer.unit, turn.user_state.targets.glass_ml),
        **turn.build_entry_fields(answer),
    )
    return RecordChange(await save_water(turn.context, uuid4(), write))


async def create_weight(turn: ChatTurnContext, answer: WeightAnswer) -> RecordChange:
    kg = convert_to_kg(answer.amount, answer.unit)
    fields = turn.build_entry_fields(answer)
    fields["is_draft"] |= is_weight_outlier(kg, turn.user_state.find_latest_weight_kg())
    write = WeightWrite(at=turn.resolve_time(answer.days_ago, answer.time), kg=kg, **fields)
    return RecordChange(await save_weight(turn.context, uuid4(), write))
