"""The exercise table, the exercises of a workout, and their history."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from app.domain import limits
from app.domain.preferences import Locale
from app.domain.strength.exercises import CUSTOM_ID_PREFIX, MuscleGroup, SetMeasure
from app.schemas.base import STORABLE_TEXT, Instant, LocalDate, Name, Schema

MAX_ID_LENGTH = len(CUSTOM_ID_PREFIX) + limits.MAX_NAME_LENGTH
ExerciseId = Annotated[str, Field(min_length=1, max_length=MAX_ID_LENGTH), STORABLE_TEXT]


class ExerciseRead(Schema):
    id: str
    muscle_group: MuscleGroup
    measure: SetMeasure
    activity_id: str
    """The row of the activity table that has its MET and pace."""
    names: dict[Locale, str]
    aliases: list[str]


class ExerciseSetRead(Schema):
    reps: int | None = None
    seconds: int | None = None
    load_kg: float | None = None
    """Null for body weight alone."""
    is_warm_up: bool = False
    """A warm-up counts toward the duration, but not toward bests or volume."""


class ExerciseSet(ExerciseSetRead):
    reps: int | None = Field(default=None, ge=1, le=limits.MAX_WORKOUT_REPS)
    seconds: int | None = Field(default=None, ge=1, le=limits.MAX_SET_SECONDS)
    load_kg: float | None = Field(default=None, ge=0, le=limits.MAX_LOAD_KG)

    @model_validator(mode="after")
    def require_one_amount(self) -> Self:
        if (self.reps is None) == (self.seconds is None):
            raise ValueError("exactly one of reps and seconds is required")
        return self


class WorkoutExerciseRead(Schema):
    exercise_id: str
    """A row of the exercise table, or `custom:` and the lower-case name of the user's own."""
    name: str
    muscle_group: MuscleGroup | None = None
    sets: list[ExerciseSetRead]


class WorkoutExercise(Schema):
    """An exercise of a `WorkoutWrite`."""

    exercise_id: ExerciseId | None = None
    """When absent, `name` is looked up, and an unknown name is the user's own exercise."""
    name: Name
    muscle_group: MuscleGroup | None = None
    """Used only for an exercise that is not in the exercise table."""
    sets: list[ExerciseSet] = Field(min_length=1, max_length=limits.MAX_WORKOUT_SETS)


class ExerciseRename(Schema):
    exercise_id: Annotated[
        str, Field(max_length=MAX_ID_LENGTH, pattern=f"^{CUSTOM_ID_PREFIX}"), STORABLE_TEXT
    ]
    """One of the user's own exercises."""
    name: Name


class RenamedExerciseRead(Schema):
    exercise_id: str
    """Derived from the new name, so it can be that of an existing exercise."""
    name: str


class PerformanceRead(WorkoutExerciseRead):
    """One exercise of one workout."""

    workout_id: UUID
    at: Instant
    local_date: LocalDate


class ExerciseHistoryRead(Schema):
    performances: list[PerformanceRead]
    """Oldest first."""
    has_locked_days: bool
    """Whether the tier's history window excluded a performance."""
