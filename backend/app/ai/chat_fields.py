"""The base class and the shared field types of the model's answer to a chat message.

Amounts have no bounds here: the record's own schema checks them, and names the field.
"""

from typing import Annotated, Any

from pydantic import AfterValidator, ConfigDict, model_validator

from app.ai.structured_output import AnswerModel
from app.domain.limits import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from app.schemas.base import UNSTORABLE_CHARACTER


def clean_text(text: str, max_length: int) -> str:
    return UNSTORABLE_CHARACTER.sub("", text)[:max_length].strip()


Text = Annotated[str, AfterValidator(lambda text: clean_text(text, MAX_NAME_LENGTH))]
LongText = Annotated[str, AfterValidator(lambda text: clean_text(text, MAX_NOTE_LENGTH))]
Day = int | Text
"""See `resolve_stated_day`."""


def _describe_keys(schema: dict[str, Any], model: type["AnswerPart"]) -> None:
    """Remove nulls and defaults, and list the required keys first, as llama.cpp generates them."""
    required = [name for name, field in model.model_fields.items() if field.default is not None]
    properties = {name: _remove_null(value) for name, value in schema["properties"].items()}
    schema["properties"] = {name: properties[name] for name in (*required, *properties)}
    schema["required"] = required
    schema["additionalProperties"] = False


def _remove_null(schema: dict[str, Any]) -> dict[str, Any]:
    schema.pop("default", None)
    options = [option for option in schema.get("anyOf", [schema]) if option != {"type": "null"}]
    return options[0] if len(options) == 1 else {"anyOf": options}


class AnswerPart(AnswerModel):
    """In the JSON schema, only a key whose default is None is optional.

    A server that enforces the schema also enforces its key order, so the prompt must show the same
    order. Keys of the last base class come first.

    Validation is more lenient, for servers that do not enforce the schema: it ignores unknown
    keys and nulls, and applies defaults.
    """

    model_config = ConfigDict(extra="ignore", json_schema_extra=_describe_keys)

    @model_validator(mode="before")
    @classmethod
    def remove_nulls(cls, fields: object) -> object:
        if not isinstance(fields, dict):
            return fields
        return {key: value for key, value in fields.items() if value is not None}


class Timing(AnswerPart):
    day: Day | None = None
    time: Text | None = None

    @property
    def is_timed(self) -> bool:
        return self.day is not None or bool(self.time)


class EntryTiming(Timing):
    confidence: float | None = None
