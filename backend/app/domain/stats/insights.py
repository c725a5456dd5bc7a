"""The one insight that Stats shows for a period. The app formats its code and parameters."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum, auto

from app.domain.account.targets import Targets
from app.domain.account.tracking import Tracking
from app.domain.stats.day_totals import DayTotals
from app.domain.stats.weight_trend import WeightDirection, WeightGoal

MIN_NOTABLE_CHANGE_KG = 0.2
MIN_NOTABLE_DAY_COUNT = 2
CALORIE_TARGET_TOLERANCE = 0.1


class InsightCode(StrEnum):
    PROTEIN_TARGET_MET = auto()
    WATER_TARGET_MET = auto()
    WORKOUT_LOGGED = auto()
    WATER_REMAINING = auto()
    DAY_LOGGED = auto()
    WEIGHT_TOWARD_GOAL = auto()
    WATER_TARGET_DAYS = auto()
    CALORIE_TARGET_DAYS = auto()
    WORKOUT_DAYS = auto()
    LOGGED_DAYS = auto()


@dataclass(frozen=True)
class Insight:
    code: InsightCode
    parameters: dict[str, float] = field(default_factory=dict)


def choose_day_insight(
    day: DayTotals, targets: Targets, today: date, tracking: Tracking
) -> Insight | None:
    if not day.is_logged:
        return None
    glasses = day.glasses or 0
    if tracking.calories and day.protein_g and day.protein_g >= targets.protein_g:
        return Insight(InsightCode.PROTEIN_TARGET_MET, {"grams": day.protein_g})
    if tracking.water and glasses >= targets.water_target_glasses:
        return Insight(InsightCode.WATER_TARGET_MET, {"count": glasses})
    if tracking.workouts and tracking.calories and day.workout_min and day.kcal_out:
        parameters: dict[str, float] = {"minutes": day.workout_min, "kcal": day.kcal_out}
        return Insight(InsightCode.WORKOUT_LOGGED, parameters)
    if tracking.water and day.date == today:
        remaining_glasses = targets.water_target_glasses - glasses
        return Insight(InsightCode.WATER_REMAINING, {"count": remaining_glasses})
    return Insight(InsightCode.DAY_LOGGED)


def choose_weight_insight(goal: WeightGoal | None, change_kg: float | None) -> Insight | None:
    """Report only a change toward a goal that is not yet reached."""
    if goal is None or change_kg is None or goal.is_reached:
        return None
    direction = WeightDirection.LOSS if change_kg < 0 else WeightDirection.GAIN
    if direction != goal.direction or abs(change_kg) < MIN_NOTABLE_CHANGE_KG:
        return None
    return Insight(InsightCode.WEIGHT_TOWARD_GOAL, {"kg": abs(change_kg)})


def choose_habit_insight(
    days: Sequence[DayTotals], targets_by_date: Mapping[date, Targets], tracking: Tracking
) -> Insight | None:
    """Report the tracked target that was met on the most days, or else the logged day count."""
    day_counts = {
        InsightCode.WORKOUT_DAYS: sum(day.workout_count is not None for day in days),
        InsightCode.WATER_TARGET_DAYS: sum(
            (day.glasses or 0) >= targets_by_date[day.date].water_target_glasses for day in days
        ),
        InsightCode.CALORIE_TARGET_DAYS: sum(
            _is_near_target(day.kcal_in or 0, targets_by_date[day.date].calorie_target)
            for day in days
        ),
    }
    is_tracked = {
        InsightCode.WORKOUT_DAYS: tracking.workouts,
        InsightCode.WATER_TARGET_DAYS: tracking.water,
        InsightCode.CALORIE_TARGET_DAYS: tracking.calories,
    }
    tracked_counts = {code: count if is_tracked[code] else 0 for code, count in day_counts.items()}
    code, day_count = max(tracked_counts.items(), key=lambda item: item[1])
    if day_count >= MIN_NOTABLE_DAY_COUNT:
        return Insight(code, {"count": day_count})
    logged_count = sum(day.is_logged for day in days)
    return Insight(InsightCode.LOGGED_DAYS, {"count": logged_count}) if logged_count else None


def _is_near_target(kcal: int, calorie_target: int) -> bool:
    return abs(kcal - calorie_target) <= calorie_target * CALORIE_TARGET_TOLERANCE
