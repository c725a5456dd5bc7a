"""Rules of a fasting session."""

from enum import StrEnum, auto


class FastPlan(StrEnum):
    HOURS_12 = "12:12"
    HOURS_14 = "14:10"
    HOURS_16 = "16:8"
    HOURS_18 = "18:6"
    HOURS_20 = "20:4"


class FastState(StrEnum):
    ACTIVE = auto()
    COMPLETED = auto()
    BROKEN = auto()
