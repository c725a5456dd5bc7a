"""Derives a workout's columns without database access, for forms, chat and imports."""

from typing import Any

from app.data.activities import Activity, find_activity, find_activity_in_name
from app.domain.entries.workout_energy import (
    DEFAULT_MET,
    compute_workout_kcal,
    estimate_duration_min,
)
from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_WORKOUT_KCAL, MAX_WORKOUT_MINUTES
from app.schemas.entries import WorkoutWrite
from app.services.strength.workout_exercises import choose_activity_id, resolve_exercise


def build_workout_values(write: WorkoutWrite, body_weight_kg: float) -> dict[str, Any]:
    """Return the fields of `write`, with the duration and the kcal that it does not state."""
    write = _resolve_exercises(write)
    activity = _resolve_activity(write)
    met = activity.met if activity else write.met or DEFAULT_MET

    stated_duration_min = None if write.is_duration_estimated else write.duration_min
    duration_min = stated_duration_min or _estimate_duration_min(write, activity)
    stated_kcal = None if write.is_kcal_computed else write.kcal_burned
    kcal_burned = stated_kcal
    if kcal_burned is None:
        kcal_burned = _compute_kcal(met, body_weight_kg, duration_min)

    return write.model_dump() | {
        "activity_id": activity.id if activity else None,
        "met": met,
        "body_weight_kg": body_weight_kg,
        "duration_min": duration_min,
        "is_duration_estimated": duration_min != stated_duration_min,
        "kcal_burned": kcal_burned,
        "is_kcal_computed": stated_kcal is None,
    }


def _resolve_exercises(write: WorkoutWrite) -> WorkoutWrite:
    if not write.exercises:
        return write
    exercises = [resolve_exercise(exercise) for exercise in write.exercises]
    fields = {"exercises": exercises, "activity_id": choose_activity_id(exercises)}
    return write.model_copy(update=fields | {"distance_km": None, "sets": None, "reps": None})


def _resolve_activity(write: WorkoutWrite) -> Activity | None:
    """A match inside the name replaces the default MET, but not an estimate for that name."""
    if activity := find_activity(write.activity_id or write.activity):
        return activity
    return find_activity_in_name(write.activity) if write.met in {None, DEFAULT_MET} else None


def _estimate_duration_min(write: WorkoutWrite, activity: Activity | None) -> int | None:
    duration_min = estimate_duration_min(
        distance_km=write.distance_km,
        sets=write.sets,
        reps=write.reps,
        exercise_sets=[item for exercise in write.exercises or [] for item in exercise.sets],
        speed_kmh=activity.speed_kmh if activity else None,
        seconds_per_rep=activity.seconds_per_rep if activity else None,
    )
    if duration_min is not None and duration_min > MAX_WORKOUT_MINUTES:
        message = f"The estimated durationMin exceeds {MAX_WORKOUT_MINUTES}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="durationMin")
    return duration_min


def _compute_kcal(met: float, body_weight_kg: float, duration_min: int | None) -> int:
    if duration_min is None:
        message = "Computing kcalBurned requires durationMin, distanceKm or reps."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="durationMin")
    kcal = compute_workout_kcal(met, body_weight_kg, duration_min)
    if kcal > MAX_WORKOUT_KCAL:
        message = f"The computed kcalBurned exceeds {MAX_WORKOUT_KCAL}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="kcalBurned")
    return kcal
