"""Groups a metric's daily values into the buckets of a long-range chart."""

from collections.abc import Mapping
from datetime import date
from enum import StrEnum, auto

from app.domain.queries.ranges import count_days
from app.domain.stats.periods import DateRange, StatsPeriod, get_period_range


class TrendMetric(StrEnum):
    """The members of `QueryMetric` that have one value per day."""

    KCAL = auto()
    PROTEIN = auto()
    CARBS = auto()
    FAT = auto()
    WORKOUT_MINUTES = auto()
    WATER = auto()
    WEIGHT = auto()
    FASTING_HOURS = auto()
    STEPS = auto()
    SLEEP = auto()
    WAIST = auto()
    HIPS = auto()
    BODY_FAT = auto()


MAX_DAYS_BY_BAR_PERIOD = {StatsPeriod.DAY: 31, StatsPeriod.WEEK: 190}
MAX_DAYS_BY_LINE_PERIOD = {StatsPeriod.DAY: 400, StatsPeriod.WEEK: 1100}


def choose_bucket_period(dates: DateRange, *, is_line: bool) -> StatsPeriod:
    """A line has room for more points than a bar chart has for bars."""
    limits = MAX_DAYS_BY_LINE_PERIOD if is_line else MAX_DAYS_BY_BAR_PERIOD
    periods = (period for period, max_days in limits.items() if count_days(dates) <= max_days)
    return next(periods, StatsPeriod.MONTH)


def select_values(values: Mapping[date, float], dates: DateRange) -> dict[date, float]:
    start, end = dates
    return {day: value for day, value in values.items() if start <= day <= end}


def group_values(
    values: Mapping[date, float], period: StatsPeriod, first_weekday: int
) -> dict[DateRange, list[float]]:
    """Group `values`, which are oldest first, by calendar period. An empty period has no key."""
    groups: dict[DateRange, list[float]] = {}
    bucket_values: list[float] = []
    bucket_end = date.min
    for day, value in values.items():
        if day > bucket_end:
            bucket = get_period_range(period, day, first_weekday)
            bucket_end = bucket.end
            bucket_values = groups[bucket] = []
        bucket_values.append(value)
    return groups
