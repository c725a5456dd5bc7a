"""Unit conversion factors and rounding."""

import math

from app.domain.preferences import Units

KG_PER_POUND = 0.45359237
GRAMS_PER_OUNCE = 28.349523125
CM_PER_INCH = 2.54
KM_PER_MILE = 1.609344
ML_PER_FLUID_OUNCE = 29.5735295625
KJ_PER_KCAL = 4.184


def round_half_up(value: float) -> int:
    """Round as JavaScript's `Math.round` does, so that app and server round ties identically."""
    return math.floor(value + 0.5)


def convert_load(load_kg: float, units: Units) -> tuple[float, str]:
    """Return `load_kg` in `units`, rounded to 2 decimals, and the unit's symbol."""
    if units == Units.METRIC:
        return round(load_kg, 2), "kg"
    return round(load_kg / KG_PER_POUND, 2), "lb"
