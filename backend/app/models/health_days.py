import datetime

from sqlalchemy.orm import Mapped

from app.models.synced import SyncedRecord, build_sync_indexes


class HealthDaily(SyncedRecord):
    __tablename__ = "health_days"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    steps: Mapped[int | None]
    sleep_min: Mapped[int | None]
