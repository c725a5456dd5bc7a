import datetime

from sqlalchemy.orm import Mapped

from app.db.base import JsonObject
from app.models.synced import SyncedRecord, build_sync_indexes


class Report(SyncedRecord):
    """A daily report. Its id is derived from the user and `date`, so a date has only one."""

    __tablename__ = "reports"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    body: Mapped[str]
    suggestion: Mapped[str]
    figures: Mapped[JsonObject]
    read_at: Mapped[datetime.datetime | None]
