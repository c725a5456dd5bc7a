"""The meal and exercise rows that the food diaries have in common."""

import datetime as dt
from dataclasses import dataclass

from app.domain import limits
from app.domain.entries.entries import MealType
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.headers import build_label_key
from app.domain.imports.records import ImportedMeal, ImportedWorkout
from app.domain.imports.table import Row, require_value
from app.domain.imports.units import GRAMS_BY_UNIT, KCAL_BY_UNIT, MG_BY_UNIT, MINUTES_BY_UNIT
from app.domain.units import round_half_up

MEAL_LABELS = {
    MealType.BREAKFAST: "breakfast,desayuno,frühstück,petit-déjeuner,café da manhã,colazione,"
    "ontbijt,아침,아침 식사,朝食",
    MealType.LUNCH: "lunch,almuerzo,comida,mittagessen,déjeuner,almoço,pranzo,점심,점심 식사,昼食",
    MealType.DINNER: "dinner,supper,cena,abendessen,dîner,jantar,저녁,저녁 식사,夕食",
    MealType.SNACK: "snack,snacks,aperitivos,merienda,tentempiés,collations,lanches,spuntini,"
    "tussendoortjes,간식,間食,おやつ",
}
"""Model-written, in the languages of the column translations."""
MEAL_TYPES_BY_KEY = {
    build_label_key(label): meal_type
    for meal_type, labels in MEAL_LABELS.items()
    for label in labels.split(",")
}


@dataclass(frozen=True)
class MealColumns:
    date: str
    meal: str
    name: str
    kcal: str = "Calories"
    carbs: str = "Carbohydrates (g)"
    sugar: str = "Sugars (g)"
    fiber: str = "Fiber (g)"


def find_meal_type_by_label(label: str) -> MealType | None:
    return MEAL_TYPES_BY_KEY.get(build_label_key(label))


def parse_meal(row: Row, columns: MealColumns, grams: float | None = None) -> ImportedMeal:
    date, time = row.read_date_time(columns.date)
    kcal = row.read_quantity(columns.kcal, KCAL_BY_UNIT, "kcal", limits.MAX_MEAL_KCAL)
    is_grams_valid = grams is not None and limits.MIN_ITEM_GRAMS <= grams <= limits.MAX_ITEM_GRAMS
    return ImportedMeal(
        date=date,
        time=time,
        meal_type=find_meal_type_by_label(row.read_text(columns.meal)),
        name=row.read_name(columns.name),
        kcal=require_value(kcal),
        protein_g=row.read_quantity("Protein (g)", GRAMS_BY_UNIT, "g") or 0,
        carbs_g=row.read_quantity(columns.carbs, GRAMS_BY_UNIT, "g") or 0,
        fat_g=row.read_quantity("Fat (g)", GRAMS_BY_UNIT, "g") or 0,
        sugar_g=row.read_quantity(columns.sugar, GRAMS_BY_UNIT, "g"),
        fiber_g=row.read_quantity(columns.fiber, GRAMS_BY_UNIT, "g"),
        sodium_mg=row.read_quantity("Sodium (mg)", MG_BY_UNIT, "mg", limits.MAX_SODIUM_MG),
        grams=grams if is_grams_valid else None,
    )


def read_workout_minutes(row: Row, column: str) -> float | None:
    return row.read_quantity(column, MINUTES_BY_UNIT, "min", limits.MAX_WORKOUT_MINUTES)


def read_workout_kcal(row: Row, column: str) -> float | None:
    return row.read_quantity(column, KCAL_BY_UNIT, "kcal", limits.MAX_WORKOUT_KCAL)


def build_workout(
    start: tuple[dt.date, dt.time | None], name: str, minutes: float | None, kcal: float | None
) -> ImportedWorkout:
    """`kcal` can have either sign, since diaries subtract it from the intake."""
    if not minutes and not kcal:
        raise RowError(SkipReason.MISSING_VALUE)
    return ImportedWorkout(
        *start,
        name=name,
        duration_min=round_minutes(minutes),
        kcal_burned=round_half_up(abs(kcal)) if kcal else None,
    )


def round_minutes(minutes: float | None) -> int | None:
    if not minutes:
        return None
    return 1 if 0 < minutes < 1 else round_half_up(minutes)
