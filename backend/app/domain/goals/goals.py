"""Rules of a 7-day goal."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto

from app.domain.stats.day_totals import DayTotals

GOAL_DAY_COUNT = 7
MAX_GOALS_PER_SET = 3
MANUAL_TARGET = 1
"""A manual goal's target is one check-in a day."""


class GoalMetric(StrEnum):
    WATER_GLASSES = auto()
    WORKOUT_MINUTES = auto()
    STEP_COUNT = auto()
    MEAL_COUNT = auto()
    PROTEIN_GRAMS = auto()
    SUGAR_GRAMS = auto()
    SLEEP_MINUTES = auto()
    FASTING_HOURS = auto()
    MANUAL = auto()


class GoalState(StrEnum):
    ACTIVE = auto()
    RECAP_DUE = auto()
    CLOSED = auto()


@dataclass(frozen=True)
class TargetRange:
    minimum: int
    maximum: int
    step: int
    display_unit_size: int = 1
    """How many stored units make one unit of the title: 60 for minutes shown as hours."""


TARGET_RANGES = {
    GoalMetric.WATER_GLASSES: TargetRange(2, 30, step=1),
    GoalMetric.WORKOUT_MINUTES: TargetRange(5, 300, step=5),
    GoalMetric.STEP_COUNT: TargetRange(1000, 40_000, step=500),
    GoalMetric.MEAL_COUNT: TargetRange(2, 6, step=1),
    GoalMetric.PROTEIN_GRAMS: TargetRange(20, 400, step=5),
    GoalMetric.SUGAR_GRAMS: TargetRange(10, 150, step=5),
    GoalMetric.SLEEP_MINUTES: TargetRange(300, 720, step=30, display_unit_size=60),
    GoalMetric.FASTING_HOURS: TargetRange(12, 20, step=1),
}


def get_day_number(start_date: date, today: date) -> int:
    """Return 0 before `start_date`, 1 on it, and `GOAL_DAY_COUNT` from the last day onward."""
    return min(max((today - start_date).days + 1, 0), GOAL_DAY_COUNT)


def get_last_goal_date(start_date: date) -> date:
    return start_date + timedelta(GOAL_DAY_COUNT - 1)


def get_last_check_in_date(start_date: date) -> date:
    """Return day 8, the last date on which a closed set accepts check-ins."""
    return start_date + timedelta(GOAL_DAY_COUNT)


def get_open_state(start_date: date, today: date) -> GoalState:
    is_due = get_day_number(start_date, today) == GOAL_DAY_COUNT
    return GoalState.RECAP_DUE if is_due else GoalState.ACTIVE


def get_metric_value(metric: GoalMetric, totals: DayTotals) -> float | None:
    values_by_metric = {
        GoalMetric.WATER_GLASSES: totals.glasses,
        GoalMetric.WORKOUT_MINUTES: totals.workout_min,
        GoalMetric.STEP_COUNT: totals.steps,
        GoalMetric.MEAL_COUNT: totals.meal_count,
        GoalMetric.PROTEIN_GRAMS: _round_grams(totals.protein_g),
        GoalMetric.SUGAR_GRAMS: _round_grams(totals.sugar_g),
        GoalMetric.SLEEP_MINUTES: totals.sleep_min,
        GoalMetric.FASTING_HOURS: totals.fasting_hours,
        GoalMetric.MANUAL: None,
    }
    return values_by_metric[metric]


def is_target_reached(metric: GoalMetric, target: float, totals: DayTotals, today: date) -> bool:
    """Sugar is an upper limit, so it is decided only for a finished day with a logged meal."""
    value = get_metric_value(metric, totals)
    if value is None:
        return False
    if metric == GoalMetric.SUGAR_GRAMS:
        return totals.date < today and value <= target
    return value >= target


def _round_grams(grams: float | None) -> float | None:
    """Round to milligrams, because a floating-point sum depends on the order of its terms."""
    return None if grams is None else round(grams, 3)
