from app.domain.cycle import Flow
from app.schemas.base import LocalDate, Note, RecordRead, RecordWrite


class CycleDayWrite(RecordWrite):
    date: LocalDate
    flow: Flow
    note: Note | None = None
    is_cycle_excluded: bool = False
    """On a period's first day: leave the cycle that it starts out of the average."""


class CycleDayRead(RecordRead, CycleDayWrite):
    pass
