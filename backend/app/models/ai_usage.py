import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.synced import UserOwnedRow


class AiUsage(UserOwnedRow):
    __tablename__ = "ai_usage"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    count: Mapped[int]


class AiReservation(UserOwnedRow):
    """A lease on one AI use. Success deletes the row; an expired row is an uncounted attempt."""

    __tablename__ = "ai_reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID]
    expires_at: Mapped[datetime.datetime]
