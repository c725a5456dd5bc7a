from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.models.synced import UserOwnedRow


class MessageFlag(UserOwnedRow):
    """A reply that the user reported as offensive or harmful."""

    __tablename__ = "message_flags"

    message_id: Mapped[UUID] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
