"""The chat prompt: a constant prefix, which model servers cache, and then a bounded context."""

from collections.abc import Iterable
from pathlib import Path
from typing import TypeVar

from pydantic_core import to_json

from app.ai.chat_context import ChatContext
from app.integrations.language_model import PromptMessage

INSTRUCTIONS_TEMPLATE = (Path(__file__).parent / "prompts" / "chat.txt").read_text(encoding="utf-8")

MAX_PROMPT_BYTES = 16_000
"""The text of all messages. The memories and the user's message are never cut to meet it."""
MAX_RECENT_ENTRY_BYTES = 1400
MAX_GOAL_BYTES = 550
MAX_PROMISE_BYTES = 500
MAX_CONVERSATION_BYTES = 2500

ItemT = TypeVar("ItemT")


class _ByteBudget:
    def __init__(self, byte_count: int) -> None:
        self._remaining_bytes = byte_count

    def take_items(self, items: Iterable[ItemT], max_bytes: int) -> list[ItemT]:
        """Return the leading `items` that fit both `max_bytes` and the remaining budget."""
        min_remaining_bytes = max(0, self._remaining_bytes - max_bytes)
        taken_items = []
        for item in items:
            bytes_after_item = self._remaining_bytes - _count_bytes(item) - len(",")
            if bytes_after_item < min_remaining_bytes:
                break
            self._remaining_bytes = bytes_after_item
            taken_items.append(item)
        return taken_items


def build_instructions(operation_prompts: Iterable[str]) -> str:
    operation_lines = "\n".join("- " + prompt.replace("\n", " ") for prompt in operation_prompts)
    return INSTRUCTIONS_TEMPLATE.replace("<operations>", operation_lines)


def build_chat_prompt(
    instructions: str, context: ChatContext, message: PromptMessage
) -> list[PromptMessage]:
    """Fit the lists of `context` into MAX_PROMPT_BYTES, dropping their oldest items."""
    bounded = context.model_copy(
        update={"recent_entries": [], "goals": [], "promises": [], "conversation": []}
    )
    required_bytes = len((instructions + message.text).encode()) + _count_bytes(bounded)
    budget = _ByteBudget(MAX_PROMPT_BYTES - required_bytes)
    bounded.recent_entries = budget.take_items(context.recent_entries, MAX_RECENT_ENTRY_BYTES)
    bounded.goals = budget.take_items(context.goals, MAX_GOAL_BYTES)
    bounded.promises = budget.take_items(context.promises, MAX_PROMISE_BYTES)
    newest_messages = budget.take_items(reversed(context.conversation), MAX_CONVERSATION_BYTES)
    bounded.conversation = newest_messages[::-1]
    system_text = instructions + bounded.model_dump_json(exclude_none=True)
    return [PromptMessage("system", system_text), message]


def _count_bytes(value: object) -> int:
    return len(to_json(value, exclude_none=True))
