"""Changes the fields that the message names, and no others, of a stored record."""

from datetime import date
from typing import Any, Literal

from app.domain.sync.records import Collection
from app.schemas.cycle import CycleDayRead
from app.schemas.health_days import HealthDayRead
from app.schemas.measurements import MeasurementFields, MeasurementRead
from app.schemas.messages import AnyCard
from app.schemas.mood_days import MoodDayFields, MoodDayRead
from app.services.chat.cards import (
    build_deletion_card,
    build_updated_card,
    report_rejection,
)
from app.services.chat.operations.base import OperationDefinition
from app.services.chat.operations.changes import RecordChanges, build_changed_fields
from app.services.chat.operations.daily import save_daily_fields
from app.services.chat.operations.health import save_health_fields
from app.services.chat.operations.references import ReferenceOperation, find_referenced_record
from app.services.chat.operations.water import find_rounded_volume_ml
from app.services.chat.record_types import TaggedRecord, save_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
amend: entry, [name, type, remove, add, change, scale, amounts as above, stated, day, time, other
keys as above]. Only what changes; also for the answer to your question about a draft. For a meal,
remove: item names; add: items; to replace an item, use both. change: a list of {name, [unit,
amount, grams, size, stated]} with an item's new total. scale: 0.5 for half of all. A fast takes
started or ended: {day, time}. stated is the whole entry's; one item's goes in change."""

DailyRead = CycleDayRead | MoodDayRead | MeasurementRead | HealthDayRead
MOVED_FIELDS = {
    "flow",
    "steps",
    "sleep_min",
    *MoodDayFields.model_fields,
    *MeasurementFields.model_fields,
} - {"date"}


class AmendOperation(RecordChanges, ReferenceOperation):
    action: Literal["amend"]


async def apply_operation(turn: ChatTurnContext, operation: AmendOperation) -> list[AnyCard]:
    collection, previous = await find_referenced_record(turn, operation)
    with report_rejection(collection, previous.id):
        changes = await build_changed_fields(turn, previous, operation)
        if isinstance(previous, DailyRead) and operation.day is not None:
            day = turn.resolve_record_day(collection, operation.day)
            if day != previous.date:
                tagged = TaggedRecord(collection, previous)
                return await _move_daily_record(turn, tagged, day, changes)
        fields = turn.build_updated_fields(previous, changes)
        record = await save_fields(turn.context, collection, previous.id, fields)
        volume_ml = find_rounded_volume_ml(turn, operation)
        return [build_updated_card(previous, record, stated_volume_ml=volume_ml)]


async def _move_daily_record(
    turn: ChatTurnContext, tagged: TaggedRecord, day: date, changes: dict[str, Any]
) -> list[AnyCard]:
    """The date is the record's identity, so a move logs `day` and asks to delete the original."""
    collection, previous = tagged
    fields = previous.model_dump(include=MOVED_FIELDS, exclude_defaults=True) | changes
    if collection == Collection.HEALTH_DAYS:
        if "steps" in fields:
            fields["is_step_minimum"] = day == turn.calendar_date
        card = await save_health_fields(turn, day, fields)
    else:
        card = await save_daily_fields(turn, collection, day, lambda _: fields)
    return [card, build_deletion_card(collection, previous)]


DEFINITION = OperationDefinition(AmendOperation, PROMPT, apply_operation)
