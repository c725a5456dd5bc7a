import datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.domain.habits.cycle import Flow
from app.models.search_text import build_search_text_column
from app.models.synced import SyncedRecord, UserOwnedRow, build_sync_indexes


class CycleEntry(SyncedRecord):
    __tablename__ = "cycle_entries"
    __table_args__ = build_sync_indexes("date")

    date: Mapped[datetime.date]
    flow: Mapped[Flow]
    note: Mapped[str | None]
    search_text: Mapped[str | None] = build_search_text_column("note")
    is_cycle_excluded: Mapped[bool]
    is_period_start: Mapped[bool | None]


class CyclePause(UserOwnedRow):
    """An interval without predictions. `end_date` is null until the user resumes them."""

    __tablename__ = "cycle_pauses"

    start_date: Mapped[datetime.date] = mapped_column(primary_key=True)
    end_date: Mapped[datetime.date | None]
