"""The weight trend, and progress from the start weight to the goal."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto

TREND_WINDOW_DAYS = 7
TREND_LOOKBACK = timedelta(days=TREND_WINDOW_DAYS - 1)
MIN_WEIGH_IN_SPAN = timedelta(days=5)
MAINTENANCE_TOLERANCE_KG = 1
GOAL_TOLERANCE_KG = 0.05


class WeightDirection(StrEnum):
    LOSS = auto()
    GAIN = auto()
    MAINTENANCE = auto()


def compute_trend(daily_weights_kg: Sequence[float | None]) -> list[float | None]:
    """Return the trailing moving average of consecutive days. None is a day without a weight."""
    trend: list[float | None] = []
    for end_index in range(1, len(daily_weights_kg) + 1):
        window = daily_weights_kg[max(0, end_index - TREND_WINDOW_DAYS) : end_index]
        weights_kg = [kg for kg in window if kg is not None]
        trend.append(sum(weights_kg) / len(weights_kg) if weights_kg else None)
    return trend


def compute_trend_change_kg(
    trend: Mapping[date, float], weigh_in_dates: Sequence[date], first_date: date
) -> float | None:
    """Return the change of `trend` since `first_date`, or None without enough weigh-ins.

    They must span `MIN_WEIGH_IN_SPAN`, and one must follow the first trend point.
    """
    trend_dates = [day for day in trend if day >= first_date]
    if not trend_dates:
        return None
    start, end = min(trend_dates), max(trend_dates)
    counted_dates = [day for day in weigh_in_dates if start - TREND_LOOKBACK <= day <= end]
    if max(counted_dates) <= start or max(counted_dates) - min(counted_dates) < MIN_WEIGH_IN_SPAN:
        return None
    return trend[end] - trend[start]


@dataclass(frozen=True)
class WeightGoal:
    start_kg: float
    goal_kg: float
    current_kg: float

    @property
    def direction(self) -> WeightDirection:
        if abs(self.goal_kg - self.start_kg) < MAINTENANCE_TOLERANCE_KG:
            return WeightDirection.MAINTENANCE
        return WeightDirection.LOSS if self.goal_kg < self.start_kg else WeightDirection.GAIN

    @property
    def remaining_kg(self) -> float:
        excess_kg = self.current_kg - self.goal_kg
        match self.direction:
            case WeightDirection.LOSS:
                return max(0, excess_kg)
            case WeightDirection.GAIN:
                return max(0, -excess_kg)
            case WeightDirection.MAINTENANCE:
                return abs(excess_kg) if abs(excess_kg) > MAINTENANCE_TOLERANCE_KG else 0

    @property
    def is_reached(self) -> bool:
        return self.remaining_kg < GOAL_TOLERANCE_KG

    @property
    def progress(self) -> float:
        """The completed fraction of the change from `start_kg` to `goal_kg`, from 0 to 1."""
        if self.is_reached:
            return 1
        if self.direction == WeightDirection.MAINTENANCE:
            return 0
        return max(0, 1 - self.remaining_kg / abs(self.goal_kg - self.start_kg))
