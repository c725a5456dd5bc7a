"""Rules of a fasting session."""

from datetime import datetime, timedelta
from enum import StrEnum, auto

MAX_CLOCK_SKEW = timedelta(minutes=5)
"""How far after the server's time a fast may start or end."""


class FastPlan(StrEnum):
    """Hours of fasting and hours of eating in a day."""

    HOURS_12 = "12:12"
    HOURS_14 = "14:10"
    HOURS_16 = "16:8"
    HOURS_18 = "18:6"
    HOURS_20 = "20:4"

    @property
    def fasting_hours(self) -> int:
        return int(self.partition(":")[0])


class FastState(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    BROKEN = auto()


def truncate_to_minute(instant: datetime) -> datetime:
    """A fast's times are shown and picked as minutes, so they are compared as minutes."""
    return instant.replace(second=0, microsecond=0)


def compute_fast_state(plan: FastPlan, start_at: datetime, end_at: datetime | None) -> FastState:
    """The app has the same rule; see contract/fast-states.json."""
    if end_at is None:
        return FastState.ACTIVE
    duration = truncate_to_minute(end_at) - truncate_to_minute(start_at)
    has_reached_goal = duration >= timedelta(hours=plan.fasting_hours)
    return FastState.COMPLETED if has_reached_goal else FastState.BROKEN
