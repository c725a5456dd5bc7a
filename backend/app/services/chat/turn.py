"""One chat request: screen, reserve an AI use, call the model once, commit."""

from uuid import UUID

from app.ai.chat_answer import ChatAnswer
from app.ai.crisis import detect_crisis_locale
from app.locales.crisis import build_crisis_reply
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.record_set import RecordSet
from app.services.ai_turn import complete_ai_use, open_locked_context
from app.services.ai_usage import read_ai_usage, reserve_ai_use
from app.services.chat.exchange import find_exchange, save_exchange
from app.services.chat.prompt import load_chat_prompt
from app.services.context import UserContext
from app.services.runtime import Runtime


async def answer_message(runtime: Runtime, user_id: UUID, request: ChatRequest) -> ChatResult:
    async with open_locked_context(runtime, user_id) as context:
        if free_result := await _answer_without_model(context, request):
            return free_result
        reservation = await reserve_ai_use(context, request.client_id)
        prompt = await load_chat_prompt(context, request)

    async def save_answer(context: UserContext, answer: ChatAnswer) -> RecordSet:
        return await save_exchange(context, request, answer)

    return await complete_ai_use(runtime, reservation, prompt, ChatAnswer, save_answer)


async def _answer_without_model(context: UserContext, request: ChatRequest) -> ChatResult | None:
    """Answer a repeated `client_id` or a crisis signal. Neither counts as a use."""
    records = await find_exchange(context, request.client_id)
    if records is None and (locale := detect_crisis_locale(request.text)):
        reply = build_crisis_reply(locale, context.user.region)
        answer = ChatAnswer(reply=reply, entries=[], suggestions=[], actions=[])
        records = await save_exchange(context, request, answer)
    if records is None:
        return None
    return ChatResult(records=records, ai_usage=await read_ai_usage(context))
