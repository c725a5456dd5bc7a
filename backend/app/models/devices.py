from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.domain.account.devices import DevicePlatform


class Device(Base):
    """A push token. It has one session at a time, and is deleted with that session."""

    __tablename__ = "devices"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "session_id"],
            ["user_sessions.user_id", "user_sessions.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "session_id"),
    )

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    session_id: Mapped[UUID]
    platform: Mapped[DevicePlatform]
