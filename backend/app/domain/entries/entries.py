"""Rules that meal, workout, water and weight entries share."""

from datetime import time
from enum import StrEnum, auto

from app.domain.units import round_half_up

MIN_SAVE_CONFIDENCE = 0.6
MAX_UNCONFIRMED_WEIGHT_CHANGE_KG = 5


class EntrySource(StrEnum):
    CHAT = auto()
    PHOTO = auto()
    FORM = auto()
    IMPORT = auto()
    APPLE_HEALTH = auto()
    HEALTH_CONNECT = auto()


HEALTH_SOURCES = {EntrySource.APPLE_HEALTH, EntrySource.HEALTH_CONNECT}


class MealType(StrEnum):
    BREAKFAST = auto()
    LUNCH = auto()
    DINNER = auto()
    SNACK = auto()


class NutritionSource(StrEnum):
    """The origin of a meal item's values. The first five are in order of precedence."""

    STATED = auto()
    SAVED = auto()
    CORRECTION = auto()
    CATALOG = auto()
    ESTIMATE = auto()
    ADJUSTED = auto()
    """Scaled to a stated total of the meal. Never reused as a correction."""
    UNKNOWN = auto()
    """Logged by name alone. Its kcal and macros are 0 only so that they add nothing to a total."""


USUAL_MEAL_TIMES = {
    MealType.BREAKFAST: time(8),
    MealType.LUNCH: time(12, 30),
    MealType.SNACK: time(16),
    MealType.DINNER: time(19),
}


def infer_meal_type(wall_time: time) -> MealType:
    if 4 <= wall_time.hour < 11:
        return MealType.BREAKFAST
    if 11 <= wall_time.hour < 15:
        return MealType.LUNCH
    if 17 <= wall_time.hour < 22:
        return MealType.DINNER
    return MealType.SNACK


def convert_volume_to_glasses(volume_ml: float, glass_ml: int) -> int:
    return max(1, round_half_up(volume_ml / glass_ml))


def is_weight_outlier(weight_kg: float, previous_weight_kg: float | None) -> bool:
    if previous_weight_kg is None:
        return False
    # Unrounded, the float difference of 65.4 and 60.4 is above 5.
    return round(abs(weight_kg - previous_weight_kg), 3) > MAX_UNCONFIRMED_WEIGHT_CHANGE_KG
