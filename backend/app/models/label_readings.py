from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from app.db.base import JsonObject
from app.models.synced import UserOwnedRow


class LabelReading(UserOwnedRow):
    """What the model read from a photo, kept so that a repeated request costs no second AI use."""

    __tablename__ = "label_readings"

    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    content: Mapped[JsonObject]
    expires_at: Mapped[datetime]
