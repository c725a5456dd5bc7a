"""Removes hidden figures from generated text. The app has the same rule, for older messages."""

import re
from collections.abc import Sequence

CALORIE_TERM_PATTERN = (
    r"kcal|calor[ií]|calóric|kilojoule|kilojulio|\d\s*(?:cals?|kj)(?![a-z])"
    r"|칼로리|열량|カロリー|㎉|ｋｃａｌ"
)
MASS_FIGURE_PATTERN = (
    r"\d\s*(?:(?:kg|kilos?|kilogram(?:o?s)?|lbs?|pounds?|libras?|stone)(?![a-z])"
    r"|킬로(?!미터)|파운드|キロ(?!メ)|ポンド)"
)
BODY_WEIGHT_TERM_PATTERN = (
    r"\b(?:weigh(?:s|ed|ing|t)?|scales?|los[et]|losing|loss|gain(?:ed)?|down|lighter"
    r"|pes(?:o|as|abas|aste)|báscula|baja(?:r|do|ste)|perd(?:er|ido|iste)|adelgaz[a-z]*)\b"
    r"|체중|몸무게|감량|빠[졌지]|줄었|体重|痩せ|減[量りっ]"
)
BODY_WEIGHT_FIGURE_PATTERN = rf"^(?=.*{MASS_FIGURE_PATTERN}).*(?:{BODY_WEIGHT_TERM_PATTERN})"
"""A mass without such a term can be the load of a set."""
SENTENCE_BOUNDARY_PATTERN = r"(?<=[.!?]\s)(?=[^\sa-z0-9])|(?<=[。！？\n])"
"""A period before a digit or a lower-case letter is an abbreviation's, as in "approx. 500"."""


def remove_sentences(text: str, patterns: Sequence[str], *, is_partial: bool = False) -> str:
    """Remove each sentence that matches one of `patterns`.

    If `is_partial`, also remove the last sentence, whose unit may be yet to come.
    """
    sentences = re.split(SENTENCE_BOUNDARY_PATTERN, text)
    complete_sentences = sentences[:-1] if is_partial else sentences
    return "".join(
        sentence
        for sentence in complete_sentences
        if not any(re.search(pattern, sentence, re.IGNORECASE) for pattern in patterns)
    ).strip()
