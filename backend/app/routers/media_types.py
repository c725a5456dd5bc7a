"""Describes the routes whose success is not JSON."""

from typing import Any

from fastapi import Response


def declare_media_type(media_type: str) -> dict[str, Any]:
    """Return route options that declare `media_type` for status 200 only.

    FastAPI would declare the media type of a `response_class` for the JSON errors too.
    """
    content = {media_type: {"schema": {"type": "string"}}}
    return {"response_class": Response, "responses": {200: {"content": content}}}
