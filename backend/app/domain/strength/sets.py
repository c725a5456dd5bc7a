"""The metrics of sets. The app has the same rules, and both are tested on strength-sets.json."""

import sys
from collections.abc import Iterable
from typing import Protocol, TypeVar

from app.domain.units import round_half_up

EPLEY_DIVISOR = 30
MAX_ESTIMATED_REPS = 12
"""Further reps measure endurance, so they do not raise the one-rep maximum."""
ASSISTED_EXERCISE_IDS = ("assisted_dip", "assisted_pull_up")
"""The `load_kg` of these exercises is a counterweight: more of it makes a set easier."""
UNKNOWN_ASSISTANCE_RANK = -sys.maxsize


class SetValues(Protocol):
    reps: int | None
    seconds: int | None
    load_kg: float | None
    is_warm_up: bool


SetT = TypeVar("SetT", bound=SetValues)


def estimate_one_rep_max_kg(values: SetValues, exercise_id: str) -> float | None:
    """Apply Epley's formula. Return None for an assisted set, or one without a load or reps."""
    if exercise_id in ASSISTED_EXERCISE_IDS or not values.load_kg or not values.reps:
        return None
    if values.reps == 1:
        return values.load_kg
    return values.load_kg * (1 + min(values.reps, MAX_ESTIMATED_REPS) / EPLEY_DIVISOR)


def compute_set_rank(values: SetValues, exercise_id: str) -> tuple[int, int, int]:
    return _compute_load_rank(values, exercise_id), values.reps or 0, values.seconds or 0


def _compute_load_rank(values: SetValues, exercise_id: str) -> int:
    """The load is compared in tenths of a kg, so that a unit conversion is not an improvement."""
    if exercise_id in ASSISTED_EXERCISE_IDS:
        if values.load_kg is None:
            return UNKNOWN_ASSISTANCE_RANK
        return -round_half_up(values.load_kg * 10)
    load_kg = estimate_one_rep_max_kg(values, exercise_id) or values.load_kg or 0
    return round_half_up(load_kg * 10)


def find_best_set(sets: Iterable[SetT], exercise_id: str) -> SetT | None:
    """Return the first working set of the highest rank."""
    working_sets = (item for item in sets if not item.is_warm_up)
    return max(working_sets, key=lambda item: compute_set_rank(item, exercise_id), default=None)


def sum_volume_kg(sets: Iterable[SetValues], exercise_id: str) -> float:
    if exercise_id in ASSISTED_EXERCISE_IDS:
        return 0
    return sum((item.load_kg or 0) * (item.reps or 0) for item in sets if not item.is_warm_up)
