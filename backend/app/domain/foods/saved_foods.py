"""The user's own foods. The app has the same portion rule: contract/saved-foods.json."""

from dataclasses import dataclass
from enum import StrEnum, auto

from app.domain.foods.amounts import MAX_PORTION_RATIO, Amount, convert_quantity, is_within_ratio
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.quantities import FoodUnit, Quantity

MAX_SAVED_FOODS = 1000
MAX_SERVING_COUNT = 100
MAX_BATCH_GRAMS = 50_000
MAX_INGREDIENT_KCAL = 50_000
DEFAULT_GRAMS = 100
SAVED_FOOD_ID_PREFIX = "saved:"
"""Followed by the record's id, this is the `food_id` of an item that was logged from it."""


class SavedFoodKind(StrEnum):
    FOOD = auto()
    """Has a label."""
    MEAL = auto()
    """Has items, which are logged one by one."""
    RECIPE = auto()
    """Has items and a yield. A part of it is logged as one item."""


@dataclass(frozen=True)
class Batch:
    """The nutrition of a known weight, a known number of servings, or both."""

    nutrition: Nutrition
    grams: float | None
    serving_count: float | None
    pieces_per_serving: int = 1
    """2 for a label whose serving is "2 slices"."""

    @property
    def serving_grams(self) -> float | None:
        return self.grams / self.serving_count if self.grams and self.serving_count else None


def choose_saved_amount(
    batch: Batch, quantity: Quantity | None, estimated_grams: float
) -> Amount | Quantity | None:
    """Return a weight of `batch`, or a count of its servings.

    `estimated_grams` is 0 if the message gives no amount. Returns None if `quantity` is a weight
    or a volume and `batch` has no weight.
    """
    if quantity and quantity.is_measured:
        if not batch.grams:
            return None
        kcal_per_100g = batch.nutrition.kcal / batch.grams * 100
        return convert_quantity(quantity, None, estimated_grams, kcal_per_100g)
    if quantity and batch.serving_count and _is_serving_count(batch, quantity, estimated_grams):
        is_serving = quantity.unit == FoodUnit.SERVING
        piece_count = 1 if is_serving else batch.pieces_per_serving
        return Quantity(quantity.amount / piece_count, FoodUnit.SERVING)
    if batch.serving_count and not (estimated_grams and batch.grams):
        return Quantity(1, FoodUnit.SERVING)
    grams = estimated_grams or DEFAULT_GRAMS
    return Amount(grams, Quantity(grams, FoodUnit.G))


def _is_serving_count(batch: Batch, quantity: Quantity, estimated_grams: float) -> bool:
    """A bowl of a recipe is one serving, but 10 almonds are not 10 servings of a label."""
    if quantity.unit == FoodUnit.SERVING or not (batch.serving_grams and estimated_grams):
        return True
    piece_grams = batch.serving_grams / batch.pieces_per_serving
    return is_within_ratio(piece_grams, estimated_grams / quantity.amount, MAX_PORTION_RATIO)
