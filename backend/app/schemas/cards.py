"""The base class of a message's cards, and the card of an operation on one record."""

from typing import Any, Literal
from uuid import UUID

from pydantic import Field

from app.domain.chat.messages import CardOutcome
from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.schemas.base import Instant, LocalDate, Schema
from app.schemas.errors import ErrorRead


class Card(Schema):
    """A subclass declares a literal `kind`, and is a member of `AnyCard`."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        """Return the records that the card shows. A response sends them with the message."""
        return []

    def get_history_text(self) -> str | None:
        """Return the line that the model reads about this card in later messages."""
        return None

    def is_rejected(self) -> bool:
        return False

    def get_reply_override(self) -> dict[Locale, str] | None:
        """Return the text that replaces the model's reply, if the operation wrote nothing."""
        return None


class ProvisionalCard(Schema):
    """An operation that the model has written, and that is not applied yet."""

    collection: Collection
    title: str | None


class CardChoice(Schema):
    """An operation that matched several records, and waits for the user to pick one."""

    record_ids: list[UUID]
    operation: dict[str, Any]
    """The operation as the model wrote it."""
    sent_at: Instant
    timezone: str


class CardChoiceWrite(Schema):
    record_id: UUID


class MessageCard(Card):
    """References a stored record, or contains the reason why none was written."""

    kind: Literal["record"] = "record"
    outcome: CardOutcome
    collection: Collection
    record_id: UUID | None = None
    """For `rejected`: the record that remains stored without the change, if there is one."""
    additional_record_ids: list[UUID] = Field(default=[])
    """Further records of `collection` that the operation created. Undo deletes them too."""
    confidence: float | None = None
    previous_values: dict[str, Any] | None = None
    """For `updated`: the changed JSON fields before the change. Writing them back reverts it.

    For `delete_requested`: the record's `updatedAt` when the deletion was requested.
    """
    new_values: dict[str, Any] | None = None
    """For `updated`: the same fields after the change.

    If it is null, `previousValues` has every field of the record.
    """
    copied_from_date: LocalDate | None = None
    """For `created`: the date of the record that was copied."""
    missing_field: str | None = None
    """For a draft: the JSON field that the message omitted, and whose value is an assumption."""
    stated_volume_ml: float | None = None
    """For water: the stated volume, if it is not a whole number of glasses."""
    searched_date: LocalDate | None = None
    """For `not_found`: the date that has no matching record, if the message named one."""
    choice: CardChoice | None = None
    """For `choice_requested`."""
    error: ErrorRead | None = None
    """For `rejected`. `parameters.field` is the JSON field, if one caused it."""

    def list_record_keys(self) -> list[tuple[Collection, UUID]]:
        record_ids = [
            self.record_id,
            *self.additional_record_ids,
            *(self.choice.record_ids if self.choice else []),
        ]
        return [(self.collection, record_id) for record_id in record_ids if record_id]

    def is_rejected(self) -> bool:
        return self.outcome == CardOutcome.REJECTED
