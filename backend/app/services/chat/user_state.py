"""The stored data that one message is answered from."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import Executable, bindparam, union_all

from app.domain.account.targets import Targets
from app.domain.chat.messages import ChipAction, derive_reply_id
from app.domain.local_time import get_local_datetime
from app.domain.stats.day_totals import DayTotals
from app.models.entries import WeightEntry
from app.models.fasts import FastSession
from app.models.messages import Message
from app.models.promises import DailyPromise
from app.models.synced import SyncedRecord
from app.schemas.chat import ChatRequest
from app.schemas.entries import WeightRead
from app.schemas.fasts import FastRead
from app.schemas.goals import GoalWeek
from app.schemas.memories import MemoryRead
from app.schemas.messages import MessageRead
from app.schemas.profiles import ProfileRead
from app.schemas.promises import PromiseRead
from app.schemas.record_set import RecordSet
from app.services.account.profiles import find_profile
from app.services.account.targets import get_targets
from app.services.chat.memories import get_last_deletion_revision, list_prompt_memories
from app.services.chat.record_types import RECORD_TYPES, TaggedRecord
from app.services.context import UserContext
from app.services.foods.saved_food_names import SavedFoodName, list_mentioned_foods
from app.services.goals.goal_progress import find_open_week
from app.services.prebuilt_queries import fetch_user_rows
from app.services.stats.day_totals import list_day_totals
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.record_sets import TaggedSelect, build_record_set, select_live_rows

HISTORY_MESSAGE_COUNT = 20
RECENT_RECORD_COUNT = 8
SUMMARY_DAY_COUNT = 7
PROMISE_COUNT = 30
CONFIRMED_WEIGHT_COUNT = 2
RECENT_RECORD_AGE = timedelta(hours=36)
VERSION_TOLERANCE = timedelta(seconds=1)
"""Writes in quick succession get versions slightly ahead of the clock."""


@dataclass(frozen=True)
class UserState:
    """The model refers to `recent_records` and `memories` by their index in these lists."""

    written_at: datetime
    """When the user wrote the message, in their time zone."""
    today: date
    """The diary date of `written_at`."""
    profile: ProfileRead | None
    targets: Targets
    days: list[DayTotals]
    confirmed_weights: list[WeightRead]
    """The latest two, latest first: a correction of the latest is compared with the other."""
    active_fast: FastRead | None
    goal_week: GoalWeek | None
    promises: list[PromiseRead]
    saved_foods: list[SavedFoodName]
    recent_records: list[TaggedRecord]
    memories: list[MemoryRead]
    history: list[MessageRead]
    """Newest first."""

    def find_memory(self, index: int | None) -> MemoryRead | None:
        if index is None or not 0 <= index < len(self.memories):
            return None
        return self.memories[index]

    def find_latest_weight_kg(self, excluded_id: UUID | None = None) -> float | None:
        return next((item.kg for item in self.confirmed_weights if item.id != excluded_id), None)


def _select_last_changed(model: type[SyncedRecord], limit: int) -> TaggedSelect:
    return select_live_rows(model).order_by(model.revision.desc()).limit(limit)


def _build_records_query() -> Executable:
    """Select every record that `UserState` holds in one statement. A row can occur twice."""
    recent_selects = [
        _select_last_changed(model, RECENT_RECORD_COUNT).where(
            model.updated_at > bindparam("changed_after"), RECORD_TYPES[collection].row_filter
        )
        for collection, model in MODELS_BY_COLLECTION.items()
        if collection in RECORD_TYPES
    ]
    confirmed_weights = select_live_rows(WeightEntry).where(~WeightEntry.is_draft)
    return union_all(
        *recent_selects,
        confirmed_weights.order_by(WeightEntry.at.desc()).limit(CONFIRMED_WEIGHT_COUNT),
        select_live_rows(FastSession).where(FastSession.end_at.is_(None)),
        _select_last_changed(DailyPromise, PROMISE_COUNT),
        _select_last_changed(Message, HISTORY_MESSAGE_COUNT),
    )


_RECORDS_QUERY = _build_records_query()


async def load_user_state(context: UserContext, request: ChatRequest) -> UserState:
    written_at = get_local_datetime(min(request.sent_at, context.now), request.timezone)
    today = context.get_diary_date(written_at, request.timezone)
    profile = await find_profile(context)
    days = await list_day_totals(context, today - timedelta(SUMMARY_DAY_COUNT - 1), today)
    records = await _load_records(context, changed_after=written_at - RECENT_RECORD_AGE)
    weights = sorted(records.weights, key=lambda weight: weight.at, reverse=True)
    memories = await list_prompt_memories(context, request.text)
    return UserState(
        written_at=written_at,
        today=today,
        profile=ProfileRead.model_validate(profile) if profile else None,
        targets=await get_targets(context, today),
        # The client's `sentAt` sets `today`, so `days` can be outside the history window.
        days=[DayTotals(day.date) if context.is_date_locked(day.date) else day for day in days],
        confirmed_weights=[item for item in weights if not item.is_draft][:CONFIRMED_WEIGHT_COUNT],
        active_fast=next((fast for fast in records.fasts if fast.end_at is None), None),
        goal_week=await find_open_week(context, loaded_totals=days),
        promises=records.promises,
        saved_foods=await list_mentioned_foods(context, request.text),
        recent_records=_list_recent_records(records, written_at),
        memories=[MemoryRead.model_validate(memory) for memory in memories],
        history=_filter_history(records.messages, await get_last_deletion_revision(context)),
    )


async def _load_records(context: UserContext, changed_after: datetime) -> RecordSet:
    """Return each collection with the highest revision first."""
    rows = await fetch_user_rows(context, _RECORDS_QUERY, changed_after=changed_after)
    unique_rows = {(row.collection, row.record["id"]): row for row in rows}.values()
    return build_record_set(sorted(unique_rows, key=lambda row: row.revision, reverse=True))


def _list_recent_records(records: RecordSet, written_at: datetime) -> list[TaggedRecord]:
    """Return the records that the user could mean by "that" at `written_at`, newest first.

    A later version counts only if a card shows the record: an earlier queued message wrote it.
    """
    card_record_ids = {record_id for message in records.messages for record_id in message.entry_ids}
    recent_records = [
        TaggedRecord(collection, record)
        for collection in RECORD_TYPES
        for record in getattr(records, to_snake(collection))
        if record.updated_at > written_at - RECENT_RECORD_AGE
        and (record.updated_at <= written_at + VERSION_TOLERANCE or record.id in card_record_ids)
    ]
    recent_records.sort(key=lambda recent: recent.record.revision, reverse=True)
    return recent_records[:RECENT_RECORD_COUNT]


def _filter_history(messages: list[MessageRead], deletion_revision: int) -> list[MessageRead]:
    """Return `messages`, except those that must not be sent to the model.

    A crisis exchange is stored even without consent. Any message older than the last deletion of
    a memory, at `deletion_revision`, may state the deleted fact, as may the exchange that
    deleted it.
    """
    excluded_reply_ids = {
        message.id
        for message in messages
        if ChipAction.CONTACT_HELPLINE in message.actions
        or any(card.kind == "memory" and card.outcome == "forgotten" for card in message.cards)
    }
    return [
        message
        for message in messages
        if message.text
        and message.revision > deletion_revision
        and excluded_reply_ids.isdisjoint((message.id, derive_reply_id(message.id)))
    ]
