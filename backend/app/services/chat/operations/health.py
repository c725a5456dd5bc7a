"""Logs the sleep or the steps that the user states for one day."""

from datetime import date
from typing import Any, Literal

from app.ai.chat_amounts import Duration
from app.ai.chat_fields import Day
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import Collection
from app.domain.units import round_half_up
from app.schemas.messages import AnyCard
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.daily import save_daily_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
health: [hours, minutes, steps, day]. Time slept (last night is today), or a day's step count."""


class HealthOperation(Duration, Operation):
    action: Literal["health"]
    steps: int | None = None
    day: Day | None = None


async def apply_operation(turn: ChatTurnContext, operation: HealthOperation) -> list[AnyCard]:
    day = turn.resolve_calendar_day(operation.day)
    fields = build_health_fields(turn, day, operation, operation.steps)
    return [await save_health_fields(turn, day, fields)]


def build_health_fields(
    turn: ChatTurnContext, day: date, sleep: Duration, steps: int | None
) -> dict[str, Any]:
    fields: dict[str, Any] = {}
    if minutes := sleep.convert_to_minutes():
        fields["sleep_min"] = round_half_up(minutes)
    if steps:
        fields |= {"steps": steps, "is_step_minimum": day == turn.calendar_date}
    return fields


async def save_health_fields(turn: ChatTurnContext, day: date, fields: dict[str, Any]) -> AnyCard:
    turn.require_unlocked_day(day)
    if day > turn.calendar_date:
        raise AppError(ErrorCode.DATE_IN_FUTURE, "day is after the date of the message.")
    return await save_daily_fields(turn, Collection.HEALTH_DAYS, day, lambda _: fields)


DEFINITION = OperationDefinition(HealthOperation, PROMPT, apply_operation, Collection.HEALTH_DAYS)
