import base64
from typing import Any

from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.language_model import CompletionRequest, PromptMessage


def build_request_body(
    settings: LanguageModelSettings, request: CompletionRequest
) -> dict[str, Any]:
    body: dict[str, Any] = {
        "model": settings.model,
        "messages": [_encode_message(message) for message in request.messages],
        # Not `strict`, which forbids optional keys. Self-hosted servers enforce the schema anyway.
        "response_format": {
            "type": "json_schema",
            "json_schema": {"name": request.schema_name, "schema": request.json_schema},
        },
        "temperature": request.temperature,
        "reasoning_effort": "none",
        "max_tokens": settings.max_tokens,
        "stream": True,
        "stream_options": {"include_usage": True},
        **settings.request_options,
    }
    return {key: value for key, value in body.items() if value is not None}


def _encode_message(message: PromptMessage) -> dict[str, Any]:
    if message.jpeg_image is None:
        return {"role": message.role, "content": message.text}
    # Ollama makes each part a message of its own, so the text must be last and never empty.
    image_url = f"data:image/jpeg;base64,{base64.b64encode(message.jpeg_image).decode()}"
    image_part = {"type": "image_url", "image_url": {"url": image_url}}
    text_parts = [{"type": "text", "text": message.text}] if message.text else []
    return {"role": message.role, "content": [image_part, *text_parts]}
