"""Resolves the day that a message names."""

from datetime import date, timedelta

from app.domain.errors import AppError, ErrorCode
from app.domain.text import normalize_text

WEEKDAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
DAYS_AGO_BY_NAME = {"today": 0, "yesterday": 1, "tomorrow": -1}
MAX_DAY_DISTANCE = 36_500
"""Beyond every record's own bound, and low enough that no date arithmetic overflows."""


def resolve_stated_day(day: int | str, today: date, *, is_upcoming: bool = False) -> date:
    """Resolve a number of days ago, a day's name or an ISO date.

    A weekday is its latest occurrence up to `today`, or its next one if `is_upcoming`.
    """
    try:
        days_ago = _count_days_ago(normalize_text(str(day)), today, is_upcoming=is_upcoming)
    except ValueError as error:
        message = "day is not a number of days, a day's name or an ISO date."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date") from error
    if abs(days_ago) > MAX_DAY_DISTANCE:
        message = f"day is more than {MAX_DAY_DISTANCE} days from today."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date")
    return today - timedelta(days=days_ago)


def _count_days_ago(day: str, today: date, *, is_upcoming: bool) -> int:
    qualifier, _, name = day.rpartition(" ")
    if name in WEEKDAY_NAMES:
        days_since = (today.weekday() - WEEKDAY_NAMES.index(name)) % 7
        if qualifier == "last":
            return days_since or 7
        if qualifier == "next":
            return days_since - 7
        return days_since - 7 if is_upcoming and days_since else days_since
    if day in DAYS_AGO_BY_NAME:
        return DAYS_AGO_BY_NAME[day]
    if day.removeprefix("-").isdecimal():
        return int(day)
    return (today - date.fromisoformat(day)).days
