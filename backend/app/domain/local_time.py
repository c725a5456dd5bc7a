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


def reject_future_instant(
    instant: datetime, now: datetime, tolerance: timedelta = MAX_FUTURE_OFFSET
) -> None:
    if instant > now + tolerance:
        raise AppError(
            ErrorCode.DATE_IN_FUTURE,
            f"{instant.isoformat()} is more than {tolerance} after the current time.",
        )
