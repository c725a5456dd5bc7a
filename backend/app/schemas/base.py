"""Base classes and field types of the JSON API.

A record type declares its fields in `<Name>Fields`, without bounds. `<Name>Write` overrides the
fields that have bounds, and `<Name>Read` adds the derived ones. A read schema never extends a write
schema, so that a stored row remains readable after a bound is tightened.
"""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

from app.domain import limits

TIMEZONE_NAMES = frozenset(available_timezones())
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def _check_year(value: date) -> date:
    if not limits.MIN_YEAR <= value.year <= limits.MAX_YEAR:
        raise ValueError(f"year must be between {limits.MIN_YEAR} and {limits.MAX_YEAR}")
    return value


def _check_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError("must be an IANA time zone name")
    return name


def _check_characters(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("must not contain NUL or an unpaired surrogate")
    return text


def _format_instant(instant: datetime) -> str:
    """Match JavaScript's `toISOString`, so that the app can compare instants as strings."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


STORABLE_TEXT = AfterValidator(_check_characters)

Instant = Annotated[
    AwareDatetime,
    PlainSerializer(_format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
LocalDate = date
BoundedInstant = Annotated[Instant, AfterValidator(_check_year)]
BoundedDate = Annotated[LocalDate, AfterValidator(_check_year)]
"""The bounded types are for input outside a `RecordWrite`, which checks its own years."""
WallTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Timezone = Annotated[str, Field(max_length=64), AfterValidator(_check_timezone)]
Name = Annotated[str, Field(min_length=1, max_length=limits.MAX_NAME_LENGTH), STORABLE_TEXT]
Note = Annotated[str, Field(max_length=limits.MAX_NOTE_LENGTH), STORABLE_TEXT]
OpaqueToken = Annotated[str, Field(max_length=limits.MAX_BODY_BYTES, pattern=r"^[!-~]+$")]
"""A credential or a signed payload that an external service has issued."""
WeightKg = Annotated[float, Field(ge=limits.MIN_WEIGHT_KG, le=limits.MAX_WEIGHT_KG)]


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class RecordWrite(Schema):
    updated_at: Instant
    """The record's version. The write is applied only if it is newer than the stored one."""

    @model_validator(mode="after")
    def check_years(self) -> Self:
        for value in vars(self).values():
            if isinstance(value, date):
                _check_year(value)
        return self


class RecordRead(Schema):
    id: UUID
    updated_at: Instant
    deleted_at: Instant | None
    revision: int
