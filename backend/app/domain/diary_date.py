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


def get_day_start_hour(instant: datetime, changes: Sequence[DayStartChange]) -> int:
    """`changes` are oldest first. Before the first one, the hour is 0."""
    return next((change.hour for change in reversed(changes) if change.since <= instant), 0)


def get_diary_date(instant: datetime, timezone: str, changes: Sequence[DayStartChange]) -> date:
    """Use the hour that was effective at `instant`, so that no later change alters the result."""
    local_time = get_local_datetime(instant, timezone)
    is_before_day_start = local_time.hour < get_day_start_hour(instant, changes)
    return local_time.date() - ONE_DAY if is_before_day_start else local_time.date()


def resolve_diary_time(
    day: date, wall_time: time, timezone: str, changes: Sequence[DayStartChange]
) -> datetime:
    """Return the instant of `wall_time` in the diary date `day`, which can end after midnight."""
    on_next_date = resolve_wall_time(day + ONE_DAY, wall_time, timezone)
    if get_diary_date(on_next_date, timezone, changes) == day:
        return on_next_date
    return resolve_wall_time(day, wall_time, timezone)
