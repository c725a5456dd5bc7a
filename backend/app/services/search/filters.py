"""The SQL condition under which a record matches a search query."""

from collections.abc import Iterable
from functools import cache

from sqlalchemy import ColumnElement, and_, func, literal_column
from sqlalchemy.dialects.postgresql import JSONB, array

from app.data.activities import Activity, load_activities
from app.data.exercises import Exercise, load_exercises
from app.domain.entries.search_terms import fold_search_text
from app.domain.preferences import Locale
from app.domain.sync.records import Collection
from app.models.cycle import CycleEntry
from app.models.entries import MealEntry, WaterEntry, WeightEntry, WorkoutEntry
from app.models.mood_days import MoodDay
from app.models.profiles import Profile
from app.models.users import User

WATER_NAMES = ("Water", "Agua", "물", "水", "水分")
WEIGHT_NAMES = ("Weight", "Peso", "체중", "体重")

_EXERCISE_IDS = func.jsonb_path_query_array(
    WorkoutEntry.exercises, literal_column("'$[*].exercise_id'"), type_=JSONB
)
_fold_name = cache(fold_search_text)


def build_match_filters(
    user: User, profile: Profile | None, words: list[str]
) -> dict[Collection, ColumnElement[bool]]:
    """Return a filter for each collection that `user` tracks. Every word must match."""
    filters: dict[Collection, ColumnElement[bool]] = {}
    if user.tracking.meals:
        filters[Collection.MEALS] = ~MealEntry.is_draft & _match_text(MealEntry, words)
    if user.tracking.workouts:
        word_filters = (_match_workout(word, user.locale) for word in words)
        filters[Collection.WORKOUTS] = and_(~WorkoutEntry.is_draft, *word_filters)
    if user.tracking.mood:
        filters[Collection.MOOD_DAYS] = _match_text(MoodDay, words)
    if profile and profile.cycle_tracking:
        filters[Collection.CYCLE_DAYS] = _match_text(CycleEntry, words)
    if user.tracking.water and _is_type_name(words, WATER_NAMES):
        filters[Collection.WATER] = ~WaterEntry.is_draft
    if user.tracking.weight and _is_type_name(words, WEIGHT_NAMES):
        filters[Collection.WEIGHTS] = ~WeightEntry.is_draft
    return filters


def _match_text(
    model: type[MealEntry | MoodDay | CycleEntry], words: list[str]
) -> ColumnElement[bool]:
    return and_(*(model.search_text.contains(word, autoescape=True) for word in words))


def _match_workout(word: str, locale: Locale) -> ColumnElement[bool]:
    condition = WorkoutEntry.search_text.contains(word, autoescape=True)
    if activity_ids := _list_matching_ids(load_activities(), word, locale):
        condition |= WorkoutEntry.activity_id.in_(activity_ids)
    if exercise_ids := _list_matching_ids(load_exercises(), word, locale):
        condition |= _EXERCISE_IDS.has_any(array(exercise_ids))
    return condition


def _list_matching_ids(rows: Iterable[Activity | Exercise], word: str, locale: Locale) -> list[str]:
    """Match any part of the name in `locale`, but only whole words of other names and aliases."""
    return [
        row.id
        for row in rows
        if word in _fold_name(row.names[locale])
        or any(word in _fold_name(name).split() for name in (*row.names.values(), *row.aliases))
    ]


def _is_type_name(words: list[str], names: Iterable[str]) -> bool:
    return any(words == [_fold_name(name)] for name in names)
