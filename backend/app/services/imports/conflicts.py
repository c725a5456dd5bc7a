"""The rules by which a record of Haru's export can contradict the account's other records."""

from bisect import bisect_left
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Protocol
from uuid import UUID

from app.domain.chat.memories import (
    MAX_MEMORY_COUNT,
    MAX_PINNED_FACT_BYTES,
    build_fact_key,
    count_fact_bytes,
)
from app.domain.goals.goals import MAX_GOALS_PER_SET, GoalState
from app.domain.habits.fasting import truncate_to_minute
from app.domain.sync.records import Collection
from app.models.fasts import FastSession
from app.models.goals import Goal
from app.models.memories import Memory
from app.schemas.base import Schema
from app.schemas.fasts import FastFields
from app.schemas.memories import MemoryFields
from app.services.chat.memories import list_memories
from app.services.context import UserContext
from app.services.goals.goal_progress import list_open_goals
from app.services.sync.records import select_records

OPEN_END = datetime.max.replace(tzinfo=UTC)


class ConflictRule(Protocol):
    def accept_record(self, columns_json: bytes) -> bool:
        """Return False on a conflict. Later records are compared with each accepted one."""


async def load_conflict_rule(context: UserContext, collection: Collection) -> ConflictRule | None:
    match collection:
        case Collection.FASTS:
            fasts = await context.session.scalars(select_records(context, FastSession))
            return _DisjointFasts(fasts.all())
        case Collection.GOALS:
            return _SingleOpenGoalSet(await list_open_goals(context))
        case Collection.MEMORIES:
            return _BoundedMemories(await list_memories(context))
        case _:
            return None


class _DisjointFasts:
    def __init__(self, fasts: Sequence[FastSession]) -> None:
        self._intervals = sorted(map(_get_interval, fasts))

    def accept_record(self, columns_json: bytes) -> bool:
        start_at, end_at = _get_interval(FastFields.model_validate_json(columns_json))
        # The intervals are disjoint, so only the last one that starts before `end_at` can overlap.
        index = bisect_left(self._intervals, (end_at,))
        if index > 0 and self._intervals[index - 1][1] > start_at:
            return False
        self._intervals.insert(index, (start_at, end_at))
        return True


def _get_interval(fast: FastSession | FastFields) -> tuple[datetime, datetime]:
    return truncate_to_minute(fast.start_at), truncate_to_minute(fast.end_at or OPEN_END)


class _GoalMembership(Schema):
    set_id: UUID
    state: GoalState


class _SingleOpenGoalSet:
    def __init__(self, open_goals: Sequence[Goal]) -> None:
        self._open_set_ids = [goal.set_id for goal in open_goals]

    def accept_record(self, columns_json: bytes) -> bool:
        goal = _GoalMembership.model_validate_json(columns_json)
        if goal.state != GoalState.ACTIVE:
            return True
        set_ids = [*self._open_set_ids, goal.set_id]
        if len(set(set_ids)) > 1 or len(set_ids) > MAX_GOALS_PER_SET:
            return False
        self._open_set_ids = set_ids
        return True


class _BoundedMemories:
    """An import evicts no fact, and repeats none."""

    def __init__(self, memories: Sequence[Memory]) -> None:
        self._fact_keys = [build_fact_key(memory.fact) for memory in memories]
        self._pinned_facts = [memory.fact for memory in memories if memory.category.is_pinned]

    def accept_record(self, columns_json: bytes) -> bool:
        memory = MemoryFields.model_validate_json(columns_json)
        fact_key = build_fact_key(memory.fact)
        if fact_key in self._fact_keys or len(self._fact_keys) >= MAX_MEMORY_COUNT:
            return False
        if memory.category.is_pinned:
            if count_fact_bytes([*self._pinned_facts, memory.fact]) > MAX_PINNED_FACT_BYTES:
                return False
            self._pinned_facts.append(memory.fact)
        self._fact_keys.append(fact_key)
        return True
