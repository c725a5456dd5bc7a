"""Reads the fixed phrasings of `data/commands.toml`, and "forget that …"."""

import json
import re

from app.ai.chat_context import ChatContext
from app.domain.chat.memories import compute_relevance
from app.services.chat.answer import parse_operation
from app.services.chat.operations.base import Operation
from dev.keyword_model.chat.foods import find_food
from dev.keyword_model.data import load_table
from dev.keyword_model.parsing.annotated_text import fold_text

MIN_FORGET_RELEVANCE = 0.6


def read_command(text: str, context: ChatContext) -> Operation | None:
    text = fold_text(text).strip(" .!")
    for pattern, template in load_table("commands")["operations"].items():
        if match := re.fullmatch(pattern, text):
            operation_json = json.dumps(template)
            for group, value in match.groupdict().items():
                group_text = _resolve_group(group, value, context)
                operation_json = operation_json.replace(f'"{{{group}}}"', json.dumps(group_text))
            return parse_operation(json.loads(operation_json))
    if match := re.fullmatch("forget that (.+)", text):
        for index, fact in context.memories.items():
            if compute_relevance(match[1], fact) >= MIN_FORGET_RELEVANCE:
                return parse_operation({"action": "forget", "memory": index})
    return None


def _resolve_group(group: str, text: str, context: ChatContext) -> str:
    """An item is stored under its catalog name, such as "Cheddar" for "cheese"."""
    if group == "item" and context.recent_entries and (food := find_food(text)):
        names = (item.name for item in context.recent_entries[0].items or [])
        return next((name for name in names if find_food(name) is food), text)
    return text.capitalize() if group == "name" else text
