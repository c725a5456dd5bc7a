"""Decides whether values that the user gave for a food apply to a later mention of it."""

from dataclasses import dataclass

from app.domain.foods.amounts import Amount, is_within_ratio
from app.domain.foods.nutrition import Nutrition
from app.domain.foods.quantities import Quantity

MAX_CORRECTION_RATIO = 2


@dataclass(frozen=True)
class Correction:
    nutrition: Nutrition
    grams: float | None
    quantity: Quantity


def scale_correction(
    correction: Correction, amount: Amount, estimated_kcal: float | None
) -> Nutrition | None:
    """Return the corrected values for `amount`, or None if they do not apply.

    `estimated_kcal` is for `amount`. It is None if the model gave no estimate.
    """
    factor = _find_factor(correction, amount)
    if factor is None:
        return None
    nutrition = correction.nutrition.scale_by(factor)
    if estimated_kcal is None:
        return nutrition
    is_plausible = is_within_ratio(nutrition.kcal, estimated_kcal, MAX_CORRECTION_RATIO)
    return nutrition if is_plausible else None


def _find_factor(correction: Correction, amount: Amount) -> float | None:
    quantity = amount.quantity
    if quantity and quantity.is_measured and not correction.quantity.is_measured:
        # The corrected item's grams are an estimate, so they give no value per gram.
        return None
    is_same_unit = quantity is not None and quantity.is_count_of(correction.quantity)
    if correction.grams and amount.grams and not is_same_unit:
        return amount.grams / correction.grams
    if correction.quantity.is_measured:
        return None
    return (quantity.amount if quantity else 1) / correction.quantity.amount
