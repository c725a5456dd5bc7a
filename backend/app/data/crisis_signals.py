"""Detects self-harm and eating-disorder signals in any text that a user writes."""

import re
import tomllib
from pathlib import Path

from app.domain.preferences import Locale
from app.domain.text import normalize_text, remove_accents

_SIGNALS_TOML = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
PATTERNS_BY_LOCALE: dict[str, list[str]] = tomllib.loads(_SIGNALS_TOML)

_SIGNALS_BY_LOCALE = {
    Locale(locale): re.compile("|".join(patterns), re.ASCII)
    for locale, patterns in PATTERNS_BY_LOCALE.items()
}


def detect_crisis_locale(text: str) -> Locale | None:
    """Return the language of the crisis signal in `text`, or None if it has none."""
    normalized_text = remove_accents(normalize_text(text)).replace("’", "'")
    for locale, signals in _SIGNALS_BY_LOCALE.items():
        if signals.search(normalized_text):
            return locale
    return None
