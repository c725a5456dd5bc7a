"""Normalisation of food names, so that the spellings of one name compare equal."""

import re
import unicodedata
from functools import lru_cache
from itertools import groupby

from app.domain.text import KATAKANA_TO_HIRAGANA, normalize_text

STOP_WORDS = frozenset(
    {"a", "an", "and", "fresh", "of", "the", "with"}
    | {"al", "con", "de", "del", "el", "en", "la", "las", "los", "un", "una", "y"}
)
MIN_STEM_LENGTH = 3
MAX_CACHED_TOKEN_COUNT = 8192

_IGNORED_CHARACTER = re.compile("[\u0300-\u036f'’ー]")
# Korean and Japanese compounds have no spaces, so each syllable is a token.
_TOKEN = re.compile(r"\d+(?:\.\d+)?%|[a-z0-9]+|[^\W_]")
# Each spelling of a qualifier becomes one token, so that "sugar-free" does not match "sugar".
_QUALIFIER_PATTERNS = {
    "sugarfree": r"sugar[ -]?(?:free|less)|(?:no|zero) (?:added )?sugar(?: added)?|unsweetened"
    "|sin azucar(?:es)?|무설탕|무가당|제로(?: ?슈[거가]| ?칼로리)?"
    "|無糖|砂糖不使用|砂糖なし|糖類ゼロ|カロリゼロ|ゼロカロリ|シュガレス|ノンシュガ",
    "alcoholfree": "alcohol[ -]free|non[ -]?alcoholic|sin alcohol|(?<=cerveza )0[.,]0"
    "|[무논]알(?:코올|콜)|ノンアル(?:コル)?",
    "glutenfree": "gluten[ -]free|sin gluten|글루텐 ?프리|グルテンフリ",
    "lactosefree": "lactose[ -]free|sin lactosa|deslactosad[oa]|락토 ?프리",
    "nonfat": "fat[ -]free|non-fat|무지방|無脂肪|脂肪 ?(?:ゼロ|0(?![\\d.])%?)",
    "lowfat": "low[ -]fat|저지방|低脂肪",
    "unsalted": r"sin sal\b|무염|無塩|食塩不使用|食塩無添加",
    "reducedsalt": r"baj[oa] en (?:sal\b|sodio)|저염|減塩",
    "skinless": "sin piel|껍질 ?(?:없는|제거|벗긴)|皮(?:なし|無し)",
    "trimmed": "脂身(?:なし|無し)",
    "decaf": "descafeinad[oa]|디카페인|カフェインレス|デカフェ",
}
_QUALIFIER = re.compile(
    "|".join(f"(?P<{token}>{pattern})" for token, pattern in _QUALIFIER_PATTERNS.items())
)
_PERCENTAGE = re.compile(r"(\d+)(?:[.,](\d+))? ?(?:%|percent|por ciento|퍼센트|パセント)")
_LEAN_RATIO = re.compile(r"\b([7-9]\d)/\d\d?\b")
_SYNONYMS = {
    "aubergin": "eggplant",
    "beetroot": "beet",
    "bluberri": "blueberri",  # USDA's own misspelling
    "courgett": "zucchini",
    "prawn": "shrimp",
    "wholemeal": "wholewheat",
    "yoghurt": "yogurt",
}
_FINAL_Y = re.compile("(?<=.[^aeiou])y$")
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
    text = _fold_qualifiers(unicodedata.normalize("NFC", text))
    words = _TOKEN.findall(text.translate(KATAKANA_TO_HIRAGANA).translate(_KANA_VARIANTS))
    content_words = [word for word in words if word not in STOP_WORDS] or words
    return [_build_token(word) for word in content_words]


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


def _fold_qualifiers(text: str) -> str:
    """Give each qualifier and percentage one spelling. Ground meat sold as "90/10" is 90% lean."""
    text = _LEAN_RATIO.sub(r"\1%", text)
    text = _PERCENTAGE.sub(lambda match: f" {float(f'{match[1]}.{match[2] or 0}'):g}% ", text)
    return _QUALIFIER.sub(lambda match: f" {match.lastgroup} ", text)


@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def _build_token(word: str) -> str:
    stem = _stem_word(word)
    return unicodedata.normalize("NFD", _SYNONYMS.get(stem, stem))


def _stem_word(word: str) -> str:
    """Reduce an English or Spanish noun and its plural to one stem: berri, tomato, limon."""
    for suffix in ("s", "e"):
        if len(word) > MIN_STEM_LENGTH and not word.endswith("ss"):
            word = word.removesuffix(suffix)
    return _FINAL_Y.sub("i", word)
