"""Resolves the timestamp of a past event that a message reports."""

from datetime import UTC, datetime

from app.domain.entries.entries import MealType, infer_meal_type
from app.domain.local_time import get_local_datetime, resolve_relative_time

NIGHT_END_HOUR = 4
USUAL_MEAL_TIMES = {
    MealType.BREAKFAST: "08:00",
    MealType.LUNCH: "12:30",
    MealType.SNACK: "16:00",
    MealType.DINNER: "19:00",
}


def resolve_past_time(
    written_at: datetime, timezone: str, days_ago: int, wall_time: str | None
) -> datetime:
    """Resolve a stated time, which cannot be later today than `written_at`.

    Before NIGHT_END_HOUR a later `wall_time` means the day before; after it, `written_at` is used.
    """
    instant = resolve_relative_time(written_at, timezone, days_ago, wall_time)
    if days_ago != 0 or instant <= written_at:
        return instant
    if get_local_datetime(written_at, timezone).hour < NIGHT_END_HOUR:
        return resolve_relative_time(written_at, timezone, 1, wall_time)
    return written_at.astimezone(UTC)


def find_implied_meal_time(
    meal_type: MealType | None, days_ago: int, written_local: datetime
) -> str | None:
    """Return the usual HH:MM of a meal that is reported on a later day or outside its hours."""
    current_meal_types = (MealType.SNACK, infer_meal_type(written_local.time()))
    if meal_type is None or (days_ago == 0 and meal_type in current_meal_types):
        return None
    return USUAL_MEAL_TIMES[meal_type]
