"""The activity table.

MET values and codes: Herrmann et al., 2024 Adult Compendium of Physical Activities.
Names, aliases and usual paces are model-written.
"""

import csv
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

from app.domain.entries.activity_names import find_contained_name
from app.domain.preferences import Locale
from app.domain.text import normalize_text

ACTIVITIES_PATH = Path(__file__).with_name("activities.csv")


@dataclass(frozen=True)
class Activity:
    id: str
    compendium_code: str
    met: float
    speed_kmh: float | None
    seconds_per_rep: float | None
    names: dict[Locale, str]
    aliases: list[str]


@cache
def load_activities() -> list[Activity]:
    with ACTIVITIES_PATH.open(encoding="utf-8", newline="") as file:
        return [_parse_activity(row) for row in csv.DictReader(file)]


def find_activity(name: str) -> Activity | None:
    """Return the activity with `name` as its id, its name in any language or an alias."""
    return _index_activities_by_name().get(normalize_text(name))


# It scans every known name, and an import repeats a few names thousands of times.
@lru_cache(maxsize=256)
def find_activity_in_name(name: str) -> Activity | None:
    """Return the activity that a longer `name`, such as "Morning run", contains."""
    known_name = find_contained_name(name, _index_activities_by_name())
    return find_activity(known_name) if known_name else None


@cache
def _index_activities_by_name() -> dict[str, Activity]:
    return {
        normalize_text(name): activity
        for activity in load_activities()
        for name in (activity.id, *activity.names.values(), *activity.aliases)
    }


def _parse_activity(row: dict[str, str]) -> Activity:
    return Activity(
        id=row["id"],
        compendium_code=row["compendium_code"],
        met=float(row["met"]),
        speed_kmh=float(row["speed_kmh"]) if row["speed_kmh"] else None,
        seconds_per_rep=float(row["seconds_per_rep"]) if row["seconds_per_rep"] else None,
        names={locale: row[locale] for locale in Locale},
        aliases=row["aliases"].split("|") if row["aliases"] else [],
    )
