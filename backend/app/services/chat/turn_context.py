"""What the steps that apply one answer take and return."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from app.ai.chat_answer import EntryAnswer
from app.domain.chat.stated_times import resolve_past_time
from app.domain.entries.entries import MIN_SAVE_CONFIDENCE, EntrySource
from app.domain.sync.records import compute_next_version
from app.models.synced import SyncedRecord
from app.schemas.base import RecordRead
from app.schemas.chat import ChatRequest
from app.services.chat.user_state import UserState
from app.services.context import UserContext


@dataclass(frozen=True)
class RecordChange:
    record: SyncedRecord
    previous: RecordRead | None = None
    """The state before an update; None for a new record."""


@dataclass(frozen=True)
class ChatTurnContext:
    context: UserContext
    request: ChatRequest
    user_state: UserState

    def resolve_time(self, days_ago: int, wall_time: str | None) -> datetime:
        written_at = self.user_state.written_at
        return resolve_past_time(written_at, self.request.timezone, days_ago, wall_time)

    def build_entry_fields(self, answer: EntryAnswer) -> dict[str, Any]:
        """Return the write fields that every new entry has."""
        return {
            "updated_at": compute_next_version(self.context.now),
            "timezone": self.request.timezone,
            "source": EntrySource.CHAT,
            "is_draft": answer.confidence < MIN_SAVE_CONFIDENCE,
        }

    def build_updated_fields(self, previous: RecordRead, changes: dict[str, Any]) -> dict[str, Any]:
        """Return the write fields of `previous` with `changes` and a newer version."""
        version = compute_next_version(self.context.now, previous.updated_at)
        return previous.model_dump() | changes | {"updated_at": version}
