from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from app.domain.limits import MAX_MESSAGE_LENGTH
from app.schemas.account import AiUsageRead
from app.schemas.base import STORABLE_TEXT, BoundedInstant, Schema, Timezone
from app.schemas.record_set import RecordSet


class ChatFields(Schema):
    client_id: UUID
    """Identifies the message. A repeated id returns the first result and is not counted again."""
    text: Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH), STORABLE_TEXT] = ""
    sent_at: BoundedInstant
    """When the user wrote the message. Relative dates are resolved from it."""
    timezone: Timezone


class ChatForm(ChatFields):
    photo: UploadFile | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.text and self.photo is None:
            raise ValueError("text or photo is required")
        return self


class ChatRequest(ChatFields):
    """A `ChatForm` whose `photo` is set once the upload has been re-encoded as JPEG."""

    photo: bytes | None = None

    @property
    def photo_id(self) -> UUID | None:
        return self.client_id if self.photo else None


class ChatResult(Schema):
    records: RecordSet
    """The user's message, the reply, and the current state of the records on its cards."""
    ai_usage: AiUsageRead
