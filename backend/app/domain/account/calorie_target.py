"""The proposed daily calorie target and its safety limits."""

import math
from dataclasses import dataclass
from enum import StrEnum, auto

from app.domain.preferences import ActivityLevel, Sex

MIN_HEALTHY_BMI = 18.5
MAX_DEFICIT_KCAL = 500
MAX_DEFICIT_SHARE = 0.2
SURPLUS_KCAL = 300
MAINTENANCE_TOLERANCE_KG = 0.5
ROUNDING_STEP_KCAL = 10
MAX_TARGET_KCAL = 6000

MIN_TARGET_KCAL = {Sex.FEMALE: 1200, Sex.MALE: 1500, Sex.UNSTATED: 1200}
# The Mifflin-St Jeor constant. An unstated sex takes the midpoint.
SEX_OFFSET_KCAL = {Sex.FEMALE: -161, Sex.MALE: 5, Sex.UNSTATED: -78}
ACTIVITY_FACTORS = {
    ActivityLevel.SEDENTARY: 1.2,
    ActivityLevel.LIGHT: 1.375,
    ActivityLevel.MODERATE: 1.55,
    ActivityLevel.HIGH: 1.725,
}


class CalorieBasis(StrEnum):
    """The rule that decided a calorie target."""

    DEFICIT = auto()
    MAINTENANCE = auto()
    SURPLUS = auto()
    MINIMUM = auto()
    UNDERWEIGHT_GOAL = auto()


@dataclass(frozen=True)
class BodyMeasurements:
    sex: Sex
    age_years: int
    height_cm: float
    weight_kg: float
    goal_weight_kg: float
    activity_level: ActivityLevel

    @property
    def is_restriction_safe(self) -> bool:
        """False if the current or the goal weight gives a BMI under `MIN_HEALTHY_BMI`."""
        return not is_underweight(min(self.weight_kg, self.goal_weight_kg), self.height_cm)


@dataclass(frozen=True)
class CalorieProposal:
    calorie_target: int
    basis: CalorieBasis


def is_underweight(weight_kg: float, height_cm: float) -> bool:
    return weight_kg / (height_cm / 100) ** 2 < MIN_HEALTHY_BMI


def compute_maintenance_kcal(body: BodyMeasurements) -> float:
    """Return the Mifflin-St Jeor resting energy times the activity factor."""
    resting_kcal = (
        10 * body.weight_kg + 6.25 * body.height_cm - 5 * body.age_years + SEX_OFFSET_KCAL[body.sex]
    )
    return resting_kcal * ACTIVITY_FACTORS[body.activity_level]


def propose_calorie_target(body: BodyMeasurements) -> CalorieProposal:
    return derive_calorie_target(body, compute_maintenance_kcal(body))


def derive_calorie_target(body: BodyMeasurements, maintenance_kcal: float) -> CalorieProposal:
    basis = _choose_basis(body)
    target_kcal = maintenance_kcal
    if basis == CalorieBasis.DEFICIT:
        target_kcal -= min(MAX_DEFICIT_KCAL, target_kcal * MAX_DEFICIT_SHARE)
    elif basis == CalorieBasis.SURPLUS:
        target_kcal += SURPLUS_KCAL
    if target_kcal < MIN_TARGET_KCAL[body.sex]:
        return CalorieProposal(MIN_TARGET_KCAL[body.sex], CalorieBasis.MINIMUM)
    # Rounding up keeps the deficit within its limits.
    rounded_kcal = math.ceil(target_kcal / ROUNDING_STEP_KCAL) * ROUNDING_STEP_KCAL
    return CalorieProposal(min(rounded_kcal, MAX_TARGET_KCAL), basis)


def _choose_basis(body: BodyMeasurements) -> CalorieBasis:
    change_kg = body.goal_weight_kg - body.weight_kg
    if abs(change_kg) <= MAINTENANCE_TOLERANCE_KG:
        return CalorieBasis.MAINTENANCE
    if change_kg > 0:
        return CalorieBasis.SURPLUS
    return CalorieBasis.DEFICIT if body.is_restriction_safe else CalorieBasis.UNDERWEIGHT_GOAL
