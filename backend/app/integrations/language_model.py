"""The language model interface and its OpenAI-compatible Chat Completions adapter."""

import asyncio
import base64
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Literal, Protocol

import httpx
from pydantic import BaseModel, Field, SecretStr, ValidationError
from pydantic_core import to_json
from pydantic_settings import SettingsConfigDict

from app.config import EnvironmentSettings
from app.domain.errors import AppError, ErrorCode

MAX_MODEL_TIMEOUT_SECONDS = 60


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


class LanguageModel(Protocol):
    async def complete_json(self, request: CompletionRequest) -> str:
        """Return the model's JSON text, which the caller validates.

        Raises `AppError` with `MODEL_UNAVAILABLE` if the model did not answer, and with
        `MODEL_ANSWER_INVALID` if the answer is empty or truncated.
        """


class LanguageModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="LLM_")

    base_url: str = "http://127.0.0.1:11434/v1"
    model: str = "gemma4:12b"
    api_key: SecretStr | None = None
    timeout_seconds: float = Field(default=MAX_MODEL_TIMEOUT_SECONDS, le=MAX_MODEL_TIMEOUT_SECONDS)
    max_tokens: int = 4096


class _ChoiceMessage(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _ChoiceMessage
    finish_reason: str | None = None


class _Completion(BaseModel):
    choices: list[_Choice] = Field(min_length=1)


class ChatCompletionsModel:
    def __init__(self, settings: LanguageModelSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client

    async def complete_json(self, request: CompletionRequest) -> str:
        choice = (await self._post_completion(request)).choices[0]
        if choice.finish_reason == "length" or not choice.message.content:
            raise AppError(
                ErrorCode.MODEL_ANSWER_INVALID,
                f"The answer is empty or truncated: finish_reason={choice.finish_reason}.",
            )
        return choice.message.content

    async def _post_completion(self, request: CompletionRequest) -> _Completion:
        api_key = self._settings.api_key
        headers = {"Content-Type": "application/json"}
        if api_key:
            headers["Authorization"] = f"Bearer {api_key.get_secret_value()}"
        url = f"{self._settings.base_url.rstrip('/')}/chat/completions"
        try:
            # httpx's timeout applies to each read; the AI-use lease needs a total deadline.
            async with asyncio.timeout(self._settings.timeout_seconds):
                response = await self._http_client.post(
                    url, content=to_json(self._build_body(request)), headers=headers, timeout=None
                )
            return _Completion.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            message = f"The model server answered HTTP {error.response.status_code}."
            raise AppError(ErrorCode.MODEL_UNAVAILABLE, message) from error
        except (httpx.RequestError, TimeoutError, ValidationError) as error:
            message = f"The model server returned no completion: {type(error).__name__}."
            raise AppError(ErrorCode.MODEL_UNAVAILABLE, message) from error

    def _build_body(self, request: CompletionRequest) -> dict[str, Any]:
        return {
            "model": self._settings.model,
            "messages": [_encode_message(message) for message in request.messages],
            "response_format": {
                "type": "json_schema",
                "json_schema": {
                    "name": request.schema_name,
                    "schema": request.json_schema,
                    "strict": True,
                },
            },
            "temperature": 0,
            "reasoning_effort": "none",
            "max_tokens": self._settings.max_tokens,
            "stream": False,
        }


def _encode_message(message: PromptMessage) -> dict[str, Any]:
    if message.jpeg_image is None:
        return {"role": message.role, "content": message.text}
    image_url = f"data:image/jpeg;base64,{base64.b64encode(message.jpeg_image).decode()}"
    return {
        "role": message.role,
        "content": [
            {"type": "text", "text": message.text},
            {"type": "image_url", "image_url": {"url": image_url}},
        ],
    }
