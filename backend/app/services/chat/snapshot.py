"""The stored data that one message is answered from."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, union_all

from app.ai.crisis import detect_crisis_locale
from app.domain.day_totals import DayTotals
from app.domain.goals import GOAL_DAY_COUNT, MAX_GOALS_PER_SET, GoalState
from app.domain.local_time import get_local_datetime
from app.domain.memories import MAX_MEMORY_COUNT
from app.domain.messages import MessageRole, derive_reply_id
from app.domain.records import Collection
from app.domain.targets import Targets
from app.models.entries import WeightEntry
from app.models.fasts import FastSession
from app.models.memories import Memory
from app.models.profiles import Profile
from app.schemas.base import RecordRead
from app.schemas.chat import ChatRequest
from app.schemas.entries import WeightRead
from app.schemas.fasts import FastRead
from app.schemas.goals import GoalWeek
from app.schemas.memories import MemoryRead
from app.schemas.messages import MessageRead
from app.schemas.promises import PromiseRead
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.day_totals import list_day_totals
from app.services.goal_progress import compute_goal_week
from app.services.profiles import find_profile
from app.services.record_sets import (
    MODELS_BY_COLLECTION,
    TaggedSelect,
    build_record_set,
    select_live_rows,
    select_tagged_rows,
)
from app.services.targets import get_targets

SUMMARY_DAY_COUNT = 7
HISTORY_MESSAGE_COUNT = 20
RECENT_RECORD_COUNT = 8
RECENT_RECORD_AGE = timedelta(hours=36)


@dataclass(frozen=True)
class RecentRecord:
    collection: Collection
    record: RecordRead


@dataclass(frozen=True)
class ChatSnapshot:
    """The model refers to `recent_records` and `memories` by their index in these lists."""

    written_at: datetime
    """When the user wrote the message, in their time zone."""
    profile: Profile | None
    targets: Targets
    days: list[DayTotals]
    confirmed_weights: list[WeightRead]
    """The latest weight and the recently changed ones, latest first."""
    active_fast: FastRead | None
    goal_week: GoalWeek | None
    promises: list[PromiseRead]
    recent_records: list[RecentRecord]
    memories: list[MemoryRead]
    history: list[MessageRead]

    def find_latest_weight_kg(self, excluded_id: UUID | None = None) -> float | None:
        return next((item.kg for item in self.confirmed_weights if item.id != excluded_id), None)


def _select_newest_rows(collection: Collection, row_count: int) -> TaggedSelect:
    model = MODELS_BY_COLLECTION[collection]
    return select_live_rows(model).order_by(model.revision.desc()).limit(row_count)


def _group_loggable_records(records: RecordSet) -> dict[Collection, list[RecordRead]]:
    return {
        Collection.MEALS: [*records.meals],
        Collection.WORKOUTS: [*records.workouts],
        Collection.WATER: [*records.water],
        Collection.WEIGHTS: [*records.weights],
        Collection.FASTS: [*records.fasts],
        Collection.CYCLE_DAYS: [*records.cycle_days],
        Collection.PROMISES: [*records.promises],
    }


def _build_snapshot_query() -> CompoundSelect[str, int, object]:
    loggable_collections = _group_loggable_records(RecordSet())
    latest_weight = (
        select_live_rows(WeightEntry)
        .where(~WeightEntry.is_draft)
        .order_by(WeightEntry.at.desc())
        .limit(1)
    )
    active_fast = select_live_rows(FastSession).where(FastSession.end_at.is_(None))
    last_deleted_memory = (
        select_tagged_rows(Memory)
        .where(Memory.deleted_at.is_not(None))
        .order_by(Memory.revision.desc())
        .limit(1)
    )
    return union_all(
        *(_select_newest_rows(name, RECENT_RECORD_COUNT) for name in loggable_collections),
        _select_newest_rows(Collection.GOALS, MAX_GOALS_PER_SET),
        _select_newest_rows(Collection.GOAL_CHECK_INS, MAX_GOALS_PER_SET * GOAL_DAY_COUNT),
        _select_newest_rows(Collection.MEMORIES, MAX_MEMORY_COUNT),
        # The extra message tells whether the oldest reply belongs to a crisis exchange.
        _select_newest_rows(Collection.MESSAGES, HISTORY_MESSAGE_COUNT + 1),
        latest_weight,
        active_fast,
        last_deleted_memory,
    )


_SNAPSHOT_QUERY = _build_snapshot_query()


async def load_chat_snapshot(context: UserContext, request: ChatRequest) -> ChatSnapshot:
    written_at = get_local_datetime(min(request.sent_at, context.now), request.timezone)
    today = written_at.date()
    rows = await context.session.execute(_SNAPSHOT_QUERY, {"user_id": context.user.id})
    unique_rows = {(row.collection, row.record["id"]): row for row in rows}.values()
    records = build_record_set(sorted(unique_rows, key=lambda row: row.revision, reverse=True))
    confirmed_weights = (weight for weight in records.weights if not weight.is_draft)
    return ChatSnapshot(
        written_at=written_at,
        profile=await find_profile(context),
        targets=await get_targets(context, today),
        days=await _list_summary_days(context, today),
        confirmed_weights=sorted(confirmed_weights, key=lambda weight: weight.at, reverse=True),
        active_fast=next((fast for fast in records.fasts if fast.end_at is None), None),
        goal_week=await _find_goal_week(context, records),
        promises=records.promises,
        recent_records=_list_recent_records(records, context.now),
        memories=[memory for memory in records.memories if memory.deleted_at is None],
        history=_filter_history(records),
    )


async def _list_summary_days(context: UserContext, end_date: date) -> list[DayTotals]:
    """The client's `sentAt` sets `end_date`, so the range can leave the history window."""
    days = await list_day_totals(context, end_date - timedelta(SUMMARY_DAY_COUNT - 1), end_date)
    return [DayTotals(day.date) if context.is_date_locked(day.date) else day for day in days]


async def _find_goal_week(context: UserContext, records: RecordSet) -> GoalWeek | None:
    goals = [goal for goal in reversed(records.goals) if goal.state == GoalState.ACTIVE]
    check_ins = {(item.goal_id, item.date): item.met for item in records.goal_check_ins}
    return await compute_goal_week(context, goals, check_ins) if goals else None


def _list_recent_records(records: RecordSet, now: datetime) -> list[RecentRecord]:
    recent_records = [
        RecentRecord(collection, record)
        for collection, collection_records in _group_loggable_records(records).items()
        for record in collection_records
        if record.updated_at > now - RECENT_RECORD_AGE
    ]
    recent_records.sort(key=lambda recent: recent.record.revision, reverse=True)
    return recent_records[:RECENT_RECORD_COUNT]


def _filter_history(records: RecordSet) -> list[MessageRead]:
    """Leave out the messages that the model must not see.

    A crisis exchange is stored even without consent. Any message older than the last deletion of
    a memory may state the deleted fact.
    """
    deletion_revision = max(
        (memory.revision for memory in records.memories if memory.deleted_at), default=0
    )
    crisis_message_ids = {
        message.id
        for message in records.messages
        if message.role == MessageRole.USER and detect_crisis_locale(message.text)
    }
    excluded_ids = crisis_message_ids | set(map(derive_reply_id, crisis_message_ids))
    return [
        message
        for message in records.messages[:HISTORY_MESSAGE_COUNT]
        if message.text and message.revision > deletion_revision and message.id not in excluded_ids
    ]
