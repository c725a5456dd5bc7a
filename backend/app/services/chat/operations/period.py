"""Logs the flow of one cycle day."""

from datetime import date
from typing import Any, Literal

from app.ai.chat_fields import Day, LongText
from app.domain.habits.cycle import Flow
from app.domain.sync.records import Collection
from app.schemas.cycle import CycleDayRead
from app.schemas.messages import AnyCard
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.daily import save_daily_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = "period: [day, flow, note]. One per day. flow: spotting, light, medium or heavy."

DEFAULT_FIELDS = {"flow": Flow.MEDIUM}


class PeriodOperation(Operation):
    action: Literal["period"]
    day: Day | None = None
    flow: Flow | None = None
    note: LongText | None = None


async def apply_operation(turn: ChatTurnContext, operation: PeriodOperation) -> list[AnyCard]:
    fields = operation.model_dump(include={"flow", "note"}, exclude_none=True)
    return [await save_day(turn, turn.resolve_calendar_day(operation.day), fields)]


async def save_day(turn: ChatTurnContext, day: date, fields: dict[str, Any]) -> AnyCard:
    """A date has one record, so a date that is already logged is updated with `fields`."""

    def build_fields(stored: CycleDayRead | None) -> dict[str, Any]:
        has_flow = stored is not None and stored.flow != Flow.SPOTTING
        return fields if has_flow else DEFAULT_FIELDS | fields

    return await save_daily_fields(turn, Collection.CYCLE_DAYS, day, build_fields)


DEFINITION = OperationDefinition(PeriodOperation, PROMPT, apply_operation, Collection.CYCLE_DAYS)
