"""One chat request: screen, reserve an AI use, call the model once, commit."""

from uuid import UUID

from app.ai.crisis import detect_crisis_locale
from app.integrations.language_model import PromptMessage
from app.locales.crisis import build_crisis_reply
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.record_set import RecordSet
from app.services.chat.ai_turn import complete_ai_use, open_locked_context
from app.services.chat.ai_usage import read_ai_usage, reserve_ai_use
from app.services.chat.answer import ChatAnswer
from app.services.chat.exchange import find_exchange, save_answered_exchange, save_crisis_exchange
from app.services.chat.prompt import build_prompt
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import load_user_state
from app.services.context import UserContext
from app.services.runtime import Runtime


async def answer_message(runtime: Runtime, user_id: UUID, request: ChatRequest) -> ChatResult:
    async with open_locked_context(runtime, user_id) as context:
        if free_result := await _answer_without_model(context, request):
            return free_result
        reservation = await reserve_ai_use(context, request.client_id)
        user_state = await load_user_state(context, request)
    prompt = build_prompt(context, user_state, PromptMessage("user", request.text, request.photo))

    async def save_answer(context: UserContext, answer: ChatAnswer) -> RecordSet:
        return await save_answered_exchange(ChatTurnContext(context, request, user_state), answer)

    return await complete_ai_use(runtime, reservation, prompt, ChatAnswer, save_answer)


async def _answer_without_model(context: UserContext, request: ChatRequest) -> ChatResult | None:
    """Answer a repeated `client_id` or a crisis signal. Neither counts as a use."""
    records = await find_exchange(context, request.client_id)
    if records is None and (locale := detect_crisis_locale(request.text)):
        reply = build_crisis_reply(locale, context.user.region)
        records = await save_crisis_exchange(context, request, reply)
    if records is None:
        return None
    return ChatResult(records=records, ai_usage=await read_ai_usage(context))
