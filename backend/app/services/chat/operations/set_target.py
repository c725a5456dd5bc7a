"""Changes a daily target, the glass size or the goal weight."""

from typing import Literal

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from app.ai.chat_amounts import BodyWeight, StatedValues, Volume
from app.domain.account.cautions import (
    Caution,
    find_calorie_target_caution,
    find_goal_weight_caution,
    find_macro_caution,
)
from app.domain.account.targets import Targets
from app.domain.errors import AppError, ErrorCode
from app.domain.units import round_half_up
from app.models.profiles import Profile
from app.schemas.action_cards import SettingCard, SettingName
from app.schemas.messages import AnyCard
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import get_profile, update_profile
from app.services.account.targets import get_targets
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
set: target, amount, unit. Changes a setting to a new total. target: calories, protein, fat,
water (all per day), glass_size or goal_weight. unit: kcal, kj, g, glasses, ml, liters, fl_oz,
kg, lb or stone."""

Target = Literal["calories", "protein", "fat", "water", "glass_size", "goal_weight"]
SETTINGS_BY_TARGET: dict[Target, SettingName] = {
    "calories": "calorieTarget",
    "protein": "proteinTargetG",
    "fat": "fatTargetG",
    "water": "waterTargetGlasses",
    "glass_size": "glassMl",
    "goal_weight": "goalWeightKg",
}


class SetOperation(Operation):
    action: Literal["set"]
    target: Target
    amount: float
    unit: Literal["kcal", "kj", "g", "glasses", "ml", "liters", "fl_oz", "kg", "lb", "stone"]


async def apply_operation(turn: ChatTurnContext, operation: SetOperation) -> list[AnyCard]:
    """Like the form, store a value that has a caution only after the user confirms it."""
    context, setting = turn.context, SETTINGS_BY_TARGET[operation.target]
    profile, targets = await get_profile(context), await get_targets(context, context.today)
    value = _convert_amount(operation, targets.glass_ml)
    stored_value = getattr(profile if setting == "goalWeightKg" else targets, to_snake(setting))
    macro_grams = {"protein": targets.protein_g, "fat": targets.fat_g}
    previous_value = macro_grams.get(operation.target, stored_value)
    card = SettingCard(
        outcome="changed",
        setting=setting,
        previous_value=previous_value,
        was_default=stored_value is None,
        value=value,
    )
    try:
        patch = ProfilePatch.model_validate({setting: value})
    except ValidationError:
        card.outcome = "out_of_range"
        return [card]
    if value == previous_value:
        card.outcome = "unchanged"
    elif caution := _find_caution(profile, targets, setting, value):
        card.outcome, card.caution = "confirmation_required", caution
    else:
        await update_profile(context, patch)
    return [card]


def _convert_amount(operation: SetOperation, glass_ml: int) -> float:
    amounts = {operation.unit: operation.amount}
    if operation.target == "calories":
        value = StatedValues.model_validate(amounts).convert_to_kcal()
    elif operation.target in ("protein", "fat"):
        value = amounts.get("g") or None
    elif operation.target == "goal_weight":
        value = BodyWeight.model_validate(amounts).convert_to_kg()
    else:
        value = Volume.model_validate(amounts).convert_to_ml(glass_ml)
    if value is None:
        message = f"amount is 0, or unit {operation.unit} does not measure {operation.target}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="unit")
    if operation.target == "goal_weight":
        return value
    return round_half_up(value / glass_ml if operation.target == "water" else value)


def _find_caution(
    profile: Profile, targets: Targets, setting: SettingName, value: float
) -> Caution | None:
    if setting == "calorieTarget" and (
        caution := find_calorie_target_caution(round(value), profile.sex)
    ):
        return caution
    if setting in ("calorieTarget", "proteinTargetG", "fatTargetG"):
        return find_macro_caution(targets.apply_changes({to_snake(setting): value}))
    if setting == "goalWeightKg" and profile.height_cm:
        return find_goal_weight_caution(value, profile.height_cm)
    return None


DEFINITION = OperationDefinition(SetOperation, PROMPT, apply_operation)
