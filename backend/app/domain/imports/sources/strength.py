"""Groups the rows of a workout logger, one per set, into workouts."""

import datetime as dt
from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass, field

from app.domain import limits
from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.layouts import LineResults
from app.domain.imports.records import ImportedExercise, ImportedSet, ImportedWorkout
from app.domain.imports.sources.diaries import round_minutes
from app.domain.imports.table import Row, Table
from app.domain.imports.validation import has_values_in_range
from app.domain.text import normalize_text
from app.domain.units import round_half_up

MAX_WORKOUT_SECONDS = limits.MAX_WORKOUT_MINUTES * 60


@dataclass(slots=True)
class SetRow:
    exercise_name: str
    reps: float | None
    seconds: float | None
    load_kg: float | None
    distance_km: float | None
    is_warm_up: bool


@dataclass(frozen=True)
class SetLayout:
    start_column: str
    name_column: str
    read_duration_seconds: Callable[[Row], float | None]
    parse_set: Callable[[Row], SetRow | None]
    """Returns None for a row that is part of the workout without being a set."""


@dataclass
class CardioTotals:
    line: int
    seconds: float = 0
    distance_km: float = 0


@dataclass
class WorkoutBuilder:
    line: int
    start: tuple[dt.date, dt.time | None]
    name: str
    duration_seconds: float
    sets_by_name: dict[str, list[ImportedSet]] = field(default_factory=dict)
    cardio_by_name: dict[str, CardioTotals] = field(default_factory=dict)

    def add_set(self, line: int, values: SetRow) -> None:
        if _is_cardio(values):
            cardio = self.cardio_by_name.setdefault(values.exercise_name, CardioTotals(line))
            cardio.seconds += values.seconds or 0
            cardio.distance_km += values.distance_km or 0
            return
        new_set = build_set(values.reps, values.seconds, values.load_kg, values.is_warm_up)
        sets = self.sets_by_name.get(values.exercise_name, [])
        is_at_exercise_limit = not sets and len(self.sets_by_name) == limits.MAX_WORKOUT_EXERCISES
        if is_at_exercise_limit or len(sets) == limits.MAX_WORKOUT_SETS:
            raise RowError(SkipReason.OUT_OF_RANGE)
        self.sets_by_name[values.exercise_name] = [*sets, new_set]

    def build_workouts(self) -> Iterator[tuple[int, ImportedWorkout]]:
        """A set has no distance in Haru, so a run or a ride becomes a workout of its own."""
        if self.sets_by_name:
            cardio_seconds = sum(cardio.seconds for cardio in self.cardio_by_name.values())
            seconds = self.duration_seconds - cardio_seconds
            workout = ImportedWorkout(*self.start, self.name or next(iter(self.sets_by_name)))
            workout.exercises = [ImportedExercise(*item) for item in self.sets_by_name.items()]
            # A duration out of range is dropped, so that the sets are still imported.
            if 0 < seconds <= MAX_WORKOUT_SECONDS:
                workout.duration_min = round_minutes(seconds / 60)
            yield self.line, workout
        for name, cardio in self.cardio_by_name.items():
            minutes = round_minutes(cardio.seconds / 60)
            yield (
                cardio.line,
                ImportedWorkout(*self.start, name, minutes, cardio.distance_km or None),
            )


def read_workouts(table: Table, layout: SetLayout) -> LineResults:
    """Yield each workout at its last row. Its rows need not be consecutive."""

    def compute_group(row: Row) -> int:
        name = normalize_text(row.read_text(layout.name_column))
        return hash((row.read_text(layout.start_column), name))

    remaining_rows = Counter(map(compute_group, table.read_rows()))
    builders: dict[int, WorkoutBuilder] = {}
    for row in table.read_rows():
        group = compute_group(row)
        try:
            row.check_cell_count()
            if group not in builders:
                builders[group] = _start_workout(row, layout)
            if values := layout.parse_set(row):
                builders[group].add_set(row.line, values)
        except RowError as error:
            yield row.line, error.reason
        remaining_rows[group] -= 1
        if remaining_rows[group] == 0 and group in builders:
            yield from builders.pop(group).build_workouts()


def build_set(
    reps: float | None, seconds: float | None, load_kg: float | None, is_warm_up: bool = False
) -> ImportedSet:
    # The counterweight of an assisted exercise can be negative.
    new_set = ImportedSet(load_kg=abs(load_kg) if load_kg else None, is_warm_up=is_warm_up)
    if reps:
        new_set.reps = round_half_up(reps)
    elif seconds:
        new_set.seconds = round_half_up(seconds)
    else:
        raise RowError(SkipReason.MISSING_VALUE)
    if not has_values_in_range(new_set):
        raise RowError(SkipReason.OUT_OF_RANGE)
    return new_set


def _start_workout(row: Row, layout: SetLayout) -> WorkoutBuilder:
    start = row.read_date_time(layout.start_column)
    name = row.read_name(layout.name_column) if row.read_text(layout.name_column) else ""
    try:
        duration_seconds = layout.read_duration_seconds(row) or 0
    except RowError:
        duration_seconds = 0
    return WorkoutBuilder(row.line, start, name, duration_seconds)


def _is_cardio(values: SetRow) -> bool:
    if values.reps or values.load_kg:
        return False
    return bool(values.distance_km) or (values.seconds or 0) > limits.MAX_SET_SECONDS
