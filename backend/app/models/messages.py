from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.db.base import JsonObject
from app.domain.chat.messages import MessageRole
from app.models.synced import SyncedRecord, build_sync_indexes


class Message(SyncedRecord):
    """A user's message has the `clientId` of its chat request as its id."""

    __tablename__ = "messages"
    __table_args__ = build_sync_indexes("created_at")

    role: Mapped[MessageRole]
    text: Mapped[str]
    photo_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    cards: Mapped[list[JsonObject]]
    suggestions: Mapped[list[str]]
    actions: Mapped[list[str]]
