"""One chat request: screen, reserve an AI use, call the model once, commit.

No database connection is held while the model runs.
"""

from uuid import UUID

from app.ai.chat_answer import ChatAnswer
from app.ai.crisis import detect_crisis_locale
from app.ai.structured_output import request_answer
from app.domain.errors import AppError, ErrorCode
from app.locales.crisis import build_crisis_reply
from app.models.ai_usage import AiReservation
from app.schemas.chat import ChatRequest, ChatResult
from app.services.ai_usage import count_ai_use, read_ai_usage, release_ai_use, reserve_ai_use
from app.services.chat.exchange import find_exchange, save_exchange
from app.services.chat.prompt import load_chat_prompt
from app.services.context import UserContext, lock_user
from app.services.runtime import Runtime


async def answer_message(runtime: Runtime, user_id: UUID, request: ChatRequest) -> ChatResult:
    clock = runtime.integrations.clock
    async with runtime.session_factory.begin() as session:
        context = UserContext(session, await lock_user(session, user_id), clock.get_time())
        if free_result := await _answer_without_model(context, request):
            return free_result
        if not context.user.has_ai_consent:
            raise AppError(ErrorCode.CONSENT_REQUIRED, "The user has not consented to AI use.")
        reservation = await reserve_ai_use(context, request.client_id)
        prompt = await load_chat_prompt(context, request)

    try:
        answer = await request_answer(runtime.integrations.language_model, prompt, ChatAnswer)
        return await _commit_answer(runtime, reservation, request, answer)
    except Exception:
        async with runtime.session_factory.begin() as session:
            await release_ai_use(session, reservation, clock.get_time())
        raise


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


async def _commit_answer(
    runtime: Runtime, reservation: AiReservation, request: ChatRequest, answer: ChatAnswer
) -> ChatResult:
    async with runtime.session_factory.begin() as session:
        user = await lock_user(session, reservation.user_id)
        context = UserContext(session, user, runtime.integrations.clock.get_time())
        ai_usage = await count_ai_use(context, reservation)
        return ChatResult(records=await save_exchange(context, request, answer), ai_usage=ai_usage)
