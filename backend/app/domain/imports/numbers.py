"""Numbers as exports and spreadsheets write them."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from app.domain.imports.errors import RowError, SkipReason

MAX_NUMBER_LENGTH = 32
EMPTY_VALUES = {"", "-", "--", "–", "—", "n/a", "#n/a", "na", "null", "nan"}
PLAIN_NUMBER = re.compile(r"-?[0-9]{1,9}(\.[0-9]{1,2})?")
AMBIGUOUS_NUMBER = re.compile(r"[-+]?[1-9]\d{0,2}([.,])\d{3}")
"""Either separator can mark decimals or thousands in "1,200" and "1.200"."""
NUMBER_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"[-+]?(?=[.,]?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?(e[-+]?\d\d?)?"),
    ",": re.compile(r"[-+]?(?=[.,]?\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?(e[-+]?\d\d?)?"),
}
GROUP_SEPARATOR = re.compile(r"[., '’]")


@dataclass(frozen=True)
class NumberFormat:
    """What the unambiguous numbers of a file show about it."""

    decimal_separator: str | None = None
    has_three_decimals: bool = False


def parse_number(text: str, number_format: NumberFormat, max_grouped: float = 0) -> float | None:
    """Return None for an empty value.

    If `number_format` does not decide a value such as "1,200", it is read as thousands when the
    result is at most `max_grouped`.
    """
    if PLAIN_NUMBER.fullmatch(text):
        return float(text)
    text = _normalize_number(text)
    if text in EMPTY_VALUES:
        return None
    if ambiguous := AMBIGUOUS_NUMBER.fullmatch(text):
        grouped = float(text.replace(ambiguous[1], ""))
        if number_format.decimal_separator not in (None, ambiguous[1]):
            return grouped
        is_decimal = number_format.has_three_decimals or abs(grouped) > max_grouped
        return grouped / 1000 if is_decimal else grouped
    for separator, pattern in NUMBER_BY_DECIMAL_SEPARATOR.items():
        if len(text) <= MAX_NUMBER_LENGTH and pattern.fullmatch(text):
            return float(".".join(GROUP_SEPARATOR.sub("", part) for part in text.split(separator)))
    raise RowError(SkipReason.INVALID_NUMBER)


def detect_number_format(cells: Iterable[str]) -> NumberFormat:
    decimal_counts: dict[str, list[int]] = {}
    for text in map(_normalize_number, cells):
        if len(text) > MAX_NUMBER_LENGTH or AMBIGUOUS_NUMBER.fullmatch(text):
            continue
        for separator, pattern in NUMBER_BY_DECIMAL_SEPARATOR.items():
            if separator in text and pattern.fullmatch(text):
                decimal_counts.setdefault(separator, []).append(len(text.partition(separator)[2]))
    if not decimal_counts:
        return NumberFormat()
    separator = max(decimal_counts, key=lambda candidate: len(decimal_counts[candidate]))
    return NumberFormat(separator, has_three_decimals=max(decimal_counts[separator]) >= 3)


def _normalize_number(text: str) -> str:
    return unicodedata.normalize("NFKC", text).lower().replace("−", "-").strip()
