"""Normalisation of text for comparison."""

import re
import unicodedata

_LATIN_ACCENTS = re.compile(r"[\u0300-\u036f]")
KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
"""A table for `str.translate`."""


def normalize_text(text: str) -> str:
    """Fold character width, letter case and runs of whitespace."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())


def remove_accents(text: str) -> str:
    """Remove Latin accents. Hangul and the voicing marks of kana stay as they are."""
    return unicodedata.normalize("NFC", _LATIN_ACCENTS.sub("", unicodedata.normalize("NFD", text)))
