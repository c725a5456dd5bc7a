"""The choices that describe a user."""

from enum import StrEnum, auto

AI_CONSENT_VERSION = 2
"""Increment when the consent text changes; every user is then asked again."""


class Locale(StrEnum):
    EN = auto()
    ES = auto()
    KO = auto()
    JA = auto()


class Units(StrEnum):
    METRIC = auto()
    IMPERIAL = auto()


class CoachTone(StrEnum):
    WARM = auto()
    ENERGETIC = auto()
    PLAIN = auto()


class Sex(StrEnum):
    FEMALE = auto()
    MALE = auto()
    UNSTATED = auto()


class BodyType(StrEnum):
    SLIM = auto()
    AVERAGE = auto()
    ATHLETIC = auto()
    FULL = auto()


class ActivityLevel(StrEnum):
    SEDENTARY = auto()
    LIGHT = auto()
    MODERATE = auto()
    HIGH = auto()


class Preference(StrEnum):
    EAT_LESS_SUGAR = auto()
    MOVE_MORE = auto()
    DRINK_MORE_WATER = auto()
    SLEEP_EARLIER = auto()
    TRACK_CYCLE = auto()
    TRY_FASTING = auto()
