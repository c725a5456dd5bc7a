"""Asks the language model for one object and validates it."""

from collections.abc import Sequence
from functools import cache
from typing import Any, TypeVar

from pydantic import BaseModel, ConfigDict, ValidationError
from tenacity import retry, retry_if_exception, stop_after_attempt

from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import CompletionRequest, LanguageModel, PromptMessage

MAX_ANSWER_ATTEMPTS = 2
OMITTED_SCHEMA_KEYWORDS = {"$defs", "title", "description", "minLength", "maxLength"}
"""They only add prompt bytes or grammar size. Validation still enforces the lengths."""


class AnswerModel(BaseModel):
    """Strict mode requires every field, so an optional value is nullable and has no default."""

    model_config = ConfigDict(extra="forbid", allow_inf_nan=False, str_strip_whitespace=True)


AnswerT = TypeVar("AnswerT", bound=AnswerModel)


def _is_invalid_answer(error: BaseException) -> bool:
    return isinstance(error, AppError) and error.code == ErrorCode.MODEL_ANSWER_INVALID


@retry(
    retry=retry_if_exception(_is_invalid_answer),
    stop=stop_after_attempt(MAX_ANSWER_ATTEMPTS),
    reraise=True,
)
async def request_answer(
    language_model: LanguageModel, messages: Sequence[PromptMessage], answer_type: type[AnswerT]
) -> AnswerT:
    request = CompletionRequest(messages, answer_type.__name__, build_json_schema(answer_type))
    answer_json = await language_model.complete_json(request)
    try:
        return answer_type.model_validate_json(answer_json)
    except ValidationError:
        # The cause quotes the answer, which must not reach a log.
        message = f"The answer does not match the {answer_type.__name__} schema."
        raise AppError(ErrorCode.MODEL_ANSWER_INVALID, message) from None


@cache
def build_json_schema(answer_type: type[AnswerModel]) -> dict[str, Any]:
    """Return a compact schema without `$ref`, which llama.cpp does not resolve when nested."""
    schema = answer_type.model_json_schema()
    return _inline_references(schema, schema.get("$defs", {}))


def _inline_references(schema: dict[str, Any], definitions: dict[str, Any]) -> dict[str, Any]:
    if "$ref" in schema:
        return _inline_references(definitions[schema["$ref"].split("/")[-1]], definitions)
    inlined = {key: value for key, value in schema.items() if key not in OMITTED_SCHEMA_KEYWORDS}
    if "properties" in schema:
        inlined["properties"] = {
            name: _inline_references(value, definitions)
            for name, value in schema["properties"].items()
        }
    if "items" in schema:
        inlined["items"] = _inline_references(schema["items"], definitions)
    if "anyOf" in schema:
        inlined["anyOf"] = [_inline_references(option, definitions) for option in schema["anyOf"]]
    return inlined
