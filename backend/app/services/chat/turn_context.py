"""The argument that every chat operation takes."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from app.ai.chat_fields import Day, Timing
from app.domain.chat.stated_days import resolve_stated_day
from app.domain.chat.stated_times import parse_wall_time, resolve_past_time
from app.domain.entries.entries import MIN_SAVE_CONFIDENCE, EntrySource
from app.domain.errors import AppError, ErrorCode
from app.domain.local_time import get_local_datetime
from app.domain.sync.records import Collection, compute_next_version
from app.schemas.base import RecordRead
from app.schemas.chat import ChatRequest
from app.services.chat.user_state import UserState
from app.services.context import UserContext

CALENDAR_COLLECTIONS = {Collection.CYCLE_DAYS, Collection.HEALTH_DAYS, Collection.PROMISES}


@dataclass(frozen=True)
class ChatTurnContext:
    context: UserContext
    request: ChatRequest
    user_state: UserState
    chosen_record_id: UUID | None = None
    """The record that the user picked on a choice card."""

    @property
    def today(self) -> date:
        """The diary date on which the message was written."""
        return self.user_state.today

    @property
    def calendar_date(self) -> date:
        """The local date on which the message was written."""
        return self.user_state.written_at.date()

    def resolve_day(self, day: Day | None) -> date:
        """Return a diary date. Before the day start, the new calendar date's name means `today`."""
        if day is None or self.resolve_calendar_day(day) == self.calendar_date:
            return self.today
        return resolve_stated_day(day, self.today)

    def resolve_calendar_day(self, day: Day | None) -> date:
        return self.calendar_date if day is None else resolve_stated_day(day, self.calendar_date)

    def resolve_record_day(self, collection: Collection, day: Day) -> date:
        is_calendar_dated = collection in CALENDAR_COLLECTIONS
        return self.resolve_calendar_day(day) if is_calendar_dated else self.resolve_day(day)

    def require_unlocked_day(self, day: date) -> None:
        if self.context.is_date_locked(day):
            raise AppError(ErrorCode.HISTORY_LOCKED, f"{day} is outside the tier's history window.")

    def resolve_time(self, timing: Timing, default: datetime | None = None) -> datetime:
        """Return the instant of `timing`. Absent parts come from `default`, or the message's."""
        written_at, timezone = self.user_state.written_at, self.request.timezone
        day = None if timing.day is None else self.resolve_day(timing.day)
        if day:
            self.require_unlocked_day(day)
        return resolve_past_time(
            written_at,
            timezone,
            day=day,
            wall_time=parse_wall_time(timing.time, written_at) if timing.time else None,
            default=get_local_datetime(default or written_at, timezone),
            day_start_changes=self.context.user.day_start_changes,
        )

    def build_entry_fields(self, confidence: float | None = None) -> dict[str, Any]:
        """Return the write fields that every new entry has."""
        return {
            "updated_at": compute_next_version(self.context.now),
            "timezone": self.request.timezone,
            "source": EntrySource.CHAT,
            "is_draft": confidence is not None and confidence < MIN_SAVE_CONFIDENCE,
        }

    def build_updated_fields(self, previous: RecordRead, changes: dict[str, Any]) -> dict[str, Any]:
        """Return the write fields of `previous` with `changes` and a newer version."""
        version = compute_next_version(self.context.now, previous.updated_at)
        return previous.model_dump() | changes | {"updated_at": version}
