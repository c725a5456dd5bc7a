"""Converts between the amount fields of a meal item and the domain's `Amount`."""

from dataclasses import asdict
from typing import Any

from app.domain.foods.amounts import Amount
from app.domain.foods.foods import Portion
from app.domain.foods.quantities import Quantity
from app.domain.preferences import Locale
from app.locales.portions import PORTION_LABELS
from app.schemas.entries import MealItemRead


def get_quantity(item: MealItemRead) -> Quantity:
    """An item that was entered without a quantity counts its portions, or else is one of itself."""
    if item.quantity:
        return Quantity(**item.quantity.model_dump())
    return Quantity(item.grams / item.portion.grams if item.grams and item.portion else 1)


def build_amount_fields(amount: Amount, locale: Locale) -> dict[str, Any]:
    return {
        "grams": round(amount.grams, 3) or None,
        "quantity": amount.quantity and asdict(amount.quantity),
        "portion": amount.portion and _localize_portion(amount.portion, locale),
    }


def _localize_portion(portion: Portion, locale: Locale) -> dict[str, Any] | None:
    """Return None for a portion that has only USDA's English text."""
    labels = PORTION_LABELS.get(portion.unit)
    return {"label": labels[locale], "grams": portion.grams} if labels else None
