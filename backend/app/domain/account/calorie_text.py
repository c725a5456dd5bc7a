"""Removes calorie figures from generated text. The app has the same rule, for older messages."""

import re

CALORIE_TERM_PATTERN = (
    r"kcal|calor[ií]|calóric|kilojoule|kilojulio|\d\s*(?:cals?|kj)(?![a-z])"
    r"|칼로리|열량|カロリー|㎉|ｋｃａｌ"
)
SENTENCE_BOUNDARY_PATTERN = r"(?<=[.!?]\s)(?=[^\sa-z0-9])|(?<=[。！？\n])"
"""A period before a digit or a lower-case letter is an abbreviation's, as in "approx. 500"."""

_CALORIE_TERM = re.compile(CALORIE_TERM_PATTERN, re.IGNORECASE)
_SENTENCE_BOUNDARY = re.compile(SENTENCE_BOUNDARY_PATTERN)


def mentions_calories(text: str) -> bool:
    return _CALORIE_TERM.search(text) is not None


def remove_calorie_sentences(text: str, *, is_partial: bool = False) -> str:
    """If `is_partial`, also remove the last sentence, whose unit may be yet to come."""
    sentences = _SENTENCE_BOUNDARY.split(text)
    complete_sentences = sentences[:-1] if is_partial else sentences
    return "".join(each for each in complete_sentences if not mentions_calories(each)).strip()
