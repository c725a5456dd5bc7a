"""The chat prompt: a constant prefix, which model servers cache, and then a bounded context."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from pathlib import Path
from typing import TypeVar

from pydantic_core import to_json

from app.ai.chat_answer import ChatAnswer
from app.ai.chat_context import ChatContext
from app.ai.structured_output import build_json_schema
from app.integrations.language_model import PromptMessage

CHAT_INSTRUCTIONS = (Path(__file__).parent / "prompts" / "chat.txt").read_text(encoding="utf-8")

MAX_REQUEST_BYTES = 16_000
"""The size of the whole HTTP body, without a photo."""
REQUEST_ENVELOPE_BYTES = 400
"""Reserved for the model name, the options and the JSON around the messages and the schema."""
MAX_RECENT_ENTRY_BYTES = 1400
MAX_MEMORY_BYTES = 2000
MAX_GOAL_BYTES = 550
MAX_PROMISE_BYTES = 400
MAX_HISTORY_BYTES = 2500
MAX_HISTORY_MESSAGE_LENGTH = 300

ItemT = TypeVar("ItemT")

_FIXED_BYTES = (
    REQUEST_ENVELOPE_BYTES
    + len(to_json(CHAT_INSTRUCTIONS))
    + len(to_json(build_json_schema(ChatAnswer)))
)


class _ByteBudget:
    def __init__(self, byte_count: int) -> None:
        self._remaining_bytes = byte_count

    def take_items(self, items: Iterable[ItemT], max_bytes: int) -> list[ItemT]:
        """Return the leading `items` that fit both `max_bytes` and the remaining budget."""
        min_remaining_bytes = max(0, self._remaining_bytes - max_bytes)
        taken_items = []
        for item in items:
            bytes_after_item = self._remaining_bytes - _count_request_bytes(item)
            if bytes_after_item < min_remaining_bytes:
                break
            self._remaining_bytes = bytes_after_item
            taken_items.append(item)
        return taken_items


def build_chat_prompt(
    context: ChatContext, history: Sequence[PromptMessage], message: PromptMessage
) -> list[PromptMessage]:
    """Fit the lists of `context`, and then `history` (newest first), into the request size."""
    bounded = context.model_copy(
        update={"recent_entries": [], "memories": {}, "goals": [], "promises": []}
    )
    required_bytes = _FIXED_BYTES + _count_request_bytes(bounded) + len(to_json(message.text))
    budget = _ByteBudget(MAX_REQUEST_BYTES - required_bytes)
    bounded.recent_entries = budget.take_items(context.recent_entries, MAX_RECENT_ENTRY_BYTES)
    bounded.memories = dict(budget.take_items(context.memories.items(), MAX_MEMORY_BYTES))
    bounded.goals = budget.take_items(context.goals, MAX_GOAL_BYTES)
    bounded.promises = budget.take_items(context.promises, MAX_PROMISE_BYTES)
    bounded_history = budget.take_items(
        (replace(earlier, text=earlier.text[:MAX_HISTORY_MESSAGE_LENGTH]) for earlier in history),
        MAX_HISTORY_BYTES,
    )
    system_text = CHAT_INSTRUCTIONS + bounded.model_dump_json(exclude_none=True)
    return [PromptMessage("system", system_text), *reversed(bounded_history), message]


def _count_request_bytes(value: object) -> int:
    """The context is JSON inside a JSON string, so `value` is encoded twice."""
    return len(to_json(to_json(value, exclude_none=True).decode()))
