"""Extracts the user's statements about themselves, verbatim."""

import re
from itertools import groupby

from app.data.activities import Activity
from app.domain.chat.memories import MAX_FACT_LENGTH, MemoryCategory
from app.domain.foods.foods import Food
from app.services.chat.operations.remember import RememberOperation
from dev.keyword_model.data import get_cue
from dev.keyword_model.parsing.clauses import Clause, Mood
from dev.keyword_model.parsing.sentences import parse_annotated_text

_ALLERGY = re.compile("al+[eé]rg|알레르기|アレルギー", re.IGNORECASE)
_FRAMING = re.compile(
    r"^\W*(?:(?:remember that|recuerda que) )?|(?:\W|\b(?:and|but|y|pero)\b)+$", re.IGNORECASE
)


def read_facts(clauses: list[Clause], memories: dict[int, str]) -> list[RememberOperation]:
    """A fact replaces the memory that has the same subjects."""
    facts = []
    for text in _list_fact_texts(clauses):
        subjects = list_fact_subjects(text)
        same_subjects = (
            index for index, memory in memories.items() if list_fact_subjects(memory) == subjects
        )
        replaces_index = next(same_subjects, None) if subjects else None
        category = MemoryCategory.ALLERGY if _ALLERGY.search(text) else MemoryCategory.UNCLASSIFIED
        facts.append(
            RememberOperation(
                action="remember", fact=text, category=category, replaces=replaces_index
            )
        )
    return facts


def list_fact_subjects(fact: str) -> set[str]:
    """Return the ids of the foods and activities in `fact`, and subjects such as "knee"."""
    annotated_text = parse_annotated_text(fact)
    subjects = {
        value.id for _, _, value in annotated_text.mentions if isinstance(value, Food | Activity)
    }
    matches = get_cue("fact_subject").finditer(annotated_text.folded)
    return subjects | {match.lastgroup for match in matches if match.lastgroup}


def _list_fact_texts(clauses: list[Clause]) -> list[str]:
    texts = []
    for mood, run in groupby(clauses, key=lambda clause: clause.mood):
        if mood is Mood.FACT:
            sentences = re.split(
                r"[.!。](?![0-9])", "".join(item.annotated_text.original for item in run)
            )
            texts += [_FRAMING.sub("", sentence) for sentence in sentences]
    return [text[0].upper() + text[1:] for text in texts if 0 < len(text) <= MAX_FACT_LENGTH]
