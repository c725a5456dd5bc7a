"""The steps that follow a reserved AI use: call the model once, then commit or release.

No database connection is held while the model runs.
"""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager

from app.ai.structured_output import AnswerT, request_answer
from app.domain.errors import AppError, ErrorCode
from app.integrations.language_model import PromptMessage, TextListener, ignore_text
from app.models.ai_usage import AiReservation
from app.schemas.chat import ChatResult
from app.schemas.record_set import RecordSet
from app.services.chat.ai_usage import cancel_ai_use, count_ai_use, release_ai_use
from app.services.context import UserContext
from app.services.runtime import Runtime, open_locked_context


@asynccontextmanager
async def release_on_failure(runtime: Runtime, reservation: AiReservation) -> AsyncIterator[None]:
    """If the block raises, end `reservation` so that the use is not counted."""
    try:
        yield
    except Exception as error:
        async with runtime.session_factory.begin() as session:
            if isinstance(error, AppError) and error.code == ErrorCode.MODEL_BUSY:
                await cancel_ai_use(session, reservation)
            else:
                await release_ai_use(session, reservation, runtime.integrations.clock.get_time())
        raise


async def complete_ai_use(
    runtime: Runtime,
    reservation: AiReservation,
    prompt: Sequence[PromptMessage],
    answer_type: type[AnswerT],
    save_answer: Callable[[UserContext, AnswerT], Awaitable[RecordSet]],
    on_text: TextListener = ignore_text,
) -> ChatResult:
    """Call the model, then count the use and run `save_answer` in one transaction."""
    async with release_on_failure(runtime, reservation):
        language_model = runtime.integrations.language_model
        answer = await request_answer(language_model, prompt, answer_type, on_text)
        async with open_locked_context(runtime, reservation.user_id) as context:
            ai_usage = await count_ai_use(context, reservation)
            return ChatResult(records=await save_answer(context, answer), ai_usage=ai_usage)
