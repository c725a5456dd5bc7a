"""How the user felt on one day."""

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
