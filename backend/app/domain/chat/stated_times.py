"""Resolves the timestamp of a past event that a message reports."""

from collections.abc import Sequence
from datetime import UTC, date, datetime, time

from app.domain.diary_date import DayStartChange, get_diary_date, resolve_diary_time
from app.domain.entries.entries import USUAL_MEAL_TIMES, MealType, infer_meal_type
from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.local_time import get_local_date, resolve_wall_time
from app.domain.stats.periods import ONE_DAY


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
    *,
    default: datetime,
    day_start_changes: Sequence[DayStartChange] = (),
) -> datetime:
    """Return the instant of `wall_time` in the diary date `day`. `default` fills an absent one.

    A `wall_time` without a `day` is its latest past occurrence, as is one after the coming
    midnight. Any other instant later today, and one within MAX_FUTURE_OFFSET, becomes
    `written_local`, so that a stated day is obeyed.
    """
    today = get_diary_date(written_local, timezone, day_start_changes)
    diary_date = day or get_diary_date(default, timezone, day_start_changes)
    written_at = written_local.astimezone(UTC)
    instant = resolve_diary_time(
        diary_date, wall_time or default.time(), timezone, day_start_changes
    )
    if diary_date != today or instant <= written_at:
        return instant
    calendar_date = get_local_date(instant, timezone)
    is_latest_occurrence_meant = not day or calendar_date > written_local.date()
    if wall_time and is_latest_occurrence_meant and instant > written_at + MAX_FUTURE_OFFSET:
        return resolve_wall_time(calendar_date - ONE_DAY, wall_time, timezone)
    return written_at


def infer_meal_time(
    meal_type: MealType | None, day: date, written_local: datetime, today: date
) -> datetime:
    """Return `written_local`, or the meal's usual time `today` if reported outside its hours."""
    current_meal_types = (MealType.SNACK, infer_meal_type(written_local.time()))
    if meal_type is None or (day == today and meal_type in current_meal_types):
        return written_local
    return datetime.combine(today, USUAL_MEAL_TIMES[meal_type], written_local.tzinfo)
