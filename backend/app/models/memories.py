from datetime import datetime
from uuid import UUID

from sqlalchemy import false
from sqlalchemy.orm import Mapped, mapped_column

from app.domain.chat.memories import MemoryCategory
from app.models.synced import SyncedRecord, build_sync_indexes


class Memory(SyncedRecord):
    __tablename__ = "memories"
    __table_args__ = build_sync_indexes("created_at")

    fact: Mapped[str]
    category: Mapped[MemoryCategory] = mapped_column(server_default=MemoryCategory.UNCLASSIFIED)
    created_at: Mapped[datetime]
    source_message_id: Mapped[UUID | None]
    is_superseded: Mapped[bool] = mapped_column(server_default=false())
    """True if the fact was replaced or evicted, and false if it is live or the user deleted it."""
