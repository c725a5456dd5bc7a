"""The language model interface."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol

MAX_MODEL_TIMEOUT_SECONDS = 60
MAX_SLOT_WAIT_SECONDS = 10

TextListener = Callable[[str], None]
"""Receives "" when a call starts, and then the whole text so far after each chunk."""


def ignore_text(text: str) -> None:
    pass


@dataclass(frozen=True)
class PromptMessage:
    role: Literal["system", "user", "assistant"]
    text: str
    jpeg_image: bytes | None = None


@dataclass(frozen=True)
class CompletionRequest:
    messages: Sequence[PromptMessage]
    schema_name: str
    json_schema: dict[str, Any]
    temperature: float = 0


class LanguageModel(Protocol):
    async def complete_json(
        self, request: CompletionRequest, on_text: TextListener = ignore_text
    ) -> str:
        """Return the model's JSON text, which the caller validates.

        Raises `AppError` with one of these codes:

        - `MODEL_BUSY`: the call could not start within `MAX_SLOT_WAIT_SECONDS`.
        - `MODEL_UNAVAILABLE`: the model did not answer.
        - `MODEL_REQUEST_REJECTED`, `MODEL_PHOTO_REJECTED`: repeating `request` cannot succeed.
        - `MODEL_ANSWER_INVALID`: the answer is empty or truncated.
        """
