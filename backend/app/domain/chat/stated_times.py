"""Resolves the timestamp of a past event that a message reports."""

from datetime import UTC, date, datetime, time

from app.domain.entries.entries import MealType, infer_meal_type
from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.local_time import resolve_wall_time
from app.domain.stats.periods import ONE_DAY

USUAL_MEAL_TIMES = {
    MealType.BREAKFAST: time(8),
    MealType.LUNCH: time(12, 30),
    MealType.SNACK: time(16),
    MealType.DINNER: time(19),
}


def parse_wall_time(text: str, written_local: datetime) -> time:
    """Parse H:MM, HH:MM or "now"."""
    if text == "now":
        return written_local.time()
    try:
        return time.fromisoformat(text.zfill(len("HH:MM"))).replace(tzinfo=None)
    except ValueError as error:
        raise AppError(ErrorCode.VALIDATION_FAILED, "time is not HH:MM.", field="time") from error


def resolve_past_time(
    written_local: datetime,
    timezone: str,
    day: date | None,
    wall_time: time | None,
    default: datetime,
) -> datetime:
    """Return the instant of `day` at `wall_time`. The local time `default` fills an absent one.

    A `wall_time` without a `day` is its latest past occurrence. Any other instant later today,
    and one within MAX_FUTURE_OFFSET, becomes `written_local`, so that a stated day is obeyed.
    """
    local_date = day or default.date()
    written_at = written_local.astimezone(UTC)
    instant = resolve_wall_time(local_date, wall_time or default.time(), timezone)
    if local_date != written_local.date() or instant <= written_at:
        return instant
    if wall_time and not day and instant > written_at + MAX_FUTURE_OFFSET:
        return resolve_wall_time(local_date - ONE_DAY, wall_time, timezone)
    return written_at


def infer_meal_time(meal_type: MealType | None, day: date, written_local: datetime) -> datetime:
    """Return `written_local`, at the meal's usual time if it is reported outside its hours."""
    is_today = day == written_local.date()
    current_meal_types = (MealType.SNACK, infer_meal_type(written_local.time()))
    if meal_type is None or (is_today and meal_type in current_meal_types):
        return written_local
    return datetime.combine(written_local.date(), USUAL_MEAL_TIMES[meal_type], written_local.tzinfo)
