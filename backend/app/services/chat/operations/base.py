"""What every operation of the model's answer consists of."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Generic, TypeVar, get_args

from app.ai.chat_fields import AnswerPart
from app.domain.sync.records import Collection
from app.schemas.messages import AnyCard
from app.services.chat.turn_context import ChatTurnContext


class Operation(AnswerPart):
    action: str
    """A subclass narrows it to a literal. Every other key must sort after "action"."""

    def get_title(self) -> str | None:
        """Return the name that the provisional card shows."""
        return None


class InvalidOperation(Operation):
    """Stands for an operation whose `field` failed validation."""

    field: str


OperationT = TypeVar("OperationT", bound=Operation)


@dataclass(frozen=True)
class OperationDefinition(Generic[OperationT]):
    schema: type[OperationT]
    prompt: str
    """The operation's lines in the prompt. The model never sees `schema`."""
    apply_operation: Callable[[ChatTurnContext, OperationT], Awaitable[list[AnyCard]]]
    """Runs in a savepoint. `AppError`, `ValidationError` and `CardError` roll it back."""
    collection: Collection | None = None
    """The collection of its provisional and rejected cards. None if it has neither."""
    runs_last: bool = False
    """Whether it runs after the answer's other operations, to read their writes."""

    @property
    def action(self) -> str:
        [action] = get_args(self.schema.model_fields["action"].annotation)
        return str(action)
