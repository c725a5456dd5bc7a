"""Logs the body measurements of one day."""

from typing import Literal

from app.ai.chat_amounts import BodyMeasurements
from app.ai.chat_fields import Day
from app.domain.sync.records import Collection
from app.schemas.messages import AnyCard
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.daily import save_daily_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = "measure: [waist_cm | waist_in, hips_cm | hips_in, body_fat, day]. body_fat is a percent."


class MeasureOperation(BodyMeasurements, Operation):
    action: Literal["measure"]
    day: Day | None = None


async def apply_operation(turn: ChatTurnContext, operation: MeasureOperation) -> list[AnyCard]:
    day, fields = turn.resolve_day(operation.day), operation.convert_to_fields()
    return [await save_daily_fields(turn, Collection.MEASUREMENTS, day, lambda _: fields)]


DEFINITION = OperationDefinition(MeasureOperation, PROMPT, apply_operation, Collection.MEASUREMENTS)
