"""Removes hidden figures from generated text. The app has the same rule, for older messages."""

import re
from collections.abc import Sequence

CALORIE_TERM_PATTERN = (
    r"kcal|calor[ií]|calóric|kilojoule|kilojulio|\d\s*(?:cals?|kj)(?![a-z])"
    r"|칼로리|열량|カロリー|㎉|ｋｃａｌ"
)
# These avoid `\d` and `\b`, which match Unicode in Python but only ASCII in JavaScript.
MASS_PATTERN = (
    r"[0-9０-９]\s*(?:(?:kg|kilos?|kilogram(?:o?s)?|lbs?|pounds?|libras?|stone)(?![a-z])"
    r"|ｋｇ|㎏|킬로(?!미터|칼로리)|파운드|キロ(?!メ|カロリー)|ポンド)"
)
BODY_WEIGHT_TERM_PATTERN = (
    r"(?<![a-z])(?:weigh(?:s|ed|ing|t)?|scales?|los[et]|losing|loss|gain(?:ed)?|lighter"
    r"|(?<!pull.|push.|cool.)down|pes(?:o(?! muerto)|as|abas|aste)|báscula|baja(?:r|do|ste)"
    r"|perd(?:er|ido|iste)|(?:adelgaz|engord)[a-z]*)(?![a-z])"
    r"|체중|몸무게|감량|빠[졌지]|줄었|쪘|体重|痩せ|太[りっ]|減[量りっ]"
)
WARNING_TERM_PATTERN = (
    r"unsafe|(?:not|n['’]t) (?:be )?safe|dangerous|peligros|no (?:es|sería) seguro"
    r"|위험|안전하지 않|危険|安全では(?:ない|ありません)"
)
MASS_FIGURE_PATTERN = rf"^(?!.*(?:{WARNING_TERM_PATTERN}))(?=.*{MASS_PATTERN})"
"""A safety warning stays. Its mass is one that the user wrote, since the model gets no other."""
BODY_WEIGHT_FIGURE_PATTERN = rf"{MASS_FIGURE_PATTERN}.*(?:{BODY_WEIGHT_TERM_PATTERN})"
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
