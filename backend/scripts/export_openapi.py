"""Prints the OpenAPI description of the production API."""

import json
from typing import Any

from fastapi.openapi.constants import REF_TEMPLATE
from pydantic.json_schema import models_json_schema

from app.api import build_routed_app
from app.schemas.chat_events import ChatEvent
from app.schemas.imports import ImportEvent


def build_document() -> dict[str, Any]:
    """FastAPI registers the schemas of one media type per route, so the events' are added here."""
    document = build_routed_app().openapi()
    _, event_schema = models_json_schema(
        [(ChatEvent, "serialization"), (ImportEvent, "serialization")], ref_template=REF_TEMPLATE
    )
    for name, definition in event_schema["$defs"].items():
        document["components"]["schemas"].setdefault(name, definition)
    return document


if __name__ == "__main__":
    print(json.dumps(build_document(), indent=2))
