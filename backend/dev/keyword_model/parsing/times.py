"""Finds times of day and days: "at 7:30 pm", "오후 3시 반", "ayer", "3 days ago", "on Monday"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from dev.keyword_model.data import build_word_pattern, get_cue, index_vocabulary
from dev.keyword_model.parsing.annotated_text import Mention
from dev.keyword_model.parsing.quantities import NUMBER_PATTERN, parse_number

FIRST_ASSUMED_MORNING_HOUR = 6

_NO_UNIT_AFTER = rf"(?![0-9]|[.,][0-9]| ?{build_word_pattern('units')})"
_MINUTE = r"(?::(?P<minute>[0-5][0-9])|(?P<half> y media))"
_SUFFIX = r"(?: ?[ap]m\b| in the (?:morning|afternoon|evening)| de la (?:manana|tarde|noche))"
_CLOCK_PATTERNS = [
    re.compile(pattern)
    for pattern in (
        rf"\b(?:at|a las?) (?!an?\b|un\b)(?P<hour>{NUMBER_PATTERN}){_MINUTE}?{_NO_UNIT_AFTER}"
        rf"{_SUFFIX}?",
        rf"(?<![0-9])(?P<hour>[0-9]{{1,2}})(?=:[0-5][0-9]| ?[ap]m\b){_MINUTE}?{_SUFFIX}?",
        r"(?:(?:오전|오후|아침|저녁|새벽|밤|午前|午後|夕方|(?<![今昨])[朝夜])[ の]?)?"
        rf"(?P<hour>{NUMBER_PATTERN}) ?[시時](?![간間작])"
        r"(?: ?(?P<minute>[0-5]?[0-9])[분分]| ?(?P<half>[반半]))?",
    )
]
_DAYS_AGO = re.compile(
    rf"({NUMBER_PATTERN}) ?(?:days? ago|일 ?전|日前)|hace ({NUMBER_PATTERN}) dias?"
)
# "La mañana" is the morning, and "mañana" alone is tomorrow.
_NAMED_DAY = re.compile(rf"(?<!\bla ){build_word_pattern('days_ago')}")
_WEEKDAY = re.compile(build_word_pattern("weekdays"))


@dataclass(frozen=True)
class ClockTime:
    text: str
    """HH:MM."""


@dataclass(frozen=True)
class RelativeDay:
    days_ago: int
    time: str | None = None
    """The usual HH:MM, if the name is also a part of the day: "last night"."""


@dataclass(frozen=True)
class Weekday:
    iso_number: int


def find_clock_times(text: str) -> Iterator[Mention]:
    matches = [match for pattern in _CLOCK_PATTERNS for match in pattern.finditer(text)]
    previous_end = 0
    for match in sorted(matches, key=lambda match: match.start()):
        hour = int(parse_number(match["hour"]))
        if match.start() >= previous_end and hour < 24:
            minute = 30 if match["half"] else int(match["minute"] or 0)
            hour = _convert_to_24_hours(hour, match[0], text)
            yield Mention(*match.span(), ClockTime(f"{hour:02}:{minute:02}"))
            previous_end = match.end()


def find_days(text: str) -> Iterator[Mention]:
    for match in _DAYS_AGO.finditer(text):
        yield Mention(*match.span(), RelativeDay(int(parse_number(match[1] or match[2]))))
    for match in _NAMED_DAY.finditer(text):
        days_ago = int(index_vocabulary("days_ago")[match[0]])
        time = index_vocabulary("day_parts").get(match[0])
        yield Mention(*match.span(), RelativeDay(days_ago, time))
    for match in _WEEKDAY.finditer(text):
        yield Mention(*match.span(), Weekday(int(index_vocabulary("weekdays")[match[0]])))


def _convert_to_24_hours(hour: int, time_text: str, sentence: str) -> int:
    if hour == 0 or hour > 12:
        return hour
    for text in (time_text, sentence):
        if get_cue("afternoon").search(text):
            return hour % 12 + 12
        if get_cue("morning").search(text):
            return hour % 12
    return hour + 12 if hour < FIRST_ASSUMED_MORNING_HOUR else hour
