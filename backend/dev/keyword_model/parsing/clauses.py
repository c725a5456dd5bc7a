"""Splits a sentence into clauses, and classifies each by `Mood`."""

from enum import Enum, auto
from typing import NamedTuple

from app.domain.preferences import Locale
from dev.keyword_model.parsing.annotated_text import AnnotatedText
from dev.keyword_model.parsing.times import RelativeDay

VERB_FINAL_LANGUAGES = (Locale.KO, Locale.JA)


class Mood(Enum):
    DONE = auto()
    QUESTION = auto()
    FACT = auto()
    NEGATED = auto()
    PLANNED = auto()
    OTHER_PERSON = auto()


MOODS_BY_CUE = {
    "log_request": Mood.DONE,
    "question": Mood.QUESTION,
    "fact": Mood.FACT,
    "negation": Mood.NEGATED,
    "plan": Mood.PLANNED,
}


class Clause(NamedTuple):
    annotated_text: AnnotatedText
    mood: Mood


def split_clauses(sentence: AnnotatedText, language: Locale) -> list[Clause]:
    annotated_texts = sentence.split_at(
        end for _, end in sentence.list_cue_spans("clause_boundary")
    )
    # A clause without a verb inherits the mood of the clause whose verb it shares.
    direction = -1 if language in VERB_FINAL_LANGUAGES else 1
    shared_mood = Mood.QUESTION if sentence.original.endswith("?") else Mood.DONE
    clauses = []
    for annotated_text in annotated_texts[::direction]:
        shared_mood = _find_own_mood(annotated_text) or shared_mood
        is_omitted = shared_mood is Mood.DONE and annotated_text.has_cue_outside_mentions(
            "omission"
        )
        clauses.append(Clause(annotated_text, Mood.NEGATED if is_omitted else shared_mood))
    return _mark_other_people(clauses[::direction])


def _find_own_mood(annotated_text: AnnotatedText) -> Mood | None:
    for cue, mood in MOODS_BY_CUE.items():
        if annotated_text.has_cue_outside_mentions(cue):
            return mood
    if annotated_text.has_cue("served_to_others"):
        return Mood.OTHER_PERSON
    if annotated_text.has_cue("shortage"):
        return Mood.NEGATED
    if any(day.days_ago < 0 for day in annotated_text.list_values(RelativeDay)):
        return Mood.PLANNED
    return Mood.DONE if annotated_text.has_cue("completion") else None


def _mark_other_people(clauses: list[Clause]) -> list[Clause]:
    """Another person stays the subject until the next first-person clause."""
    marked_clauses = []
    is_other_person = False
    previous_text = ""
    for annotated_text, mood in clauses:
        is_companion = previous_text.endswith(("with", "con"))
        if annotated_text.has_cue("first_person"):
            is_other_person = False
        elif annotated_text.has_cue_outside_mentions("other_person") and not is_companion:
            is_other_person = True
        marked_clauses.append(
            Clause(annotated_text, Mood.OTHER_PERSON if is_other_person else mood)
        )
        previous_text = annotated_text.folded
    return marked_clauses
