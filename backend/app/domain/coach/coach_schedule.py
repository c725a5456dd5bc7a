"""The local times at which the coach writes."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum, auto
from uuid import UUID

from app.domain.stats.periods import ONE_DAY

MAX_MESSAGES_PER_DAY = 2
MIN_MESSAGE_INTERVAL = timedelta(hours=1)
OCCASION_CHECK_INTERVAL = timedelta(minutes=30)
MORNING_END = time(13)
EVENING_START = time(17)
RECAP_INVITATION_TIME = time(19)
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(8)
REPORT_TIME = time(21)
REPORT_DELAY = timedelta(minutes=15)
"""How long a day's records must be unchanged before its report is written."""


class JobKind(StrEnum):
    MORNING_MESSAGE = auto()
    EVENING_MESSAGE = auto()
    REPORT = auto()
    GOAL_RESULTS = auto()


class JobState(StrEnum):
    WRITE_PENDING = auto()
    PUSH_PENDING = auto()
    FINISHED = auto()


@dataclass(frozen=True)
class JobKey:
    user_id: UUID
    date: date
    kind: JobKind


MESSAGE_WINDOWS = {
    JobKind.MORNING_MESSAGE: (time(9), QUIET_HOURS_START),
    JobKind.EVENING_MESSAGE: (EVENING_START, QUIET_HOURS_START),
}
"""Each job writes at most one message, for the first occasion that arises in its window."""


def find_due_date(kind: JobKind, local_now: datetime) -> date | None:
    """Return the date whose job of `kind` is due, or None outside a message window."""
    today = local_now.date()
    if kind == JobKind.GOAL_RESULTS:
        return today
    if kind == JobKind.REPORT:
        return today if local_now.time() >= REPORT_TIME else today - ONE_DAY
    start, end = MESSAGE_WINDOWS[kind]
    return today if start <= local_now.time() < end else None


def find_quiet_hours_end(local_now: datetime) -> datetime | None:
    """Return the end of the quiet hours that contain `local_now`, or None outside them."""
    if QUIET_HOURS_END <= local_now.time() < QUIET_HOURS_START:
        return None
    is_before_midnight = local_now.time() >= QUIET_HOURS_START
    end_date = local_now.date() + ONE_DAY if is_before_midnight else local_now.date()
    return datetime.combine(end_date, QUIET_HOURS_END, local_now.tzinfo)
