"""Applies the operations of an answer. Each succeeds or fails alone."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import groupby

from pydantic import ValidationError

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_ENTRIES_PER_MESSAGE
from app.schemas.messages import AnyCard
from app.services.chat.cards import CardError, build_rejected_card
from app.services.chat.operations.base import InvalidOperation, Operation
from app.services.chat.operations.registry import OPERATIONS
from app.services.chat.turn_context import ChatTurnContext

MIN_LOOP_LENGTH = 3


@dataclass
class AppliedOperations:
    cards: list[AnyCard] = field(default_factory=list)
    error_codes: list[ErrorCode] = field(default_factory=list)
    """The failures that have no card, because they belong to no collection."""


async def apply_operations(
    turn: ChatTurnContext, operations: Sequence[Operation]
) -> AppliedOperations:
    applied = AppliedOperations()
    operations = _collapse_loops(operations)
    if len(operations) > MAX_ENTRIES_PER_MESSAGE:
        applied.error_codes.append(ErrorCode.VALIDATION_FAILED)
    for operation in sorted(operations[:MAX_ENTRIES_PER_MESSAGE], key=_is_run_last):
        try:
            applied.cards += await _apply_in_savepoint(turn, operation)
        except CardError as error:
            applied.cards.append(error.card)
        except (AppError, ValidationError) as error:
            _add_rejection(applied, operation, error)
    return applied


def _collapse_loops(operations: Sequence[Operation]) -> list[Operation]:
    """A run of MIN_LOOP_LENGTH or more identical operations is a model loop, and counts once."""
    runs = (list(run) for _, run in groupby(operations))
    return [item for run in runs for item in (run if len(run) < MIN_LOOP_LENGTH else run[:1])]


def _is_run_last(operation: Operation) -> bool:
    return operation.action in OPERATIONS and OPERATIONS[operation.action].runs_last


async def _apply_in_savepoint(turn: ChatTurnContext, operation: Operation) -> list[AnyCard]:
    if isinstance(operation, InvalidOperation):
        message = f"The operation's {operation.field} is not valid."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field=operation.field)
    session, user = turn.context.session, turn.context.user
    try:
        async with session.begin_nested():
            return await OPERATIONS[operation.action].apply_operation(turn, operation)
    except (CardError, AppError, ValidationError):
        # Loaded rows, the user's included, can hold values that were rolled back.
        session.expire_all()
        await session.refresh(user)
        raise


def _add_rejection(
    applied: AppliedOperations, operation: Operation, error: AppError | ValidationError
) -> None:
    definition = OPERATIONS.get(operation.action)
    if definition and definition.collection:
        applied.cards.append(build_rejected_card(definition.collection, error))
    else:
        applied.error_codes.append(
            error.code if isinstance(error, AppError) else ErrorCode.VALIDATION_FAILED
        )
