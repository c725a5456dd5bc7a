"""Rules of a fasting session."""

from datetime import datetime, timedelta
from enum import StrEnum, auto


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


def compute_fast_state(plan: FastPlan, start_at: datetime, end_at: datetime | None) -> FastState:
    """The app has the same rule; see contract/fast-states.json."""
    if end_at is None:
        return FastState.ACTIVE
    has_reached_goal = end_at - start_at >= timedelta(hours=plan.fasting_hours)
    return FastState.COMPLETED if has_reached_goal else FastState.BROKEN
