from typing import get_args

import pytest

from app.schemas.base import RecordWrite
from app.schemas.record_set import RecordSet
from tests.openapi import DOCUMENT

BOUND_KEYWORDS = {
    "exclusiveMaximum",
    "exclusiveMinimum",
    "maxItems",
    "maxLength",
    "maximum",
    "minItems",
    "minLength",
    "minimum",
    "pattern",
}
SCHEMAS = DOCUMENT["components"]["schemas"]
RECORD_SCHEMAS = [get_args(field.annotation)[0] for field in RecordSet.model_fields.values()]
RECORD_NAMES = [schema.__name__.removesuffix("Read") for schema in RECORD_SCHEMAS]
WRITABLE_RECORD_NAMES = [name for name in RECORD_NAMES if f"{name}Write" in SCHEMAS]


def list_bounds(schema, path):
    """Return the path of every bound keyword in `schema` and in the schemas that it references."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return list_bounds(SCHEMAS[name], name)
    bounds = [f"{path}.{keyword}" for keyword in BOUND_KEYWORDS & schema.keys()]
    for name, field in schema.get("properties", {}).items():
        bounds += list_bounds(field, f"{path}.{name}")
    children = [*schema.get("anyOf", []), schema.get("items"), schema.get("additionalProperties")]
    for child in children:
        if isinstance(child, dict):
            bounds += list_bounds(child, path)
    return bounds


def test_no_response_schema_has_bounds():
    bounds = [
        bound
        for path, operations in DOCUMENT["paths"].items()
        for operation in operations.values()
        for response in operation["responses"].values()
        for content in response.get("content", {}).values()
        for bound in list_bounds(content.get("schema", {}), path)
    ]

    assert bounds == []


@pytest.mark.parametrize("schema", RECORD_SCHEMAS)
def test_read_schema_inherits_no_write_validators(schema):
    assert not issubclass(schema, RecordWrite)


@pytest.mark.parametrize("name", WRITABLE_RECORD_NAMES)
def test_read_schema_has_every_field_of_its_write_schema(name):
    write_fields = SCHEMAS[f"{name}Write"]["properties"].keys()

    assert write_fields <= SCHEMAS[f"{name}Read"]["properties"].keys()
