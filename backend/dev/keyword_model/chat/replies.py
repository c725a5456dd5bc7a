"""Builds the reply text, and selects chips that this model can itself answer."""

from app.ai.chat_context import ChatContext
from app.ai.chat_fields import EntryTiming
from app.domain.chat.messages import ChipAction
from app.domain.units import round_half_up
from app.services.chat.operations.base import Operation
from app.services.chat.operations.meal import MealOperation
from app.services.chat.operations.water import WaterOperation
from app.services.chat.operations.workout import WorkoutAmounts, WorkoutOperation
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage

HIGH_PROTEIN_GRAMS = 25
SUGGESTION_COUNT = 2
PHRASES_BY_MOOD = {
    Mood.PLANNED: "plan",
    Mood.OTHER_PERSON: "other_person",
    Mood.NEGATED: "negation",
}
SMALL_TALK_CUES = ("low_mood", "sleep", "fast", "greeting", "thanks")
SUGGESTIONS_BY_CUE = {
    "about_ideas": "ask_ideas",
    "about_week": "ask_week",
    "about_today": "ask_today",
}


def comment_on_entries(entries: list[Operation], context: ChatContext, phrases: Phrasebook) -> str:
    """Ask about a draft. Otherwise comment on at most two kinds of entry."""
    if any(map(_is_draft, entries)):
        return phrases.format_phrase("draft")
    todays_entries = [item for item in entries if not (isinstance(item, EntryTiming) and item.day)]
    if not todays_entries:
        return phrases.format_phrase("past_day")
    kinds = list(dict.fromkeys(entry.action for entry in entries))[:2]
    return phrases.join_sentences(
        *(_comment_on_kind(kind, todays_entries, context, phrases) for kind in kinds)
    )


def respond_without_entries(message: ParsedMessage, phrases: Phrasebook) -> str:
    if message.promise_requests:
        return phrases.format_phrase("promise_needs_time")
    if message.has_cue("correction"):
        return phrases.format_phrase("nothing_to_change")
    keys = [key for mood, key in PHRASES_BY_MOOD.items() if message.has_mood(mood)]
    keys += filter(message.has_cue, SMALL_TALK_CUES)
    if message.has_cue("period"):
        keys.append("period_remark")
    if any(statement.meal_type for statement in message.statements):
        keys.append("meal_needs_food")
    return phrases.format_phrase(keys[0] if keys else "not_understood")


def choose_suggestions(
    message: ParsedMessage, context: ChatContext, phrases: Phrasebook
) -> list[str]:
    is_question = message.has_mood(Mood.QUESTION)
    keys = [
        key
        for cue, key in SUGGESTIONS_BY_CUE.items()
        if not (is_question and message.has_cue(cue))
        and (context.may_recommend or cue != "about_ideas")
    ]
    return [phrases.format_phrase(key) for key in keys[:SUGGESTION_COUNT]]


def choose_action(
    message: ParsedMessage, operations: list[Operation], context: ChatContext
) -> ChipAction:
    if message.has_mood(Mood.PLANNED) or (message.promise_requests and not operations):
        return ChipAction.OPEN_PROMISE_FORM
    if not operations:
        return ChipAction.OPEN_MEAL_FORM
    if context.today.glasses < context.today.glasses_target:
        return ChipAction.ADD_GLASS
    return ChipAction.OPEN_WORKOUT_FORM


def _is_draft(entry: Operation) -> bool:
    """This model sets `confidence` only for a guess."""
    if isinstance(entry, WorkoutOperation) and entry.model_fields_set.isdisjoint(
        WorkoutAmounts.model_fields
    ):
        return True
    return isinstance(entry, EntryTiming) and entry.confidence is not None


def _comment_on_kind(
    kind: str, todays_entries: list[Operation], context: ChatContext, phrases: Phrasebook
) -> str:
    if kind == "water":
        return _comment_on_water(todays_entries, context, phrases)
    meals = [entry for entry in todays_entries if isinstance(entry, MealOperation)]
    protein_g = sum(item.protein for meal in meals for item in meal.items)
    is_high_protein = kind == "meal" and protein_g >= HIGH_PROTEIN_GRAMS
    return phrases.format_phrase("high_protein_meal" if is_high_protein else kind)


def _comment_on_water(
    todays_entries: list[Operation], context: ChatContext, phrases: Phrasebook
) -> str:
    drinks = [entry for entry in todays_entries if isinstance(entry, WaterOperation)]
    # The context has no glass size, so the total after a volume is unknown.
    if not drinks or any(drink.glasses is None for drink in drinks):
        return phrases.format_phrase("water")
    glasses = context.today.glasses + sum(round_half_up(drink.glasses or 0) for drink in drinks)
    target = context.today.glasses_target
    key = "water_target_met" if glasses >= target else "water_progress"
    return phrases.format_phrase(key, glasses=glasses, target=target)
