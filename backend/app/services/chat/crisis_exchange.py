"""The fixed reply to a crisis signal. It needs no consent, no AI use and no model."""

from datetime import timedelta
from uuid import UUID

from app.domain.chat.messages import ChipAction, MessageRole, derive_reply_id
from app.domain.errors import AppError
from app.domain.preferences import Locale
from app.domain.sync.records import VERSION_STEP
from app.locales.crisis import build_crisis_reply
from app.schemas.chat import ChatRequest, ChatResult
from app.schemas.messages import MessageContent, MessageRead
from app.schemas.record_set import RecordSet
from app.services.chat.ai_usage import read_ai_usage
from app.services.chat.exchange import find_exchange
from app.services.chat.messages import save_message_and_reply
from app.services.context import UserContext
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.runtime import Runtime, open_locked_context
from app.services.sync.record_sets import collect_records

STORAGE_LIMIT = RateLimit("crisis_exchange_storage", max_requests=30, window=timedelta(days=1))


async def answer_crisis_message(
    runtime: Runtime, user_id: UUID, request: ChatRequest, locale: Locale
) -> ChatResult:
    """The photo is never stored. Past `STORAGE_LIMIT` the exchange is returned but not stored."""
    may_store = await _count_storage_request(runtime, user_id)
    async with open_locked_context(runtime, user_id) as context:
        records = await find_exchange(context, request.client_id)
        if records is None:
            records = await _create_exchange(context, request, locale, may_store=may_store)
        return ChatResult(records=records, ai_usage=await read_ai_usage(context))


async def _count_storage_request(runtime: Runtime, user_id: UUID) -> bool:
    """Return whether the request is within `STORAGE_LIMIT`."""
    try:
        await enforce_rate_limit(runtime, STORAGE_LIMIT, str(user_id))
    except AppError:
        return False
    return True


async def _create_exchange(
    context: UserContext, request: ChatRequest, locale: Locale, *, may_store: bool
) -> RecordSet:
    message_id = request.client_id
    message = MessageContent(role=MessageRole.USER, text=request.text, created_at=context.now)
    reply = MessageContent(
        role=MessageRole.ASSISTANT,
        text=build_crisis_reply(locale, context.user.region),
        created_at=context.now + VERSION_STEP,
        actions=[ChipAction.CONTACT_HELPLINE],
    )
    if may_store:
        return collect_records(await save_message_and_reply(context, message_id, message, reply))
    return RecordSet(
        messages=[
            _build_unstored_message(message_id, message),
            _build_unstored_message(derive_reply_id(message_id), reply),
        ]
    )


def _build_unstored_message(message_id: UUID, content: MessageContent) -> MessageRead:
    return MessageRead(
        id=message_id, updated_at=content.created_at, deleted_at=None, revision=0, **dict(content)
    )
