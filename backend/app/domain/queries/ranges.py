"""The date range of a query, from the text that the model writes."""

import calendar
import re
from contextlib import suppress
from datetime import date, timedelta

from app.domain.chat.stated_days import resolve_stated_day
from app.domain.errors import AppError, ErrorCode
from app.domain.stats.periods import ONE_DAY, DateRange, StatsPeriod, get_period_range
from app.domain.text import normalize_text

MIN_DATE = date(2000, 1, 1)
RANGE_SEPARATOR = ".."
MONTH_NAMES = [name.lower() for name in calendar.month_name]
DAYS_PER_UNIT = {"day": 1, "week": 7, "month": 30, "year": 365}

_CALENDAR_PERIOD = re.compile(r"(this|last)_(week|month|year)")
_TRAILING_DAYS = re.compile(r"last_(\d{1,4})_(day|week|month|year)s?")
_YEAR_AND_MONTH = re.compile(r"(\d{4})(?:-(\d{2}))?")


def parse_range(text: str, today: date, first_weekday: int) -> DateRange:
    """Return the dates that `text` names. A current week, month or year ends after `today`."""
    names = [normalize_text(part).replace(" ", "_") for part in text.split(RANGE_SEPARATOR, 1)]
    with suppress(ValueError, OverflowError):
        ranges = [_parse_period(name, today, first_weekday) for name in names]
        start, end = min(item.start for item in ranges), max(item.end for item in ranges)
        if start > today:
            raise AppError(ErrorCode.DATE_IN_FUTURE, f"The range starts after {today}.")
        if end >= MIN_DATE:
            return DateRange(max(start, MIN_DATE), min(end, get_year_range(today.year).end))
    raise AppError(ErrorCode.VALIDATION_FAILED, "range is not a known period.", field="range")


def count_days(dates: DateRange) -> int:
    return (dates.end - dates.start).days + 1


def get_trailing_range(end: date, day_count: int) -> DateRange:
    return DateRange(end - timedelta(day_count - 1), end)


def get_month_range(day: date) -> DateRange:
    return get_period_range(StatsPeriod.MONTH, day, first_weekday=1)


def get_year_range(year: int) -> DateRange:
    return get_period_range(StatsPeriod.YEAR, date(year, 1, 1), first_weekday=1)


def get_previous_range(dates: DateRange) -> DateRange:
    """Return the calendar month or year before, or else as many days as `dates` has."""
    last_date = dates.start - ONE_DAY
    if dates == get_month_range(dates.start):
        return get_month_range(last_date)
    if dates == get_year_range(dates.start.year):
        return get_year_range(last_date.year)
    return get_trailing_range(last_date, count_days(dates))


def _parse_period(name: str, today: date, first_weekday: int) -> DateRange:
    if match := _CALENDAR_PERIOD.fullmatch(name):
        current = get_period_range(StatsPeriod(match[2]), today, first_weekday)
        return current if match[1] == "this" else get_previous_range(current)
    if match := _TRAILING_DAYS.fullmatch(name):
        return get_trailing_range(today, max(1, int(match[1]) * DAYS_PER_UNIT[match[2]]))
    if match := _YEAR_AND_MONTH.fullmatch(name):
        year = int(match[1])
        return get_month_range(date(year, int(match[2]), 1)) if match[2] else get_year_range(year)
    if name and name in MONTH_NAMES:
        month = MONTH_NAMES.index(name)
        return get_month_range(date(today.year - (month > today.month), month, 1))
    day = resolve_stated_day(name.replace("_", " "), today)
    return DateRange(day, day)
