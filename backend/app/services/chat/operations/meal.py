"""Logs a meal."""

from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Literal
from uuid import uuid4

from pydantic import BeforeValidator

from app.ai.chat_amounts import StatedValues
from app.ai.chat_fields import AnswerPart, EntryTiming, Text, Timing
from app.domain.chat.stated_amounts import check_amount
from app.domain.chat.stated_times import infer_meal_time
from app.domain.entries.entries import EntrySource, MealType
from app.domain.errors import AppError, ErrorCode
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.quantities import FoodUnit, PortionSize, Quantity
from app.domain.sync.records import Collection
from app.schemas.entries import MealItem, MealWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.entries.meals import save_meal
from app.services.foods.meal_grounding import ItemEstimate, ground_meal_items
from app.services.foods.meal_items import apply_stated_totals, build_item_fields, describe_items

PROMPT = f"""\
meal: items, [type, stated, day, time, confidence]. One per sitting; drinks with calories too. type:
breakfast, lunch, dinner or snack. An item: name, unit, amount, then your estimate of its total
grams, kcal, protein, carbs, fat, sugar, [size, english, stated]. unit: count ("2 eggs"), described
("a splash", a photo), unstated (no amount given), {", ".join(FoodUnit)} (a pack).
Without a number, amount is 1. size: small, medium or large. english: its English name if name is
not; cooked unless it says raw or dry.
A food in saved_foods is one item, with exactly that name."""


def _replace_unknown_unit(unit: object) -> object:
    """The model's grams still describe an amount in a unit such as "ladle"."""
    return unit if unit in (*FoodUnit, "count", "unstated") else "described"


ItemUnit = Annotated[
    FoodUnit | Literal["count", "described", "unstated"], BeforeValidator(_replace_unknown_unit)
]


class FoodItem(AnswerPart):
    name: Text
    unit: ItemUnit = "described"
    amount: float = 1
    grams: float = 0
    kcal: float
    protein: float = 0
    carbs: float = 0
    fat: float = 0
    sugar: float | None = None
    size: PortionSize | None = None
    english: Text | None = None
    stated: StatedValues | None = None


class MealContent(AnswerPart):
    items: list[FoodItem]
    type: MealType | None = None
    stated: StatedValues | None = None


class MealOperation(EntryTiming, MealContent, Operation):
    action: Literal["meal"]

    def get_title(self) -> str:
        return ", ".join(item.name for item in self.items)


async def apply_operation(turn: ChatTurnContext, operation: MealOperation) -> list[AnyCard]:
    fields = turn.build_entry_fields(operation.confidence)
    if turn.request.photo:
        fields |= {"source": EntrySource.PHOTO, "photo_id": turn.request.photo_id}
    items = await ground_items(turn, operation.items)
    if not items:
        raise AppError(ErrorCode.VALIDATION_FAILED, "A meal needs an item.", field="items")
    if operation.stated:
        items = apply_stated_totals(
            items, operation.stated.convert_to_nutrition(), fields["source"]
        )
    write = MealWrite(
        eaten_at=resolve_meal_time(turn, operation, operation.type),
        meal_type=operation.type,
        description=describe_items(items),
        **fields | build_item_fields(items),
    )
    meal = await save_meal(turn.context, uuid4(), write)
    return [build_created_card(meal, confidence=operation.confidence)]


async def ground_items(turn: ChatTurnContext, items: Sequence[FoodItem]) -> list[MealItem]:
    has_photo = turn.request.photo is not None
    estimates = [_build_estimate(item, has_photo=has_photo) for item in items]
    return await ground_meal_items(turn.context, estimates)


def resolve_meal_time(
    turn: ChatTurnContext, timing: Timing, meal_type: MealType | None
) -> datetime:
    day = turn.resolve_day(timing.day)
    default = infer_meal_time(meal_type, day, turn.user_state.written_at, turn.today)
    return turn.resolve_time(timing, default)


def build_quantity(
    unit: ItemUnit, amount: float | None, size: PortionSize | None
) -> Quantity | None:
    if not amount or unit in ("described", "unstated"):
        return None
    return Quantity(amount, None if unit == "count" else FoodUnit(unit), size)


def _build_estimate(item: FoodItem, *, has_photo: bool) -> ItemEstimate:
    return ItemEstimate(
        name=item.name,
        standard_name=item.english or item.name,
        grams=check_amount(item.grams, "grams", allow_zero=True),
        nutrition=Nutrition(item.kcal, item.protein, item.carbs, item.fat, item.sugar),
        stated=item.stated.convert_to_nutrition() if item.stated else None,
        quantity=build_quantity(item.unit, item.amount, item.size),
        is_amount_known=item.unit != "unstated" or has_photo,
    )


DEFINITION = OperationDefinition(MealOperation, PROMPT, apply_operation, Collection.MEALS)
