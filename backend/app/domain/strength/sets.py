"""The figures of sets. The app has the same rules, and both are tested on strength-sets.json."""

from collections.abc import Iterable
from typing import Protocol, TypeVar

from app.domain.units import round_half_up

EPLEY_DIVISOR = 30
MAX_ESTIMATED_REPS = 12
"""Further reps measure endurance, so they do not raise the one-rep maximum."""


class SetValues(Protocol):
    reps: int | None
    seconds: int | None
    load_kg: float | None
    is_warm_up: bool


SetT = TypeVar("SetT", bound=SetValues)


def estimate_one_rep_max_kg(values: SetValues) -> float | None:
    """Apply Epley's formula. Return None for a set without a load or reps."""
    if not values.load_kg or not values.reps:
        return None
    if values.reps == 1:
        return values.load_kg
    return values.load_kg * (1 + min(values.reps, MAX_ESTIMATED_REPS) / EPLEY_DIVISOR)


def compute_set_rank(values: SetValues) -> tuple[int, int, int]:
    """The load is compared in tenths of a kg, so that a unit conversion is not an improvement."""
    load_kg = estimate_one_rep_max_kg(values) or values.load_kg or 0
    return round_half_up(load_kg * 10), values.reps or 0, values.seconds or 0


def find_best_set(sets: Iterable[SetT]) -> SetT | None:
    """Return the first working set of the highest rank."""
    return max((item for item in sets if not item.is_warm_up), key=compute_set_rank, default=None)


def sum_volume_kg(sets: Iterable[SetValues]) -> float:
    return sum((item.load_kg or 0) * (item.reps or 0) for item in sets if not item.is_warm_up)
