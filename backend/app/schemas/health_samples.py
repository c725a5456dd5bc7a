"""Weights and workouts as a health app reports them.

Measured values have no bounds here: a sample that no entry can hold is skipped, not its batch.
"""

from typing import Literal
from uuid import UUID

from pydantic import Field

from app.domain import limits
from app.domain.entries.entries import EntrySource
from app.schemas.base import BoundedInstant, Name, Schema


class WeightSample(Schema):
    id: Name
    """The health app's own id."""
    at: BoundedInstant
    kg: float


class WorkoutSample(Schema):
    id: Name
    """The health app's own id."""
    at: BoundedInstant
    end_at: BoundedInstant
    duration_min: int
    """Excludes pauses, if the health app reports them."""
    activity_id: Name | None = None
    distance_km: float | None = None
    kcal: int | None = None


class HealthSampleBatch(Schema):
    device_id: UUID
    source: Literal[EntrySource.APPLE_HEALTH, EntrySource.HEALTH_CONNECT]
    start_at: BoundedInstant
    """A list that is not empty has every sample of its type from this instant on."""
    weights: list[WeightSample] = Field(default=[], max_length=limits.MAX_HEALTH_SAMPLES)
    workouts: list[WorkoutSample] = Field(default=[], max_length=limits.MAX_HEALTH_SAMPLES)
