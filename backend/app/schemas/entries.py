"""Meal, workout, water and weight entries. A stored record is also a valid write body."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.domain import limits
from app.domain.entries.entries import EntrySource, MealType, NutritionSource
from app.schemas.base import (
    Instant,
    LocalDate,
    Name,
    RecordRead,
    RecordWrite,
    Schema,
    Timezone,
    WeightKg,
)

NutrientGrams = Annotated[float, Field(ge=0, le=limits.MAX_NUTRIENT_GRAMS)]


class EntryWrite(RecordWrite):
    timezone: Timezone
    source: EntrySource = EntrySource.FORM
    is_draft: bool = False
    """A draft counts toward no total until the user confirms it."""


class EntryRead(RecordRead):
    local_date: LocalDate


class Nutrients(Schema):
    protein_g: NutrientGrams = 0
    carbs_g: NutrientGrams = 0
    fat_g: NutrientGrams = 0
    sugar_g: NutrientGrams = 0
    fiber_g: NutrientGrams = 0


class ItemPortion(Schema):
    label: Name
    grams: float = Field(gt=0, le=limits.MAX_ITEM_GRAMS)


class MealItem(Nutrients):
    name: Name
    food_id: Name | None = None
    grams: float | None = Field(default=None, ge=0.1, le=limits.MAX_ITEM_GRAMS)
    portion: ItemPortion | None = None
    """One household portion of the food, such as "1 bowl", by which `grams` is counted."""
    kcal: float = Field(ge=0, le=limits.MAX_MEAL_KCAL)
    nutrition_source: NutritionSource


class MealWrite(EntryWrite, Nutrients):
    eaten_at: Instant
    meal_type: MealType | None = None
    """Inferred from the local time of `eatenAt` when absent."""
    description: Name
    kcal: int = Field(ge=0, le=limits.MAX_MEAL_KCAL)
    items: list[MealItem] = Field(default=[], max_length=limits.MAX_MEAL_ITEMS)
    photo_id: UUID | None = None


class MealRead(EntryRead, MealWrite):
    meal_type: MealType


class WorkoutWrite(EntryWrite):
    at: Instant
    activity: Name
    activity_id: Name | None = None
    """A row of the activity table. When absent, `activity` is looked up by name."""
    duration_min: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_MINUTES)
    is_duration_estimated: bool = False
    """If true, `durationMin` is derived from the distance or the reps on every write."""
    distance_km: float | None = Field(default=None, ge=0.01, le=limits.MAX_WORKOUT_DISTANCE_KM)
    sets: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_SETS)
    reps: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_REPS)
    met: float | None = Field(default=None, ge=limits.MIN_MET, le=limits.MAX_MET)
    """Used only for an activity that is not in the activity table."""
    kcal_burned: int | None = Field(default=None, ge=0, le=limits.MAX_WORKOUT_KCAL)
    is_kcal_computed: bool = False
    """If true, `kcalBurned` is derived from the MET formula on every write."""

    @model_validator(mode="after")
    def require_amount(self) -> Self:
        amounts = (self.duration_min, self.distance_km, self.reps, self.kcal_burned)
        if all(amount is None for amount in amounts):
            raise ValueError("one of durationMin, distanceKm, reps and kcalBurned is required")
        return self


class WorkoutRead(EntryRead, WorkoutWrite):
    met: float
    kcal_burned: int
    body_weight_kg: float


class WaterWrite(EntryWrite):
    at: Instant
    glasses: int = Field(ge=1, le=limits.MAX_GLASSES_PER_ENTRY)


class WaterRead(EntryRead, WaterWrite):
    pass


class WeightWrite(EntryWrite):
    at: Instant
    kg: WeightKg


class WeightRead(EntryRead, WeightWrite):
    pass
