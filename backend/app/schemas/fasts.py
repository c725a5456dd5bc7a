from typing import Self
from uuid import UUID

from pydantic import model_validator

from app.domain.habits.fasting import FastPlan, FastState
from app.schemas.base import Instant, LocalDate, RecordRead, RecordWrite, Schema, Timezone


class FastFields(Schema):
    plan: FastPlan
    start_at: Instant
    end_at: Instant | None = None
    timezone: str


class FastWrite(RecordWrite, FastFields):
    timezone: Timezone

    @model_validator(mode="after")
    def require_end_after_start(self) -> Self:
        if self.end_at is not None and self.end_at <= self.start_at:
            raise ValueError("endAt must be after startAt")
        return self


class FastRead(RecordRead, FastFields):
    state: FastState
    local_date: LocalDate | None
    """The local date of `endAt`; null while the fast is active."""
    displaced_by_id: UUID | None = None
    """For a fast that the server deleted: the active fast that started earlier."""
