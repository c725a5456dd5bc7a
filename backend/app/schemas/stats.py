import datetime

from app.domain.stats.insights import InsightCode
from app.domain.stats.periods import StatsPeriod
from app.domain.stats.weight_trend import WeightDirection
from app.schemas.account import TargetsRead
from app.schemas.base import Schema


class DayMetrics(Schema):
    """A metric is null when nothing of its type was recorded."""

    kcal_in: float | None = None
    kcal_out: float | None = None
    protein_g: float | None = None
    carbs_g: float | None = None
    fat_g: float | None = None
    workout_min: float | None = None
    glasses: float | None = None
    weight_kg: float | None = None
    fasting_hours: float | None = None
    steps: float | None = None
    sleep_min: float | None = None


class StatsDay(DayMetrics):
    date: datetime.date
    is_locked: bool = False
    """True outside the tier's history window. Every metric and target is then null."""
    is_logged: bool = False
    """Whether the date has a record that the user made, or lies inside a fast."""
    weight_trend_kg: float | None = None
    calorie_target: int | None = None
    water_target_glasses: int | None = None


class WeightGoalRead(Schema):
    direction: WeightDirection
    start_kg: float
    goal_kg: float
    current_kg: float
    """The latest trend point."""
    remaining_kg: float
    progress: float
    is_reached: bool


class InsightRead(Schema):
    code: InsightCode
    parameters: dict[str, float]


class LoggingStreakRead(Schema):
    day_count: int
    is_capped: bool
    """True when counting stopped at its limit, so the streak may be longer."""


class StatsRead(Schema):
    period: StatsPeriod
    start_date: datetime.date
    end_date: datetime.date
    first_counted_date: datetime.date
    """Earlier days precede both sign-up and the first record, so they do not count as missed."""
    days: list[StatsDay]
    targets: TargetsRead
    """The targets that are effective on `endDate`."""
    previous_averages: DayMetrics
    """Each metric's mean over the unlocked days of the period before that have it."""
    weight_change_kg: float | None
    """The change of the trend over the period; for a day, over the week up to it."""
    weight_goal: WeightGoalRead | None
    insight: InsightRead | None
    streak: LoggingStreakRead | None
    """Consecutive logged days. Null unless the period is today."""
