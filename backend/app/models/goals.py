import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.domain.goals.goals import GoalMetric, GoalState
from app.models.synced import SyncedRecord, build_sync_indexes


class Goal(SyncedRecord):
    """Goals with the same `set_id` were accepted together and share one recap."""

    __tablename__ = "goals"
    __table_args__ = build_sync_indexes("start_date", "set_id", "state")

    set_id: Mapped[UUID]
    title: Mapped[str]
    metric: Mapped[GoalMetric]
    target: Mapped[float]
    start_date: Mapped[datetime.date]
    state: Mapped[GoalState]
    met_days: Mapped[list[int]] = mapped_column(server_default="[]")
    past_targets: Mapped[list[JsonObject]] = mapped_column(server_default="[]")
    is_provisional: Mapped[bool] = mapped_column(server_default="false")


class GoalCheckIn(SyncedRecord):
    __tablename__ = "goal_check_ins"
    __table_args__ = build_sync_indexes("date")

    goal_id: Mapped[UUID]
    date: Mapped[datetime.date]
    met: Mapped[bool]
