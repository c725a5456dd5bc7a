import datetime

from sqlalchemy.orm import Mapped

from app.domain.cycle import Flow
from app.models.synced import SyncedRecord, build_sync_indexes


class CycleEntry(SyncedRecord):
    __tablename__ = "cycle_entries"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    flow: Mapped[Flow]
    note: Mapped[str | None]
    is_cycle_excluded: Mapped[bool]
