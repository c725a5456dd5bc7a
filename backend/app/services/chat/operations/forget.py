"""Deletes a fact about the user."""

from typing import Literal

from app.domain.errors import AppError, ErrorCode
from app.models.memories import Memory
from app.schemas.action_cards import MemoryCard
from app.schemas.memories import RemovedMemory
from app.schemas.messages import AnyCard
from app.services.chat.memories import delete_memory
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.sync.records import get_record

PROMPT = "forget: memory, an index in memories. Only when asked, or when the fact is over."


class ForgetOperation(Operation):
    action: Literal["forget"]
    memory: int


async def apply_operation(turn: ChatTurnContext, operation: ForgetOperation) -> list[AnyCard]:
    listed = turn.user_state.find_memory(operation.memory)
    memory = await get_record(turn.context, Memory, listed.id) if listed else None
    if memory is None or memory.deleted_at:
        raise AppError(ErrorCode.NOT_FOUND, f"No memory has index {operation.memory}.")
    removed = RemovedMemory.model_validate(memory)
    await delete_memory(turn.context, memory.id)
    return [MemoryCard(outcome="forgotten", memory_id=memory.id, removed=removed)]


DEFINITION = OperationDefinition(ForgetOperation, PROMPT, apply_operation)
