from typing import Annotated
from uuid import UUID

from pydantic import Field

from app.domain.chat.memories import MAX_FACT_LENGTH, MemoryCategory
from app.schemas.base import STORABLE_TEXT, Instant, RecordRead, RecordWrite, Schema


class MemoryFields(Schema):
    fact: str
    category: MemoryCategory
    """Every category except `other` is pinned: never evicted, and in every prompt."""


class MemoryWrite(RecordWrite, MemoryFields):
    fact: Annotated[str, Field(min_length=1, max_length=MAX_FACT_LENGTH), STORABLE_TEXT]


class RemovedMemory(MemoryFields):
    """A card keeps the erased text so that Undo can restore it."""

    id: UUID


class MemoryRead(RecordRead, MemoryFields):
    created_at: Instant
    source_message_id: UUID | None
    """Null for a fact that the user added in the form."""
