"""Stores a fact about the user, or replaces one."""

from typing import Literal
from uuid import uuid4

from app.ai.chat_fields import LongText
from app.domain.chat.memories import MemoryCategory, shorten_fact
from app.domain.errors import AppError, ErrorCode
from app.schemas.action_cards import MemoryCard
from app.schemas.memories import MemoryFields
from app.schemas.messages import AnyCard
from app.services.chat.cards import CardError
from app.services.chat.memories import save_fact
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext

PROMPT = """\
remember: fact, category, [replaces]. One lasting thing about the user, under 12 words; never a
log. category: allergy, condition, injury, medication, diet, other, or unclassified if unsure.
replaces: the index in memories of a fact that this one makes untrue."""


class RememberOperation(Operation):
    action: Literal["remember"]
    fact: LongText
    category: MemoryCategory = MemoryCategory.UNCLASSIFIED
    replaces: int | None = None


async def apply_operation(turn: ChatTurnContext, operation: RememberOperation) -> list[AnyCard]:
    category = operation.category
    replaced = turn.user_state.find_memory(operation.replaces)
    try:
        saved = await save_fact(
            turn.context,
            operation.fact,
            turn.request.client_id,
            replaced.id if replaced else None,
            category,
        )
    except AppError as error:
        if error.code != ErrorCode.MEMORY_FULL:
            raise
        rejected = MemoryFields(fact=shorten_fact(operation.fact), category=category)
        raise CardError(MemoryCard(outcome="full", memory_id=uuid4(), rejected=rejected)) from error
    card = MemoryCard(
        outcome="stored" if saved.is_new else "refreshed",
        memory_id=saved.memory.id,
        removed=saved.replaced,
    )
    return [card]


DEFINITION = OperationDefinition(RememberOperation, PROMPT, apply_operation)
