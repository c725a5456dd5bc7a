"""Decides whether an estimated expenditure justifies offering another calorie target."""

from dataclasses import dataclass

from app.domain.account.calorie_target import (
    MIN_TARGET_KCAL,
    ROUNDING_STEP_KCAL,
    BodyMeasurements,
    CalorieBasis,
    compute_maintenance_kcal,
    derive_calorie_target,
)
from app.domain.account.cautions import find_macro_caution
from app.domain.account.expenditure import Expenditure
from app.domain.account.targets import Targets

OFFER_INTERVAL_DAYS = 7
MIN_STEP_KCAL = 50
MAX_STEP_KCAL = 150
MIN_SHARE_OF_FORMULA = 0.7
MAX_SHARE_OF_FORMULA = 1.6
"""An estimate outside these shares of Mifflin-St Jeor more likely reflects wrong records."""


@dataclass(frozen=True)
class TargetOffer:
    expenditure_kcal: int
    span_days: int
    current_target: int
    offered_target: int
    basis: CalorieBasis
    is_step_limited: bool


def build_target_offer(
    expenditure: Expenditure, body: BodyMeasurements, targets: Targets
) -> TargetOffer | None:
    share_of_formula = expenditure.kcal / compute_maintenance_kcal(body)
    is_plausible = MIN_SHARE_OF_FORMULA <= share_of_formula <= MAX_SHARE_OF_FORMULA
    if not is_plausible or not body.is_restriction_safe:
        return None

    proposal = derive_calorie_target(body, expenditure.kcal)
    gap_kcal = proposal.calorie_target - targets.calorie_target
    if abs(gap_kcal) < max(MIN_STEP_KCAL, expenditure.standard_error_kcal):
        return None

    offered_target = targets.calorie_target + max(-MAX_STEP_KCAL, min(gap_kcal, MAX_STEP_KCAL))
    offered_targets = targets.apply_changes({"calorie_target": offered_target})
    if offered_target < MIN_TARGET_KCAL[body.sex] or find_macro_caution(offered_targets):
        return None
    return TargetOffer(
        expenditure_kcal=round(expenditure.kcal / ROUNDING_STEP_KCAL) * ROUNDING_STEP_KCAL,
        span_days=expenditure.span_days,
        current_target=targets.calorie_target,
        offered_target=offered_target,
        basis=proposal.basis,
        is_step_limited=abs(gap_kcal) > MAX_STEP_KCAL,
    )
