from uuid import UUID

from app.schemas.base import Instant, RecordRead


class MemoryRead(RecordRead):
    fact: str
    created_at: Instant
    source_message_id: UUID
