"""Duration and energy of a workout. The app previews the same rules offline."""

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
) -> int | None:
    """Return the minutes that a distance or `sets` x `reps` takes, or None without either."""
    if distance_km is not None:
        minutes = distance_km / (speed_kmh or DEFAULT_SPEED_KMH) * 60
    elif reps is not None:
        set_count = sets or 1
        set_seconds = reps * (seconds_per_rep or DEFAULT_SECONDS_PER_REP)
        minutes = (set_count * set_seconds + (set_count - 1) * REST_SECONDS_BETWEEN_SETS) / 60
    else:
        return None
    return max(1, round_half_up(minutes))


def compute_workout_kcal(met: float, body_weight_kg: float, duration_min: int) -> int:
    return max(1, round_half_up(met * body_weight_kg * duration_min / 60))
