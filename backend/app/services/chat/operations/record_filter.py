"""Searches the records that the model describes by kind, day, meal type and name."""

from collections import Counter
from collections.abc import Hashable
from typing import Literal

from sqlalchemy import ColumnElement, true

from app.ai.chat_fields import AnswerPart, Day, Text
from app.data.activities import find_activity
from app.domain.billing.tiers import get_history_window_start
from app.domain.chat.stated_names import list_matching_indexes
from app.domain.entries.entries import MealType
from app.domain.foods.food_names import build_name_key
from app.domain.sync.records import Collection
from app.schemas.base import RecordRead
from app.schemas.entries import EntryRead, MealRead, WaterRead, WorkoutRead
from app.schemas.promises import PromiseRead
from app.services.chat.record_types import (
    COLLECTIONS_BY_KIND,
    RECORD_TYPES,
    RecordKind,
    tag_record,
)
from app.services.chat.turn_context import ChatTurnContext
from app.services.sync.collections import COLLECTIONS, RowsInHistoryWindow
from app.services.sync.records import select_records

MAX_SEARCHED_RECORD_COUNT = 200


class RecordFilter(AnswerPart):
    kind: RecordKind
    day: Day | None = None
    type: MealType | None = None
    name: Text | None = None
    pick: Literal["latest", "usual"] | None = None


async def list_matching_records(
    turn: ChatTurnContext, record_filter: RecordFilter
) -> list[RecordRead]:
    """Return the matches, latest first. Without a day, it searches the history window."""
    collection = COLLECTIONS_BY_KIND[record_filter.kind]
    query = (
        select_records(turn.context, COLLECTIONS[collection].model)
        .where(_build_date_condition(turn, collection, record_filter.day))
        .where(RECORD_TYPES[collection].row_filter)
        .order_by(RECORD_TYPES[collection].time_column.desc())
        .limit(MAX_SEARCHED_RECORD_COUNT)
    )
    records = [tag_record(row).record for row in await turn.context.session.scalars(query)]
    if record_filter.type and collection == Collection.MEALS:
        records = [item for item in records if _get_meal_type(item) == record_filter.type]
    if record_filter.name:
        records = _filter_by_name(records, record_filter.name)
    if record_filter.pick == "usual":
        records = _filter_most_frequent(records)
    return records[:1] if record_filter.pick else records


def is_draft(record: RecordRead) -> bool:
    return isinstance(record, EntryRead) and record.is_draft


def build_content_key(record: RecordRead) -> Hashable:
    """Return a key that is equal for records of the same foods, activity or amount of water."""
    match record:
        case MealRead():
            names = [item.name for item in record.items] or [record.description]
            return frozenset(map(build_name_key, names))
        case WorkoutRead() if record.exercises:
            return frozenset(exercise.exercise_id for exercise in record.exercises)
        case WorkoutRead():
            return record.activity_id or build_name_key(record.activity), record.duration_min
        case WaterRead():
            return record.glasses
    return record.id


def _build_date_condition(
    turn: ChatTurnContext, collection: Collection, day: Day | None
) -> ColumnElement[bool]:
    definition = COLLECTIONS[collection]
    if definition.date_column is None:
        return true()
    has_window = isinstance(definition.snapshot_rule, RowsInHistoryWindow)
    # The active fast has no date.
    is_undated = definition.date_column.is_(None)
    if day is None:
        start_date = get_history_window_start(turn.context.today)
        return (definition.date_column >= start_date) | is_undated if has_window else true()
    date = turn.resolve_record_day(collection, day)
    if has_window:
        turn.require_unlocked_day(date)
    is_on_date = definition.date_column == date
    active_fast = turn.user_state.active_fast
    if active_fast and date >= turn.context.get_diary_date(
        active_fast.start_at, turn.request.timezone
    ):
        return is_on_date | is_undated
    return is_on_date


def _get_meal_type(record: RecordRead) -> MealType | None:
    return record.meal_type if isinstance(record, MealRead) else None


def _filter_by_name(records: list[RecordRead], name: str) -> list[RecordRead]:
    """Records without a name, such as weights, all match."""
    named_records = [(text, record) for record in records for text in _list_names(record)]
    if not named_records:
        return records
    indexes = list_matching_indexes(name, [text for text, _ in named_records])
    matching_ids = {named_records[index][1].id for index in indexes}
    activity = find_activity(name)
    return [
        record
        for record in records
        if record.id in matching_ids
        or (activity and isinstance(record, WorkoutRead) and record.activity_id == activity.id)
    ]


def _list_names(record: RecordRead) -> list[str]:
    match record:
        case MealRead():
            return [record.description, *(item.name for item in record.items)]
        case WorkoutRead():
            return [record.activity, *(exercise.name for exercise in record.exercises or [])]
        case PromiseRead():
            return [record.title]
    return []


def _filter_most_frequent(records: list[RecordRead]) -> list[RecordRead]:
    """Of equally frequent contents, the one that comes first in `records` wins."""
    confirmed_records = [record for record in records if not is_draft(record)]
    keys = [key for key, _ in Counter(map(build_content_key, confirmed_records)).most_common(1)]
    return [record for record in confirmed_records if build_content_key(record) in keys]
