"""The model's answer to a chat message. Every answer that fits the JSON schema is accepted."""

from functools import reduce
from operator import or_
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, SerializeAsAny, ValidationError

from app.ai.chat_fields import AnswerPart, Text, clean_text
from app.domain.limits import MAX_MESSAGE_LENGTH
from app.domain.preferences import Locale
from app.schemas.cards import ProvisionalCard
from app.services.chat.operations.base import InvalidOperation, Operation
from app.services.chat.operations.registry import OPERATIONS

_ANY_OPERATION = reduce(or_, (definition.schema for definition in OPERATIONS.values()))


def parse_operation(raw: object) -> Operation:
    """Validate one element of `operations`. An unusable one becomes an `InvalidOperation`."""
    if isinstance(raw, Operation):
        return raw
    action = str(raw.get("action")) if isinstance(raw, dict) else ""
    if action not in OPERATIONS:
        return InvalidOperation(action="", field="action")
    schema: type[Operation] = OPERATIONS[action].schema
    try:
        return schema.model_validate(raw)
    except ValidationError as error:
        return InvalidOperation(action=action, field=str(error.errors()[0]["loc"][0]))


def describe_operation(raw: object) -> ProvisionalCard | None:
    """Return what to show for an operation before it is applied, or None if it logs nothing."""
    operation = parse_operation(raw)
    if isinstance(operation, InvalidOperation):
        return None
    collection = OPERATIONS[operation.action].collection
    if collection is None:
        return None
    return ProvisionalCard(collection=collection, title=operation.get_title())


def _parse_language(value: object) -> Locale | None:
    return next((locale for locale in Locale if locale == value), None)


class ChatAnswer(AnswerPart):
    operations: list[
        Annotated[
            SerializeAsAny[Operation],
            BeforeValidator(parse_operation, json_schema_input_type=_ANY_OPERATION),
        ]
    ] = Field(default=[])
    reply: Annotated[str, AfterValidator(lambda text: clean_text(text, MAX_MESSAGE_LENGTH))]
    suggestions: list[Text] = Field(default=[])
    """The text of a chip, or the name of a `ChipAction`."""
    language: Annotated[Locale | None, BeforeValidator(_parse_language)] = None
    """The language of the message, if it is not the account's."""
