"""Answers questions from the metrics of the context."""

from app.ai.chat_context import ChatContext
from app.data.activities import Activity
from app.domain.foods.foods import Food
from app.domain.preferences import Units
from app.domain.units import KG_PER_POUND
from dev.keyword_model.chat.facts import list_fact_subjects
from dev.keyword_model.chat.foods import find_food
from dev.keyword_model.chat.meals import read_grams
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage
from dev.keyword_model.parsing.terms import Topic

PLANT_BASED_IDEAS = ("vegetable stir-fry", "pasta with tomato sauce", "avocado toast")
OTHER_IDEAS = ("grilled chicken salad", "bibimbap", "chicken fajitas", "poke bowl")
MAX_LISTED_COUNT = 5


def answer_question(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> str | None:
    if message.has_cue("about_ideas"):
        return _suggest_ideas(message, context, phrases)
    if not message.has_mood(Mood.QUESTION):
        return None
    if message.has_cue("about_week"):
        return _describe_week(context, phrases)
    if days_ago := max([0, *(statement.days_ago or 0 for statement in message.statements)]):
        return _describe_past_day(days_ago, context, phrases)
    if message.has_cue("about_memories"):
        return _list_texts("memories", list(context.memories.values()), phrases)
    if message.has_cue("fast") and context.active_fast:
        fast = context.active_fast
        return phrases.format_phrase("fast_status", plan=fast.plan, hours=fast.elapsed_hours)
    if subject_answer := _describe_subject(message, context, phrases):
        return subject_answer
    if message.has_cue("about_goals"):
        goals = [phrases.format_phrase("goal", **goal.model_dump()) for goal in context.goals]
        return _list_texts("goals", goals + context.promises, phrases)
    return _describe_today(context, phrases) if message.has_cue("about_today") else None


def _describe_subject(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> str | None:
    for statement in message.statements:
        match statement.subject:
            case Food() as food:
                grams = read_grams(statement.quantities, food) or food.default_portion.grams
                kcal = round(food.compute_nutrition(grams).kcal)
                name = food.get_name(phrases.language)
                return phrases.format_phrase("food_energy", name=name, grams=grams, kcal=kcal)
            case Topic.WEIGHT if context.weight_kg is None:
                return phrases.format_phrase("no_weight")
            case Topic.WEIGHT if context.weight_kg:
                is_metric = context.units is Units.METRIC
                amount = context.weight_kg / (1 if is_metric else KG_PER_POUND)
                unit = "kg" if is_metric else "lb"
                return phrases.format_phrase("latest_weight", amount=amount, unit=unit)
            case Topic.WATER | Activity():
                return _describe_today(context, phrases)
    return None


def _describe_today(context: ChatContext, phrases: Phrasebook) -> str:
    return phrases.format_phrase("today", **context.today.model_dump(exclude_none=True))


def _describe_past_day(days_ago: int, context: ChatContext, phrases: Phrasebook) -> str:
    if days_ago == 1 and context.yesterday:
        return phrases.format_phrase("yesterday", **context.yesterday.model_dump(exclude_none=True))
    return phrases.format_phrase("day_without_totals")


def _describe_week(context: ChatContext, phrases: Phrasebook) -> str:
    metrics = context.week.model_dump(exclude_none=True)
    if not context.week.logged_days:
        return phrases.format_phrase("empty_week")
    names = ("logged_days", "average_kcal_in", "average_glasses", "workout_min")
    return phrases.join_sentences(
        *(phrases.format_phrase(f"week_{name}", **metrics) for name in names if metrics.get(name))
    )


def _list_texts(key: str, texts: list[str], phrases: Phrasebook) -> str:
    if not texts:
        return phrases.format_phrase(f"no_{key}")
    return "\n• ".join([phrases.format_phrase(key), *texts[:MAX_LISTED_COUNT]])


def _suggest_ideas(message: ParsedMessage, context: ChatContext, phrases: Phrasebook) -> str:
    if any(isinstance(subject, Activity) for subject in message.list_subjects()):
        return phrases.format_phrase("workout_tip")
    if not context.may_recommend:
        return phrases.join_sentences(
            phrases.format_phrase("meal_tip"), phrases.format_phrase("ideas_need_upgrade")
        )
    remaining_kcal = context.today.kcal_target - context.today.kcal_in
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
