"""Fits a meal's items to stated totals. The app has the same rule: contract/meal-totals.json."""

from collections.abc import Mapping, Sequence

from app.domain.entries.entries import EntrySource, NutritionSource
from app.domain.foods.nutrition import Nutrition, sum_nutrition

# A total is a rounded sum: whole kcal, and tenths of the other fields.
KCAL_TOLERANCE = 0.51
NUTRIENT_TOLERANCE = 0.051


def fit_to_totals(parts: Sequence[Nutrition], totals: Mapping[str, float]) -> list[Nutrition]:
    """Return `parts` scaled to `totals`. A field that `totals` lacks scales with the kcal."""
    kcal = sum_nutrition(parts).kcal
    target_kcal = totals.get("kcal", kcal)
    is_scaled = kcal > KCAL_TOLERANCE and abs(target_kcal - kcal) > KCAL_TOLERANCE
    factor = target_kcal / kcal if is_scaled else 1
    columns = {field: _fit_field(parts, field, total) for field, total in totals.items()}
    return [
        part.scale_by(factor)._replace(**{field: columns[field][index] for field in columns})
        for index, part in enumerate(parts)
    ]


def choose_fitted_source(item_count: int, entry_source: EntrySource) -> NutritionSource:
    """A total is a statement about one food only if the user named exactly one."""
    is_named_food = item_count == 1 and entry_source != EntrySource.PHOTO
    return NutritionSource.STATED if is_named_food else NutritionSource.ADJUSTED


def _fit_field(parts: Sequence[Nutrition], field: str, total: float) -> list[float]:
    """Split `total` in proportion to `field`, else to the kcal, else equally."""
    values = [getattr(part, field) for part in parts]
    known_values = [value or 0 for value in values]
    tolerance = KCAL_TOLERANCE if field == "kcal" else NUTRIENT_TOLERANCE
    if any(value is not None for value in values) and abs(sum(known_values) - total) <= tolerance:
        return values
    if any(known_values):
        return [value and total * (value / sum(known_values)) for value in values]
    kcal_values = [part.kcal for part in parts]
    weights = kcal_values if any(kcal_values) else [1] * len(parts)
    return [total * (weight / sum(weights)) for weight in weights]
