"""Ends a period by filling its unlogged days."""

from typing import Literal

from app.ai.chat_fields import Day
from app.domain.chat.messages import CardOutcome
from app.domain.sync.records import Collection, derive_daily_id
from app.schemas.cards import MessageCard
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.cycle import end_period

PROMPT = """\
period_end: [day, start_day]. The period ended, or has lasted since start_day; code fills its
days."""


class PeriodEndOperation(Operation):
    action: Literal["period_end"]
    day: Day | None = None
    start_day: Day | None = None


async def apply_operation(turn: ChatTurnContext, operation: PeriodEndOperation) -> list[AnyCard]:
    end_date = turn.resolve_calendar_day(operation.day)
    start_date = (
        None if operation.start_day is None else turn.resolve_calendar_day(operation.start_day)
    )
    days = await end_period(turn.context, end_date, start_date)
    if not days:
        collection = Collection.CYCLE_DAYS
        record_id = derive_daily_id(turn.context.user.id, collection, end_date)
        return [
            MessageCard(outcome=CardOutcome.UNCHANGED, collection=collection, record_id=record_id)
        ]
    *earlier_days, last_day = days
    return [build_created_card(last_day, additional_record_ids=[day.id for day in earlier_days])]


DEFINITION = OperationDefinition(PeriodEndOperation, PROMPT, apply_operation, Collection.CYCLE_DAYS)
