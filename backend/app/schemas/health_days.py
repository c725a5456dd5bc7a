from uuid import UUID

from pydantic import Field

from app.schemas.base import LocalDate, RecordRead, RecordWrite, Schema


class HealthDayFields(Schema):
    date: LocalDate
    steps: int | None = None
    sleep_min: int | None = None


class HealthDayWrite(RecordWrite, HealthDayFields):
    """A null metric keeps the stored one."""

    device_id: UUID | None = None
    """Defaults to the user's id."""
    steps: int | None = Field(default=None, ge=0, le=200_000)
    sleep_min: int | None = Field(default=None, ge=0, le=1440)


class HealthDayRead(RecordRead, HealthDayFields):
    device_id: UUID
