"""Normalisation of food names, so that the spellings of one name compare equal."""

import re
import unicodedata
from itertools import groupby

from app.domain.text import normalize_text

STOP_WORDS = frozenset(
    {"a", "an", "and", "fresh", "of", "the", "with"}
    | {"al", "con", "de", "del", "el", "en", "la", "las", "los", "un", "una", "y"}
)
MIN_STEM_LENGTH = 3

_IGNORED_CHARACTER = re.compile("[\u0300-\u036f'’ー]")
# Korean and Japanese compounds have no spaces, so each syllable is a token.
_TOKEN = re.compile(r"[a-z0-9]+|[^\W_]")
_FINAL_Y = re.compile("(?<=.[^aeiou])y$")
_KATAKANA_TO_HIRAGANA = {code: code - 0x60 for code in range(ord("ァ"), ord("ヶ") + 1)}
_KANA_VARIANTS = str.maketrans("ぁぃぅぇぉっゃゅょぢづ", "あいうえおつやゆよじず")


def tokenize_name(name: str) -> list[str]:
    """Split `name` into tokens, folding width, case, accents, plurals and kana variants.

    Tokens are in NFD, so an unfinished Hangul syllable is a prefix of the finished one.
    """
    text = _IGNORED_CHARACTER.sub("", unicodedata.normalize("NFD", normalize_text(name)))
    text = unicodedata.normalize("NFC", text)
    words = _TOKEN.findall(text.translate(_KATAKANA_TO_HIRAGANA).translate(_KANA_VARIANTS))
    content_words = [word for word in words if word not in STOP_WORDS] or words
    return [unicodedata.normalize("NFD", _stem_word(word)) for word in content_words]


def build_name_key(name: str) -> str:
    return "".join(tokenize_name(name))


def split_query_words(query: str) -> list[str]:
    """Return the tokens of `query`, with each run of Korean or Japanese syllables as one word."""
    words: list[str] = []
    for is_latin, group in groupby(tokenize_name(query), key=str.isascii):
        tokens = list(group)
        words += tokens if is_latin else ["".join(tokens)]
    return words


def _stem_word(word: str) -> str:
    """Reduce an English or Spanish noun and its plural to one stem: berri, tomato, limon."""
    for suffix in ("s", "e"):
        if len(word) > MIN_STEM_LENGTH and not word.endswith("ss"):
            word = word.removesuffix(suffix)
    return _FINAL_Y.sub("i", word)
