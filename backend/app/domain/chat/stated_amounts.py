"""Conversion of the amounts that a user states in a message into the stored units."""

from app.domain.entries.entries import convert_volume_to_glasses
from app.domain.errors import AppError, ErrorCode
from app.domain.units import (
    KG_PER_POUND,
    KJ_PER_KCAL,
    KM_PER_MILE,
    ML_PER_FLUID_OUNCE,
    round_half_up,
)

MAX_STATED_AMOUNT = 1_000_000
"""Far above every field's own bound, and low enough that no conversion overflows."""

KM_PER_UNIT = {"km": 1, "m": 0.001, "mi": KM_PER_MILE}
ML_PER_UNIT = {"ml": 1, "l": 1000, "fl_oz": ML_PER_FLUID_OUNCE}
KG_PER_UNIT = {"kg": 1, "lb": KG_PER_POUND}
KCAL_PER_UNIT = {"kcal": 1, "kj": 1 / KJ_PER_KCAL}


def check_amount(amount: float, field: str, *, allow_zero: bool = False) -> float:
    """Return `amount`, or raise a validation error for `field` before rounding can mask it."""
    if not 0 <= amount <= MAX_STATED_AMOUNT or (amount == 0 and not allow_zero):
        message = f"The stated amount of {field} is out of range."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field=field)
    return amount


def convert_to_kg(amount: float, unit: str) -> float:
    return check_amount(amount, "kg") * KG_PER_UNIT[unit]


def convert_to_km(amount: float, unit: str) -> float:
    return check_amount(amount, "distanceKm") * KM_PER_UNIT[unit]


def convert_to_whole_minutes(minutes: float) -> int:
    return max(1, round_half_up(check_amount(minutes, "durationMin")))


def convert_to_glasses(amount: float, unit: str, glass_ml: int) -> int:
    ml_per_unit = glass_ml if unit == "glass" else ML_PER_UNIT[unit]
    return convert_volume_to_glasses(check_amount(amount, "glasses") * ml_per_unit, glass_ml)


def convert_to_kcal(amount: float, unit: str) -> float:
    return check_amount(amount, "kcal", allow_zero=True) * KCAL_PER_UNIT[unit]
