"""Meal, workout, water and weight entries."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.domain import limits
from app.domain.entries.entries import EntrySource, MealType, NutritionSource
from app.domain.foods.quantities import FoodUnit, PortionSize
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
from app.schemas.exercises import WorkoutExercise, WorkoutExerciseRead

NutrientGrams = Annotated[float, Field(ge=0, le=limits.MAX_NUTRIENT_GRAMS)]


class EntryFields(Schema):
    timezone: str
    source: EntrySource = EntrySource.FORM
    is_draft: bool = False
    """A draft is excluded from every total until the user confirms it."""


class EntryWrite(RecordWrite, EntryFields):
    timezone: Timezone


class EntryRead(RecordRead, EntryFields):
    local_date: LocalDate


class NutrientFields(Schema):
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    sugar_g: float | None = None
    """Null if unknown, as `fiberG` is."""
    fiber_g: float | None = None
    """Null if unknown. A meal's value is the sum over the items that have one."""
    sodium_mg: float | None = None
    """Null if unknown, as `fiberG` is."""


class BoundedNutrients(NutrientFields):
    protein_g: NutrientGrams = 0
    carbs_g: NutrientGrams = 0
    fat_g: NutrientGrams = 0
    sugar_g: NutrientGrams | None = None
    fiber_g: NutrientGrams | None = None
    sodium_mg: float | None = Field(default=None, ge=0, le=limits.MAX_SODIUM_MG)


class ItemPortionRead(Schema):
    label: str
    grams: float


class ItemPortion(ItemPortionRead):
    label: Name
    grams: float = Field(gt=0, le=limits.MAX_ITEM_GRAMS)


class ItemQuantityRead(Schema):
    amount: float
    unit: FoodUnit | None = None
    """Null for a count of the item's `portion`, or of the food itself."""
    size: PortionSize | None = None


class ItemQuantity(ItemQuantityRead):
    amount: float = Field(gt=0, le=limits.MAX_ITEM_AMOUNT)


class MealItemRead(NutrientFields):
    name: str
    food_id: str | None = None
    grams: float | None = None
    portion: ItemPortionRead | None = None
    """One household portion of the food, such as "1 bowl", by which `grams` is counted."""
    quantity: ItemQuantityRead | None = None
    """The amount as the user entered it, such as 6 oz or 2 slices."""
    kcal: float
    nutrition_source: NutritionSource


class MealItem(BoundedNutrients, MealItemRead):
    """An item of a `MealWrite`."""

    name: Name
    food_id: Name | None = None
    grams: float | None = Field(default=None, ge=limits.MIN_ITEM_GRAMS, le=limits.MAX_ITEM_GRAMS)
    portion: ItemPortion | None = None
    quantity: ItemQuantity | None = None
    kcal: float = Field(ge=0, le=limits.MAX_MEAL_KCAL)


class MealFields(NutrientFields):
    eaten_at: Instant
    description: str
    kcal: int
    photo_id: UUID | None = None
    """Resolved only among the user's own photos. One that was deleted does not reject the write."""


class MealWrite(EntryWrite, BoundedNutrients, MealFields):
    meal_type: MealType | None = None
    """Inferred from the local time of `eatenAt` when absent."""
    description: Name
    kcal: int = Field(ge=0, le=limits.MAX_MEAL_KCAL)
    items: list[MealItem] = Field(default=[], max_length=limits.MAX_MEAL_ITEMS)
    """Scaled to the totals that the write has. A write without items is stored with one."""


class MealRead(EntryRead, MealFields):
    meal_type: MealType
    items: list[MealItemRead]


class WorkoutFields(Schema):
    at: Instant
    activity: str
    activity_id: str | None = None
    duration_min: int | None = None
    is_duration_estimated: bool = False
    """If true, `durationMin` is derived from the distance, reps or exercises on every write."""
    distance_km: float | None = None
    sets: int | None = None
    reps: int | None = None
    is_kcal_computed: bool = False
    """If true, `kcalBurned` is derived from the MET formula on every write."""


class WorkoutWrite(EntryWrite, WorkoutFields):
    activity: Name
    activity_id: Name | None = None
    """A row of the activity table. When absent, `activity` is looked up by name."""
    duration_min: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_MINUTES)
    distance_km: float | None = Field(default=None, ge=0.01, le=limits.MAX_WORKOUT_DISTANCE_KM)
    sets: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_SETS)
    reps: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_REPS)
    exercises: list[WorkoutExercise] | None = Field(
        default=None, min_length=1, max_length=limits.MAX_WORKOUT_EXERCISES
    )
    """They determine `activityId`, and replace `distanceKm`, `sets` and `reps`."""
    met: float | None = Field(default=None, ge=limits.MIN_MET, le=limits.MAX_MET)
    """Used only for an activity that is not in the activity table."""
    kcal_burned: int | None = Field(default=None, ge=0, le=limits.MAX_WORKOUT_KCAL)

    @model_validator(mode="after")
    def require_amount(self) -> Self:
        amounts = (self.duration_min, self.distance_km, self.reps, self.exercises, self.kcal_burned)
        if all(amount is None for amount in amounts):
            raise ValueError("durationMin, distanceKm, reps, exercises or kcalBurned is required")
        return self


class WorkoutRead(EntryRead, WorkoutFields):
    exercises: list[WorkoutExerciseRead] | None
    """Null unless it is a strength workout."""
    met: float
    kcal_burned: int
    body_weight_kg: float


class WaterFields(Schema):
    at: Instant
    glasses: int


class WaterWrite(EntryWrite, WaterFields):
    glasses: int = Field(ge=1, le=limits.MAX_GLASSES_PER_ENTRY)


class WaterRead(EntryRead, WaterFields):
    pass


class WeightFields(Schema):
    at: Instant
    kg: float


class WeightWrite(EntryWrite, WeightFields):
    kg: WeightKg


class WeightRead(EntryRead, WeightFields):
    pass
