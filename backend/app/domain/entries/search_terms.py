"""Turns a search query into patterns for folded text; see contract/entry-search.json."""

import re
import unicodedata

from app.domain.text import remove_accents

IGNORED_CHARACTERS = r"""[][",'\\\u2018\u2019\u201c\u201d\u0300-\u036f-]"""
"""Latin accents, hyphens, quotes and the punctuation of a JSON array."""
HIRAGANA = [chr(code_point) for code_point in range(0x3041, 0x3097)]
KATAKANA = [chr(code_point) for code_point in range(0x30A1, 0x30F7)]
PATTERNS_BY_KANA = {
    kana: f"[{''.join(pair)}]" for pair in zip(HIRAGANA, KATAKANA, strict=True) for kana in pair
}


def fold_search_text(text: str) -> str:
    """Fold width, case and `IGNORED_CHARACTERS`, as the `search_text` columns do."""
    return re.sub(
        IGNORED_CHARACTERS, "", remove_accents(unicodedata.normalize("NFKC", text).lower())
    )


def build_word_patterns(query: str) -> list[str]:
    """Return one regular expression per word, valid in both Python and PostgreSQL."""
    words = dict.fromkeys(fold_search_text(query).split())
    return ["".join(map(_build_character_pattern, word)) for word in words]


def _build_character_pattern(character: str) -> str:
    if character.isascii():
        return re.escape(character)
    # Spacing varies in Korean and Japanese: "닭가슴살" must match "닭 가슴살".
    return f"{PATTERNS_BY_KANA.get(character, character)} ?"
