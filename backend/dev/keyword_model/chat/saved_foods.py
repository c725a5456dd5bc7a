"""Reads a message that logs one of the user's saved foods and nothing else."""

import re

from app.ai.chat_context import ChatContext
from app.services.chat.operations.meal import FoodItem, MealOperation
from dev.keyword_model.chat.entries import build_entry_fields
from dev.keyword_model.chat.meals import read_grams
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import parse_message

PLACEHOLDER_FOOD = "tofu"
"""Replaces the saved name, whose words the parser could take for other foods or for amounts."""


def read_saved_food(text: str, context: ChatContext, weekday: int) -> MealOperation | None:
    for food in context.saved_foods:
        name_pattern = re.escape(food.name)
        masked_text, match_count = re.subn(name_pattern, PLACEHOLDER_FOOD, text, flags=re.I)
        message = parse_message(masked_text, context.locale, weekday)
        statements = [item for item in message.list_statements(Mood.DONE) if item.subject]
        if match_count != 1 or len(statements) != 1 or message.has_cue("deletion"):
            continue
        [statement] = statements
        if grams := read_grams(statement.quantities, None):
            item = FoodItem(name=food.name, unit="g", amount=grams, kcal=0)
        else:
            count = statement.quantities[0].amount if statement.quantities else 1
            item = FoodItem(name=food.name, unit="serving", amount=count, kcal=0)
        fields = build_entry_fields(statement, is_guess=False)
        return MealOperation(action="meal", type=statement.meal_type, items=[item], **fields)
    return None
