import datetime

from app.domain.stats.periods import StatsPeriod
from app.schemas.base import Schema
from app.schemas.stats import WeightGoalRead


class TrendPoint(Schema):
    """One bucket, clipped to the unlocked part of the range."""

    start_date: datetime.date
    end_date: datetime.date
    value: float | None
    """The mean of the days that have the metric; for workouts, their total."""
    moving_average: float | None = None
    """The weight trend. It continues on days without a weigh-in, whose `value` is null."""


class WeightOutlookRead(Schema):
    weekly_rate_kg: float | None
    goal: WeightGoalRead | None
    goal_date: datetime.date | None
    """Null unless the range ends today and its rate clearly leads to the goal."""


class TrendRead(Schema):
    """Values are metric, and a duration is in minutes."""

    start_date: datetime.date
    end_date: datetime.date
    unlocked_start_date: datetime.date | None
    """The start of the tier's history window. Null if no requested date precedes it."""
    bucket_period: StatsPeriod
    points: list[TrendPoint]
    """Oldest first. A bucket without data has no point."""
    day_count: int
    """The number of days that have the metric."""
    value: float | None
    """The daily mean, the total of workouts, the last measurement or the last weight trend."""
    highest_value: float | None
    """The highest value of one day."""
    change: float | None
    """From the first to the last measurement or weight trend. Null for other metrics."""
    target: float | None
    """The daily target that is effective on `endDate`."""
    weight: WeightOutlookRead | None = None
