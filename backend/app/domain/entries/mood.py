"""How the user felt on one day."""

from collections.abc import Mapping
from datetime import date, timedelta
from enum import StrEnum, auto


class Mood(StrEnum):
    """From worst to best."""

    AWFUL = auto()
    LOW = auto()
    OKAY = auto()
    GOOD = auto()
    GREAT = auto()


class Symptom(StrEnum):
    TIRED = auto()
    HEADACHE = auto()
    CRAMPS = auto()
    BLOATED = auto()
    SORE = auto()
    STRESSED = auto()
    CRAVINGS = auto()
    NAUSEA = auto()
    POOR_SLEEP = auto()
    ENERGETIC = auto()


def count_low_days(moods_by_date: Mapping[date, Mood], today: date) -> int:
    """Count the consecutive awful or low days up to `today`, or to yesterday if it has no mood."""
    last_date = today if today in moods_by_date else today - timedelta(days=1)
    day_count = 0
    while moods_by_date.get(last_date - timedelta(days=day_count)) in (Mood.AWFUL, Mood.LOW):
        day_count += 1
    return day_count
