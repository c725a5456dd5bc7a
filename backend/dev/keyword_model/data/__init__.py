"""The keyword model's words, patterns and replies in four languages. All are model-written."""

import re
import tomllib
from functools import cache
from pathlib import Path
from typing import Any


@cache
def load_table(name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(f"{name}.toml").read_text(encoding="utf-8"))


@cache
def get_cue(name: str) -> re.Pattern[str]:
    """Return one pattern that matches the cue in any language."""
    return re.compile("|".join(load_table("cues")[name].values()))


@cache
def index_vocabulary(section: str) -> dict[str, str]:
    """Map each spelling in a section of the vocabulary to its key."""
    spellings_by_key: dict[str, str] = load_table("vocabulary")[section]
    return {word: key for key, words in spellings_by_key.items() for word in words.split("|")}


def build_word_pattern(section: str) -> str:
    """Match any spelling in `section`, longest first, and a Latin one only as a whole word."""
    words = sorted(index_vocabulary(section), key=len, reverse=True)
    latin_words = "|".join(re.escape(word) for word in words if word.isascii())
    other_words = [re.escape(word) for word in words if not word.isascii()]
    latin_patterns = [f"(?<![a-z])(?:{latin_words})(?![a-z])"] if latin_words else []
    return f"(?:{'|'.join(latin_patterns + other_words)})"
