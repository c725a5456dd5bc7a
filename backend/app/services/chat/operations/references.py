"""Finds the stored record that an operation refers to."""

from collections.abc import Callable, Sequence
from datetime import date
from uuid import UUID

from app.domain.chat.messages import CardOutcome
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import Collection
from app.schemas.base import RecordRead
from app.schemas.cards import CardChoice, MessageCard
from app.services.chat.cards import CardError, report_rejection
from app.services.chat.operations.base import Operation
from app.services.chat.operations.record_filter import RecordFilter, list_matching_records
from app.services.chat.record_types import (
    COLLECTIONS_BY_KIND,
    TaggedRecord,
    tag_record,
)
from app.services.chat.turn_context import ChatTurnContext
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import find_record

MAX_CHOICE_COUNT = 5

Narrowing = Callable[[list[RecordRead]], list[RecordRead]]


class ReferenceOperation(Operation):
    entry: int | RecordFilter
    """An index of `UserState.recent_records`, or a description."""


async def find_referenced_record(
    turn: ChatTurnContext, operation: ReferenceOperation, narrow: Narrowing = list
) -> TaggedRecord:
    """Return the current state of the record: a form may have changed it during the model call.

    `narrow` reduces the matches of a description. None or several raise a `CardError`.
    """
    if isinstance(operation.entry, int):
        return await _find_recent_record(turn, operation.entry)
    collection = COLLECTIONS_BY_KIND[operation.entry.kind]
    if turn.chosen_record_id:
        return await _reload_record(turn, collection, turn.chosen_record_id)
    with report_rejection(collection):
        matches = narrow(await list_matching_records(turn, operation.entry))
    if not matches:
        day = operation.entry.day
        stated_date = None if day is None else turn.resolve_record_day(collection, day)
        raise build_not_found_error(collection, stated_date)
    if len(matches) > 1:
        raise build_choice_error(turn, operation, collection, matches)
    return TaggedRecord(collection, matches[0])


async def _find_recent_record(turn: ChatTurnContext, index: int) -> TaggedRecord:
    recent_records = turn.user_state.recent_records
    if not 0 <= index < len(recent_records):
        raise AppError(ErrorCode.NOT_FOUND, f"No recent record has index {index}.")
    collection, record = recent_records[index]
    return await _reload_record(turn, collection, record.id)


async def _reload_record(
    turn: ChatTurnContext, collection: Collection, record_id: UUID
) -> TaggedRecord:
    stored = await find_record(turn.context, MODELS_BY_COLLECTION[collection], record_id)
    if stored is None or stored.deleted_at:
        raise build_not_found_error(collection)
    return tag_record(stored)


def build_not_found_error(collection: Collection, day: date | None = None) -> CardError:
    return CardError(
        MessageCard(outcome=CardOutcome.NOT_FOUND, collection=collection, searched_date=day)
    )


def build_choice_error(
    turn: ChatTurnContext,
    operation: Operation,
    collection: Collection,
    matches: Sequence[RecordRead],
) -> CardError:
    choice = CardChoice(
        record_ids=[record.id for record in matches[:MAX_CHOICE_COUNT]],
        operation=operation.model_dump(mode="json", exclude_none=True),
        sent_at=turn.user_state.written_at,
        timezone=turn.request.timezone,
    )
    return CardError(
        MessageCard(outcome=CardOutcome.CHOICE_REQUESTED, collection=collection, choice=choice)
    )
