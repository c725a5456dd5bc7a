from uuid import UUID

from pydantic import Field

from app.domain import limits
from app.schemas.base import LocalDate, RecordRead, RecordWrite, Schema


class HealthDayFields(Schema):
    date: LocalDate
    steps: int | None = None
    sleep_min: int | None = None
    is_step_minimum: bool | None = None
    """True for steps typed before their day ended, which a larger reading replaces."""


class HealthDayWrite(RecordWrite, HealthDayFields):
    """A null metric keeps a device's stored one, and clears a typed one."""

    device_id: UUID | None = None
    """Defaults to the user's id. The nil UUID marks values that the user typed."""
    steps: int | None = Field(default=None, ge=0, le=limits.MAX_DAILY_STEPS)
    sleep_min: int | None = Field(default=None, ge=0, le=1440)


class HealthDayRead(RecordRead, HealthDayFields):
    device_id: UUID
