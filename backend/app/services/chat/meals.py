"""Builds a meal from the items of an answer, and applies corrections to its items."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any
from uuid import uuid4

from app.ai.chat_answer import MealAnswer, MealItemAnswer
from app.domain.chat.stated_amounts import check_amount, convert_to_kcal
from app.domain.chat.stated_times import find_implied_meal_time
from app.domain.entries.entries import EntrySource, NutritionSource
from app.domain.errors import AppError, ErrorCode
from app.domain.foods.nutrition import Nutrition, StatedNutrition, sum_nutrition
from app.domain.limits import MAX_NAME_LENGTH
from app.domain.units import round_half_up
from app.schemas.entries import MealItem, MealItemRead, MealRead, MealWrite
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.entries.meals import save_meal
from app.services.foods.meal_grounding import ItemEstimate, ground_meal_items
from app.services.foods.meal_items import get_nutrition


async def create_meal(turn: ChatTurnContext, answer: MealAnswer) -> RecordChange:
    has_photo = turn.request.photo is not None
    estimates = [_build_estimate(item, has_photo=has_photo) for item in answer.items]
    items = await ground_meal_items(turn.context, estimates)
    fields = turn.build_entry_fields(answer) | _build_item_fields(items)
    if has_photo:
        fields |= {"source": EntrySource.PHOTO, "photo_id": turn.request.photo_id}
    written_at = turn.user_state.written_at
    wall_time = answer.time or find_implied_meal_time(answer.meal_type, answer.days_ago, written_at)
    write = MealWrite(
        eaten_at=turn.resolve_time(answer.days_ago, wall_time),
        meal_type=answer.meal_type,
        description=", ".join(item.name for item in items)[:MAX_NAME_LENGTH],
        **fields,
    )
    return RecordChange(await save_meal(turn.context, uuid4(), write))


def correct_meal_portion(meal: MealRead, item_index: int | None, grams: float) -> dict[str, Any]:
    """Return the changed fields of `meal` with one item rescaled to `grams`."""
    item = _get_item(meal, item_index)
    if item.grams is None:
        raise AppError(ErrorCode.VALIDATION_FAILED, "The item has no grams.", field="items")
    nutrition = get_nutrition(item).scale_by(check_amount(grams, "grams") / item.grams)
    corrected_item = _replace_nutrition(item, nutrition, grams=grams)
    return _build_item_fields([corrected_item if other is item else other for other in meal.items])


def correct_meal_energy(meal: MealRead, item_index: int | None, kcal: float) -> dict[str, Any]:
    """Return the changed fields of `meal` with `kcal` as one item's energy, or else its total."""
    if not meal.items:
        return _build_total_fields(_scale_to_kcal(get_nutrition(meal), kcal))
    corrected_items = meal.items if item_index is None else [_get_item(meal, item_index)]
    previous_kcal = sum(item.kcal for item in corrected_items)

    def correct_item(item: MealItemRead) -> MealItem:
        share = item.kcal / previous_kcal if previous_kcal else 1 / len(corrected_items)
        nutrition = _scale_to_kcal(get_nutrition(item), kcal * share)
        return _replace_nutrition(item, nutrition, nutrition_source=NutritionSource.STATED)

    return _build_item_fields(
        [
            correct_item(item) if item_index in (None, index) else item
            for index, item in enumerate(meal.items)
        ]
    )


def _build_estimate(item: MealItemAnswer, *, has_photo: bool) -> ItemEstimate:
    return ItemEstimate(
        name=item.name,
        standard_name=item.standard_name,
        grams=check_amount(item.grams, "grams", allow_zero=True),
        nutrition=Nutrition(item.kcal, item.protein_g, item.carbs_g, item.fat_g, item.sugar_g),
        stated=_build_stated_nutrition(item),
        is_amount_known=item.is_amount_stated or has_photo,
    )


def _build_stated_nutrition(item: MealItemAnswer) -> StatedNutrition:
    stated = _convert_stated_energy(item)
    if not item.are_macros_stated:
        return stated
    # The answer's macros are for `item.grams`, whatever the basis of its energy.
    factor = stated.basis_grams / item.grams if stated.basis_grams and item.grams else 1
    return replace(
        stated,
        protein_g=item.protein_g * factor,
        carbs_g=item.carbs_g * factor,
        fat_g=item.fat_g * factor,
    )


def _convert_stated_energy(item: MealItemAnswer) -> StatedNutrition:
    if item.stated_energy is None or item.stated_unit is None:
        return StatedNutrition()
    unit, _, basis = item.stated_unit.partition("_per_")
    kcal = convert_to_kcal(item.stated_energy, unit)
    return StatedNutrition(kcal=kcal, basis_grams=100 if basis else None)


def _get_item(meal: MealRead, item_index: int | None) -> MealItemRead:
    if item_index is None and len(meal.items) == 1:
        return meal.items[0]
    if item_index is None or not 0 <= item_index < len(meal.items):
        message = f"item_index does not name one of the meal's {len(meal.items)} items."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="items")
    return meal.items[item_index]


def _scale_to_kcal(nutrition: Nutrition, kcal: float) -> Nutrition:
    return nutrition.scale_by(kcal / nutrition.kcal if nutrition.kcal else 1)._replace(kcal=kcal)


def _replace_nutrition(item: MealItemRead, nutrition: Nutrition, **changes: object) -> MealItem:
    return MealItem.model_validate(item.model_dump() | nutrition.round_to(2)._asdict() | changes)


def _build_item_fields(items: Sequence[MealItemRead]) -> dict[str, Any]:
    return {"items": items, **_build_total_fields(sum_nutrition(map(get_nutrition, items)))}


def _build_total_fields(total: Nutrition) -> dict[str, Any]:
    return total.round_to(2)._asdict() | {"kcal": round_half_up(total.kcal)}
