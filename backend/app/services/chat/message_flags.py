from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from app.domain.chat.messages import MessageRole
from app.domain.errors import AppError, ErrorCode
from app.models.message_flags import MessageFlag
from app.models.messages import Message
from app.services.context import UserContext
from app.services.sync.records import get_record


async def flag_message(context: UserContext, message_id: UUID) -> None:
    message = await get_record(context, Message, message_id)
    if message.role == MessageRole.USER:
        raise AppError(ErrorCode.VALIDATION_FAILED, "Only a reply can be flagged.", field="id")
    await context.session.execute(
        insert(MessageFlag)
        .values(user_id=context.user.id, message_id=message_id, created_at=context.now)
        .on_conflict_do_nothing()
    )
