"""The exercise table, most common exercises first. It is model-written."""

import csv
import re
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from app.domain.preferences import Locale
from app.domain.strength.exercises import MuscleGroup, SetMeasure
from app.domain.text import normalize_text

EXERCISES_PATH = Path(__file__).with_name("exercises.csv")
IMPORT_NAMES_PATH = Path(__file__).with_name("exercise_import_names.csv")
"""Names in Strong and Hevy. They are not aliases, which the app downloads for its search."""
NAME_AND_EQUIPMENT = re.compile(r"([^()]+)\(([^()]+)\)")
SEPARATORS_AND_PLURAL = re.compile(r"[\s_-]|(?<=ss)es$|(?<!s)s$")


@dataclass(frozen=True)
class Exercise:
    id: str
    muscle_group: MuscleGroup
    measure: SetMeasure
    activity_id: str
    names: dict[Locale, str]
    aliases: list[str]


@cache
def load_exercises() -> list[Exercise]:
    with EXERCISES_PATH.open(encoding="utf-8", newline="") as file:
        return [_parse_exercise(row) for row in csv.DictReader(file)]


def load_import_names() -> dict[str, list[str]]:
    with IMPORT_NAMES_PATH.open(encoding="utf-8", newline="") as file:
        return {row["id"]: row["names"].split("|") for row in csv.DictReader(file)}


def find_exercise(name: str) -> Exercise | None:
    """Return the exercise with `name` as its id, its name in any language or an alias.

    "Shrug (Dumbbell)" is also tried as "Dumbbell Shrug". It is never tried as "Shrug", because
    the loads of different equipment are not comparable.
    """
    exercises = _index_exercises_by_name()
    exercise = exercises.get(_build_name_key(name))
    if exercise is None and (parts := NAME_AND_EQUIPMENT.fullmatch(normalize_text(name))):
        return exercises.get(_build_name_key(f"{parts[2]} {parts[1]}"))
    return exercise


@cache
def _index_exercises_by_name() -> dict[str, Exercise]:
    import_names = load_import_names()
    return {
        _build_name_key(name): exercise
        for exercise in load_exercises()
        for name in (
            exercise.id,
            *exercise.names.values(),
            *exercise.aliases,
            *import_names.get(exercise.id, []),
        )
    }


def _build_name_key(name: str) -> str:
    return SEPARATORS_AND_PLURAL.sub("", normalize_text(name))


def _parse_exercise(row: dict[str, str]) -> Exercise:
    return Exercise(
        id=row["id"],
        muscle_group=MuscleGroup(row["muscle_group"]),
        measure=SetMeasure(row["measure"]),
        activity_id=row["activity_id"],
        names={locale: row[locale] for locale in Locale},
        aliases=row["aliases"].split("|") if row["aliases"] else [],
    )
