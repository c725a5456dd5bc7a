"""The user's own foods. The app has the same portion rule: contract/saved-foods.json."""

from dataclasses import dataclass
from enum import StrEnum, auto

from app.domain.foods.nutrition import Nutrition

MAX_SAVED_FOODS = 1000
MAX_SERVING_COUNT = 100
MAX_BATCH_GRAMS = 50_000
MAX_INGREDIENT_KCAL = 50_000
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

    @property
    def serving_grams(self) -> float | None:
        return self.grams / self.serving_count if self.grams and self.serving_count else None
