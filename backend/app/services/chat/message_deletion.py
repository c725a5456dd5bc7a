"""Erases messages. The records that they created remain."""

from uuid import UUID

from sqlalchemy import delete

from app.domain.chat.messages import MessageRole, derive_reply_id
from app.models.entries import MealEntry
from app.models.messages import Message
from app.models.photos import Photo
from app.services.context import UserContext, lock_user
from app.services.sync.records import (
    find_record,
    get_record,
    select_records,
    update_derived_columns,
    update_record,
)


async def delete_message(context: UserContext, message_id: UUID) -> Message:
    """Erase a message and the other half of its exchange, which can restate its content."""
    await lock_user(context.session, context.user.id)
    message = await get_record(context, Message, message_id)
    if message.deleted_at is None:
        if counterpart := await _find_counterpart(context, message):
            await _erase_message(context, counterpart)
        await _erase_message(context, message)
    return message


async def _find_counterpart(context: UserContext, message: Message) -> Message | None:
    """Return the reply to a user's message, or the user's message that a reply answers."""
    if message.role == MessageRole.USER:
        return await find_record(context, Message, derive_reply_id(message.id))
    query = (
        select_records(context, Message)
        .with_only_columns(Message.id)
        .where(Message.role == MessageRole.USER)
        .order_by(Message.created_at.desc())
    )
    for request_id in await context.session.scalars(query):
        if derive_reply_id(request_id) == message.id:
            return await get_record(context, Message, request_id)
    return None


async def _erase_message(context: UserContext, message: Message) -> None:
    if message.photo_id:
        await _delete_photo(context, message.photo_id)
    tombstone = {
        "deleted_at": context.now,
        "text": "",
        "photo_id": None,
        "cards": [],
        "suggestions": [],
        "actions": [],
    }
    await update_record(context, Message, message.id, tombstone)


async def _delete_photo(context: UserContext, photo_id: UUID) -> None:
    await context.session.execute(delete(Photo).filter_by(user_id=context.user.id, id=photo_id))
    query = select_records(context, MealEntry, include_deleted=True).filter_by(photo_id=photo_id)
    for meal in (await context.session.scalars(query)).all():
        await update_derived_columns(context, meal, {"photo_id": None})
