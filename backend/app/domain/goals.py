"""Rules of a 7-day goal."""

from enum import StrEnum, auto


class GoalMetric(StrEnum):
    WATER_GLASSES = auto()
    WORKOUT_MINUTES = auto()
    STEP_COUNT = auto()
    MEAL_COUNT = auto()
    SUGAR_GRAMS = auto()
    SLEEP_MINUTES = auto()
    FASTING_HOURS = auto()
    MANUAL = auto()


class GoalState(StrEnum):
    ACTIVE = auto()
    RECAP_DUE = auto()
    CLOSED = auto()
