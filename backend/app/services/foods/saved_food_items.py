"""Turns an amount of a saved food into meal items, with the values that the Meal form gives."""

import re
from dataclasses import asdict
from typing import Any

from app.domain.entries.entries import NutritionSource
from app.domain.foods.nutrition import sum_nutrition
from app.domain.foods.quantities import FoodUnit, Quantity
from app.domain.foods.saved_foods import (
    SAVED_FOOD_ID_PREFIX,
    Batch,
    SavedFoodKind,
    choose_saved_amount,
)
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS
from app.schemas.entries import MealItem
from app.schemas.saved_foods import FoodLabelRead, SavedFoodRead
from app.services.foods.meal_items import get_nutrition, scale_items

LEADING_COUNT = re.compile(r"[1-9]\d*(?![\d.,/])")


def list_saved_food_items(
    food: SavedFoodRead, quantity: Quantity | None, estimated_grams: float, locale: Locale
) -> list[MealItem]:
    """Return no item if `quantity` is a weight or a volume and `food` has no weight."""
    batch = _build_label_batch(food.label) if food.label else _build_item_batch(food)
    if quantity and quantity.unit is None and not food.label:
        quantity = Quantity(quantity.amount, FoodUnit.SERVING)
    amount = choose_saved_amount(batch, quantity, estimated_grams)
    if amount is None:
        return []
    fields: dict[str, Any]
    if isinstance(amount, Quantity):
        share = amount.amount / (batch.serving_count or 1)
        fields = {"quantity": asdict(amount), "portion": _build_serving(food, batch, locale)}
    else:
        share = amount.grams / (batch.grams or 1)
        fields = {"quantity": amount.quantity and asdict(amount.quantity)}
    if food.kind == SavedFoodKind.MEAL:
        return scale_items([MealItem(**item.model_dump()) for item in food.items], share)
    item = MealItem(
        name=food.name,
        food_id=f"{SAVED_FOOD_ID_PREFIX}{food.id}",
        nutrition_source=NutritionSource.SAVED,
        grams=batch.grams and round(batch.grams * share, 3),
        **fields | batch.nutrition.scale_by(share)._asdict(),
    )
    return [item]


def _build_label_batch(label: FoodLabelRead) -> Batch:
    grams = label.get_basis_grams()
    serving_count = (label.serving_grams and grams / label.serving_grams) if grams else 1
    piece_count = LEADING_COUNT.match(label.serving_name or "")
    return Batch(
        label.get_nutrition(), grams, serving_count, int(piece_count[0]) if piece_count else 1
    )


def _build_item_batch(food: SavedFoodRead) -> Batch:
    """Without a cooked weight, a recipe weighs as much as its ingredients."""
    is_weighed = all(item.grams for item in food.items)
    ingredient_grams = sum(item.grams or 0 for item in food.items) if is_weighed else None
    return Batch(
        nutrition=sum_nutrition(map(get_nutrition, food.items)),
        grams=food.cooked_grams or ingredient_grams,
        serving_count=food.serving_count or (None if food.cooked_grams else 1),
    )


def _build_serving(food: SavedFoodRead, batch: Batch, locale: Locale) -> dict[str, object] | None:
    if batch.serving_grams is None:
        return None
    name = food.label and food.label.serving_name
    return {"label": name or PORTION_LABELS["serving"][locale], "grams": batch.serving_grams}
