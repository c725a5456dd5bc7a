"""Builds the reply text, and selects chips that this model can itself answer."""

from app.ai.chat_context import ChatContext
from app.ai.chat_fields import EntryTiming
from app.domain.chat.messages import ChipAction
from app.services.chat.operations.base import Operation
from app.services.chat.operations.workout import WorkoutAmounts, WorkoutOperation
from dev.keyword_model.chat.phrases import Phrasebook
from dev.keyword_model.parsing.clauses import Mood
from dev.keyword_model.parsing.message import ParsedMessage

SUGGESTION_COUNT = 2
PHRASES_BY_MOOD = {Mood.PLANNED: "plan", Mood.OTHER_PERSON: "negation", Mood.NEGATED: "negation"}
SMALL_TALK_CUES = ("low_mood", "fast", "greeting", "thanks")


def comment_on_entries(entries: list[Operation], phrases: Phrasebook) -> str:
    """Ask about a draft. Otherwise comment on at most two kinds of entry."""
    if any(map(_is_draft, entries)):
        return phrases.format_phrase("draft")
    kinds = list(dict.fromkeys(entry.action for entry in entries))[:2]
    return phrases.join_sentences(*map(phrases.format_phrase, kinds))


def respond_without_entries(message: ParsedMessage, phrases: Phrasebook) -> str:
    if message.promise_requests:
        return phrases.format_phrase("promise_needs_time")
    if message.has_cue("correction"):
        return phrases.format_phrase("nothing_to_change")
    keys = [key for mood, key in PHRASES_BY_MOOD.items() if message.has_mood(mood)]
    keys += filter(message.has_cue, SMALL_TALK_CUES)
    if message.has_cue("period"):
        keys.append("period_remark")
    return phrases.format_phrase(keys[0] if keys else "not_understood")


def choose_suggestions(text: str, context: ChatContext, phrases: Phrasebook) -> list[str]:
    keys = ["ask_ideas"] * context.may_recommend + ["ask_week", "ask_today"]
    keys *= context.today.kcal_target is not None
    return [chip for chip in map(phrases.format_phrase, keys) if chip != text][:SUGGESTION_COUNT]


def choose_action(
    message: ParsedMessage, operations: list[Operation], context: ChatContext
) -> ChipAction:
    if message.has_mood(Mood.PLANNED) or (message.promise_requests and not operations):
        return ChipAction.OPEN_PROMISE_FORM
    if not operations:
        return ChipAction.OPEN_MEAL_FORM
    if (context.today.glasses or 0) < (context.today.glasses_target or 0):
        return ChipAction.ADD_GLASS
    return ChipAction.OPEN_WORKOUT_FORM


def _is_draft(entry: Operation) -> bool:
    """This model sets `confidence` only for a guess."""
    if isinstance(entry, WorkoutOperation) and entry.model_fields_set.isdisjoint(
        WorkoutAmounts.model_fields
    ):
        return True
    return isinstance(entry, EntryTiming) and entry.confidence is not None
