from typing import Literal

from pydantic import BaseModel, Field

from app.ai.json_schema import build_json_schema


class Item(BaseModel):
    kind: Literal["item"]


class Answer(BaseModel):
    items: list[Item] = Field(max_length=3)
    title: str | None = None
    grams: float | None


PROPERTIES = build_json_schema(Answer)["properties"]


def test_list_of_objects_has_no_reference_const_or_max_items():
    kind = {"type": "string", "enum": ["item"]}
    item = {"type": "object", "properties": {"kind": kind}, "required": ["kind"]}

    assert PROPERTIES["items"] == {"type": "array", "items": item}


def test_optional_key_is_not_nullable():
    assert PROPERTIES["title"] == {"type": "string"}


def test_required_key_stays_nullable():
    assert PROPERTIES["grams"] == {"anyOf": [{"type": "number"}, {"type": "null"}]}
