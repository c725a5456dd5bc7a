"""Converts a batch's samples to the column values of entries."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from pydantic import ValidationError

from app.data.activities import find_activity
from app.domain.entries.health_matching import WEIGH_IN_DURATION
from app.domain.errors import AppError
from app.locales.health_samples import GENERIC_WORKOUT_NAMES
from app.schemas.entries import WeightWrite, WorkoutWrite
from app.schemas.health_samples import HealthSampleBatch
from app.services.context import UserContext
from app.services.entries.entries import build_entry_values
from app.services.entries.workout_values import build_workout_values


@dataclass(frozen=True)
class Sample:
    id: UUID
    start_at: datetime
    end_at: datetime
    entry_values: dict[str, Any]


def derive_sample_id(platform_id: str) -> UUID:
    """Every device and every installation derives the same id for one sample."""
    return uuid5(NAMESPACE_OID, f"healthSample:{platform_id}")


def convert_weights(context: UserContext, batch: HealthSampleBatch) -> Iterator[Sample]:
    """Skip a sample that `WeightWrite` rejects, or that is in the future."""
    for weight in batch.weights:
        with suppress(ValidationError, AppError):
            fields = _build_shared_fields(context, batch)
            write = WeightWrite(**fields, at=weight.at, kg=round(weight.kg, 2))
            values = build_entry_values(context, write, write.at)
            end_at = weight.at + WEIGH_IN_DURATION
            yield Sample(derive_sample_id(weight.id), weight.at, end_at, values)


def convert_workouts(
    context: UserContext, batch: HealthSampleBatch, body_weight_kg: float
) -> Iterator[Sample]:
    """Skip a sample that `WorkoutWrite` rejects, or that is in the future.

    Samples with a distance or kcal come first, and then longer ones, as the first copy is kept.
    """
    workouts = sorted(
        batch.workouts, key=lambda item: (not item.distance_km, not item.kcal, -item.duration_min)
    )
    for workout in workouts:
        activity = find_activity(workout.activity_id) if workout.activity_id else None
        names = activity.names if activity else GENERIC_WORKOUT_NAMES
        with suppress(ValidationError, AppError):
            write = WorkoutWrite(
                **_build_shared_fields(context, batch),
                at=workout.at,
                activity=names[context.user.locale],
                duration_min=workout.duration_min,
                distance_km=round(workout.distance_km or 0, 2) or None,
                kcal_burned=workout.kcal or None,
            )
            values = build_entry_values(context, write, write.at)
            values |= build_workout_values(write, body_weight_kg)
            # The lookup by name can find an activity for the generic name too.
            values["activity_id"] = activity.id if activity else None
            yield Sample(derive_sample_id(workout.id), workout.at, workout.end_at, values)


def _build_shared_fields(context: UserContext, batch: HealthSampleBatch) -> dict[str, Any]:
    return {"updated_at": context.now, "timezone": context.user.timezone, "source": batch.source}
