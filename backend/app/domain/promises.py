"""Rules of a daily promise."""

from enum import StrEnum, auto


class Mission(StrEnum):
    NONE = auto()
    PHRASE = auto()
    MATH = auto()
    PHOTO = auto()
