"""Logs the flow of one cycle day."""

from datetime import date
from typing import Any, Literal

from app.ai.chat_fields import Day, LongText
from app.domain.habits.cycle import Flow
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.cycle import CycleEntry
from app.schemas.cycle import CycleDayRead, CycleDayWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card, build_updated_card, report_rejection
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.cycle import save_cycle_day
from app.services.sync.records import find_record

PROMPT = "period: [day, flow, note]. One per day. flow: spotting, light, medium or heavy."

DEFAULT_FIELDS = {"flow": Flow.MEDIUM}


class PeriodOperation(Operation):
    action: Literal["period"]
    day: Day | None = None
    flow: Flow | None = None
    note: LongText | None = None


async def apply_operation(turn: ChatTurnContext, operation: PeriodOperation) -> list[AnyCard]:
    fields = operation.model_dump(include={"flow", "note"}, exclude_none=True)
    return [await save_day(turn, turn.resolve_day(operation.day), fields)]


async def save_day(turn: ChatTurnContext, day: date, fields: dict[str, Any]) -> AnyCard:
    """A date has one record, so a date that is already logged is updated with `fields`."""
    record_id = derive_daily_id(turn.context.user.id, Collection.CYCLE_DAYS, day)
    stored = await find_record(turn.context, CycleEntry, record_id)
    if stored and stored.deleted_at is None:
        previous = CycleDayRead.model_validate(stored)
        if previous.flow == Flow.SPOTTING:
            fields = DEFAULT_FIELDS | fields
        with report_rejection(Collection.CYCLE_DAYS, previous.id):
            write = CycleDayWrite(**turn.build_updated_fields(previous, fields))
            return build_updated_card(previous, await save_cycle_day(turn.context, write))
    version = compute_next_version(turn.context.now, stored.updated_at if stored else None)
    write = CycleDayWrite(updated_at=version, date=day, **DEFAULT_FIELDS | fields)
    return build_created_card(await save_cycle_day(turn.context, write))


DEFINITION = OperationDefinition(PeriodOperation, PROMPT, apply_operation, Collection.CYCLE_DAYS)
