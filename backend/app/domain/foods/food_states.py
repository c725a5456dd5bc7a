"""The state in which a food is weighed, and the words for it in a search query."""

import re
from enum import StrEnum, auto

from app.domain.text import normalize_text


class FoodState(StrEnum):
    COOKED = auto()
    RAW = auto()
    DRY = auto()


# An uncooked grain is dry, so "raw rice" names that state too. A dry fruit is not a raw one.
_STATES_BY_PATTERN = {
    re.compile(
        r"\b(raw|uncooked|crud[oa]s?|sin cocinar|sin cocer)\b"
        r"|생것|^생|\b생$|회$|の?刺身$|^生の?|\b生\b"
    ): (
        FoodState.RAW,
        FoodState.DRY,
    ),
    re.compile(r"\b(dry|dried|sec[oa]s?)\b|마른 것|마른|말린|건조|건면|^건|乾燥|乾麺|乾$|^干し"): (
        FoodState.DRY,
    ),
    re.compile(
        r"\b(cooked|boiled|steamed|grilled|baked|roasted|poached|tras cocinar"
        r"|(cocid|cocinad|hervid|asad)[oa]s?|a la (plancha|parrilla)|al (horno|vapor))\b"
        "|익힌 것|익힌|삶은|구운|데친|^찐|구이$|調理後|ゆで|茹で|^蒸し|^焼き| 焼き$|の塩焼き$"
    ): (FoodState.COOKED,),
    # Last, because a frozen ingredient is raw only if the query names no other state.
    re.compile(r"\bcongelad[oa]s?\b|냉동|冷凍"): (FoodState.RAW,),
}


def split_states(query: str) -> tuple[str, tuple[FoodState, ...]]:
    """Return `query` without its word for a state, and the states that the word can mean."""
    text = normalize_text(query)
    for pattern, states in _STATES_BY_PATTERN.items():
        if pattern.search(text):
            return pattern.sub(" ", text), states
    return text, ()
