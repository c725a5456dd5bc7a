"""Logs an earlier meal, workout or drink of water again, with its stored values."""

from typing import Literal
from uuid import uuid4

from app.domain.entries.entries import MealType
from app.domain.errors import AppError, ErrorCode
from app.schemas.base import RecordRead
from app.schemas.entries import MealRead, WaterRead, WorkoutRead
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card, report_rejection
from app.services.chat.operations.base import OperationDefinition
from app.services.chat.operations.changes import EntryChanges, RecordChanges, build_changed_fields
from app.services.chat.operations.meal import resolve_meal_time
from app.services.chat.operations.record_filter import build_content_key, is_draft
from app.services.chat.operations.references import ReferenceOperation, find_referenced_record
from app.services.chat.record_types import save_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = (
    "copy: entry, [keys of amend]. Logs an earlier meal, workout or water again, now or at day."
)


class CopyOperation(EntryChanges, ReferenceOperation):
    action: Literal["copy"]


async def apply_operation(turn: ChatTurnContext, operation: CopyOperation) -> list[AnyCard]:
    collection, source = await find_referenced_record(turn, operation, _list_distinct_sources)
    with report_rejection(collection):
        if not isinstance(source, MealRead | WorkoutRead | WaterRead):
            message = f"A {type(source).__name__} cannot be copied."
            raise AppError(ErrorCode.VALIDATION_FAILED, message, field="entry")
        content_keys = operation.model_fields_set - {"day", "time"}
        changes = RecordChanges(**{key: getattr(operation, key) for key in content_keys})
        fields = source.model_dump() | await build_changed_fields(turn, source, changes)
        fields |= turn.build_entry_fields() | {"photo_id": None}
        if isinstance(source, MealRead):
            meal_type = _choose_meal_type(operation, source)
            fields["meal_type"] = meal_type
            fields["eaten_at"] = resolve_meal_time(turn, operation, meal_type)
        else:
            fields["at"] = turn.resolve_time(operation)
        record = await save_fields(turn.context, collection, uuid4(), fields)
        return [build_created_card(record, copied_from_date=source.local_date)]


def _choose_meal_type(operation: CopyOperation, source: MealRead) -> MealType | None:
    """Return None, which infers it from the time, for a copy of now with no stated meal type."""
    described_type = None if isinstance(operation.entry, int) else operation.entry.type
    has_only_day = operation.day is not None and not operation.time
    return operation.type or described_type or (source.meal_type if has_only_day else None)


def _list_distinct_sources(records: list[RecordRead]) -> list[RecordRead]:
    """Return the latest record of each content, without drafts."""
    sources: dict[object, RecordRead] = {}
    for record in records:
        if not is_draft(record):
            sources.setdefault(build_content_key(record), record)
    return list(sources.values())


DEFINITION = OperationDefinition(CopyOperation, PROMPT, apply_operation)
