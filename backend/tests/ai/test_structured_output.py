import json

from app.ai.chat_answer import ChatAnswer
from app.ai.structured_output import build_json_schema


def list_object_schemas(schema):
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    children += [schema["items"]] if "items" in schema else []
    descendants = [found for child in children for found in list_object_schemas(child)]
    return [schema, *descendants] if schema.get("type") == "object" else descendants


def test_every_object_in_the_chat_schema_is_strict():
    for schema in list_object_schemas(build_json_schema(ChatAnswer)):
        assert schema["additionalProperties"] is False
        assert schema["required"] == list(schema["properties"])


def test_chat_schema_has_no_references():
    assert "$ref" not in json.dumps(build_json_schema(ChatAnswer))
