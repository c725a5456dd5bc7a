"""Calendar days, weeks, months and years."""

from calendar import monthrange
from datetime import date, timedelta
from enum import StrEnum, auto
from typing import NamedTuple

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


class StatsPeriod(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    YEAR = auto()


class DateRange(NamedTuple):
    """Both ends are inclusive."""

    start: date
    end: date


def list_dates(dates: DateRange) -> list[date]:
    """Empty if `dates.end` is before `dates.start`."""
    return [dates.start + timedelta(offset) for offset in range((dates.end - dates.start).days + 1)]


def get_period_range(period: StatsPeriod, day: date, first_weekday: int) -> DateRange:
    """Return the period that contains `day`. `first_weekday` is an ISO weekday."""
    match period:
        case StatsPeriod.DAY:
            return DateRange(day, day)
        case StatsPeriod.WEEK:
            start = day - timedelta(days=(day.isoweekday() - first_weekday) % ONE_WEEK.days)
            return DateRange(start, start + ONE_WEEK - ONE_DAY)
        case StatsPeriod.MONTH:
            _, day_count = monthrange(day.year, day.month)
            return DateRange(day.replace(day=1), day.replace(day=day_count))
        case StatsPeriod.YEAR:
            return DateRange(date(day.year, 1, 1), date(day.year, 12, 31))
