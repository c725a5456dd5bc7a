"""Folds text for entry search, as the database function of the `search_text` columns does.

The app has the same rule; see contract/entry-search.json.
"""

import re
import unicodedata

from app.domain.text import KATAKANA_TO_HIRAGANA, remove_accents

IGNORED_PUNCTUATION = re.compile(r"""[][",'\\\u2018\u2019\u201c\u201d-]""")
SPACE_AFTER_NON_ASCII = re.compile(r"(?<=[^ -~]) ")
"""Spacing varies in Korean and Japanese: "닭가슴살" must match "닭 가슴살"."""


def list_query_words(query: str) -> list[str]:
    return list(dict.fromkeys(_fold_characters(query).split()))


def fold_search_text(text: str) -> str:
    return SPACE_AFTER_NON_ASCII.sub("", _fold_characters(text))


def _fold_characters(text: str) -> str:
    folded_text = remove_accents(unicodedata.normalize("NFKC", text).lower())
    return IGNORED_PUNCTUATION.sub("", folded_text).translate(KATAKANA_TO_HIRAGANA)
