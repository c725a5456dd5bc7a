"""Asks the user to confirm the deletion of a record. It writes nothing."""

from typing import Literal

from app.schemas.messages import AnyCard
from app.services.chat.cards import build_deletion_card
from app.services.chat.operations.base import OperationDefinition
from app.services.chat.operations.references import ReferenceOperation, find_referenced_record
from app.services.chat.turn_context import ChatTurnContext

PROMPT = "delete: entry. The app asks the user to confirm."


class DeleteOperation(ReferenceOperation):
    action: Literal["delete"]


async def apply_operation(turn: ChatTurnContext, operation: DeleteOperation) -> list[AnyCard]:
    return [build_deletion_card(*await find_referenced_record(turn, operation))]


DEFINITION = OperationDefinition(DeleteOperation, PROMPT, apply_operation)
