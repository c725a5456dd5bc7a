import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.domain.sync.records import TYPED_DEVICE_ID
from app.models.synced import SyncedRecord, build_sync_indexes


class HealthDaily(SyncedRecord):
    """One device's reading of one date, or the values that the user typed for it."""

    __tablename__ = "health_days"
    __table_args__ = build_sync_indexes("date")

    device_id: Mapped[UUID]
    date: Mapped[datetime.date]
    steps: Mapped[int | None]
    sleep_min: Mapped[int | None]
    is_step_minimum: Mapped[bool | None]


IS_TYPED_READING = HealthDaily.device_id == TYPED_DEVICE_ID
