"""The stored data that one message is answered from."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from app.domain.account.targets import Targets
from app.domain.chat.messages import ChipAction, derive_reply_id
from app.domain.goals.goals import GoalState
from app.domain.local_time import get_local_datetime
from app.domain.stats.day_totals import DayTotals
from app.domain.sync.records import Collection
from app.schemas.base import RecordRead
from app.schemas.chat import ChatRequest
from app.schemas.entries import WeightRead
from app.schemas.fasts import FastRead
from app.schemas.goals import GoalWeek
from app.schemas.memories import MemoryRead
from app.schemas.messages import MessageRead
from app.schemas.profiles import ProfileRead
from app.schemas.promises import PromiseRead
from app.schemas.record_set import RecordSet
from app.services.chat.user_state_rows import (
    RECENT_RECORD_COUNT,
    load_user_state_rows,
)
from app.services.context import UserContext
from app.services.goals.goal_progress import compute_goal_week
from app.services.stats.day_totals import list_day_totals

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
    """The latest two weights and the recently changed ones, latest first."""
    active_fast: FastRead | None
    goal_week: GoalWeek | None
    promises: list[PromiseRead]
    recent_records: list[RecentRecord]
    memories: list[MemoryRead]
    history: list[MessageRead]

    def find_latest_weight_kg(self, excluded_id: UUID | None = None) -> float | None:
        return next((item.kg for item in self.confirmed_weights if item.id != excluded_id), None)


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


async def load_user_state(context: UserContext, request: ChatRequest) -> UserState:
    written_at = get_local_datetime(min(request.sent_at, context.now), request.timezone)
    today = written_at.date()
    rows = await load_user_state_rows(context, today)
    days = await list_day_totals(context, today - timedelta(SUMMARY_DAY_COUNT - 1), today)
    records = rows.records
    confirmed_weights = (weight for weight in records.weights if not weight.is_draft)
    return UserState(
        written_at=written_at,
        profile=rows.profile,
        targets=rows.targets,
        # The client's `sentAt` sets `today`, so `days` can leave the history window.
        days=[DayTotals(day.date) if context.is_date_locked(day.date) else day for day in days],
        confirmed_weights=sorted(confirmed_weights, key=lambda weight: weight.at, reverse=True),
        active_fast=next((fast for fast in records.fasts if fast.end_at is None), None),
        goal_week=await _find_goal_week(context, records, days),
        promises=records.promises,
        recent_records=_list_recent_records(records, context.now),
        memories=[memory for memory in records.memories if memory.deleted_at is None],
        history=_filter_history(records),
    )


async def _find_goal_week(
    context: UserContext, records: RecordSet, days: list[DayTotals]
) -> GoalWeek | None:
    goals = [goal for goal in reversed(records.goals) if goal.state == GoalState.ACTIVE]
    check_ins = {(item.goal_id, item.date): item.met for item in records.goal_check_ins}
    return await compute_goal_week(context, goals, check_ins, days) if goals else None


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
    crisis_reply_ids = {
        message.id for message in records.messages if ChipAction.CONTACT_HELPLINE in message.actions
    }
    messages = [
        message
        for message in records.messages
        if message.text and message.revision > deletion_revision
    ]
    if not crisis_reply_ids:
        return messages
    return [
        message
        for message in messages
        if crisis_reply_ids.isdisjoint((message.id, derive_reply_id(message.id)))
    ]
