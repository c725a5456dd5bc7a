"""Dates, times and durations as exports and spreadsheets write them. Time zones are ignored."""

import datetime as dt
import re
from functools import cache, lru_cache

from babel.dates import get_month_names

from app.domain.imports.errors import RowError, SkipReason
from app.domain.imports.options import DateOrder
from app.domain.imports.units import SECONDS_BY_UNIT
from app.domain.text import normalize_text, remove_accents

MONTH_LANGUAGES = (
    *("en", "es", "pt", "fr", "de", "it", "ca", "nl", "sv"),
    *("da", "nb", "fi", "pl", "ro", "tr", "id", "ru", "uk"),
)
MAX_DATE_LENGTH = 64
SPREADSHEET_EPOCH = dt.date(1899, 12, 30)
SECONDS_PER_DAY = 86_400

SERIAL_DATE = re.compile(r"(\d{5})([.,]\d+)?")
COMPACT_DATE = re.compile(r"(\d{4})(\d\d)(\d\d)")
YEAR_LAST_DATE = re.compile(r"(?<![\d./-])(\d\d?) ?([./-]) ?(\d\d?) ?\2 ?(\d{4}|\d\d)(?!\d)")
NUMBERED_MONTH = re.compile(r"(\d\d?) ?[월月]")
CLOCK_TIME = re.compile(r"(\d\d?):(\d\d)(?::(\d\d))?")
MORNING = re.compile(r"(?<![a-z])a\.? ?m\b|오전|午前")
AFTERNOON = re.compile(r"(?<![a-z])p\.? ?m\b|오후|午後")
NUMBER = re.compile(r"\d+")
WORD = re.compile(r"[^\W\d_]+")
DURATION_PART = re.compile(r"(\d{1,6}) ?(h|std|시간|時間|m|분|分|s|초|秒)")


# Consecutive rows usually have the same date and time.
@lru_cache(maxsize=16)
def parse_date_time(text: str, order: DateOrder | None) -> tuple[dt.date, dt.time | None]:
    """`order` applies to a date such as 1/5/2027."""
    if len(text) > MAX_DATE_LENGTH:
        raise RowError(SkipReason.INVALID_DATE)
    text = normalize_text(text)
    if serial := SERIAL_DATE.fullmatch(text):
        date = SPREADSHEET_EPOCH + dt.timedelta(days=int(serial[1]))
        return date, _parse_day_fraction(serial[2]) if serial[2] else None
    clock = CLOCK_TIME.search(text)
    try:
        year, month, day = _split_date(text[: clock.start()] if clock else text, order)
        date = dt.date(year + 2000 if year < 100 else year, month, day)
    except (ValueError, OverflowError) as error:
        raise RowError(SkipReason.INVALID_DATE) from error
    return date, parse_time(text) if clock else None


@lru_cache(maxsize=16)
def parse_time(text: str) -> dt.time:
    text = normalize_text(text)
    clock = CLOCK_TIME.search(text)
    if clock is None:
        raise RowError(SkipReason.INVALID_DATE)
    hour, minute, second = (int(part or 0) for part in clock.groups())
    if hour < 12 and AFTERNOON.search(text):
        hour += 12
    elif hour == 12 and MORNING.search(text):
        hour = 0
    try:
        return dt.time(hour, minute, second)
    except ValueError as error:
        raise RowError(SkipReason.INVALID_DATE) from error


def parse_duration_seconds(text: str) -> int | None:
    """Read "1h 5m", "38min" or "1:05:00"."""
    text = normalize_text(text)
    if clock := CLOCK_TIME.fullmatch(text):
        hours, minutes, seconds = (int(part or 0) for part in clock.groups())
        return hours * 3600 + minutes * 60 + seconds
    parts = DURATION_PART.findall(text)
    return sum(int(amount) * SECONDS_BY_UNIT[unit] for amount, unit in parts) if parts else None


def list_date_orders(text: str) -> list[DateOrder]:
    """Return the orders that `text` permits, or none if its date does not depend on the order."""
    match = YEAR_LAST_DATE.search(normalize_text(text[:MAX_DATE_LENGTH]))
    if match is None:
        return []
    first, separator, second = int(match[1]), match[2], int(match[3])
    if first == second or max(first, second) > 31 or not 1 <= min(first, second) <= 12:
        return []
    if second > 12:
        return [DateOrder.MDY]
    # No region writes the month first with dots.
    if first > 12 or separator == ".":
        return [DateOrder.DMY]
    return [DateOrder.DMY, DateOrder.MDY]


def _parse_day_fraction(text: str) -> dt.time:
    seconds = min(round(float(text.replace(",", ".")) * SECONDS_PER_DAY), SECONDS_PER_DAY - 1)
    return dt.time(seconds // 3600, seconds // 60 % 60, seconds % 60)


def _split_date(text: str, order: DateOrder | None) -> tuple[int, int, int]:
    """Return the year, month and day. Raise ValueError if `text` has other than these three."""
    if compact := COMPACT_DATE.fullmatch(text.strip()):
        return int(compact[1]), int(compact[2]), int(compact[3])
    if numbered_month := NUMBERED_MONTH.search(text):
        return _split_day_and_year(NUMBERED_MONTH.sub(" ", text), int(numbered_month[1]))
    numbers = NUMBER.findall(text)
    if len(numbers) == 2:
        return _split_day_and_year(text, _find_named_month(text))
    first, second, third = map(int, numbers)
    if len(numbers[0]) == 4 or order is DateOrder.YMD:
        return first, second, third
    return (third, first, second) if order is DateOrder.MDY else (third, second, first)


def _split_day_and_year(text: str, month: int) -> tuple[int, int, int]:
    first, second = map(int, NUMBER.findall(text))
    return (first, month, second) if first > 31 else (second, month, first)


def _find_named_month(text: str) -> int:
    # A weekday precedes the month and can have the same abbreviation, as Spanish "mar" has.
    for word in reversed(WORD.findall(remove_accents(text))):
        if month := _index_months_by_name().get(word):
            return month
    raise ValueError("text has no month name")


@cache
def _index_months_by_name() -> dict[str, int]:
    """Index each name, and each prefix of three or more letters, that belongs to one month only."""
    months_by_prefix: dict[str, set[int]] = {"mrz": {3}}
    for language in MONTH_LANGUAGES:
        names = [
            *get_month_names("wide", "format", language).items(),
            *get_month_names("wide", "stand-alone", language).items(),
            *get_month_names("abbreviated", "format", language).items(),
        ]
        for month, name in names:
            word = WORD.findall(remove_accents(name.casefold()))[-1]
            for length in range(min(3, len(word)), len(word) + 1):
                months_by_prefix.setdefault(word[:length], set()).add(month)
    unique = {name: min(months) for name, months in months_by_prefix.items() if len(months) == 1}
    # "mar" is also a prefix of Finnish November.
    return {**unique, "mar": 3}
