"""The identity and the attributes of an exercise."""

import unicodedata
from enum import StrEnum

CUSTOM_ID_PREFIX = "custom:"
STRENGTH_ACTIVITY_ID = "strength_training"


class MuscleGroup(StrEnum):
    CHEST = "chest"
    BACK = "back"
    SHOULDERS = "shoulders"
    BICEPS = "biceps"
    TRICEPS = "triceps"
    FOREARMS = "forearms"
    QUADS = "quads"
    HAMSTRINGS = "hamstrings"
    GLUTES = "glutes"
    CALVES = "calves"
    CORE = "core"
    FULL_BODY = "full_body"


class SetMeasure(StrEnum):
    """What a set of an exercise usually records. `load` is a load and reps."""

    LOAD = "load"
    REPS = "reps"
    SECONDS = "seconds"


def build_custom_exercise_id(name: str) -> str:
    """Derive the id from `name`, so that offline devices and chat agree on it."""
    return CUSTOM_ID_PREFIX + " ".join(unicodedata.normalize("NFKC", name).lower().split())
