"""The diary date: the date that an instant counts toward, given the hour at which days start.

The app has the same rules; see contract/diary-dates.json and contract/diary-times.json.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time

from app.domain.local_time import get_local_datetime, resolve_wall_time
from app.domain.stats.periods import ONE_DAY

MAX_DAY_START_HOUR = 6
MAX_DAY_START_CHANGES = 50


@dataclass(frozen=True)
class DayStartChange:
    """From the instant `since` on, a day starts at the wall time `hour`:00."""

    since: datetime
    hour: int


def get_diary_date(instant: datetime, timezone: str, changes: Sequence[DayStartChange]) -> date:
    """Use the hour that was effective at `instant`, so that no later change alters the result.

    `changes` are oldest first. A change never reopens a date that had ended when it was made.
    """
    local_time = get_local_datetime(instant, timezone)
    past_changes = [change for change in changes if change.since <= instant]
    if not past_changes or local_time.hour >= past_changes[-1].hour:
        return local_time.date()
    *earlier_changes, change = past_changes
    had_date_started = get_diary_date(change.since, timezone, earlier_changes) == local_time.date()
    return local_time.date() if had_date_started else local_time.date() - ONE_DAY


def resolve_diary_time(
    day: date, wall_time: time, timezone: str, changes: Sequence[DayStartChange]
) -> datetime:
    """Return the instant of `wall_time` in the diary date `day`, which can end after midnight."""
    on_next_date = resolve_wall_time(day + ONE_DAY, wall_time, timezone)
    if get_diary_date(on_next_date, timezone, changes) == day:
        return on_next_date
    return resolve_wall_time(day, wall_time, timezone)
