"""Saves the entries of a model answer through the services that forms use."""

from typing import Any
from uuid import uuid4

from pydantic import ValidationError

from app.ai.chat_answer import AnyEntryAnswer, MealAnswer, WaterAnswer, WeightAnswer, WorkoutAnswer
from app.domain.entries import (
    MIN_SAVE_CONFIDENCE,
    EntrySource,
    NutritionSource,
    convert_volume_to_glasses,
    is_weight_outlier,
)
from app.domain.errors import AppError
from app.domain.local_time import resolve_relative_time
from app.domain.messages import CardOutcome
from app.domain.records import Collection, compute_next_version
from app.domain.units import KG_PER_POUND, KM_PER_MILE, ML_PER_FLUID_OUNCE, round_half_up
from app.models.entries import Entry
from app.schemas.chat import ChatRequest
from app.schemas.entries import MealItem, MealWrite, WaterWrite, WeightWrite, WorkoutWrite
from app.schemas.errors import ErrorRead, convert_validation_errors
from app.schemas.messages import MessageCard
from app.services.context import UserContext
from app.services.entries import find_latest_weight_kg, save_water, save_weight
from app.services.meals import save_meal
from app.services.targets import get_targets
from app.services.workouts import save_workout

COLLECTIONS_BY_KIND = {
    "meal": Collection.MEALS,
    "workout": Collection.WORKOUTS,
    "water": Collection.WATER,
    "weight": Collection.WEIGHTS,
}
KM_PER_UNIT = {"km": 1, "m": 0.001, "mi": KM_PER_MILE}
ML_PER_UNIT = {"ml": 1, "l": 1000, "fl_oz": ML_PER_FLUID_OUNCE}
KG_PER_UNIT = {"kg": 1, "lb": KG_PER_POUND}


async def save_answer_entry(
    context: UserContext, request: ChatRequest, answer: AnyEntryAnswer
) -> MessageCard:
    """Save one entry and return its card. A refusal becomes a card, not an exception."""
    collection = COLLECTIONS_BY_KIND[answer.kind]
    try:
        entry = await _save_entry(context, request, answer)
    except ValidationError as error:
        return _build_rejected_card(collection, convert_validation_errors(error.errors()))
    except AppError as error:
        return _build_rejected_card(collection, error)
    return MessageCard(
        outcome=CardOutcome.CREATED,
        collection=collection,
        record_id=entry.id,
        confidence=answer.confidence,
    )


def _build_rejected_card(collection: Collection, error: AppError) -> MessageCard:
    return MessageCard(
        outcome=CardOutcome.REJECTED, collection=collection, error=ErrorRead.model_validate(error)
    )


async def _save_entry(context: UserContext, request: ChatRequest, answer: AnyEntryAnswer) -> Entry:
    written_at = min(request.sent_at, context.now)
    at = resolve_relative_time(written_at, request.timezone, answer.days_ago, answer.time)
    fields: dict[str, Any] = {
        "updated_at": compute_next_version(context.now),
        "timezone": request.timezone,
        "source": EntrySource.CHAT,
        "is_draft": answer.confidence < MIN_SAVE_CONFIDENCE,
    }
    match answer:
        case MealAnswer():
            fields |= _convert_meal(answer)
            if request.photo:
                fields |= {"source": EntrySource.PHOTO, "photo_id": request.photo_id}
            return await save_meal(context, uuid4(), MealWrite(eaten_at=at, **fields))
        case WorkoutAnswer():
            fields |= _convert_workout(answer)
            return await save_workout(context, uuid4(), WorkoutWrite(at=at, **fields))
        case WaterAnswer():
            glasses = await _count_glasses(context, answer)
            return await save_water(context, uuid4(), WaterWrite(at=at, glasses=glasses, **fields))
        case WeightAnswer():
            kg = answer.amount * KG_PER_UNIT[answer.unit]
            fields["is_draft"] |= is_weight_outlier(kg, await find_latest_weight_kg(context))
            return await save_weight(context, uuid4(), WeightWrite(at=at, kg=kg, **fields))


def _convert_meal(answer: MealAnswer) -> dict[str, Any]:
    items = [
        MealItem(**item.model_dump(), nutrition_source=NutritionSource.ESTIMATE)
        for item in answer.items
    ]
    return {
        "meal_type": answer.meal_type,
        "description": ", ".join(item.name for item in items),
        "items": items,
        "kcal": round_half_up(sum(item.kcal for item in items)),
        "protein_g": sum(item.protein_g for item in items),
        "carbs_g": sum(item.carbs_g for item in items),
        "fat_g": sum(item.fat_g for item in items),
    }


def _convert_workout(answer: WorkoutAnswer) -> dict[str, Any]:
    km_per_unit = KM_PER_UNIT[answer.distance_unit or "km"]
    return {
        "activity": answer.name,
        "activity_id": answer.standard_name,
        "met": answer.met,
        "duration_min": max(1, round_half_up(answer.minutes)) if answer.minutes else None,
        "distance_km": answer.distance * km_per_unit if answer.distance else None,
        "sets": answer.sets,
        "reps": answer.reps,
        "kcal_burned": answer.stated_kcal,
    }


async def _count_glasses(context: UserContext, answer: WaterAnswer) -> int:
    glass_ml = (await get_targets(context, context.today)).glass_ml
    ml_per_unit = glass_ml if answer.unit == "glass" else ML_PER_UNIT[answer.unit]
    return convert_volume_to_glasses(answer.amount * ml_per_unit, glass_ml)
