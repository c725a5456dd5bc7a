"""Builds the card of an operation on one record."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from app.domain.chat.messages import CardOutcome
from app.domain.errors import AppError
from app.domain.sync.records import Collection
from app.models.synced import SyncedRecord
from app.schemas.base import RecordRead
from app.schemas.cards import MessageCard
from app.schemas.errors import ErrorRead, convert_validation_errors
from app.schemas.messages import AnyCard
from app.services.sync.collections import COLLECTIONS_BY_MODEL

BOOKKEEPING_FIELDS = {*RecordRead.model_fields, "past_schedules", "alarm_changed_at"}
"""No write restores these fields, so a card that listed one would offer Revert forever."""


class CardError(Exception):
    """Rolls the operation back, and shows `card` as the reason."""

    def __init__(self, card: AnyCard) -> None:
        super().__init__(card.kind)
        self.card = card


def build_created_card(record: SyncedRecord, **details: object) -> MessageCard:
    """`details` are further fields of `MessageCard`."""
    return _build_card(CardOutcome.CREATED, record, **details)


def build_updated_card(
    previous: RecordRead, record: SyncedRecord, **details: object
) -> MessageCard:
    """Describe the fields that differ from `previous`. Raises `CardError` if none does."""
    old_values = _dump_content(previous)
    new_values = _dump_content(type(previous).model_validate(record))
    changed_fields = [field for field, value in new_values.items() if value != old_values[field]]
    if not changed_fields:
        raise CardError(_build_card(CardOutcome.UNCHANGED, record))
    return _build_card(
        CardOutcome.UPDATED,
        record,
        previous_values={field: old_values[field] for field in changed_fields},
        new_values={field: new_values[field] for field in changed_fields},
        **details,
    )


def build_deletion_card(collection: Collection, record: RecordRead) -> MessageCard:
    """The app asks for confirmation until the record's version differs from this one."""
    return MessageCard(
        outcome=CardOutcome.DELETE_REQUESTED,
        collection=collection,
        record_id=record.id,
        previous_values=record.model_dump(mode="json", by_alias=True, include={"updated_at"}),
    )


def build_rejected_card(
    collection: Collection, error: AppError | ValidationError, record_id: UUID | None = None
) -> MessageCard:
    if isinstance(error, ValidationError):
        error = convert_validation_errors(error.errors())
        # The write was built with Python names, and the app knows the JSON ones.
        error.parameters["field"] = to_camel(str(error.parameters["field"]))
    return MessageCard(
        outcome=CardOutcome.REJECTED,
        collection=collection,
        record_id=record_id,
        error=ErrorRead.model_validate(error),
    )


@contextmanager
def report_rejection(collection: Collection, record_id: UUID | None = None) -> Iterator[None]:
    """Turn a rejection into a card. `record_id` is the record that then remains unchanged."""
    try:
        yield
    except (AppError, ValidationError) as error:
        raise CardError(build_rejected_card(collection, error, record_id)) from error


def _build_card(outcome: CardOutcome, record: SyncedRecord, **details: object) -> MessageCard:
    collection = COLLECTIONS_BY_MODEL[type(record)]
    fields = {"outcome": outcome, "collection": collection, "record_id": record.id}
    return MessageCard.model_validate(fields | details)


def _dump_content(record: RecordRead) -> dict[str, Any]:
    return record.model_dump(mode="json", by_alias=True, exclude=BOOKKEEPING_FIELDS)
