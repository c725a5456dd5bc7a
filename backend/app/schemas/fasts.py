from app.domain.fasting import FastPlan, FastState
from app.schemas.base import Instant, LocalDate, RecordRead, RecordWrite, Timezone


class FastWrite(RecordWrite):
    plan: FastPlan
    start_at: Instant
    end_at: Instant | None = None
    timezone: Timezone


class FastRead(RecordRead, FastWrite):
    state: FastState
    local_date: LocalDate | None
    """The local date of `endAt`; null while the fast is active."""
