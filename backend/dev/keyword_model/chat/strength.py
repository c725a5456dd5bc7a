"""Reads a list of exercises in one phrasing: "bench press 3x8 at 80 kg, squat 5x5 at 100 kg"."""

import re

from app.data.activities import load_activities
from app.data.exercises import find_exercise
from app.domain.preferences import Locale
from app.domain.strength.exercises import STRENGTH_ACTIVITY_ID
from app.domain.text import normalize_text
from app.services.chat.operations.workout import WorkoutOperation
from app.services.chat.operations.workout_exercises import StatedExercise

SEPARATOR = re.compile(r", |[;、]| and | y ")
EXERCISE = re.compile(
    r"(?P<name>\D+?) ?(?P<sets>\d+) ?[x×] ?(?P<reps>\d+)"
    r"(?: (?:at |with |con |@ ?)?(?P<load>\d+(?:[.,]\d+)?) ?(?P<unit>kg|lb)s?)?"
)


def read_strength_workout(text: str, language: Locale) -> WorkoutOperation | None:
    """Return None unless every part of `text` is a known exercise in that phrasing."""
    parts = SEPARATOR.split(normalize_text(text).rstrip(".。!"))
    exercises = list(filter(None, (_read_exercise(part, language) for part in parts)))
    if len(exercises) < len(parts):
        return None
    [activity] = [item for item in load_activities() if item.id == STRENGTH_ACTIVITY_ID]
    name = exercises[0].name if len(exercises) == 1 else activity.names[language]
    return WorkoutOperation(action="workout", name=name, exercises=exercises)


def _read_exercise(text: str, language: Locale) -> StatedExercise | None:
    match = EXERCISE.fullmatch(text.strip())
    exercise = find_exercise(match["name"]) if match else None
    if match is None or exercise is None:
        return None
    fields = {"name": exercise.names[language], "sets": match["sets"], "reps": match["reps"]}
    if match["load"]:
        fields[match["unit"]] = match["load"].replace(",", ".")
    return StatedExercise.model_validate(fields)
