import datetime

from sqlalchemy.orm import Mapped

from app.models.synced import SyncedRecord, build_sync_indexes


class Report(SyncedRecord):
    __tablename__ = "reports"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    body: Mapped[str]
    suggestion: Mapped[str]
    read_at: Mapped[datetime.datetime | None]
