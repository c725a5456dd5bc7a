"""Loads what the model is told about the user."""

from app.ai.chat_prompt import MAX_HISTORY_MESSAGES, ChatContext, build_chat_prompt
from app.domain.local_time import get_local_datetime
from app.domain.messages import MessageRole
from app.integrations.language_model import PromptMessage
from app.schemas.chat import ChatRequest
from app.services.context import UserContext
from app.services.messages import list_messages
from app.services.targets import get_targets


async def load_chat_prompt(context: UserContext, request: ChatRequest) -> list[PromptMessage]:
    written_at = get_local_datetime(min(request.sent_at, context.now), request.timezone)
    targets = await get_targets(context, written_at.date())
    chat_context = ChatContext(
        local_time=f"{written_at:%A %Y-%m-%d %H:%M}",
        locale=context.user.locale,
        units=context.user.units,
        calorie_target=targets.calorie_target,
        water_target_glasses=targets.water_target_glasses,
    )
    history = [
        PromptMessage("user" if message.role == MessageRole.USER else "assistant", message.text)
        for message in await list_messages(context, MAX_HISTORY_MESSAGES)
    ]
    return build_chat_prompt(
        chat_context, history, PromptMessage("user", request.text, request.photo)
    )
