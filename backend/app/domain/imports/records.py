"""What an import file contains, in metric units and the user's local time.

A record's `kind` is part of its stored key, so it must not change.
"""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import ClassVar

from app.domain.entries.entries import MealType
from app.domain.entries.mood import Symptom
from app.domain.habits.cycle import Flow
from app.domain.imports.errors import SkipReason


class ImportSource(StrEnum):
    HARU = auto()
    MYFITNESSPAL = auto()
    CRONOMETER = auto()
    LOSE_IT = auto()
    WITHINGS = auto()
    STRONG = auto()
    HEVY = auto()
    CLUE = auto()
    DRIP = auto()


@dataclass(slots=True)
class ImportedMeal:
    kind: ClassVar[str] = "meal"
    date: dt.date
    time: dt.time | None
    meal_type: MealType | None
    name: str
    kcal: float
    protein_g: float = 0
    carbs_g: float = 0
    fat_g: float = 0
    sugar_g: float | None = None
    fiber_g: float | None = None
    sodium_mg: float | None = None
    grams: float | None = None


@dataclass(slots=True)
class ImportedSet:
    """Has exactly one of `reps` and `seconds`."""

    reps: int | None = None
    seconds: int | None = None
    load_kg: float | None = None
    is_warm_up: bool = False


@dataclass(slots=True)
class ImportedExercise:
    name: str
    sets: list[ImportedSet]


@dataclass(slots=True)
class ImportedWorkout:
    """Has at least one of the fields after `name`."""

    kind: ClassVar[str] = "workout"
    date: dt.date
    time: dt.time | None
    name: str
    duration_min: int | None = None
    distance_km: float | None = None
    kcal_burned: int | None = None
    exercises: list[ImportedExercise] | None = None


@dataclass(slots=True)
class ImportedWeight:
    kind: ClassVar[str] = "weight"
    date: dt.date
    time: dt.time | None
    kg: float


@dataclass(slots=True)
class ImportedMeasurement:
    kind: ClassVar[str] = "measurement"
    date: dt.date
    waist_cm: float | None = None
    hips_cm: float | None = None
    body_fat_percent: float | None = None


@dataclass(slots=True)
class ImportedWater:
    kind: ClassVar[str] = "water"
    date: dt.date
    ml: float


@dataclass(slots=True)
class ImportedSteps:
    kind: ClassVar[str] = "steps"
    date: dt.date
    steps: int


@dataclass(slots=True)
class ImportedSleep:
    kind: ClassVar[str] = "sleep"
    date: dt.date
    sleep_min: int


@dataclass(slots=True)
class ImportedCycleDay:
    kind: ClassVar[str] = "cycle"
    date: dt.date
    flow: Flow
    note: str | None = None


@dataclass(slots=True)
class ImportedSymptoms:
    kind: ClassVar[str] = "symptoms"
    date: dt.date
    symptoms: list[Symptom]
    note: str | None = None


ImportedEntry = ImportedMeal | ImportedWorkout | ImportedWeight
ImportedDay = (
    ImportedMeasurement
    | ImportedWater
    | ImportedSteps
    | ImportedSleep
    | ImportedCycleDay
    | ImportedSymptoms
)
"""An upload yields at most one record of each of these types per source and date."""
ImportedRecord = ImportedEntry | ImportedDay


@dataclass(slots=True)
class ParsedRow:
    file: str
    line: int
    """Counted from 1. In a JSON file, it is the position of the record."""
    key: str
    """Unique in an upload, and the same in a later export that contains the record."""
    record: ImportedRecord


@dataclass(slots=True)
class SkippedRow:
    file: str
    line: int
    reason: SkipReason
