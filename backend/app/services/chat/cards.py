"""Applies each entry, correction and deletion of an answer alone, and gives it a card."""

from collections.abc import Awaitable
from dataclasses import dataclass, field

from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from app.ai import chat_answer
from app.ai.chat_answer import AnyEntryAnswer, ChatAnswer, EntryAnswer
from app.domain.chat.messages import CardOutcome
from app.domain.errors import AppError
from app.domain.sync.records import Collection
from app.models.synced import SyncedRecord
from app.schemas.cards import MessageCard
from app.schemas.errors import ErrorRead, convert_validation_errors
from app.services.chat import entries, fasts, habits, meals
from app.services.chat.corrections import correct_record
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.chat.user_state import RecentRecord
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import get_record

COLLECTIONS_BY_KIND = {
    "meal": Collection.MEALS,
    "workout": Collection.WORKOUTS,
    "water": Collection.WATER,
    "weight": Collection.WEIGHTS,
    "fast_start": Collection.FASTS,
    "fast_end": Collection.FASTS,
    "period": Collection.CYCLE_DAYS,
    "promise": Collection.PROMISES,
}


@dataclass
class AppliedAnswer:
    cards: list[MessageCard] = field(default_factory=list)
    records: list[SyncedRecord] = field(default_factory=list)
    """The records that `cards` point to, each once."""
    has_unknown_index: bool = False

    def add_record(self, record: SyncedRecord) -> None:
        if record not in self.records:
            self.records.append(record)


async def apply_answer(turn: ChatTurnContext, answer: ChatAnswer) -> AppliedAnswer:
    applied = AppliedAnswer()
    for correction in answer.corrections:
        if recent := await _reload_recent_record(turn, applied, correction.entry_index):
            write = correct_record(turn, recent.record, correction)
            await _apply_write(applied, recent.collection, write)
    for index in dict.fromkeys(answer.deletions):
        if recent := await _reload_recent_record(turn, applied, index):
            applied.cards.append(_build_deletion_card(recent))
    for entry in answer.entries:
        confidence = entry.confidence if isinstance(entry, EntryAnswer) else None
        collection = COLLECTIONS_BY_KIND[entry.kind]
        await _apply_write(applied, collection, _save_entry(turn, entry), confidence)
    return applied


async def _save_entry(turn: ChatTurnContext, entry: AnyEntryAnswer) -> RecordChange:
    match entry:
        case chat_answer.MealAnswer():
            return await meals.create_meal(turn, entry)
        case chat_answer.WorkoutAnswer():
            return await entries.create_workout(turn, entry)
        case chat_answer.WaterAnswer():
            return await entries.create_water(turn, entry)
        case chat_answer.WeightAnswer():
            return await entries.create_weight(turn, entry)
        case chat_answer.FastAnswer() if entry.kind == "fast_start":
            return await fasts.start_fast(turn, entry)
        case chat_answer.FastAnswer():
            return await fasts.end_fast(turn, entry)
        case chat_answer.PeriodAnswer():
            return await habits.save_period_day(turn, entry)
        case chat_answer.PromiseAnswer():
            return await habits.create_promise(turn, entry)


async def _reload_recent_record(
    turn: ChatTurnContext, applied: AppliedAnswer, index: int
) -> RecentRecord | None:
    """Return the current state of the record at `index`: a form may have changed it meanwhile."""
    if 0 <= index < len(turn.user_state.recent_records):
        recent = turn.user_state.recent_records[index]
        model = MODELS_BY_COLLECTION[recent.collection]
        stored = await get_record(turn.context, model, recent.record.id)
        if stored.deleted_at is None:
            applied.add_record(stored)
            return RecentRecord(recent.collection, type(recent.record).model_validate(stored))
    applied.has_unknown_index = True
    return None


async def _apply_write(
    applied: AppliedAnswer,
    collection: Collection,
    write: Awaitable[RecordChange],
    confidence: float | None = None,
) -> None:
    """Await `write` and add its card. A rejection becomes a card, not an exception."""
    try:
        change = await write
    except (AppError, ValidationError) as error:
        applied.cards.append(_build_rejected_card(collection, error))
        return
    previous = change.previous
    applied.add_record(change.record)
    applied.cards.append(
        MessageCard(
            outcome=CardOutcome.UPDATED if previous else CardOutcome.CREATED,
            collection=collection,
            record_id=change.record.id,
            confidence=confidence,
            previous_values=previous.model_dump(mode="json", by_alias=True) if previous else None,
        )
    )


def _build_deletion_card(recent: RecentRecord) -> MessageCard:
    """The app asks for confirmation until the record's version differs from this one."""
    return MessageCard(
        outcome=CardOutcome.DELETE_REQUESTED,
        collection=recent.collection,
        record_id=recent.record.id,
        previous_values=recent.record.model_dump(
            mode="json", by_alias=True, include={"updated_at"}
        ),
    )


def _build_rejected_card(collection: Collection, error: AppError | ValidationError) -> MessageCard:
    if isinstance(error, ValidationError):
        error = convert_validation_errors(error.errors())
        # The write was built with Python names, and the app knows the JSON ones.
        error.parameters["field"] = to_camel(str(error.parameters["field"]))
    return MessageCard(
        outcome=CardOutcome.REJECTED, collection=collection, error=ErrorRead.model_validate(error)
    )
