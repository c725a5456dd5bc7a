"""Stores a fact about the user."""

from typing import Literal

from app.ai.chat_fields import Text
from app.schemas.messages import AnyCard
from app.services.chat.memories import save_fact
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
remember: fact, [replaces]. A lasting thing about the user (diet, allergy, injury, taste) in under
12 words, not yet in memories. replaces: the index of the memory that it contradicts."""


class RememberOperation(Operation):
    action: Literal["remember"]
    fact: Text
    replaces: int | None = None


async def apply_operation(turn: ChatTurnContext, operation: RememberOperation) -> list[AnyCard]:
    memories, index = turn.user_state.memories, operation.replaces
    replaced_id = memories[index].id if index is not None and 0 <= index < len(memories) else None
    await save_fact(turn.context, operation.fact, turn.request.client_id, replaced_id)
    return []


DEFINITION = OperationDefinition(RememberOperation, PROMPT, apply_operation)
