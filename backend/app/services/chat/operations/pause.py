"""Pauses or resumes a promise."""

from typing import Literal

from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import Collection
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_updated_card
from app.services.chat.operations.base import OperationDefinition
from app.services.chat.operations.references import ReferenceOperation, find_referenced_record
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.promises import update_promise

PROMPT = """\
pause: entry, [resume]. Pauses a promise; resume: true restarts it.
  {"action":"pause","entry":{"kind":"promise","name":"Stretch"}}"""


class PauseOperation(ReferenceOperation):
    action: Literal["pause"]
    resume: bool | None = None


async def apply_operation(turn: ChatTurnContext, operation: PauseOperation) -> list[AnyCard]:
    collection, previous = await find_referenced_record(turn, operation)
    if collection != Collection.PROMISES:
        raise AppError(ErrorCode.NOT_FOUND, f"entry is one of {collection}, not a promise.")
    promise = await update_promise(turn.context, previous.id, active=bool(operation.resume))
    return [build_updated_card(previous, promise)]


DEFINITION = OperationDefinition(PauseOperation, PROMPT, apply_operation)
