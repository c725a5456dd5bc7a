from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped

from app.domain.habits.fasting import FastPlan, FastState
from app.models.synced import SyncedRecord, build_sync_indexes


class FastSession(SyncedRecord):
    """`local_date` is the diary date of `end_at`, and null while the fast is active."""

    __tablename__ = "fast_sessions"
    __table_args__ = (
        *build_sync_indexes("local_date", "start_at"),
        Index(
            "uq_fast_sessions_active",
            "user_id",
            unique=True,
            postgresql_where=text("end_at IS NULL AND deleted_at IS NULL"),
        ),
    )

    local_date_sources = ("end_at", "timezone")

    plan: Mapped[FastPlan]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    state: Mapped[FastState]
    timezone: Mapped[str]
    local_date: Mapped[date | None]
    displaced_by_id: Mapped[UUID | None]
    """The earlier active fast that caused this one's deletion."""
