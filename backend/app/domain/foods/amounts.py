"""Converts a stated quantity of a food to grams."""

from dataclasses import dataclass

from app.domain.foods.foods import Food, Portion
from app.domain.foods.quantities import GRAMS_PER_UNIT, ML_PER_UNIT, FoodUnit, PortionSize, Quantity

MAX_PORTION_RATIO = 1.5
ML_PER_MEASURE = {"cup": 240, "tablespoon": 15, "teaspoon": 5}
MAX_LIQUID_KCAL_PER_100G = 120
"""A food up to this energy density is mostly water, and weighs about 1 g per ml."""
MIN_GRAMS_PER_ML = 0.1
MAX_GRAMS_PER_ML = 1.5

PORTION_UNIT_SYNONYMS = {
    FoodUnit.PIECE: ("stick", "bar", "fillet", "roll", "clove", "sheet", "block"),
    FoodUnit.SLICE: ("wedge",),
    FoodUnit.CUP: ("mug", "glass"),
    FoodUnit.GLASS: ("mug",),
}


@dataclass(frozen=True)
class Amount:
    grams: float
    quantity: Quantity | None = None
    portion: Portion | None = None
    """One of the household units that `quantity` counts."""


def convert_quantity(
    quantity: Quantity, food: Food | None, estimated_grams: float, kcal_per_100g: float
) -> Amount:
    """Return the weight of `quantity`. `food` is None if the catalog has no match."""
    if quantity.unit in GRAMS_PER_UNIT:
        return Amount(quantity.amount * GRAMS_PER_UNIT[quantity.unit], quantity)
    if quantity.unit in ML_PER_UNIT:
        volume_ml = quantity.amount * ML_PER_UNIT[quantity.unit]
        grams_per_ml = _choose_density(food, estimated_grams / volume_ml, kcal_per_100g)
        return Amount(volume_ml * grams_per_ml, quantity)
    unit_grams = estimated_grams / quantity.amount
    for portion in _list_portions(food, quantity) if food else []:
        if is_within_ratio(portion.grams, unit_grams, MAX_PORTION_RATIO):
            return Amount(portion.grams * quantity.amount, quantity, portion)
    estimated_portion = Portion(quantity.unit, unit_grams) if quantity.unit and unit_grams else None
    return Amount(estimated_grams, quantity, estimated_portion)


def is_within_ratio(first: float, second: float, max_ratio: float) -> bool:
    return max(first, second) <= min(first, second) * max_ratio


def _choose_density(
    food: Food | None, estimated_grams_per_ml: float, kcal_per_100g: float
) -> float:
    """Return grams per ml: from a measure of `food`, else water's, or the estimate for a solid."""
    for portion in food.portions if food else ():
        if portion.unit in ML_PER_MEASURE:
            return portion.grams / ML_PER_MEASURE[portion.unit]
    is_plausible = MIN_GRAMS_PER_ML <= estimated_grams_per_ml <= MAX_GRAMS_PER_ML
    is_liquid = kcal_per_100g <= MAX_LIQUID_KCAL_PER_100G
    return estimated_grams_per_ml if is_plausible and not is_liquid else 1


def _list_portions(food: Food, quantity: Quantity) -> list[Portion]:
    """Return the portions of `food` that have the unit and the size of `quantity`."""
    unit = quantity.unit or FoodUnit.PIECE
    units = {unit, *PORTION_UNIT_SYNONYMS.get(unit, ())}
    if quantity.unit is None:
        units.add(food.default_portion.unit)
    if quantity.size in (PortionSize.SMALL, PortionSize.LARGE):
        # The catalog's sizes are those of the default portion.
        units = {quantity.size} if food.default_portion.unit in units else set()
    return [portion for portion in food.portions if portion.unit in units]
