"""Applies the operation of a choice card to the record that the user picked. It costs no AI use."""

from uuid import UUID

from app.domain.errors import AppError, ErrorCode
from app.models.messages import Message
from app.schemas.cards import CardChoice, MessageCard
from app.schemas.chat import ChatRequest
from app.schemas.messages import MessageContent
from app.schemas.record_set import RecordSet
from app.services.chat.answer import parse_operation
from app.services.chat.apply import AppliedOperations, apply_operations
from app.services.chat.messages import collect_messages_with_records
from app.services.chat.reply import replace_choice_request
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import load_user_state
from app.services.context import UserContext, lock_user
from app.services.sync.records import get_record, update_record


async def apply_choice(
    context: UserContext, message_id: UUID, card_index: int, record_id: UUID
) -> RecordSet:
    """Replace the card with the operation's result. A repeated call changes nothing."""
    await lock_user(context.session, context.user.id)
    message = await get_record(context, Message, message_id)
    # A failed operation expires the loaded rows, so the content is copied first.
    content = MessageContent.model_validate(message)
    cards = content.cards
    if not 0 <= card_index < len(cards):
        raise AppError(ErrorCode.NOT_FOUND, f"Message {message_id} has no card {card_index}.")
    card = cards[card_index]
    if isinstance(card, MessageCard) and card.choice:
        applied = await _apply_to_record(context, message_id, card.choice, record_id)
        cards[card_index : card_index + 1] = applied.cards
        has_open_choice = any(isinstance(item, MessageCard) and item.choice for item in cards)
        text = content.text if has_open_choice else replace_choice_request(content.text, applied)
        changes = {"text": text, "cards": [item.model_dump(mode="json") for item in cards]}
        message = await update_record(context, Message, message_id, changes)
    return await collect_messages_with_records(context, [message])


async def _apply_to_record(
    context: UserContext, message_id: UUID, choice: CardChoice, record_id: UUID
) -> AppliedOperations:
    if record_id not in choice.record_ids:
        message = f"recordId {record_id} is not one of the card's choices."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="recordId")
    request = ChatRequest(client_id=message_id, sent_at=choice.sent_at, timezone=choice.timezone)
    turn = ChatTurnContext(context, request, await load_user_state(context, request), record_id)
    return await apply_operations(turn, [parse_operation(choice.operation)])
