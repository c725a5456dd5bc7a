"""An answer's JSON schema, in the subset that all supported model servers accept."""

from functools import cache
from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

COPIED_KEYWORDS = {
    "additionalProperties",
    "enum",
    "maximum",
    "minItems",
    "minimum",
    "pattern",
    "required",
    "type",
}
"""Other keywords only add grammar size, or are rejected, as Gemini rejects `maxItems`."""


@cache
def build_json_schema(answer_type: type[BaseModel]) -> JsonSchema:
    schema = answer_type.model_json_schema()
    return _simplify_schema(schema, schema.get("$defs", {}))


def _simplify_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    # llama.cpp does not resolve a nested `$ref`.
    if "$ref" in schema:
        return _simplify_schema(definitions[schema["$ref"].split("/")[-1]], definitions)
    if options := schema.get("anyOf") or schema.get("oneOf"):
        # The model omits an optional key instead of writing null.
        if "default" in schema:
            options = [option for option in options if option.get("type") != "null"]
        options = [_simplify_schema(option, definitions) for option in options]
        return options[0] if len(options) == 1 else {"anyOf": options}
    simplified = {key: value for key, value in schema.items() if key in COPIED_KEYWORDS}
    if "const" in schema:
        simplified["enum"] = [schema["const"]]
    if "properties" in schema:
        simplified["properties"] = {
            name: _simplify_schema(value, definitions)
            for name, value in schema["properties"].items()
        }
    if "items" in schema:
        simplified["items"] = _simplify_schema(schema["items"], definitions)
    return simplified
