"""Columns that every user-owned and every synced table shares."""

from datetime import datetime
from typing import ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import Base


class UserOwnedRow(Base):
    """`user_id` is the first primary-key column, so ids never collide across users."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


class SyncedRecord(UserOwnedRow):
    """A row that devices replicate. Write it only through `app.services.sync.records`."""

    __abstract__ = True

    local_date_sources: ClassVar[tuple[str, ...]] = ()
    """The columns that `local_date` derives from. A write that changes none of them keeps it."""

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)


def build_sync_indexes(*column_names: str) -> tuple[Index, ...]:
    """Return per-user indexes on `revision` and on each of `column_names`."""
    return tuple(Index(None, "user_id", name) for name in ("revision", *column_names))
