"""Checks a nutrition label. The app has the same rule: contract/food-labels.json."""

from enum import StrEnum, auto

from app.domain.foods.nutrition import Nutrition

KCAL_PER_GRAM_OF_FAT = 9
KCAL_PER_GRAM_OF_PROTEIN = 4
SODIUM_MG_PER_GRAM_OF_SALT = 400
ROUNDING_FACTOR = 1.1
ROUNDING_GRAMS = 1
ROUNDING_KCAL = 15


class LabelBasis(StrEnum):
    PER_100G = auto()
    PER_SERVING = auto()


def find_impossible_field(nutrition: Nutrition, grams: float | None) -> str | None:
    """Return the field of `nutrition` that no `grams` of food can have, allowing for rounding."""
    if grams is not None:
        max_grams = grams * ROUNDING_FACTOR + ROUNDING_GRAMS
        macros = {field: getattr(nutrition, field) for field in ("protein_g", "carbs_g", "fat_g")}
        if nutrition.kcal > grams * KCAL_PER_GRAM_OF_FAT + ROUNDING_KCAL:
            return "kcal"
        if sum(macros.values()) > max_grams:
            return max(macros, key=macros.__getitem__)
        if (nutrition.fiber_g or 0) > max_grams:
            return "fiber_g"
        if (nutrition.sodium_mg or 0) > max_grams * SODIUM_MG_PER_GRAM_OF_SALT:
            return "sodium_mg"
    if (nutrition.sugar_g or 0) > nutrition.carbs_g + ROUNDING_GRAMS:
        return "sugar_g"
    # Carbohydrates are left out, because sweeteners and fiber can have no energy.
    min_kcal = (
        nutrition.protein_g * KCAL_PER_GRAM_OF_PROTEIN + nutrition.fat_g * KCAL_PER_GRAM_OF_FAT
    )
    return "kcal" if min_kcal > nutrition.kcal * ROUNDING_FACTOR + ROUNDING_KCAL else None
