from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from app.models.synced import SyncedRecord, build_sync_indexes


class Memory(SyncedRecord):
    __tablename__ = "memories"
    __table_args__ = build_sync_indexes("created_at")

    fact: Mapped[str]
    created_at: Mapped[datetime]
    source_message_id: Mapped[UUID]
