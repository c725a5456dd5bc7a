from app.domain.habits.cycle import CycleStatus, Flow
from app.domain.habits.cycle_prediction import CyclePhase
from app.schemas.base import LocalDate, Note, RecordRead, RecordWrite, Schema


class CycleDayFields(Schema):
    date: LocalDate
    flow: Flow
    note: str | None = None
    is_cycle_excluded: bool = False
    """If true on a period day, the cycle that the period starts is excluded from the average."""
    is_period_start: bool | None = None
    """Whether flow 11 to 14 days after a period's start began another. Null until answered."""


class CycleDayWrite(RecordWrite, CycleDayFields):
    note: Note | None = None


class CycleDayRead(RecordRead, CycleDayFields):
    pass


class CycleRead(Schema):
    start: LocalDate
    length: int
    status: CycleStatus


class PhaseRangeRead(Schema):
    phase: CyclePhase
    start: LocalDate
    end: LocalDate


class CyclePredictionRead(Schema):
    """Lengths are in days, and every date range includes its end."""

    last_start: LocalDate
    next_start: LocalDate
    """Remains in the past when the period is late."""
    next_end: LocalDate
    ovulation: LocalDate
    fertile_start: LocalDate
    fertile_end: LocalDate
    cycle_length: int
    """`meanCycleLength` clamped to 21-45, or 28 without it."""
    mean_cycle_length: int | None
    due_date: LocalDate
    """A period is late after this date, which follows from the mean that is not clamped."""
    period_length: int
    phase: CyclePhase | None
    """Today's phase; null while the prediction is paused or stale."""
    phases: list[PhaseRangeRead]
    """The current cycle's phases, in which an offline device looks up a later date."""
    past_phases: list[PhaseRangeRead]
    """The estimated phases of the averaged cycles."""
    valid_until: LocalDate
    """The prediction is stale after this date."""
    is_stale: bool
    is_paused: bool
    cycles: list[CycleRead]
    """The finished cycles back to the oldest one that is averaged, newest first."""
    long_cycle: CycleRead | None
    """An averaged cycle that may contain an unlogged period."""
    unconfirmed_start: LocalDate | None
    """Flow on this date begins a period only if the user sets `isPeriodStart`."""
