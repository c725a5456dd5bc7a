"""Asks the language model for one object and validates it."""

from collections.abc import Sequence
from dataclasses import replace
from typing import TypeVar

from pydantic import BaseModel, ConfigDict, ValidationError

from app.ai.json_schema import build_json_schema
from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import (
    CompletionRequest,
    LanguageModel,
    PromptMessage,
    TextListener,
    ignore_text,
)
from app.metrics import MODEL_FAILURES

MAX_ANSWER_ATTEMPTS = 2
RETRY_NOTE = "\n\nYour last answer was invalid. Write one short JSON object in exactly this format."
RETRY_TEMPERATURE = 0.4


class AnswerModel(BaseModel):
    model_config = ConfigDict(extra="forbid", allow_inf_nan=False, str_strip_whitespace=True)


AnswerT = TypeVar("AnswerT", bound=AnswerModel)


async def request_answer(
    language_model: LanguageModel,
    messages: Sequence[PromptMessage],
    answer_type: type[AnswerT],
    on_text: TextListener = ignore_text,
) -> AnswerT:
    """Call the model, and once more if its answer is invalid."""

    async def complete_answer(request: CompletionRequest) -> AnswerT:
        try:
            return _parse_answer(await language_model.complete_json(request, on_text), answer_type)
        except AppError as error:
            MODEL_FAILURES.labels(answer_type.__name__, error.code).inc()
            raise

    request = CompletionRequest(messages, answer_type.__name__, build_json_schema(answer_type))
    try:
        return await complete_answer(request)
    except AppError as error:
        if error.code != ErrorCode.MODEL_ANSWER_INVALID:
            raise
    return await complete_answer(_build_retry_request(request))


def _parse_answer(answer_json: str, answer_type: type[AnswerT]) -> AnswerT:
    try:
        return answer_type.model_validate_json(answer_json)
    except ValidationError:
        # The cause quotes the answer, which must not reach a log.
        message = f"The answer does not match the {answer_type.__name__} schema."
        raise AppError(ErrorCode.MODEL_ANSWER_INVALID, message) from None


def _build_retry_request(request: CompletionRequest) -> CompletionRequest:
    """The same request would get the same answer.

    The note joins the system message, because some chat templates require alternating roles.
    """
    system_message, *other_messages = request.messages
    system_message = replace(system_message, text=system_message.text + RETRY_NOTE)
    messages = [system_message, *other_messages]
    return replace(request, messages=messages, temperature=RETRY_TEMPERATURE)
