import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import httpx
from httpx_sse import EventSource, aconnect_sse
from pydantic import AliasPath, BaseModel, Field, JsonValue, NonNegativeInt, ValidationError
from pydantic_core import to_json

from app.domain.errors import AppError, ErrorCode
from app.integrations.chat_completions.provider_errors import (
    convert_error_response,
    log_provider_error,
)
from app.integrations.chat_completions.request_body import build_request_body
from app.integrations.chat_completions.settings import LanguageModelSettings
from app.integrations.language_model import CompletionRequest, TextListener, ignore_text
from app.metrics import MODEL_CALL_DURATION, MODEL_QUEUE_DURATION, MODEL_QUEUED_CALLS, MODEL_TOKENS

END_OF_STREAM = "[DONE]"
BUSY_RETRY_AFTER_SECONDS = 5


class _Usage(BaseModel):
    prompt_tokens: NonNegativeInt | None = None
    completion_tokens: NonNegativeInt | None = None


class _Chunk(BaseModel):
    content: str | None = Field(
        default=None, validation_alias=AliasPath("choices", 0, "delta", "content")
    )
    finish_reason: str | None = Field(
        default=None, validation_alias=AliasPath("choices", 0, "finish_reason")
    )
    usage: _Usage | None = None
    error: JsonValue = None


class ChatCompletionsModel:
    def __init__(self, settings: LanguageModelSettings, http_client: httpx.AsyncClient) -> None:
        self._settings = settings
        self._http_client = http_client
        self._slots = asyncio.Semaphore(settings.max_concurrency)

    async def complete_json(
        self, request: CompletionRequest, on_text: TextListener = ignore_text
    ) -> str:
        async with self._acquire_slot():
            on_text("")
            try:
                # httpx's timeout applies to each read; the AI-use lease needs a total deadline.
                async with asyncio.timeout(self._settings.timeout_seconds):
                    return await self._stream_completion(request, on_text)
            except (httpx.RequestError, TimeoutError, ValidationError) as error:
                message = f"The model server returned no completion: {type(error).__name__}."
                raise AppError(ErrorCode.MODEL_UNAVAILABLE, message) from error

    @asynccontextmanager
    async def _acquire_slot(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(self._settings.slot_wait_seconds):
                with MODEL_QUEUED_CALLS.track_inprogress(), MODEL_QUEUE_DURATION.time():
                    await self._slots.acquire()
        except TimeoutError as error:
            message = f"All {self._settings.max_concurrency} model slots are in use."
            raise AppError(
                ErrorCode.MODEL_BUSY, message, retryAfterSeconds=BUSY_RETRY_AFTER_SECONDS
            ) from error
        try:
            with MODEL_CALL_DURATION.time():
                yield
        finally:
            self._slots.release()

    async def _stream_completion(self, request: CompletionRequest, on_text: TextListener) -> str:
        headers = {"Content-Type": "application/json"}
        if api_key := self._settings.api_key:
            headers["Authorization"] = f"Bearer {api_key.get_secret_value()}"
        url = f"{self._settings.base_url.rstrip('/')}/chat/completions"
        content = to_json(build_request_body(self._settings, request))
        async with aconnect_sse(
            self._http_client, "POST", url, content=content, headers=headers, timeout=None
        ) as event_source:
            response = event_source.response
            if not response.is_success:
                await response.aread()
                log_provider_error(response.status_code, response.text)
                raise convert_error_response(response, request)
            return await _read_completion(event_source, on_text)


def create_language_model(settings: LanguageModelSettings) -> ChatCompletionsModel:
    """Use HTTP/1.1: httpcore's HTTP/2 stops at 100 streams and does not reset a cancelled one."""
    limits = httpx.Limits(max_connections=settings.max_concurrency, max_keepalive_connections=20)
    return ChatCompletionsModel(settings, httpx.AsyncClient(http2=False, limits=limits))


async def _read_completion(event_source: EventSource, on_text: TextListener) -> str:
    text, finish_reason, usage = "", None, _Usage()
    # Reading past `END_OF_STREAM` to the end of the body lets httpx reuse the connection.
    async for event in event_source.aiter_sse():
        if event.data in ("", END_OF_STREAM):
            continue
        chunk = _Chunk.model_validate_json(event.data)
        if chunk.error:
            log_provider_error(event_source.response.status_code, event.data)
            raise AppError(ErrorCode.MODEL_UNAVAILABLE, "The model server streamed an error.")
        finish_reason = chunk.finish_reason or finish_reason
        # Some servers repeat the running total in every chunk.
        usage = chunk.usage or usage
        if chunk.content:
            text += chunk.content
            on_text(text)
    MODEL_TOKENS.labels("prompt").inc(usage.prompt_tokens or 0)
    MODEL_TOKENS.labels("completion").inc(usage.completion_tokens or 0)
    if finish_reason is None:
        raise AppError(ErrorCode.MODEL_UNAVAILABLE, "The stream ended without a finish_reason.")
    if finish_reason == "length" or not text:
        message = f"The answer is empty or truncated: finish_reason={finish_reason}."
        raise AppError(ErrorCode.MODEL_ANSWER_INVALID, message)
    return text
