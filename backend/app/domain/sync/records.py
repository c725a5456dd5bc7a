"""Identity and versioning of synced records."""

from datetime import UTC, date, datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid5

from app.domain.errors import AppError, ErrorCode

VERSION_STEP = timedelta(milliseconds=1)
NO_VERSION = datetime(1970, 1, 1, tzinfo=UTC)
"""The base version of a write by a device that does not hold the record."""
IMPORTED_VERSION = datetime(2000, 1, 1, tzinfo=UTC)
"""The version of a record from another app's file. Any write wins over it, even a queued one."""
MAX_VERSION_LEAD = timedelta(days=1)
"""Covers a device whose clock was changed while it could not measure the offset."""
TYPED_DEVICE_ID = UUID(int=0)
"""The `device_id` of the steps and sleep that the user typed."""


class Collection(StrEnum):
    """A kind of synced record. The value is its key in a JSON record set."""

    MEALS = "meals"
    WORKOUTS = "workouts"
    WATER = "water"
    WEIGHTS = "weights"
    FASTS = "fasts"
    CYCLE_DAYS = "cycleDays"
    MOOD_DAYS = "moodDays"
    MEASUREMENTS = "measurements"
    PROMISES = "promises"
    PROMISE_CHECKS = "promiseChecks"
    GOALS = "goals"
    GOAL_CHECK_INS = "goalCheckIns"
    MESSAGES = "messages"
    MEMORIES = "memories"
    SAVED_FOODS = "savedFoods"
    REPORTS = "reports"
    HEALTH_DAYS = "healthDays"


def compute_next_version(now: datetime, previous_version: datetime | None = None) -> datetime:
    """Return the `updated_at` of a new write, in whole milliseconds as the app stores it."""
    version = now.replace(microsecond=now.microsecond // 1000 * 1000)
    if previous_version is None:
        return version
    return max(version, previous_version + VERSION_STEP)


def reject_future_version(
    version: datetime, now: datetime, stored_version: datetime | None = None
) -> None:
    """A version far ahead would override every later write. A stored one can still be exceeded."""
    if version > max(now, stored_version or now) + MAX_VERSION_LEAD:
        message = f"updatedAt is more than {MAX_VERSION_LEAD} after the current time."
        raise AppError(ErrorCode.DATE_IN_FUTURE, message, field="updatedAt")


def derive_daily_id(owner_id: UUID, collection: Collection, day: date) -> UUID:
    """Return the id of a record that is unique per date. The app derives the same id.

    `owner_id` is the user, promise or goal that the record belongs to.
    """
    return uuid5(owner_id, f"{collection}:{day.isoformat()}")
