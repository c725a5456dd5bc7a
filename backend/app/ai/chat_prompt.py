"""The chat prompt: a constant prefix, which model servers cache, and then a bounded context."""

from collections.abc import Sequence
from pathlib import Path

from pydantic import BaseModel

from app.domain.preferences import Locale, Units
from app.integrations.language_model import PromptMessage

CHAT_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "chat.txt").read_text(encoding="utf-8")
MAX_HISTORY_MESSAGES = 20
MAX_HISTORY_BYTES = 3000


class ChatContext(BaseModel):
    local_time: str
    locale: Locale
    units: Units
    calorie_target: int
    water_target_glasses: int


def build_chat_prompt(
    context: ChatContext, history: Sequence[PromptMessage], message: PromptMessage
) -> list[PromptMessage]:
    """`history` is ordered newest first."""
    system_text = CHAT_INSTRUCTIONS + context.model_dump_json(exclude_none=True)
    return [PromptMessage("system", system_text), *reversed(_limit_history(history)), message]


def _limit_history(history: Sequence[PromptMessage]) -> Sequence[PromptMessage]:
    byte_count = 0
    for index, message in enumerate(history):
        byte_count += len(message.text.encode())
        if byte_count > MAX_HISTORY_BYTES:
            return history[:index]
    return history
