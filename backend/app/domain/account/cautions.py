"""Settings that the user may choose only after a caution.

The app has the same rules; see contract/cautions.json.
"""

from enum import StrEnum, auto

from app.domain.account.calorie_target import MIN_TARGET_KCAL, is_underweight
from app.domain.account.targets import Targets
from app.domain.preferences import Sex


class Caution(StrEnum):
    LOW_CALORIE_TARGET = auto()
    UNDERWEIGHT_GOAL = auto()
    NO_CARBS_LEFT = auto()


def find_calorie_target_caution(calorie_target: int, sex: Sex) -> Caution | None:
    return Caution.LOW_CALORIE_TARGET if calorie_target < MIN_TARGET_KCAL[sex] else None


def find_goal_weight_caution(goal_weight_kg: float, height_cm: float) -> Caution | None:
    return Caution.UNDERWEIGHT_GOAL if is_underweight(goal_weight_kg, height_cm) else None


def find_macro_caution(targets: Targets) -> Caution | None:
    return Caution.NO_CARBS_LEFT if targets.carbs_g == 0 else None
