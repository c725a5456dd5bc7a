from typing import Annotated, Self

from pydantic import Field, model_validator

from app.domain.account.calorie_target import MAX_TARGET_KCAL, CalorieBasis
from app.domain.account.tracking import TRACKING_BY_PRESET, TrackingPreset
from app.domain.habits.fasting import FastPlan
from app.domain.preferences import ActivityLevel, BodyType, Preference, Sex
from app.schemas.base import BoundedDate, LocalDate, Schema, WallTime, WeightKg
from app.schemas.goals import GoalProposals
from app.schemas.patch import OMITTED, Patch

BirthYear = Annotated[int, Field(ge=1900, le=2100)]
HeightCm = Annotated[float, Field(ge=100, le=250)]
Preferences = Annotated[list[Preference], Field(max_length=len(Preference))]
CalorieTarget = Annotated[int, Field(ge=800, le=MAX_TARGET_KCAL)]
WaterTargetGlasses = Annotated[int, Field(ge=1, le=30)]
ProteinTargetG = Annotated[int, Field(ge=20, le=400)]
FatTargetG = Annotated[int, Field(ge=20, le=300)]
GlassMl = Annotated[int, Field(ge=50, le=1000)]


class ProfileWrite(Schema):
    """The onboarding answers."""

    sex: Sex
    birth_year: BirthYear
    height_cm: HeightCm | None = None
    weight_kg: WeightKg | None = None
    goal_weight_kg: WeightKg | None = None
    body_type: BodyType | None = None
    activity_level: ActivityLevel | None = None
    preferences: Preferences
    tracking_preset: TrackingPreset = TrackingPreset.EVERYTHING
    """Sets the account's tracking switches when the profile is created."""

    @model_validator(mode="after")
    def require_body_answers(self) -> Self:
        has_calories = TRACKING_BY_PRESET[self.tracking_preset].calories
        if has_calories and None in self.model_dump().values():
            raise ValueError(f"trackingPreset {self.tracking_preset} requires every answer.")
        return self


class CalorieProposalRead(Schema):
    calorie_target: int
    basis: CalorieBasis


class TargetOfferRead(Schema):
    expenditure_kcal: int
    span_days: int
    """The number of days that the estimate covers."""
    current_target: int
    offered_target: int
    basis: CalorieBasis
    is_step_limited: bool
    """Whether `offered_target` is only one step toward the target that `basis` gives."""


class ProfilePreview(Schema):
    calories: CalorieProposalRead | None
    """Null if the answers do not determine a target."""
    goals: GoalProposals


class ProfileRead(Schema):
    sex: Sex
    birth_year: int
    height_cm: float | None
    start_weight_kg: float | None
    goal_weight_kg: float | None
    body_type: BodyType | None
    activity_level: ActivityLevel | None
    preferences: list[Preference]
    cycle_tracking: bool
    cycle_hidden: bool
    cycle_predictions_paused: bool
    fasting_plan: FastPlan
    fasting_start_time: str | None
    fasting_note_accepted: bool
    target_offer_answered_on: LocalDate | None = None


class ProfilePatch(Patch):
    sex: Sex = OMITTED
    birth_year: BirthYear = OMITTED
    height_cm: HeightCm = OMITTED
    goal_weight_kg: WeightKg = OMITTED
    body_type: BodyType = OMITTED
    activity_level: ActivityLevel = OMITTED
    preferences: Preferences = OMITTED
    cycle_tracking: bool = OMITTED
    cycle_hidden: bool = OMITTED
    cycle_predictions_paused: bool = OMITTED
    fasting_plan: FastPlan = OMITTED
    fasting_start_time: WallTime | None = OMITTED
    fasting_note_accepted: bool = OMITTED
    target_offer_answered_on: BoundedDate = OMITTED
    calorie_target: CalorieTarget = OMITTED
    water_target_glasses: WaterTargetGlasses = OMITTED
    glass_ml: GlassMl = OMITTED
    protein_target_g: ProteinTargetG | None = OMITTED
    fat_target_g: FatTargetG | None = OMITTED
