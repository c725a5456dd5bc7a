"""Changes the items and the totals of a stored meal."""

from typing import Any

from app.ai.chat_amounts import StatedValues
from app.ai.chat_fields import AnswerPart, Text
from app.domain.chat.stated_amounts import check_amount
from app.domain.chat.stated_names import list_matching_indexes
from app.domain.errors import AppError, ErrorCode
from app.domain.foods.quantities import PortionSize
from app.domain.preferences import Locale
from app.schemas.entries import MealItem, MealRead
from app.services.chat.operations.meal import FoodItem, ItemUnit, build_quantity, ground_items
from app.services.chat.turn_context import ChatTurnContext
from app.services.foods import meal_items


class ItemChange(AnswerPart):
    name: Text
    unit: ItemUnit | None = None
    amount: float | None = None
    grams: float | None = None
    size: PortionSize | None = None
    stated: StatedValues | None = None


class ItemChanges(AnswerPart):
    remove: list[Text] | None = None
    add: list[FoodItem] | None = None
    change: list[ItemChange] | None = None
    scale: float | None = None


async def build_item_changes(
    turn: ChatTurnContext, meal: MealRead, changes: ItemChanges, stated: StatedValues | None
) -> dict[str, Any]:
    """Return the write fields that `changes` and the `stated` totals alter."""
    if not (changes.remove or changes.add or changes.change or stated) and changes.scale is None:
        return {}
    stored_items = items = meal_items.list_meal_items(meal)
    removed_indexes = {_find_item_index(items, name) for name in changes.remove or []}
    for change in changes.change or []:
        items = _change_item(items, change, turn.context.user.locale)
    if changes.scale is not None:
        items = meal_items.scale_items(items, check_amount(changes.scale, "grams"))
    if changes.add:
        items = meal_items.add_items(items, await ground_items(turn, changes.add))
    for index in sorted(removed_indexes, reverse=True):
        items = meal_items.remove_item(items, index)
    if stated:
        items = meal_items.apply_stated_totals(items, stated.convert_to_nutrition(), meal.source)

    fields = meal_items.build_item_fields(items)
    # A description that the user typed stays.
    if meal.description == meal_items.describe_items(stored_items):
        fields["description"] = meal_items.describe_items(items)
    return fields


def _change_item(items: list[MealItem], change: ItemChange, locale: Locale) -> list[MealItem]:
    index = _find_item_index(items, change.name)
    quantity = build_quantity(change.unit or "count", change.amount, change.size)
    if quantity or change.grams:
        grams = check_amount(change.grams or 0, "grams", allow_zero=True)
        items = meal_items.resize_item(items, index, locale, quantity=quantity, grams=grams)
    if change.stated:
        items = meal_items.apply_stated_nutrition(
            items, index, change.stated.convert_to_nutrition()
        )
    return items


def _find_item_index(items: list[MealItem], name: str) -> int:
    indexes = list_matching_indexes(name, [item.name for item in items])
    # Items that have the same name are interchangeable.
    if len({items[index].name for index in indexes}) != 1:
        message = f"name matches {len(indexes)} of the meal's {len(items)} items."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="items")
    return indexes[-1]
