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
_PHONETIC_REPLACEMENTS = [
    (re.compile(r"([a-z])\1"), r"\1"),  # Double letter
    (re.compile("e?cit[oa]$|it(?=[oa]$)"), ""),  # Spanish diminutive
    (re.compile("c(?=[ei])|z"), "s"),
    (re.compile("qu|c"), "k"),
    (re.compile("v"), "b"),
    (re.compile("gua"), "wa"),
    (re.compile("(?<=.)う"), ""),  # Japanese long vowel
]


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


def join_syllables(tokens: list[str]) -> list[str]:
    """Return `tokens` with each run of Korean or Japanese syllables as one word."""
    words: list[str] = []
    for is_latin, group in groupby(tokens, key=str.isascii):
        run = list(group)
        words += run if is_latin else ["".join(run)]
    return words


def build_phonetic_key(key: str) -> str:
    """Merge homophonous spellings, such as "cerveza" and "servesa"."""
    for pattern, replacement in _PHONETIC_REPLACEMENTS:
        key = pattern.sub(replacement, key)
    return key


def _stem_word(word: str) -> str:
    """Reduce an English or Spanish noun and its plural to one stem: berri, tomato, limon."""
    for suffix in ("s", "e"):
        if len(word) > MIN_STEM_LENGTH and not word.endswith("ss"):
            word = word.removesuffix(suffix)
    return _FINAL_Y.sub("i", word)
