"""The stored rows of a `UserState`, read in one statement."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import (
    CompoundSelect,
    Subquery,
    bindparam,
    desc,
    func,
    literal,
    literal_column,
    select,
    union_all,
)

from app.domain.account.targets import Targets
from app.domain.chat.memories import MAX_MEMORY_COUNT
from app.domain.goals.goals import GOAL_DAY_COUNT, MAX_GOALS_PER_SET
from app.domain.sync.records import Collection
from app.models.entries import WeightEntry
from app.models.fasts import FastSession
from app.models.memories import Memory
from app.models.profiles import Profile
from app.schemas.profiles import ProfileRead
from app.schemas.record_set import RecordSet
from app.services.account.targets import TARGETS_QUERY
from app.services.context import UserContext
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.record_sets import (
    TaggedSelect,
    build_record_set,
    select_live_rows,
    select_tagged_rows,
)

HISTORY_MESSAGE_COUNT = 20
RECENT_RECORD_COUNT = 8
ENTRY_COLLECTIONS = (
    Collection.MEALS,
    Collection.WORKOUTS,
    Collection.WATER,
    Collection.WEIGHTS,
    Collection.FASTS,
    Collection.CYCLE_DAYS,
)


@dataclass(frozen=True)
class UserStateRows:
    profile: ProfileRead | None
    targets: Targets
    records: RecordSet
    """Each collection starts with its last changed record."""


def _limit_rows(query: TaggedSelect, row_count: int) -> TaggedSelect:
    """With a bound parameter as its limit, PostgreSQL plans the statement anew on every call."""
    return query.limit(literal_column(str(row_count)))


def _select_newest_rows(collection: Collection, row_count: int) -> TaggedSelect:
    model = MODELS_BY_COLLECTION[collection]
    return _limit_rows(select_live_rows(model).order_by(model.revision.desc()), row_count)


def _tag_row(tag: str, query: Subquery) -> TaggedSelect:
    return select(literal(tag), literal(0), func.to_json(query.table_valued()))


def _build_user_state_query() -> CompoundSelect[str, int, object]:
    entries = union_all(
        *(_select_newest_rows(name, RECENT_RECORD_COUNT) for name in ENTRY_COLLECTIONS)
    )
    weights = select_live_rows(WeightEntry).where(~WeightEntry.is_draft)
    deleted_memories = select_tagged_rows(Memory).where(Memory.deleted_at.is_not(None))
    return union_all(
        entries.order_by(desc("revision")).limit(RECENT_RECORD_COUNT),
        _select_newest_rows(Collection.PROMISES, RECENT_RECORD_COUNT),
        _select_newest_rows(Collection.GOALS, MAX_GOALS_PER_SET),
        _select_newest_rows(Collection.GOAL_CHECK_INS, MAX_GOALS_PER_SET * GOAL_DAY_COUNT),
        _select_newest_rows(Collection.MEMORIES, MAX_MEMORY_COUNT),
        _select_newest_rows(Collection.MESSAGES, HISTORY_MESSAGE_COUNT),
        # A correction of the latest weight is compared with the one before it.
        _limit_rows(weights.order_by(WeightEntry.at.desc()), 2),
        _limit_rows(deleted_memories.order_by(Memory.revision.desc()), 1),
        select_live_rows(FastSession).where(FastSession.end_at.is_(None)),
        _tag_row("profile", select(Profile).filter_by(user_id=bindparam("user_id")).subquery()),
        _tag_row("targets", TARGETS_QUERY.subquery()),
    )


_SNAPSHOT_QUERY = _build_user_state_query()


async def load_user_state_rows(context: UserContext, day: date) -> UserStateRows:
    result = await context.session.execute(
        _SNAPSHOT_QUERY, {"user_id": context.user.id, "day": day}
    )
    # A record can match several parts of the query. The profile and the targets have no id.
    rows = {(row.collection, row.record.get("id")): row for row in result.all()}
    profile, targets = rows.pop(("profile", None), None), rows.pop(("targets", None), None)
    return UserStateRows(
        profile=ProfileRead.model_validate(profile.record) if profile else None,
        targets=Targets(**targets.record) if targets else Targets(),
        records=build_record_set(sorted(rows.values(), key=lambda row: row.revision, reverse=True)),
    )
