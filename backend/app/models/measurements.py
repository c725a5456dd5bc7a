import datetime

from sqlalchemy.orm import Mapped

from app.models.synced import SyncedRecord, build_sync_indexes


class Measurement(SyncedRecord):
    """The body measurements of one date."""

    __tablename__ = "measurements"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    waist_cm: Mapped[float | None]
    hips_cm: Mapped[float | None]
    body_fat_percent: Mapped[float | None]
