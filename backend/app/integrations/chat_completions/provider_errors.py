"""Logs a model server's error, and decides whether repeating the request can succeed."""

from http import HTTPStatus

import httpx
import structlog
from pydantic import AliasChoices, AliasPath, BaseModel, Field, TypeAdapter, ValidationError

from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import CompletionRequest
from app.integrations.service_requests import read_retry_after

FINAL_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY,
}
FINAL_PHOTO_STATUSES = {*FINAL_STATUSES, HTTPStatus.INTERNAL_SERVER_ERROR}
"""llama.cpp answers 500 to a photo if its model has no vision."""

logger = structlog.get_logger()


class _ErrorFields(BaseModel):
    """The error's `message` is not read, because it can quote the prompt."""

    error_type: str | None = Field(
        default=None,
        validation_alias=AliasChoices(AliasPath("error", "type"), AliasPath("error", "status")),
    )
    error_code: str | int | None = Field(default=None, validation_alias=AliasPath("error", "code"))
    error_parameter: str | None = Field(default=None, validation_alias=AliasPath("error", "param"))


_ERROR_BODY: TypeAdapter[_ErrorFields | tuple[_ErrorFields]] = TypeAdapter(
    _ErrorFields | tuple[_ErrorFields]
)
"""Gemini wraps the body in an array."""


def log_provider_error(status_code: int, body: str) -> None:
    try:
        parsed_body = _ERROR_BODY.validate_json(body)
    except ValidationError:
        parsed_body = _ErrorFields()
    fields = parsed_body[0] if isinstance(parsed_body, tuple) else parsed_body
    logger.warning("model_request_failed", status=status_code, **fields.model_dump())


def convert_error_response(response: httpx.Response, request: CompletionRequest) -> AppError:
    message = f"The model server answered HTTP {response.status_code}."
    has_photo = any(prompt_message.jpeg_image for prompt_message in request.messages)
    if has_photo and response.status_code in FINAL_PHOTO_STATUSES:
        return AppError(ErrorCode.MODEL_PHOTO_REJECTED, message)
    if response.status_code in FINAL_STATUSES:
        return AppError(ErrorCode.MODEL_REQUEST_REJECTED, message)
    return AppError(ErrorCode.MODEL_UNAVAILABLE, message, **read_retry_after(response))
