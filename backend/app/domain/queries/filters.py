"""Matching of a query's filter to the names of entries."""

from functools import lru_cache

from app.domain.entries.entries import MealType
from app.domain.foods.food_names import build_name_key, tokenize_name

# An activity also covers every id that contains its own, as `running` covers `trail_running`.
RELATED_ACTIVITY_IDS = {
    "running": {"jogging"},
    "jogging": {"running", "trail_running"},
    "cycling": {"stationary_bike", "spinning", "mountain_biking", "electric_bike"},
    "strength_training": {"gym", "bench_press", "deadlifts", "squats", "powerlifting"},
    "gym": {"strength_training", "bench_press", "deadlifts", "squats", "powerlifting"},
}
GENERIC_FILTER_KEYS = {
    build_name_key(word)
    for word in ("", "all", "any", "none", "meal", "food", "workout", "exercise")
}


def is_generic_filter(filter_text: str) -> bool:
    """Whether the text names no particular thing, and so must not exclude any entry."""
    return build_name_key(filter_text) in GENERIC_FILTER_KEYS


def find_meal_type(filter_text: str) -> MealType | None:
    key = build_name_key(filter_text)
    return next((meal_type for meal_type in MealType if build_name_key(meal_type) == key), None)


@lru_cache(maxsize=4096)
def is_name_match(filter_text: str, name: str) -> bool:
    """Latin text matches whole words, so that "egg" matches "Boiled eggs" but not "Eggplant"."""
    tokens = tokenize_name(filter_text)
    if all(token.isascii() for token in tokens):
        return bool(tokens) and set(tokens) <= set(tokenize_name(name))
    return build_name_key(filter_text) in build_name_key(name)


def is_activity_match(filter_id: str, activity_id: str) -> bool:
    is_variant = f"_{filter_id}_" in f"_{activity_id}_"
    return is_variant or activity_id in RELATED_ACTIVITY_IDS.get(filter_id, ())
