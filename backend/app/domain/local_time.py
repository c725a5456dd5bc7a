"""Conversions between instants and a user's wall time."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_FUTURE_OFFSET


def get_local_datetime(instant: datetime, timezone: str) -> datetime:
    return instant.astimezone(ZoneInfo(timezone))


def get_local_date(instant: datetime, timezone: str) -> date:
    return get_local_datetime(instant, timezone).date()


def resolve_wall_time(day: date, wall_time: time, timezone: str) -> datetime:
    """Return the UTC instant of `wall_time` on `day`; the first one if DST repeats it."""
    local_datetime = datetime.combine(day, wall_time, ZoneInfo(timezone))
    instant = local_datetime.astimezone(UTC)
    if get_local_date(instant, timezone) > day:
        # DST skipped the last hour of `day`; fold=1 resolves to the hour before the gap.
        return local_datetime.replace(fold=1).astimezone(UTC)
    return instant


def resolve_relative_time(
    written_at: datetime, timezone: str, days_ago: int, wall_time: str | None
) -> datetime:
    """Resolve "`days_ago` days ago at `wall_time`" as of the moment a message was written.

    `wall_time` is HH:MM, and defaults to the wall time of `written_at`.
    """
    written_local = get_local_datetime(written_at, timezone)
    try:
        day = written_local.date() - timedelta(days=days_ago)
        time_of_day = time.fromisoformat(wall_time.zfill(5)) if wall_time else written_local.time()
        return resolve_wall_time(day, time_of_day, timezone)
    except (ValueError, OverflowError) as error:
        message = f"days_ago={days_ago} or the wall time is not valid."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="at") from error


def reject_future_instant(
    instant: datetime, now: datetime, tolerance: timedelta = MAX_FUTURE_OFFSET
) -> None:
    if instant > now + tolerance:
        raise AppError(
            ErrorCode.DATE_IN_FUTURE,
            f"{instant.isoformat()} is more than {tolerance} after the current time.",
        )
