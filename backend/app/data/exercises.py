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


def find_exercise(name: str) -> Exercise | None:
    """Return the exercise with `name` as its id, its name in any language or an alias."""
    return _index_exercises_by_name().get(_build_name_key(name))


@cache
def _index_exercises_by_name() -> dict[str, Exercise]:
    return {
        _build_name_key(name): exercise
        for exercise in load_exercises()
        for name in (exercise.id, *exercise.names.values(), *exercise.aliases)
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
