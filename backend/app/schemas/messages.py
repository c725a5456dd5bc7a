from typing import Any
from uuid import UUID

from pydantic import Field, computed_field

from app.domain.chat.messages import CardOutcome, ChipAction, MessageRole
from app.domain.sync.records import Collection
from app.schemas.base import Instant, RecordRead, Schema
from app.schemas.errors import ErrorRead


class MessageCard(Schema):
    """References a stored record, or contains the reason why none was stored."""

    outcome: CardOutcome
    collection: Collection
    record_id: UUID | None = None
    confidence: float | None = None
    previous_values: dict[str, Any] | None = None
    """For `updated`: the record's JSON fields before the change. Writing them back reverts it.

    For `delete_requested`: the record's `updatedAt` when the deletion was requested.
    """
    error: ErrorRead | None = None


class MessageContent(Schema):
    role: MessageRole
    text: str
    created_at: Instant
    photo_id: UUID | None = None
    cards: list[MessageCard] = Field(default=[])
    suggestions: list[str] = Field(default=[])
    """Chips that send their text as a message."""
    actions: list[ChipAction] = Field(default=[])


class MessageRead(RecordRead, MessageContent):
    @computed_field  # type: ignore[prop-decorator]
    @property
    def entry_ids(self) -> list[UUID]:
        return [card.record_id for card in self.cards if card.record_id]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        """Relative to the API's address. The request needs the owner's bearer token."""
        return f"/photos/{self.photo_id}" if self.photo_id else None
