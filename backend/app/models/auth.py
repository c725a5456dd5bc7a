from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base
from app.models.synced import UserOwnedRow


class UserSession(UserOwnedRow):
    """A signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class SignInLink(Base):
    """One mail's link. Wrong codes and later mails, which anyone can cause, leave it valid."""

    __tablename__ = "sign_in_links"

    email: Mapped[str] = mapped_column(
        ForeignKey("sign_in_codes.email", ondelete="CASCADE"), primary_key=True
    )
    token_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
