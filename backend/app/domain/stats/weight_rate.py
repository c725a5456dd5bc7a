"""The recent rate of weight change, and the date on which it reaches the goal."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, timedelta
from math import ceil, sqrt
from statistics import linear_regression, variance

from app.domain.stats.periods import ONE_WEEK
from app.domain.stats.weight_trend import TREND_WINDOW_DAYS, WeightGoal

RATE_WINDOW_DAYS = 30
MIN_WEIGH_IN_COUNT = 4
MIN_SPAN_DAYS = 14
MIN_STANDARD_ERROR_COUNT = 3
"""A slope that is fewer standard errors from zero may be noise."""
MIN_KG_PER_WEEK = 0.05
MAX_PROJECTION_DAYS = 730


@dataclass(frozen=True)
class WeightRate:
    kg_per_day: float
    standard_error: float

    @property
    def kg_per_week(self) -> float:
        return self.kg_per_day * ONE_WEEK.days


def fit_weight_rate(weights_kg: Mapping[date, float], end_date: date) -> WeightRate | None:
    """Fit a least-squares line to the `RATE_WINDOW_DAYS` up to `end_date`.

    Return None if the weigh-ins are too few, too close together or too old.
    """
    recent_kg = {
        offset: kg
        for offset in range(1 - RATE_WINDOW_DAYS, 1)
        if (kg := weights_kg.get(end_date + timedelta(offset))) is not None
    }
    offsets = list(recent_kg)
    if len(offsets) < MIN_WEIGH_IN_COUNT or offsets[-1] - offsets[0] < MIN_SPAN_DAYS:
        return None
    if offsets[-1] <= -TREND_WINDOW_DAYS:
        return None
    slope, intercept = linear_regression(offsets, list(recent_kg.values()))
    squared_error = sum((kg - intercept - slope * offset) ** 2 for offset, kg in recent_kg.items())
    offset_spread = variance(offsets) * (len(offsets) - 1)
    return WeightRate(slope, sqrt(squared_error / (len(offsets) - 2) / offset_spread))


def project_goal_date(goal: WeightGoal, rate: WeightRate, today: date) -> date | None:
    """Return None unless `rate` clearly leads to an unreached goal within `MAX_PROJECTION_DAYS`."""
    approach_kg_per_day = rate.kg_per_day if goal.goal_kg > goal.current_kg else -rate.kg_per_day
    if goal.is_reached or approach_kg_per_day <= MIN_STANDARD_ERROR_COUNT * rate.standard_error:
        return None
    if abs(rate.kg_per_week) < MIN_KG_PER_WEEK:
        return None
    day_count = ceil(goal.remaining_kg / approach_kg_per_day)
    return today + timedelta(day_count) if day_count <= MAX_PROJECTION_DAYS else None
