"""Decides whether a health app's sample describes an event that the diary already has."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from math import isclose
from typing import Protocol

from app.domain.entries.entries import HEALTH_SOURCES, EntrySource

WEIGH_IN_DURATION = timedelta(minutes=2)
"""The interval of a weight sample, by which `is_same_interval` compares two of them."""
TYPED_WEIGHT_TOLERANCE_KG = 0.5
COPIED_WEIGHT_TOLERANCE_KG = 0.05
WORKOUT_TIME_TOLERANCE = timedelta(minutes=30)
WORKOUT_AMOUNT_TOLERANCE = 0.25
ACTIVITY_GROUPS = (
    {"walking", "brisk_walking", "dog_walking", "hiking"},
    {"running", "jogging", "trail_running"},
    {"cycling", "stationary_bike", "spinning", "mountain_biking", "electric_bike"},
    {"strength_training", "gym", "powerlifting", "bench_press", "deadlifts", "cross_training"},
    {"hiit", "circuit_training", "boot_camp"},
    {"yoga", "power_yoga", "hot_yoga"},
    {"dancing", "zumba", "ballet", "salsa_dancing", "ballroom_dancing", "flamenco"},
    {"martial_arts", "taekwondo", "judo", "kendo"},
    {"stair_climbing", "stair_machine"},
    {"climbing", "bouldering"},
    {"soccer", "futsal"},
    {"ice_hockey", "field_hockey"},
    {"ice_skating", "roller_skating", "skateboarding"},
)
"""Activity ids that a health app and the user may choose for one workout."""


class SampleState(StrEnum):
    IMPORTED = auto()
    """The sample created its entry."""
    DUPLICATE = auto()
    """The entry of another sample counts the same event."""
    REPLACED = auto()
    """An entry that the user logged, before or after the read, counts in the sample's place."""
    REMOVED = auto()
    """The health app no longer has the sample, and its entry was deleted."""


class Interval(Protocol):
    @property
    def start_at(self) -> datetime: ...
    @property
    def end_at(self) -> datetime: ...


@dataclass(frozen=True)
class WeightSummary:
    at: datetime
    local_date: date
    source: EntrySource
    kg: float


@dataclass(frozen=True)
class WorkoutSummary:
    at: datetime
    local_date: date
    activity_id: str | None
    duration_min: int | None
    is_duration_estimated: bool
    distance_km: float | None


EntrySummary = WeightSummary | WorkoutSummary


def is_same_interval(first: Interval, second: Interval) -> bool:
    """Return whether two samples overlap for at least half of the shorter one."""
    overlap = min(first.end_at, second.end_at) - max(first.start_at, second.start_at)
    return 2 * overlap >= min(first.end_at - first.start_at, second.end_at - second.start_at)


def is_same_event(sample: EntrySummary, logged: EntrySummary) -> bool:
    if isinstance(sample, WeightSummary) and isinstance(logged, WeightSummary):
        return _is_same_weight(sample, logged)
    if isinstance(sample, WorkoutSummary) and isinstance(logged, WorkoutSummary):
        return _is_same_workout(sample, logged)
    return False


def _is_same_weight(sample: WeightSummary, logged: WeightSummary) -> bool:
    is_copy = logged.source in HEALTH_SOURCES
    tolerance_kg = COPIED_WEIGHT_TOLERANCE_KG if is_copy else TYPED_WEIGHT_TOLERANCE_KG
    return sample.local_date == logged.local_date and abs(sample.kg - logged.kg) <= tolerance_kg


def _is_same_workout(sample: WorkoutSummary, logged: WorkoutSummary) -> bool:
    """`logged.at` is often the time of typing, so a distant time does not exclude a match."""
    end_at = sample.at + timedelta(minutes=sample.duration_min or 0)
    is_near = sample.at - WORKOUT_TIME_TOLERANCE <= logged.at <= end_at + WORKOUT_TIME_TOLERANCE
    if sample.activity_id is None or logged.activity_id is None:
        return is_near and _has_similar_amount(sample, logged)
    if not _is_same_activity(sample.activity_id, logged.activity_id):
        return False
    is_during = sample.at <= logged.at <= end_at
    is_same_date = sample.local_date == logged.local_date
    return is_during or ((is_near or is_same_date) and _has_similar_amount(sample, logged))


def _is_same_activity(first_id: str, second_id: str) -> bool:
    return first_id == second_id or any({first_id, second_id} <= ids for ids in ACTIVITY_GROUPS)


def _has_similar_amount(sample: WorkoutSummary, logged: WorkoutSummary) -> bool:
    """A workout that states neither a distance nor a duration, only sets, fits any amount."""
    if sample.distance_km and logged.distance_km:
        return isclose(sample.distance_km, logged.distance_km, rel_tol=WORKOUT_AMOUNT_TOLERANCE)
    if logged.duration_min is None or (logged.is_duration_estimated and not logged.distance_km):
        return True
    return isclose(sample.duration_min or 0, logged.duration_min, rel_tol=WORKOUT_AMOUNT_TOLERANCE)
