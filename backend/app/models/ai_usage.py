import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.models.synced import UserOwnedRow


class AiUsage(UserOwnedRow):
    __tablename__ = "ai_usage"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    count: Mapped[int]
    resets_at: Mapped[datetime.datetime | None]
    """The end of `date` in the zone of its first use. None in a row of the first release."""


class RetainedAiUsage(Base):
    """The last `AiUsage` of a deleted account, under a keyed hash of its address."""

    __tablename__ = "retained_ai_usage"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    date: Mapped[datetime.date]
    count: Mapped[int]
    resets_at: Mapped[datetime.datetime | None]
    expires_at: Mapped[datetime.datetime]


class AiReservation(UserOwnedRow):
    """A lease on one AI use. Success deletes the row; an expired row is an uncounted attempt."""

    __tablename__ = "ai_reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    client_id: Mapped[UUID]
    expires_at: Mapped[datetime.datetime]
