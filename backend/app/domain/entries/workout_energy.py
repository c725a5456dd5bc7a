"""Duration and energy of a workout. The app previews the same rules offline."""

from collections.abc import Sequence

from app.domain.strength.sets import SetValues
from app.domain.units import round_half_up

DEFAULT_BODY_WEIGHT_KG = 70.0
DEFAULT_MET = 4.0
DEFAULT_SPEED_KMH = 5.0
DEFAULT_SECONDS_PER_REP = 4.0
REST_SECONDS_BETWEEN_SETS = 90


def estimate_duration_min(
    *,
    distance_km: float | None,
    sets: int | None,
    reps: int | None,
    speed_kmh: float | None,
    seconds_per_rep: float | None,
    exercise_sets: Sequence[SetValues] = (),
) -> int | None:
    """Return the minutes that `exercise_sets`, a distance or `sets` x `reps` take, or None."""
    rep_seconds = seconds_per_rep or DEFAULT_SECONDS_PER_REP
    if exercise_sets:
        minutes = _sum_minutes_with_rest(
            [item.seconds or (item.reps or 0) * rep_seconds for item in exercise_sets]
        )
    elif distance_km is not None:
        minutes = distance_km / (speed_kmh or DEFAULT_SPEED_KMH) * 60
    elif reps is not None:
        minutes = _sum_minutes_with_rest([reps * rep_seconds] * (sets or 1))
    else:
        return None
    return max(1, round_half_up(minutes))


def _sum_minutes_with_rest(set_seconds: list[float]) -> float:
    return (sum(set_seconds) + (len(set_seconds) - 1) * REST_SECONDS_BETWEEN_SETS) / 60


def compute_workout_kcal(met: float, body_weight_kg: float, duration_min: int) -> int:
    return max(1, round_half_up(met * body_weight_kg * duration_min / 60))
