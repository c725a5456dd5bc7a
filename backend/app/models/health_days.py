import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.models.synced import SyncedRecord, build_sync_indexes


class HealthDaily(SyncedRecord):
    """One device's reading of one date. A day's metric is the largest of its readings."""

    __tablename__ = "health_days"
    __table_args__ = build_sync_indexes("date")

    device_id: Mapped[UUID]
    date: Mapped[datetime.date]
    steps: Mapped[int | None]
    sleep_min: Mapped[int | None]
