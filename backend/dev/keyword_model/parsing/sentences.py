"""Splits a message into sentences, and detects its language."""

import re
import unicodedata

from app.domain.preferences import Locale
from dev.keyword_model.data import get_cue
from dev.keyword_model.parsing.annotated_text import AnnotatedText, fold_text
from dev.keyword_model.parsing.quantities import find_quantities
from dev.keyword_model.parsing.terms import find_terms
from dev.keyword_model.parsing.times import find_clock_times, find_days

_SENTENCE_BOUNDARY = re.compile(r"(?<=[!?。\n])|(?<=\.)\s|\b(?:and|y) (?=remind me|recu[eé]rdame)")
_DOTTED_MERIDIEM = re.compile(r"(?<![a-z])([ap])\. ?m\.", re.IGNORECASE)


def parse_sentences(message: str) -> list[AnnotatedText]:
    text = _DOTTED_MERIDIEM.sub(r"\1m", unicodedata.normalize("NFKC", message))
    sentences = (" ".join(sentence.split()) for sentence in _SENTENCE_BOUNDARY.split(text))
    return [parse_annotated_text(sentence) for sentence in sentences if sentence]


def parse_annotated_text(text: str) -> AnnotatedText:
    """Each finder skips the spans that earlier ones matched, so "at 7" is never an amount."""
    folded = fold_text(text)
    annotated_text = AnnotatedText(text, folded, masked=folded)
    for find_mentions in (find_clock_times, find_days, find_terms, find_quantities):
        annotated_text = annotated_text.add_mentions(find_mentions(annotated_text.masked))
    return annotated_text


def detect_language(message: str, default: Locale) -> Locale:
    text = fold_text(unicodedata.normalize("NFKC", message))
    if re.search("[가-힣]", text):
        return Locale.KO
    if re.search("[ぁ-ヶ一-龯]", text):
        return Locale.JA
    english_count = len(get_cue("english").findall(text))
    spanish_count = len(get_cue("spanish").findall(text))
    if english_count == spanish_count:
        return default
    return Locale.EN if english_count > spanish_count else Locale.ES
