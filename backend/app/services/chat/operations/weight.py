"""Logs a body weight."""

from typing import Literal
from uuid import uuid4

from app.ai.chat_amounts import BodyWeight
from app.ai.chat_fields import EntryTiming
from app.domain.entries.entries import is_weight_outlier
from app.domain.sync.records import Collection
from app.schemas.entries import WeightWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.entries.entries import save_weight

PROMPT = """\
weight: [kg | stone, lb, day, time, confidence]. If over 5 kg from weight_kg, ask if it is right."""


class WeightOperation(EntryTiming, BodyWeight, Operation):
    action: Literal["weight"]


async def apply_operation(turn: ChatTurnContext, operation: WeightOperation) -> list[AnyCard]:
    stated_kg = operation.convert_to_kg()
    latest_kg = turn.user_state.find_latest_weight_kg()
    fields = turn.build_entry_fields(operation.confidence)
    fields["is_draft"] |= stated_kg is None or is_weight_outlier(stated_kg, latest_kg)
    fields |= {"at": turn.resolve_time(operation), "kg": stated_kg or latest_kg}
    card = build_created_card(
        await save_weight(turn.context, uuid4(), WeightWrite(**fields)),
        confidence=operation.confidence,
        missing_field=None if stated_kg else "kg",
    )
    return [card]


DEFINITION = OperationDefinition(WeightOperation, PROMPT, apply_operation, Collection.WEIGHTS)
