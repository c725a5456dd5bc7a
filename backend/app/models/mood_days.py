import datetime

from sqlalchemy.orm import Mapped

from app.domain.entries.mood import Mood
from app.models.search_text import build_search_text_column
from app.models.synced import SyncedRecord, build_sync_indexes


class MoodDay(SyncedRecord):
    __tablename__ = "mood_days"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    mood: Mapped[Mood | None]
    symptoms: Mapped[list[str]]
    note: Mapped[str | None]
    search_text: Mapped[str | None] = build_search_text_column("note")
