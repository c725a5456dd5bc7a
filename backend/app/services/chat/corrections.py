"""Applies a correction to a stored record. Only the fields that it names change."""

from datetime import datetime
from typing import Any

from app.ai.chat_answer import CorrectionAnswer
from app.domain.chat.stated_amounts import (
    convert_to_glasses,
    convert_to_kcal,
    convert_to_kg,
    convert_to_km,
    convert_to_whole_minutes,
)
from app.domain.entries.entries import is_weight_outlier
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_datetime
from app.domain.units import round_half_up
from app.models.synced import SyncedRecord
from app.schemas.base import RecordRead
from app.schemas.entries import (
    MealRead,
    MealWrite,
    WaterRead,
    WaterWrite,
    WeightRead,
    WeightWrite,
    WorkoutRead,
    WorkoutWrite,
)
from app.schemas.fasts import FastRead, FastWrite
from app.schemas.promises import PromiseRead, PromiseWrite
from app.services.chat.meals import correct_meal_energy, correct_meal_portion
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.context import UserContext
from app.services.entries.entries import save_water, save_weight
from app.services.entries.meals import save_meal
from app.services.entries.workouts import save_workout
from app.services.habits.fasts import save_fast
from app.services.habits.promises import save_promise


async def correct_record(
    turn: ChatTurnContext, previous: RecordRead, correction: CorrectionAnswer
) -> RecordChange:
    changes: dict[str, Any] = {}
    if correction.amount is not None:
        # An amount that the user states confirms a draft.
        changes |= {"is_draft": False}
        changes |= _correct_amount(turn, previous, correction, correction.amount)
    if correction.days_ago is not None or correction.time:
        changes |= _correct_time(turn, previous, correction)
    if correction.meal_type and isinstance(previous, MealRead):
        changes |= {"meal_type": correction.meal_type}
    if not changes:
        raise _build_mismatch_error(previous, "amount")
    fields = turn.build_updated_fields(previous, changes)
    return RecordChange(await _save_fields(turn.context, previous, fields), previous)


def _correct_amount(
    turn: ChatTurnContext, previous: RecordRead, correction: CorrectionAnswer, amount: float
) -> dict[str, Any]:
    unit = correction.unit or ""
    match previous, unit:
        case MealRead() as meal, "g" | "ml":
            return correct_meal_portion(meal, correction.item_index, amount)
        case MealRead() as meal, "kcal" | "kj":
            return correct_meal_energy(meal, correction.item_index, convert_to_kcal(amount, unit))
        case WorkoutRead(), "min":
            duration_min = convert_to_whole_minutes(amount)
            return {"duration_min": duration_min, "is_duration_estimated": False}
        case WorkoutRead(), "km" | "m" | "mi":
            return {"distance_km": convert_to_km(amount, unit)}
        case WorkoutRead(), "reps":
            return {"reps": round_half_up(amount)}
        case WorkoutRead(), "kcal" | "kj":
            kcal_burned = round_half_up(convert_to_kcal(amount, unit))
            return {"kcal_burned": kcal_burned, "is_kcal_computed": False}
        case WaterRead(), "glass" | "ml" | "l" | "fl_oz":
            return {"glasses": convert_to_glasses(amount, unit, turn.user_state.targets.glass_ml)}
        case WeightRead(), "kg" | "lb":
            kg = convert_to_kg(amount, unit)
            latest_kg = turn.user_state.find_latest_weight_kg(excluded_id=previous.id)
            return {"kg": kg, "is_draft": is_weight_outlier(kg, latest_kg)}
    raise _build_mismatch_error(previous, "unit")


def _correct_time(
    turn: ChatTurnContext, previous: RecordRead, correction: CorrectionAnswer
) -> dict[str, Any]:
    def move_instant(instant: datetime) -> datetime:
        local = get_local_datetime(instant, turn.request.timezone)
        stored_days_ago = (turn.user_state.written_at.date() - local.date()).days
        days_ago = stored_days_ago if correction.days_ago is None else correction.days_ago
        return turn.resolve_time(days_ago, correction.time or f"{local:%H:%M}")

    timezone = turn.request.timezone
    match previous:
        case MealRead():
            return {"eaten_at": move_instant(previous.eaten_at), "timezone": timezone}
        case WorkoutRead() | WaterRead() | WeightRead():
            return {"at": move_instant(previous.at), "timezone": timezone}
        case FastRead() if previous.end_at:
            return {"end_at": move_instant(previous.end_at)}
        case FastRead():
            return {"start_at": move_instant(previous.start_at)}
        case PromiseRead() if correction.time:
            return {"time": correction.time.zfill(len("HH:MM"))}
    raise _build_mismatch_error(previous, "time")


async def _save_fields(
    context: UserContext, previous: RecordRead, fields: dict[str, Any]
) -> SyncedRecord:
    match previous:
        case MealRead():
            return await save_meal(context, previous.id, MealWrite(**fields))
        case WorkoutRead():
            return await save_workout(context, previous.id, WorkoutWrite(**fields))
        case WaterRead():
            return await save_water(context, previous.id, WaterWrite(**fields))
        case WeightRead():
            return await save_weight(context, previous.id, WeightWrite(**fields))
        case FastRead():
            return await save_fast(context, previous.id, FastWrite(**fields))
        case PromiseRead():
            return await save_promise(context, previous.id, PromiseWrite(**fields))
    raise TypeError(f"{type(previous).__name__} has no correctable field.")


def _build_mismatch_error(previous: RecordRead, field: str) -> AppError:
    message = f"The correction's {field} does not apply to a {type(previous).__name__}."
    return AppError(ErrorCode.VALIDATION_FAILED, message, field=field)
