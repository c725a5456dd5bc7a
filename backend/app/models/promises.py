import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.domain.habits.promises import Mission
from app.models.synced import SyncedRecord, build_sync_indexes


class DailyPromise(SyncedRecord):
    __tablename__ = "promises"
    __table_args__ = build_sync_indexes()

    title: Mapped[str]
    time: Mapped[str]
    is_any_time: Mapped[bool] = mapped_column(server_default="false")
    repeat_days: Mapped[list[int]]
    times_per_week: Mapped[int | None]
    start_date: Mapped[datetime.date]
    alarm: Mapped[bool]
    mission: Mapped[Mission]
    active: Mapped[bool]
    goal_id: Mapped[UUID | None]
    past_schedules: Mapped[list[JsonObject]] = mapped_column(server_default="[]")
    alarm_changed_at: Mapped[datetime.datetime | None]


class PromiseCheck(SyncedRecord):
    __tablename__ = "promise_checks"
    __table_args__ = (*build_sync_indexes("date"), Index(None, "user_id", "promise_id", "date"))

    promise_id: Mapped[UUID]
    date: Mapped[datetime.date]
    done_at: Mapped[datetime.datetime | None]
    is_rest: Mapped[bool] = mapped_column(server_default="false")
    streak: Mapped[int]
