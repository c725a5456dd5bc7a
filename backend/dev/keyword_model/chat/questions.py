"""Reads a question as a query, or answers it from the food catalog."""

import re

from app.ai.chat_context import ChatContext
from app.data.activities import Activity
from app.domain.foods.foods import Food
from app.services.chat.answer import parse_operation
from app.services.chat.operations.base import Operation
from dev.keyword_model.chat.facts import list_fact_subjects
from dev.keyword_model.chat.foods import find_food
from dev.keyword_model.chat.meals import read_grams
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.data import load_table
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage

PLANT_BASED_IDEAS = ("vegetable stir-fry", "pasta with tomato sauce", "avocado toast")
OTHER_IDEAS = ("grilled chicken salad", "bibimbap", "chicken fajitas", "poke bowl")


def answer_question(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> str | None:
    """Answer a request for ideas, or a question about a food's energy."""
    if message.has_cue("about_ideas"):
        return _suggest_ideas(message, context, phrases)
    is_about_energy = _find_key("metrics", message) in (None, "kcal")
    for statement in message.list_statements(Mood.QUESTION):
        if isinstance(food := statement.subject, Food) and is_about_energy:
            grams = read_grams(statement.quantities, food) or food.default_portion.grams
            kcal, name = round(food.compute_nutrition(grams).kcal), food.get_name(phrases.language)
            return phrases.format_phrase("food_energy", name=name, grams=grams, kcal=kcal)
    return None


def read_query(message: ParsedMessage) -> Operation | None:
    metric = _find_key("metrics", message)
    if metric is None or not message.has_mood(Mood.QUESTION):
        return None
    days_ago = max([0, *(statement.days_ago or 0 for statement in message.statements)])
    date_range = str(days_ago) if days_ago else _find_key("ranges", message)
    return parse_operation({"action": "query", "metric": metric, "range": date_range})


def _find_key(section: str, message: ParsedMessage) -> str | None:
    text = " ".join(sentence.folded for sentence in message.sentences)
    patterns: dict[str, str] = load_table("commands")[section]
    return next((key for key, pattern in patterns.items() if re.search(pattern, text)), None)


def _suggest_ideas(message: ParsedMessage, context: ChatContext, phrases: Phrasebook) -> str:
    if any(isinstance(subject, Activity) for subject in message.list_subjects()):
        return phrases.format_phrase("workout_tip")
    if not context.may_recommend:
        return phrases.join_sentences(
            phrases.format_phrase("meal_tip"), phrases.format_phrase("ideas_need_upgrade")
        )
    remaining_kcal = (context.today.kcal_target or 0) - (context.today.kcal_in or 0)
    names = [food.get_name(phrases.language) for food in _list_ideas(context, remaining_kcal)]
    if len(names) < 2:
        return phrases.format_phrase("meal_tip")
    index = phrases.variant_seed % len(names)
    first, second = names[index].lower(), names[index - 1].lower()
    return phrases.format_phrase("meal_ideas", kcal=remaining_kcal, first=first, second=second)


def _list_ideas(context: ChatContext, max_kcal: int) -> list[Food]:
    """Exclude every food that a memory names, since the memory may be an allergy."""
    remembered = set().union(*map(list_fact_subjects, context.memories.values()))
    names = PLANT_BASED_IDEAS if "diet" in remembered else PLANT_BASED_IDEAS + OTHER_IDEAS
    return [
        food
        for food in filter(None, map(find_food, names))
        if food.id not in remembered
        and food.compute_nutrition(food.default_portion.grams).kcal <= max_kcal
    ]
