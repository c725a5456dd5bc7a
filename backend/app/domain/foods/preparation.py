"""Tells a cooked food from a raw or dry one by its English name."""

import re
from enum import Enum, auto

_COOKED_WORD = re.compile(
    r"\b(cooked|baked|boiled|braised|broiled|fried|grilled|roasted|steamed|stewed)\b", re.IGNORECASE
)
_UNCOOKED_WORD = re.compile(r"\b(raw|uncooked|unprepared|dry|dried)\b", re.IGNORECASE)


class Preparation(Enum):
    COOKED = auto()
    UNCOOKED = auto()
    """Raw or dry: USDA calls dry rice "raw". Energy density separates fresh from dried foods."""


def find_preparation(english_name: str) -> Preparation | None:
    """A cooking method takes precedence, as in "dry roasted" and "cooked, dry heat"."""
    if _COOKED_WORD.search(english_name):
        return Preparation.COOKED
    return Preparation.UNCOOKED if _UNCOOKED_WORD.search(english_name) else None


def is_preparation_compatible(first: Preparation | None, second: Preparation | None) -> bool:
    return first is None or second is None or first == second
