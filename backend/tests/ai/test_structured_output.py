import json

from app.ai.structured_output import build_json_schema
from app.services.chat.answer import ChatAnswer


def list_object_schemas(schema):
    children = [*schema.get("properties", {}).values(), *schema.get("anyOf", [])]
    children += [schema["items"]] if "items" in schema else []
    descendants = [found for child in children for found in list_object_schemas(child)]
    return [schema, *descendants] if schema.get("type") == "object" else descendants


def test_every_object_in_the_chat_schema_is_closed():
    for schema in list_object_schemas(build_json_schema(ChatAnswer)):
        assert schema["additionalProperties"] is False


def test_chat_schema_has_no_references():
    assert "$ref" not in json.dumps(build_json_schema(ChatAnswer))
