"""The bounds that an imported record has to meet."""

from app.domain import limits
from app.domain.imports.records import (
    ImportedMeal,
    ImportedMeasurement,
    ImportedRecord,
    ImportedSet,
    ImportedSleep,
    ImportedSteps,
    ImportedWater,
    ImportedWeight,
    ImportedWorkout,
)

MAX_DAILY_WATER_ML = 20_000
MINUTES_PER_DAY = 1440

GIRTH_BOUNDS = (limits.MIN_GIRTH_CM, limits.MAX_GIRTH_CM)
BOUNDS_BY_TYPE: dict[type, dict[str, tuple[float, float]]] = {
    ImportedMeal: {
        "kcal": (0, limits.MAX_MEAL_KCAL),
        "protein_g": (0, limits.MAX_NUTRIENT_GRAMS),
        "carbs_g": (0, limits.MAX_NUTRIENT_GRAMS),
        "fat_g": (0, limits.MAX_NUTRIENT_GRAMS),
        "sugar_g": (0, limits.MAX_NUTRIENT_GRAMS),
        "fiber_g": (0, limits.MAX_NUTRIENT_GRAMS),
        "sodium_mg": (0, limits.MAX_SODIUM_MG),
    },
    ImportedWorkout: {
        "duration_min": (1, limits.MAX_WORKOUT_MINUTES),
        "distance_km": (0.01, limits.MAX_WORKOUT_DISTANCE_KM),
        "kcal_burned": (0, limits.MAX_WORKOUT_KCAL),
    },
    ImportedSet: {
        "reps": (1, limits.MAX_WORKOUT_REPS),
        "seconds": (1, limits.MAX_SET_SECONDS),
        "load_kg": (0, limits.MAX_LOAD_KG),
    },
    ImportedWeight: {"kg": (limits.MIN_WEIGHT_KG, limits.MAX_WEIGHT_KG)},
    ImportedMeasurement: {
        "waist_cm": GIRTH_BOUNDS,
        "hips_cm": GIRTH_BOUNDS,
        "body_fat_percent": (limits.MIN_BODY_FAT_PERCENT, limits.MAX_BODY_FAT_PERCENT),
    },
    ImportedWater: {"ml": (1, MAX_DAILY_WATER_ML)},
    ImportedSteps: {"steps": (1, limits.MAX_DAILY_STEPS)},
    ImportedSleep: {"sleep_min": (1, MINUTES_PER_DAY)},
}


def has_values_in_range(item: ImportedRecord | ImportedSet) -> bool:
    for field_name, (minimum, maximum) in BOUNDS_BY_TYPE.get(type(item), {}).items():
        value = getattr(item, field_name)
        if value is not None and not minimum <= value <= maximum:
            return False
    return True


def is_record_in_range(record: ImportedRecord) -> bool:
    return limits.MIN_YEAR <= record.date.year <= limits.MAX_YEAR and has_values_in_range(record)
