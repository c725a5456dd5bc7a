"""An exchange is a user's message, its reply and the records that the reply's cards show."""

from uuid import UUID

from app.ai.chat_answer import ChatAnswer
from app.domain.messages import CardOutcome, MessageRole, derive_reply_id
from app.domain.preferences import Locale
from app.domain.records import VERSION_STEP
from app.locales.chat import NOTHING_SAVED_REPLIES, PARTLY_SAVED_REPLIES
from app.models.messages import Message
from app.schemas.chat import ChatRequest
from app.schemas.messages import MessageCard, MessageContent
from app.schemas.record_set import RecordSet
from app.services.chat.entries import save_answer_entry
from app.services.context import UserContext
from app.services.messages import collect_messages_with_records, save_message
from app.services.photos import save_photo
from app.services.records import select_records


async def find_exchange(context: UserContext, client_id: UUID) -> RecordSet | None:
    query = (
        select_records(context, Message)
        .where(Message.id.in_([client_id, derive_reply_id(client_id)]))
        .order_by(Message.created_at)
    )
    messages = (await context.session.scalars(query)).all()
    return await collect_messages_with_records(context, messages) if messages else None


async def save_exchange(
    context: UserContext, request: ChatRequest, answer: ChatAnswer
) -> RecordSet:
    if request.photo:
        save_photo(context, request.client_id, request.photo)
    cards = [await save_answer_entry(context, request, entry) for entry in answer.entries]
    user_message = MessageContent(
        role=MessageRole.USER, text=request.text, photo_id=request.photo_id, created_at=context.now
    )
    reply = MessageContent(
        role=MessageRole.ASSISTANT,
        text=_choose_reply_text(answer.reply, cards, context.user.locale),
        created_at=context.now + VERSION_STEP,
        cards=cards,
        suggestions=answer.suggestions,
        actions=answer.actions,
    )
    messages = [
        await save_message(context, request.client_id, user_message),
        await save_message(context, derive_reply_id(request.client_id), reply),
    ]
    return await collect_messages_with_records(context, messages)


def _choose_reply_text(model_reply: str, cards: list[MessageCard], locale: Locale) -> str:
    rejected_count = sum(card.outcome == CardOutcome.REJECTED for card in cards)
    if rejected_count == 0:
        return model_reply
    replies = NOTHING_SAVED_REPLIES if rejected_count == len(cards) else PARTLY_SAVED_REPLIES
    return replies[locale]
