from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.synced import UserOwnedRow


class Photo(UserOwnedRow):
    """Has the id of the message that it was sent with."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    jpeg: Mapped[bytes]
    created_at: Mapped[datetime]
