from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.domain.limits import MAX_MESSAGE_LENGTH
from app.schemas.account import AiUsageRead
from app.schemas.base import STORABLE_TEXT, Instant, Schema, Timezone
from app.schemas.record_set import RecordSet


class ChatRequest(Schema):
    client_id: UUID
    """Identifies the message. A repeated id returns the first result and is not counted again."""
    text: Annotated[str, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH), STORABLE_TEXT]
    sent_at: Instant
    """When the user wrote the message. Relative dates are resolved from it."""
    timezone: Timezone


class ChatResult(Schema):
    records: RecordSet
    """The user's message, the reply, and the current state of the records on its cards."""
    ai_usage: AiUsageRead


class MessagePage(Schema):
    records: RecordSet
    """Messages, newest first, and the records on their cards."""
    next_cursor: UUID | None
