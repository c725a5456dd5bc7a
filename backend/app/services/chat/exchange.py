"""An exchange is a user's message, its reply and the records that the reply's cards show."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam

from app.domain.chat.messages import MessageRole, derive_reply_id
from app.domain.sync.records import VERSION_STEP
from app.models.messages import Message
from app.schemas.chat import ChatRequest
from app.schemas.messages import MessageContent
from app.schemas.record_set import RecordSet
from app.services.chat.answer import ChatAnswer
from app.services.chat.apply import apply_operations
from app.services.chat.messages import (
    collect_messages_with_records,
    load_card_records,
    save_message_and_reply,
)
from app.services.chat.photos import save_photo
from app.services.chat.reply import choose_chips, choose_reply_text
from app.services.chat.turn_context import ChatTurnContext
from app.services.context import UserContext
from app.services.prebuilt_queries import execute_for_user, prebuild_user_query
from app.services.sync.record_sets import collect_records

_EXCHANGE_QUERY = (
    prebuild_user_query(Message)
    .where(Message.id.in_([bindparam("message_id"), bindparam("reply_id")]))
    .order_by(Message.created_at)
)


async def find_exchange(context: UserContext, client_id: UUID) -> RecordSet | None:
    result = await execute_for_user(
        context, _EXCHANGE_QUERY, message_id=client_id, reply_id=derive_reply_id(client_id)
    )
    messages = result.scalars().all()
    return await collect_messages_with_records(context, messages) if messages else None


async def save_answered_exchange(turn: ChatTurnContext, answer: ChatAnswer) -> RecordSet:
    applied = await apply_operations(turn, answer.operations)
    records = await load_card_records(turn.context, applied.cards)
    reply_fields = {
        "text": choose_reply_text(turn, answer, applied),
        "cards": applied.cards,
        **choose_chips(turn, answer, applied, records)._asdict(),
    }
    messages = await _save_messages(turn.context, turn.request, reply_fields)
    records.messages = collect_records(messages).messages
    return records


async def _save_messages(
    context: UserContext, request: ChatRequest, reply_fields: dict[str, Any]
) -> list[Message]:
    if request.photo:
        save_photo(context, request.client_id, request.photo)
    user_message = MessageContent(
        role=MessageRole.USER, text=request.text, photo_id=request.photo_id, created_at=context.now
    )
    reply = MessageContent(
        role=MessageRole.ASSISTANT, created_at=context.now + VERSION_STEP, **reply_fields
    )
    return await save_message_and_reply(context, request.client_id, user_message, reply)
