"""The amounts in the model's answer. A key names its unit, and a method converts it.

Models write 0 for an amount that was not stated, so the methods return None for it too.
"""

from app.ai.chat_fields import AnswerPart
from app.domain.chat.stated_amounts import check_amount
from app.domain.foods.nutrition import StatedNutrition
from app.domain.units import (
    CM_PER_INCH,
    KG_PER_POUND,
    KJ_PER_KCAL,
    KM_PER_MILE,
    ML_PER_FLUID_OUNCE,
)

POUNDS_PER_STONE = 14
ML_PER_CUP = 8 * ML_PER_FLUID_OUNCE
ML_PER_BOTTLE = 500


def _convert_first(field: str, *amounts_and_factors: tuple[float | None, float]) -> float | None:
    """Convert the first stated amount. A further one restates it in another unit."""
    for amount, factor in amounts_and_factors:
        if amount:
            return check_amount(amount, field) * factor
    return None


def _convert_sum(field: str, *amounts_and_factors: tuple[float | None, float]) -> float | None:
    return sum(_convert_first(field, pair) or 0 for pair in amounts_and_factors) or None


class Duration(AnswerPart):
    hours: float | None = None
    minutes: float | None = None
    seconds: float | None = None

    def convert_to_minutes(self) -> float | None:
        amounts = (self.hours, 60), (self.minutes, 1), (self.seconds, 1 / 60)
        return _convert_sum("durationMin", *amounts)


class Distance(AnswerPart):
    km: float | None = None
    miles: float | None = None
    meters: float | None = None

    def convert_to_km(self) -> float | None:
        amounts = (self.km, 1), (self.miles, KM_PER_MILE), (self.meters, 0.001)
        return _convert_first("distanceKm", *amounts)


class Repetitions(AnswerPart):
    sets: int | None = None
    reps: int | None = None


class Load(AnswerPart):
    kg: float | None = None
    lb: float | None = None

    def convert_to_load_kg(self) -> float | None:
        return _convert_first("loadKg", (self.kg, 1), (self.lb, KG_PER_POUND))


class Volume(AnswerPart):
    glasses: float | None = None
    ml: float | None = None
    liters: float | None = None
    fl_oz: float | None = None
    cups: float | None = None
    bottles: float | None = None

    def convert_to_ml(self, glass_ml: int) -> float | None:
        return _convert_first(
            "glasses",
            (self.ml, 1),
            (self.liters, 1000),
            (self.fl_oz, ML_PER_FLUID_OUNCE),
            (self.glasses, glass_ml),
            (self.cups, ML_PER_CUP),
            (self.bottles, ML_PER_BOTTLE),
        )


class BodyWeight(AnswerPart):
    kg: float | None = None
    stone: float | None = None
    lb: float | None = None

    def convert_to_kg(self) -> float | None:
        imperial = (self.stone, POUNDS_PER_STONE * KG_PER_POUND), (self.lb, KG_PER_POUND)
        return _convert_first("kg", (self.kg, 1)) or _convert_sum("kg", *imperial)


class BodyMeasurements(AnswerPart):
    waist_cm: float | None = None
    waist_in: float | None = None
    hips_cm: float | None = None
    hips_in: float | None = None
    body_fat: float | None = None

    def convert_to_fields(self) -> dict[str, float]:
        """Return the stated fields of `MeasurementWrite`."""
        fields = {
            "waist_cm": _convert_first("waistCm", (self.waist_cm, 1), (self.waist_in, CM_PER_INCH)),
            "hips_cm": _convert_first("hipsCm", (self.hips_cm, 1), (self.hips_in, CM_PER_INCH)),
            "body_fat_percent": _convert_first("bodyFatPercent", (self.body_fat, 1)),
        }
        return {name: value for name, value in fields.items() if value is not None}


class StatedValues(AnswerPart):
    """Nutrition that the user wrote or that a label shows. Here 0 is a stated value."""

    kcal: float | None = None
    kj: float | None = None
    protein: float | None = None
    carbs: float | None = None
    fat: float | None = None
    sugar: float | None = None
    fiber: float | None = None
    sodium_mg: float | None = None
    per_grams: float | None = None
    """The weight that the values describe. None means the whole item."""

    def convert_to_kcal(self) -> float | None:
        kcal = _convert_first("kcal", (self.kcal, 1), (self.kj, 1 / KJ_PER_KCAL))
        return 0 if kcal is None and 0 in (self.kcal, self.kj) else kcal

    def convert_to_nutrition(self) -> StatedNutrition:
        return StatedNutrition(
            kcal=self.convert_to_kcal(),
            protein_g=self.protein,
            carbs_g=self.carbs,
            fat_g=self.fat,
            sugar_g=self.sugar,
            fiber_g=self.fiber,
            sodium_mg=self.sodium_mg,
            basis_grams=self.per_grams or None,
        )
