"""Recognises an activity in a longer name. See contract/activity-names.json for the app's rule."""

import re
from collections.abc import Iterable

from app.domain.text import normalize_text

WORD_SEPARATOR = re.compile(r"[\s,.()]+")
# Korean and Japanese put a modifier before a noun without a space.
UNSPACED_SCRIPT = re.compile(r"[\u1100-\ud7af]")


def find_contained_name(name: str, known_names: Iterable[str]) -> str | None:
    """Return the longest of the normalized `known_names` that `name` has as whole words."""
    padded_name = f" {WORD_SEPARATOR.sub(' ', normalize_text(name))} "
    matches = [
        known_name
        for known_name in known_names
        if (f"{known_name} " if UNSPACED_SCRIPT.match(known_name) else f" {known_name} ")
        in padded_name
    ]
    return max(matches, key=len, default=None)
