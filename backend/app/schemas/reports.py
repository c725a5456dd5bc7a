from app.schemas.base import Instant, LocalDate, RecordRead, RecordWrite


class ReportWrite(RecordWrite):
    read_at: Instant | None


class ReportRead(RecordRead, ReportWrite):
    date: LocalDate
    body: str
    suggestion: str
