from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.models.synced import UserOwnedRow


class OverwrittenRecord(UserOwnedRow):
    """A version of a synced record that a device replaced without having seen it.

    `record` is the whole row, so a migration that changes its table must convert or delete it.
    """

    __tablename__ = "overwritten_records"

    revision: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    """The revision of the write that replaced it."""
    session_id: Mapped[UUID]
    """The session of that write."""
    collection: Mapped[str]
    record_id: Mapped[UUID]
    version: Mapped[datetime]
    record: Mapped[JsonObject]
    created_at: Mapped[datetime]
