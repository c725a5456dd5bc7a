from pydantic import Field

from app.schemas.base import LocalDate, RecordRead, RecordWrite


class HealthDayWrite(RecordWrite):
    date: LocalDate
    steps: int | None = Field(default=None, ge=0, le=200_000)
    sleep_min: int | None = Field(default=None, ge=0, le=1440)


class HealthDayRead(RecordRead, HealthDayWrite):
    pass
