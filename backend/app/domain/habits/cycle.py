"""Periods and cycles, as read from the logged days."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from itertools import pairwise

MAX_UNLOGGED_DAYS_IN_PERIOD = 2
MAX_DAYS_AFTER_START_IN_PERIOD = 10
MAX_DAYS_AFTER_START_TO_CONFIRM = 14
MAX_PAUSED_DAYS_IN_CYCLE = 7


class Flow(StrEnum):
    SPOTTING = auto()
    LIGHT = auto()
    MEDIUM = auto()
    HEAVY = auto()


class CycleStatus(StrEnum):
    """Whether a cycle counts toward the average, or why it does not."""

    COUNTED = auto()
    EXCLUDED = auto()
    PAUSED = auto()


@dataclass(frozen=True)
class PeriodDay:
    """A date with a flow other than spotting."""

    date: date
    is_cycle_excluded: bool = False
    is_period_start: bool | None = None
    """The user's answer to whether this flow began a period; None without one."""


@dataclass(frozen=True)
class Pause:
    """Predictions were paused on `start` and resumed on `end`, which is None until then."""

    start: date
    end: date | None


@dataclass(frozen=True)
class Period:
    days: list[PeriodDay]

    @property
    def start(self) -> date:
        return self.days[0].date

    @property
    def end(self) -> date:
        return self.days[-1].date

    @property
    def length(self) -> int:
        return (self.end - self.start).days + 1

    def is_finished_on(self, day: date) -> bool:
        """Return whether flow on `day` would follow too many unlogged days to continue it."""
        unlogged_day_count = (day - self.end).days - 1
        return unlogged_day_count > MAX_UNLOGGED_DAYS_IN_PERIOD


@dataclass(frozen=True)
class Cycle:
    """The `length` days from the start of one period to the start of the next."""

    start: date
    length: int
    status: CycleStatus


def group_periods(days: Sequence[PeriodDay]) -> list[Period]:
    """Return the periods that `days` form, oldest first."""
    periods: list[Period] = []
    for run in _group_consecutive_days(days):
        if not periods:
            periods.append(run)
            continue
        days_after_start = (run.start - periods[-1].start).days
        is_confirmed = any(day.is_period_start for day in run.days)
        if days_after_start <= MAX_DAYS_AFTER_START_IN_PERIOD:
            periods[-1].days.extend(run.days)
        elif days_after_start > MAX_DAYS_AFTER_START_TO_CONFIRM or is_confirmed:
            periods.append(run)
    return periods


def find_unconfirmed_start(days: Sequence[PeriodDay]) -> date | None:
    """Return the first date of the latest flow that is in no period and has no answer."""
    period_dates = {day.date for period in group_periods(days) for day in period.days}
    other_runs = _group_consecutive_days([day for day in days if day.date not in period_dates])
    starts = [
        run.start for run in other_runs if all(day.is_period_start is None for day in run.days)
    ]
    return max(starts, default=None)


def _group_consecutive_days(days: Sequence[PeriodDay]) -> list[Period]:
    """Return the runs of days with at most `MAX_UNLOGGED_DAYS_IN_PERIOD` between them."""
    runs: list[Period] = []
    for day in sorted(days, key=lambda day: day.date):
        if not runs or runs[-1].is_finished_on(day.date):
            runs.append(Period([day]))
        else:
            runs[-1].days.append(day)
    return runs


def list_cycles(periods: Sequence[Period], pauses: Sequence[Pause]) -> list[Cycle]:
    """Return the finished cycles, oldest first."""
    return [
        Cycle(
            start=period.start,
            length=(next_period.start - period.start).days,
            status=_get_cycle_status(period, next_period.start, pauses),
        )
        for period, next_period in pairwise(periods)
    ]


def _get_cycle_status(period: Period, next_start: date, pauses: Sequence[Pause]) -> CycleStatus:
    for pause in pauses:
        overlap = min(pause.end or next_start, next_start) - max(pause.start, period.start)
        if overlap.days > MAX_PAUSED_DAYS_IN_CYCLE:
            return CycleStatus.PAUSED
    if any(day.is_cycle_excluded for day in period.days):
        return CycleStatus.EXCLUDED
    return CycleStatus.COUNTED
