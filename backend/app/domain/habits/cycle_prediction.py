"""The estimate of the next period, ovulation and the phases of the current cycle."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto
from statistics import fmean, median

from app.domain.habits.cycle import Cycle, CycleStatus, Pause, Period, list_cycles
from app.domain.stats.periods import ONE_DAY
from app.domain.units import round_half_up

AVERAGED_CYCLE_COUNT = 6
DEFAULT_CYCLE_LENGTH = 28
MIN_CYCLE_LENGTH = 21
MAX_CYCLE_LENGTH = 45
DEFAULT_PERIOD_LENGTH = 5
LONG_CYCLE_RATIO = 1.75

OVULATION_TO_PERIOD = timedelta(days=14)
FERTILE_BEFORE_OVULATION = timedelta(days=5)
MAX_TIME_WITHOUT_PERIOD = timedelta(days=90)


class CyclePhase(StrEnum):
    MENSTRUAL = auto()
    FOLLICULAR = auto()
    OVULATORY = auto()
    LUTEAL = auto()


@dataclass(frozen=True)
class PhaseRange:
    phase: CyclePhase
    start: date
    end: date


@dataclass(frozen=True)
class CyclePrediction:
    """Every date range includes its end."""

    today: date
    last_period: Period
    mean_cycle_length: int | None
    period_length: int
    cycles: list[Cycle]
    long_cycle: Cycle | None
    is_paused: bool
    unconfirmed_start: date | None

    @property
    def cycle_length(self) -> int:
        length = self.mean_cycle_length or DEFAULT_CYCLE_LENGTH
        return min(max(length, MIN_CYCLE_LENGTH), MAX_CYCLE_LENGTH)

    @property
    def due_date(self) -> date:
        """A period is late after this date. Unlike `next_start`, it is not clamped."""
        return self.last_start + timedelta(days=self.mean_cycle_length or DEFAULT_CYCLE_LENGTH)

    @property
    def last_start(self) -> date:
        return self.last_period.start

    @property
    def next_start(self) -> date:
        return self.last_start + timedelta(days=self.cycle_length)

    @property
    def next_end(self) -> date:
        return self.next_start + timedelta(days=self.period_length - 1)

    @property
    def ovulation(self) -> date:
        return self.next_start - OVULATION_TO_PERIOD

    @property
    def fertile_start(self) -> date:
        return self.ovulation - FERTILE_BEFORE_OVULATION

    @property
    def fertile_end(self) -> date:
        return self.ovulation + ONE_DAY

    @property
    def valid_until(self) -> date:
        return self.last_period.end + MAX_TIME_WITHOUT_PERIOD

    @property
    def is_stale(self) -> bool:
        return self.today > self.valid_until

    @property
    def phases(self) -> list[PhaseRange]:
        expected_period_end = self.last_start + timedelta(days=self.period_length - 1)
        period_end = max(self.last_period.end, expected_period_end)
        return _divide_cycle(self.last_start, period_end, self.ovulation, self.valid_until)

    @property
    def past_phases(self) -> list[PhaseRange]:
        """The phases of the averaged cycles, each with a period of the usual length."""
        ranges = []
        for cycle in self.cycles:
            if cycle.status == CycleStatus.COUNTED:
                period_end = cycle.start + timedelta(days=self.period_length - 1)
                next_start = cycle.start + timedelta(days=cycle.length)
                ovulation = next_start - OVULATION_TO_PERIOD
                ranges += _divide_cycle(cycle.start, period_end, ovulation, next_start - ONE_DAY)
        return ranges

    @property
    def phase(self) -> CyclePhase | None:
        if self.is_paused or self.is_stale:
            return None
        return next(item.phase for item in self.phases if self.today <= item.end)


def _divide_cycle(start: date, period_end: date, ovulation: date, end: date) -> list[PhaseRange]:
    """A long period shortens the phases that follow it, or omits them."""
    ends_by_phase = {
        CyclePhase.MENSTRUAL: period_end,
        CyclePhase.FOLLICULAR: ovulation - 2 * ONE_DAY,
        CyclePhase.OVULATORY: ovulation + ONE_DAY,
        CyclePhase.LUTEAL: end,
    }
    ranges = []
    for phase, phase_end in ends_by_phase.items():
        if start <= phase_end:
            ranges.append(PhaseRange(phase, start, phase_end))
            start = phase_end + ONE_DAY
    return ranges


def predict_cycle(
    periods: Sequence[Period],
    pauses: Sequence[Pause],
    today: date,
    unconfirmed_start: date | None = None,
) -> CyclePrediction | None:
    """`periods` are oldest first. Without one there is no prediction."""
    if not periods:
        return None
    cycles = _select_recent_cycles(list_cycles(periods, pauses))
    counted_cycles = [cycle for cycle in cycles if cycle.status is CycleStatus.COUNTED]
    return CyclePrediction(
        today=today,
        last_period=periods[-1],
        mean_cycle_length=_compute_mean_length(counted_cycles),
        period_length=_estimate_period_length(periods, today),
        cycles=cycles,
        long_cycle=_find_long_cycle(counted_cycles),
        is_paused=any(pause.end is None for pause in pauses),
        unconfirmed_start=unconfirmed_start,
    )


def _select_recent_cycles(cycles: Sequence[Cycle]) -> list[Cycle]:
    """Return the cycles back to the oldest one that is averaged, newest first."""
    counted_starts = [cycle.start for cycle in cycles if cycle.status is CycleStatus.COUNTED]
    has_enough_cycles = len(counted_starts) >= AVERAGED_CYCLE_COUNT
    first_start = counted_starts[-AVERAGED_CYCLE_COUNT] if has_enough_cycles else date.min
    return [cycle for cycle in reversed(cycles) if cycle.start >= first_start]


def _compute_mean_length(cycles: Sequence[Cycle]) -> int | None:
    return round_half_up(fmean(cycle.length for cycle in cycles)) if cycles else None


def _estimate_period_length(periods: Sequence[Period], today: date) -> int:
    # Many users log only a period's first day, so its length is unknown.
    lengths = [
        period.length for period in periods if period.is_finished_on(today) and len(period.days) > 1
    ]
    if not lengths:
        return DEFAULT_PERIOD_LENGTH
    return round_half_up(fmean(lengths[-AVERAGED_CYCLE_COUNT:]))


def _find_long_cycle(cycles: Sequence[Cycle]) -> Cycle | None:
    """Return the first cycle that is long enough to contain an unlogged period."""
    for cycle in cycles:
        other_lengths = [other.length for other in cycles if other is not cycle]
        if other_lengths and cycle.length >= LONG_CYCLE_RATIO * median(other_lengths):
            return cycle
    return None
