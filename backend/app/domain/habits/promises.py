"""Rules of a daily promise."""

from collections.abc import Collection
from datetime import date, datetime, time
from enum import StrEnum, auto

from app.domain.stats.periods import ONE_DAY


class Mission(StrEnum):
    NONE = auto()
    PHRASE = auto()
    MATH = auto()
    PHOTO = auto()


def compute_default_start_date(local_now: datetime, wall_time: str) -> date:
    """Return the next date on which `wall_time` (HH:MM) occurs."""
    is_later_today = time.fromisoformat(wall_time) > local_now.time()
    return local_now.date() if is_later_today else local_now.date() + ONE_DAY


def is_promise_due(repeat_days: Collection[int], start_date: date, day: date) -> bool:
    if not repeat_days:
        return day == start_date
    return day >= start_date and day.isoweekday() in repeat_days


def is_streak_unbroken(repeat_days: Collection[int], last_done_date: date, day: date) -> bool:
    """Return whether no due date lies strictly between `last_done_date` and `day`."""
    elapsed_day_count = (day - last_done_date).days
    days_until_due = ((weekday - last_done_date.isoweekday()) % 7 or 7 for weekday in repeat_days)
    return elapsed_day_count <= min(days_until_due, default=0)
