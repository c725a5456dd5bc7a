"""The chat prompt: a constant prefix, which model servers cache, and then a bounded context."""

from collections.abc import Iterable, Sequence
from pathlib import Path
from typing import TypeVar

from pydantic_core import to_json

from app.ai.chat_context import ChatContext
from app.ai.structured_output import RETRY_NOTE
from app.integrations.language_model import PromptMessage

PROMPTS_DIRECTORY = Path(__file__).with_name("prompts")
INSTRUCTIONS_TEMPLATE = (PROMPTS_DIRECTORY / "chat.txt").read_text(encoding="utf-8")
EXAMPLES = (PROMPTS_DIRECTORY / "chat_examples.txt").read_text(encoding="utf-8")

MAX_PROMPT_BYTES = 16_000
"""The text of all messages, in a retry too. The message and pinned memories are never cut."""
MAX_RECENT_ENTRY_BYTES = 1400
MAX_SAVED_FOOD_BYTES = 400
MAX_GOAL_BYTES = 550
MAX_PROMISE_BYTES = 500
MAX_CONVERSATION_BYTES = 2500
SUMMARY_FIELDS = ("profile", "week", "yesterday")

ItemT = TypeVar("ItemT")


class _ByteBudget:
    def __init__(self, byte_count: int) -> None:
        self._remaining_bytes = byte_count

    def take_items(self, items: Iterable[ItemT], max_bytes: int = MAX_PROMPT_BYTES) -> list[ItemT]:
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


def list_instruction_variants(operation_prompts: Iterable[str]) -> list[str]:
    """Return the instructions whole, then without examples, then with ever fewer operations."""
    lines = ["- " + prompt.replace("\n", " ") for prompt in operation_prompts]
    return [
        _format_instructions(lines, EXAMPLES),
        *(_format_instructions(lines[:count], "") for count in range(len(lines), 0, -1)),
    ]


def build_chat_prompt(
    instruction_variants: Sequence[str], context: ChatContext, message: PromptMessage
) -> list[PromptMessage]:
    """Use the first variant that fits, then fill the remaining bytes with the optional context."""
    memories = list(context.memories.items())
    pinned_count = context.pinned_memory_count
    bounded = context.model_copy(
        update=dict.fromkeys(SUMMARY_FIELDS)
        | {"recent_entries": [], "saved_foods": [], "goals": [], "promises": [], "conversation": []}
        | {"memories": dict(memories[:pinned_count])}
    )
    free_bytes = (
        MAX_PROMPT_BYTES - len((message.text + RETRY_NOTE).encode()) - _count_bytes(bounded)
    )
    instructions = next(
        (text for text in instruction_variants if len(text.encode()) <= free_bytes),
        instruction_variants[-1],
    )
    budget = _ByteBudget(free_bytes - len(instructions.encode()))
    summaries = [(name, getattr(context, name)) for name in SUMMARY_FIELDS]
    bounded = bounded.model_copy(update=dict(budget.take_items(summaries)))
    bounded.saved_foods = budget.take_items(context.saved_foods, MAX_SAVED_FOOD_BYTES)
    bounded.recent_entries = budget.take_items(context.recent_entries, MAX_RECENT_ENTRY_BYTES)
    bounded.memories |= budget.take_items(memories[pinned_count:])
    bounded.goals = budget.take_items(context.goals, MAX_GOAL_BYTES)
    bounded.promises = budget.take_items(context.promises, MAX_PROMISE_BYTES)
    newest_messages = budget.take_items(reversed(context.conversation), MAX_CONVERSATION_BYTES)
    bounded.conversation = newest_messages[::-1]
    system_text = instructions + bounded.model_dump_json(exclude_none=True)
    return [PromptMessage("system", system_text), message]


def _format_instructions(operation_lines: Sequence[str], examples: str) -> str:
    text = INSTRUCTIONS_TEMPLATE.replace("<operations>", "\n".join(operation_lines))
    return text.replace("<examples>", examples)


def _count_bytes(value: object) -> int:
    return len(to_json(value, exclude_none=True))
