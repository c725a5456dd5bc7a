import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from app.domain.coach.coach_schedule import JobKind, JobState
from app.domain.coach.occasions import Topic
from app.models.synced import UserOwnedRow


class CoachJob(UserOwnedRow):
    """One message or report to write and push. The primary key allows one per kind and date."""

    __tablename__ = "coach_jobs"
    __table_args__ = (Index(None, "due_at", postgresql_where=text("state <> 'finished'")),)

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    kind: Mapped[JobKind] = mapped_column(primary_key=True)
    state: Mapped[JobState] = mapped_column(server_default=JobState.WRITE_PENDING.value)
    due_at: Mapped[datetime.datetime]
    lease_expires_at: Mapped[datetime.datetime | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    topic: Mapped[Topic | None]
    notified_session_ids: Mapped[list[str]] = mapped_column(server_default="[]")
