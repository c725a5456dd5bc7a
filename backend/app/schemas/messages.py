from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from app.domain.chat.messages import ChipAction, MessageRole
from app.schemas.action_cards import GoalCheckInCard, MemoryCard, PromiseCheckCard, SettingCard
from app.schemas.base import Instant, RecordRead, Schema
from app.schemas.cards import MessageCard
from app.schemas.coach_cards import RecapCard, ReportCard
from app.schemas.queries import QueryCard

AnyCard = (
    MessageCard
    | RecapCard
    | ReportCard
    | QueryCard
    | PromiseCheckCard
    | GoalCheckInCard
    | SettingCard
    | MemoryCard
)
"""The union of the card kinds. A stored card without `kind` is a `MessageCard`."""


class MessageContent(Schema):
    role: MessageRole
    text: str
    created_at: Instant
    photo_id: UUID | None = None
    # `kind` identifies a card, so the first match is the only one.
    cards: list[Annotated[AnyCard, Field(union_mode="left_to_right")]] = Field(default=[])
    suggestions: list[str] = Field(default=[])
    """Chips that send their text as a message."""
    actions: list[ChipAction] = Field(default=[])


class MessageRead(RecordRead, MessageContent):
    @computed_field  # type: ignore[prop-decorator]
    @property
    def entry_ids(self) -> list[UUID]:
        return [record_id for card in self.cards for _, record_id in card.list_record_keys()]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def photo_url(self) -> str | None:
        """Relative to the API's address. The request needs the owner's bearer token."""
        return f"/photos/{self.photo_id}" if self.photo_id else None
