"""One chat request: screen, reserve an AI use, call the model once, commit."""

from collections.abc import Callable
from typing import BinaryIO
from uuid import UUID

from app.data.crisis_signals import detect_crisis_locale
from app.integrations.language_model import PromptMessage, ignore_text
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.chat_events import ProgressEvent
from app.schemas.record_set import RecordSet
from app.services.chat.ai_turn import complete_ai_use, release_on_failure
from app.services.chat.ai_usage import read_ai_usage, reserve_ai_use
from app.services.chat.answer import ChatAnswer
from app.services.chat.answer_progress import AnswerProgress
from app.services.chat.crisis_exchange import answer_crisis_message
from app.services.chat.exchange import find_exchange, save_answered_exchange
from app.services.chat.photos import encode_upload
from app.services.chat.prompt import build_prompt
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import load_user_state
from app.services.context import UserContext
from app.services.runtime import Runtime, open_locked_context


async def answer_message(
    runtime: Runtime,
    user_id: UUID,
    request: ChatRequest,
    upload: BinaryIO | None = None,
    on_progress: Callable[[ProgressEvent], None] | None = None,
) -> ChatResult:
    """A crisis signal and a repeated `client_id` are answered without the model, and are free."""
    if crisis_locale := detect_crisis_locale(request.text):
        return await answer_crisis_message(runtime, user_id, request, crisis_locale)
    async with open_locked_context(runtime, user_id) as context:
        if records := await find_exchange(context, request.client_id):
            return ChatResult(records=records, ai_usage=await read_ai_usage(context))
        reservation = await reserve_ai_use(context, request.client_id)
        user_state = await load_user_state(context, request)
    if upload is not None:
        # Decoding is expensive, so it follows the checks of consent and allowance.
        async with release_on_failure(runtime, reservation):
            request = request.model_copy(update={"photo": await encode_upload(upload)})
    prompt = build_prompt(context, user_state, PromptMessage("user", request.text, request.photo))

    async def save_answer(context: UserContext, answer: ChatAnswer) -> RecordSet:
        return await save_answered_exchange(ChatTurnContext(context, request, user_state), answer)

    progress = on_progress and AnswerProgress(on_progress, context.user.tracking)
    on_text = progress.handle_text if progress else ignore_text
    return await complete_ai_use(runtime, reservation, prompt, ChatAnswer, save_answer, on_text)
