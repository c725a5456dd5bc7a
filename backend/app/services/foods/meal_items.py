"""Pure edits of a meal's items. `build_item_fields` derives the meal's totals from the result.

An edit raises pydantic's `ValidationError` if an item leaves the bounds of `MealItem`.
"""

from collections.abc import Sequence
from typing import Any

from app.data.foods import load_food_catalog
from app.domain.entries.entries import EntrySource, NutritionSource
from app.domain.errors import AppError, ErrorCode
from app.domain.foods.amounts import Amount, convert_quantity
from app.domain.foods.nutrition import Nutrition, StatedNutrition, sum_nutrition
from app.domain.foods.quantities import Quantity
from app.domain.foods.totals import choose_fitted_source, fit_to_totals
from app.domain.limits import MAX_NAME_LENGTH, MIN_ITEM_GRAMS
from app.domain.preferences import Locale
from app.domain.units import round_half_up
from app.schemas.entries import MealItem, MealItemRead, MealRead, MealWrite
from app.services.foods.item_amounts import build_amount_fields, get_quantity


def get_nutrition(source: MealItemRead | MealRead) -> Nutrition:
    return Nutrition(**source.model_dump(include=set(Nutrition._fields)))


def dump_totals(meal: MealRead | MealWrite) -> dict[str, float]:
    """Return the nutrients of `meal` that are neither omitted nor null."""
    return meal.model_dump(include=set(Nutrition._fields), exclude_unset=True, exclude_none=True)


def list_meal_items(meal: MealRead | MealWrite) -> list[MealItem]:
    """Return items that add up to the totals of `meal`. A meal without items is one item."""
    totals = dump_totals(meal)
    if not meal.items:
        source = choose_fitted_source(1, meal.source)
        return [MealItem(name=meal.description, nutrition_source=source, **totals)]
    return apply_stated_totals(meal.items, StatedNutrition(**totals), meal.source)


def build_item_fields(items: Sequence[MealItem]) -> dict[str, Any]:
    """Return the `items` and the totals of a `MealWrite`."""
    total = sum_nutrition(map(get_nutrition, items))
    return total.round_to(2)._asdict() | {"kcal": round_half_up(total.kcal), "items": list(items)}


def describe_items(items: Sequence[MealItemRead]) -> str:
    return ", ".join(item.name for item in items)[:MAX_NAME_LENGTH]


def add_items(items: Sequence[MealItem], new_items: Sequence[MealItem]) -> list[MealItem]:
    return [*items, *new_items]


def replace_item(
    items: Sequence[MealItem], index: int, new_items: Sequence[MealItem]
) -> list[MealItem]:
    _get_item(items, index)
    remaining_items = [*items[:index], *new_items, *items[index + 1 :]]
    if not remaining_items:
        raise AppError(ErrorCode.VALIDATION_FAILED, "A meal needs an item.", field="items")
    return remaining_items


def remove_item(items: Sequence[MealItem], index: int) -> list[MealItem]:
    return replace_item(items, index, [])


def scale_items(items: Sequence[MealItem], factor: float) -> list[MealItem]:
    return [_scale_item(item, factor) for item in items]


def resize_item(
    items: Sequence[MealItem],
    index: int,
    locale: Locale,
    *,
    quantity: Quantity | None = None,
    grams: float | None = None,
) -> list[MealItem]:
    """Give one item a new amount. `grams` is the model's estimate of that amount's weight."""
    item = _get_item(items, index)
    if quantity and quantity.is_count_of(get_quantity(item)):
        resized_item = _scale_item(item, quantity.amount / get_quantity(item).amount)
    else:
        resized_item = _change_item_grams(item, quantity, grams or 0, locale)
    return replace_item(items, index, [resized_item])


def apply_stated_nutrition(
    items: Sequence[MealItem], index: int, stated: StatedNutrition
) -> list[MealItem]:
    """Give one item the user's own values, which later messages reuse as a correction."""
    stated_items = _fit_items([_get_item(items, index)], stated, NutritionSource.STATED)
    return replace_item(items, index, stated_items)


def apply_stated_totals(
    items: Sequence[MealItemRead], stated: StatedNutrition, entry_source: EntrySource
) -> list[MealItem]:
    """Scale `items` to the stated totals. A nutrient that is not stated scales with the kcal."""
    return _fit_items(items, stated, choose_fitted_source(len(items), entry_source))


def _get_item(items: Sequence[MealItem], index: int) -> MealItem:
    if not 0 <= index < len(items):
        message = f"index {index} does not name one of the meal's {len(items)} items."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="items")
    return items[index]


def _fit_items(
    items: Sequence[MealItemRead], stated: StatedNutrition, source: NutritionSource
) -> list[MealItem]:
    totals = stated.compute_values(sum(item.grams or 0 for item in items))
    fitted_parts = fit_to_totals([get_nutrition(item) for item in items], totals)
    return [
        _copy_item(item)
        if nutrition == get_nutrition(item)
        else _copy_item(item, nutrition_source=source, **nutrition._asdict())
        for item, nutrition in zip(items, fitted_parts, strict=True)
    ]


def _scale_item(item: MealItem, factor: float) -> MealItem:
    quantity = get_quantity(item)
    # Without grams, only the count records that the amount changed.
    has_quantity = item.quantity is not None or item.grams is None
    scaled_quantity = vars(quantity) | {"amount": quantity.amount * factor}
    return _copy_item(
        item,
        grams=item.grams and round(item.grams * factor, 3),
        quantity=scaled_quantity if has_quantity else None,
        **get_nutrition(item).scale_by(factor)._asdict(),
    )


def _change_item_grams(
    item: MealItem, quantity: Quantity | None, estimated_grams: float, locale: Locale
) -> MealItem:
    if item.grams is None:
        raise AppError(ErrorCode.VALIDATION_FAILED, "The item has no grams.", field="grams")
    amount = Amount(estimated_grams)
    if quantity:
        food = load_food_catalog().find_food(item.food_id) if item.food_id else None
        amount = convert_quantity(quantity, food, estimated_grams, item.kcal / item.grams * 100)
    if amount.grams < MIN_ITEM_GRAMS:
        message = f"The new amount weighs less than {MIN_ITEM_GRAMS} g."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="grams")
    nutrition = get_nutrition(item).scale_by(amount.grams / item.grams)
    return _copy_item(item, **build_amount_fields(amount, locale), **nutrition._asdict())


def _copy_item(item: MealItemRead, **changes: object) -> MealItem:
    return MealItem.model_validate(item.model_dump() | changes)
