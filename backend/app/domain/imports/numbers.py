"""Numbers as exports and spreadsheets write them."""

import re
import unicodedata

from app.domain.imports.errors import RowError, SkipReason

MAX_NUMBER_LENGTH = 32
EMPTY_VALUES = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "null", "nan"}
PLAIN_NUMBER = re.compile(r"-?[0-9]{1,9}(\.[0-9]{1,2})?")
AMBIGUOUS_NUMBER = re.compile(r"[-+]?[1-9]\d{0,2}([.,])\d{3}")
"""Either separator can mark decimals or thousands in "1,200" and "1.200"."""
NUMBER_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"[-+]?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+(e[-+]?\d{1,2})?)?"),
    ",": re.compile(r"[-+]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+(e[-+]?\d{1,2})?)?"),
}
NON_DECIMAL_CHARACTERS = re.compile(r"[., '’]")


def parse_number(text: str, decimal_separator: str | None, max_grouped: float = 0) -> float | None:
    """Return None for an empty value.

    `decimal_separator` is the file's, and decides only a value such as "1,200". Without one, that
    value is read as thousands if the result is at most `max_grouped`.
    """
    if PLAIN_NUMBER.fullmatch(text):
        return float(text)
    text = _normalize_number(text)
    if text in EMPTY_VALUES:
        return None
    if ambiguous := AMBIGUOUS_NUMBER.fullmatch(text):
        grouped = float(text.replace(ambiguous[1], ""))
        if decimal_separator is None:
            is_grouped = abs(grouped) <= max_grouped
        else:
            is_grouped = ambiguous[1] != decimal_separator
        return grouped if is_grouped else grouped / 1000
    for separator, pattern in NUMBER_BY_DECIMAL_SEPARATOR.items():
        if len(text) <= MAX_NUMBER_LENGTH and text != "+" and pattern.fullmatch(text):
            whole, _, fraction = text.partition(separator)
            return float(f"{NON_DECIMAL_CHARACTERS.sub('', whole)}.{fraction or 0}")
    raise RowError(SkipReason.INVALID_NUMBER)


def find_decimal_separator(text: str) -> str | None:
    """Return the decimal separator of `text`, if it is a number with only one reading."""
    text = _normalize_number(text)
    if AMBIGUOUS_NUMBER.fullmatch(text):
        return None
    for separator, pattern in NUMBER_BY_DECIMAL_SEPARATOR.items():
        if separator in text and pattern.fullmatch(text):
            return separator
    return None


def _normalize_number(text: str) -> str:
    return unicodedata.normalize("NFKC", text).lower().replace("−", "-").removesuffix("%").strip()
