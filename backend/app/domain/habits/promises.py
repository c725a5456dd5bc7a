"""Rules of a daily promise. The app has the same ones; see contract/promise-schedules.json."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto

from app.domain.stats.periods import ONE_DAY
from app.domain.sync.retention import RETAINED_DAY_COUNT

BACKFILL_DAY_COUNT = 7
"""How many dates before today can still be checked."""
MISSION_GRACE_PERIOD = timedelta(hours=2)
"""How long after midnight a mission still counts, for an alarm that rang late in the evening."""
MAX_TIMES_PER_WEEK = 6


class Mission(StrEnum):
    NONE = auto()
    PHRASE = auto()
    MATH = auto()
    PHOTO = auto()


@dataclass(frozen=True)
class Schedule:
    """Every field that decides on which dates a promise is due."""

    repeat_days: Sequence[int]
    start_date: date
    active: bool
    times_per_week: int | None = None
    """If set, this many of a week's due dates keep the week."""
    end_date: date = date.max
    """The last date on which this schedule applies."""


Schedules = Sequence[Schedule]
"""The past schedules of a promise, oldest first, followed by the current one."""


def compute_default_start_date(local_now: datetime, wall_time: str) -> date:
    """Return the next date on which `wall_time` (HH:MM) occurs."""
    is_later_today = time.fromisoformat(wall_time) > local_now.time()
    return local_now.date() if is_later_today else local_now.date() + ONE_DAY


def change_schedule(schedules: Schedules, schedule: Schedule, change_date: date) -> Schedules:
    """Return `schedules` with `schedule` applied from `change_date`. Earlier dates are kept."""
    *past_schedules, current = schedules
    end_date = change_date - ONE_DAY
    has_applied = not past_schedules or past_schedules[-1].end_date < end_date
    if schedule != current and has_applied:
        past_schedules.append(replace(current, end_date=end_date))
    return [*past_schedules, schedule]


def pause_schedule(schedules: Schedules, change_date: date) -> Schedules:
    return change_schedule(schedules, replace(schedules[-1], active=False), change_date)


def is_promise_due(schedules: Schedules, day: date) -> bool:
    schedule = get_schedule(schedules, day)
    if not schedule.active or day < schedule.start_date:
        return False
    if not schedule.repeat_days:
        return day == schedule.start_date
    return day.isoweekday() in schedule.repeat_days


def is_streak_unbroken(schedules: Schedules, last_done_date: date, day: date) -> bool:
    """Return whether no due date lies strictly between `last_done_date` and `day`.

    A streak also ends once its last check is older than the checks that a device retains.
    """
    elapsed_day_count = (day - last_done_date).days
    if not get_schedule(schedules, day).repeat_days:
        return elapsed_day_count == 0
    dates_between = (last_done_date + timedelta(offset) for offset in range(1, elapsed_day_count))
    return elapsed_day_count < RETAINED_DAY_COUNT and not any(
        is_promise_due(schedules, date_between) for date_between in dates_between
    )


def is_backfill_expired(day: date, local_time: datetime) -> bool:
    return (local_time.date() - day).days > BACKFILL_DAY_COUNT


def is_mission_expired(day: date, local_time: datetime) -> bool:
    return (local_time - MISSION_GRACE_PERIOD).date() > day


def get_schedule(schedules: Schedules, day: date) -> Schedule:
    return next(schedule for schedule in schedules if day <= schedule.end_date)
