"""The stored data that one message is answered from."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic.alias_generators import to_snake

from app.domain.account.targets import Targets
from app.domain.chat.messages import ChipAction, derive_reply_id
from app.domain.local_time import get_local_datetime
from app.domain.stats.day_totals import DayTotals
from app.domain.sync.records import Collection
from app.models.entries import WeightEntry
from app.models.messages import Message
from app.models.promises import DailyPromise
from app.models.synced import SyncedRecord
from app.schemas.base import RecordRead
from app.schemas.chat import ChatRequest
from app.schemas.entries import WeightRead
from app.schemas.fasts import FastRead
from app.schemas.goals import GoalWeek
from app.schemas.memories import MemoryRead
from app.schemas.messages import MessageRead
from app.schemas.profiles import ProfileRead
from app.schemas.promises import PromiseRead
from app.services.account.profiles import find_profile
from app.services.account.targets import get_targets
from app.services.chat.memories import get_last_deletion_revision, list_memories
from app.services.context import UserContext
from app.services.goals.goal_progress import find_open_week
from app.services.habits.fasts import find_active_fast
from app.services.stats.day_totals import list_day_totals
from app.services.sync.collections import COLLECTIONS, COLLECTIONS_BY_MODEL
from app.services.sync.record_sets import collect_records
from app.services.sync.records import list_last_changed_records, select_records

HISTORY_MESSAGE_COUNT = 20
RECENT_RECORD_COUNT = 8
SUMMARY_DAY_COUNT = 7
RECENT_RECORD_AGE = timedelta(hours=36)


@dataclass(frozen=True)
class RecentRecord:
    collection: Collection
    record: RecordRead


@dataclass(frozen=True)
class UserState:
    """The model refers to `recent_records` and `memories` by their index in these lists."""

    written_at: datetime
    """When the user wrote the message, in their time zone."""
    profile: ProfileRead | None
    targets: Targets
    days: list[DayTotals]
    confirmed_weights: list[WeightRead]
    """The latest two, latest first: a correction of the latest is compared with the other."""
    active_fast: FastRead | None
    goal_week: GoalWeek | None
    promises: list[PromiseRead]
    recent_records: list[RecentRecord]
    memories: list[MemoryRead]
    history: list[MessageRead]
    """Newest first."""

    def find_latest_weight_kg(self, excluded_id: UUID | None = None) -> float | None:
        return next((item.kg for item in self.confirmed_weights if item.id != excluded_id), None)


async def load_user_state(context: UserContext, request: ChatRequest) -> UserState:
    written_at = get_local_datetime(min(request.sent_at, context.now), request.timezone)
    today = written_at.date()
    profile = await find_profile(context)
    days = await list_day_totals(context, today - timedelta(SUMMARY_DAY_COUNT - 1), today)
    active_fast = await find_active_fast(context)
    editable_records = await _list_editable_records(context)
    promises = [record for record in editable_records if isinstance(record, DailyPromise)]
    return UserState(
        written_at=written_at,
        profile=ProfileRead.model_validate(profile) if profile else None,
        targets=await get_targets(context, today),
        # The client's `sentAt` sets `today`, so `days` can be outside the history window.
        days=[DayTotals(day.date) if context.is_date_locked(day.date) else day for day in days],
        confirmed_weights=await _list_confirmed_weights(context),
        active_fast=FastRead.model_validate(active_fast) if active_fast else None,
        goal_week=await find_open_week(context),
        promises=[PromiseRead.model_validate(promise) for promise in promises],
        recent_records=_filter_recent_records(editable_records, context.now),
        memories=[MemoryRead.model_validate(memory) for memory in await list_memories(context)],
        history=await _list_history(context),
    )


async def _list_confirmed_weights(context: UserContext) -> list[WeightRead]:
    query = select_records(context, WeightEntry).where(~WeightEntry.is_draft)
    weights = await context.session.scalars(query.order_by(WeightEntry.at.desc()).limit(2))
    return [WeightRead.model_validate(weight) for weight in weights]


async def _list_editable_records(context: UserContext) -> list[SyncedRecord]:
    """Return the last changed records of each collection that chat can edit, newest first."""
    records: list[SyncedRecord] = []
    for definition in COLLECTIONS.values():
        if definition.is_editable_in_chat:
            records += await list_last_changed_records(
                context, definition.model, RECENT_RECORD_COUNT
            )
    return sorted(records, key=lambda record: record.revision, reverse=True)


def _filter_recent_records(records: list[SyncedRecord], now: datetime) -> list[RecentRecord]:
    recent_records = [record for record in records if record.updated_at > now - RECENT_RECORD_AGE]
    return [_build_recent_record(record) for record in recent_records[:RECENT_RECORD_COUNT]]


def _build_recent_record(record: SyncedRecord) -> RecentRecord:
    """`RecordSet` has the read schema of each collection."""
    collection = COLLECTIONS_BY_MODEL[type(record)]
    [read_record] = getattr(collect_records([record]), to_snake(collection))
    return RecentRecord(collection, read_record)


async def _list_history(context: UserContext) -> list[MessageRead]:
    """Return the last messages, except those that must not be sent to the model.

    A crisis exchange is stored even without consent. Any message older than the last deletion of
    a memory may state the deleted fact.
    """
    messages = await list_last_changed_records(context, Message, HISTORY_MESSAGE_COUNT)
    deletion_revision = await get_last_deletion_revision(context)
    crisis_reply_ids = {
        message.id for message in messages if ChipAction.CONTACT_HELPLINE in message.actions
    }
    return [
        MessageRead.model_validate(message)
        for message in messages
        if message.text
        and message.revision > deletion_revision
        and crisis_reply_ids.isdisjoint((message.id, derive_reply_id(message.id)))
    ]
