"""Rules of the menstrual cycle."""

from enum import StrEnum, auto


class Flow(StrEnum):
    SPOTTING = auto()
    LIGHT = auto()
    MEDIUM = auto()
    HEAVY = auto()
