"""Finds the names of foods, activities, meal types and topics. The longest match is used."""

import re
from collections.abc import Iterator
from enum import StrEnum, auto
from functools import cache

from app.data.activities import find_activity, load_activities
from app.data.foods import load_food_catalog
from app.domain.entries.entries import MealType
from app.domain.foods.food_names import build_name_key
from dev.keyword_model.data import index_vocabulary
from dev.keyword_model.parsing.annotated_text import Mention, fold_text

MAX_TERM_TOKENS = 14

_TOKEN = re.compile(r"[a-z]+|[^\s'-]")
# Korean and Japanese do not mark word boundaries, and a short name is often part of another word.
# Each rule is the form of such a name, and what must not come before it or after it.
_SHORT_TERM_RULES = [
    (re.compile(form), re.compile(f"(?:{before})$"), re.compile(after))
    for form, before, after in (
        ("[뛰뛸걷]", "[가-힣]", "(?!)"),
        ("[가-힣]", "[0-9]|(?![랑와과])[가-힣]", "(?![을를이은는도랑과와하에만한두세먹마])[가-힣]"),
        ("[ァ-ー]{1,2}", "[ァ-ー]", "[ァ-ー]"),
        ("[ぁ-ん]{1,2}", "(?![とにはのでや])[ぁ-ん一-龯]", "(?![をとやも])[ぁ-ん]"),
        ("[一-龯]", "(?![朝昼夜晩])[一-龯]", "(?![食飲一二三四五六七八九十半])[一-龯]"),
    )
]


class Topic(StrEnum):
    WATER = auto()
    WEIGHT = auto()
    IDIOM = auto()


def find_terms(text: str) -> Iterator[Mention]:
    tokens = list(_TOKEN.finditer(text))
    stems = [_stem_token(token[0]) for token in tokens]
    previous_end = 0
    for first, token in enumerate(tokens):
        if token.start() < previous_end:
            continue
        for last in reversed(range(first, min(first + MAX_TERM_TOKENS, len(tokens)))):
            start, end = token.start(), tokens[last].end()
            spelling = "".join(part[0] for part in tokens[first : last + 1])
            food = _index_foods().get("".join(stems[first : last + 1]))
            value = _index_exact_terms().get(spelling, food)
            if value and _is_whole_word(text, start, end):
                yield Mention(start, end, value)
                previous_end = end
                break


def _is_whole_word(text: str, start: int, end: int) -> bool:
    for form, before, after in _SHORT_TERM_RULES:
        if form.fullmatch(text, start, end):
            return not (before.search(text, max(0, start - 1), start) or after.match(text, end))
    # Matching ignores spaces, but "어제 육개장" has no "제육" and "물만 두 잔" no "물만두".
    starts_inside_word = " " in text[start:end] and text[start - 1 : start].isalpha()
    return not (starts_inside_word or text[start:end].endswith(" 두"))


def _stem_token(token: str) -> str:
    return build_name_key(token) if token.isascii() and token.isalpha() else token


def _split_name(name: str) -> list[str]:
    return _TOKEN.findall(fold_text(name))


@cache
def _index_foods() -> dict[str, object]:
    """Index by stem, so that plurals match. Of two foods with one name, the first is kept."""
    return {
        "".join(map(_stem_token, _split_name(name))): food
        for food in reversed(load_food_catalog().named_foods)
        for names in food.names.values()
        for name in names
    }


@cache
def _index_exact_terms() -> dict[str, object]:
    """These are not stemmed, since "weights" is not "weight"."""
    values_by_name: dict[str, object] = {
        name: activity
        for activity in load_activities()
        for name in (*activity.names.values(), *activity.aliases)
    }
    for name, activity_id in index_vocabulary("activities").items():
        values_by_name[name] = find_activity(activity_id)
    values_by_name |= {name: MealType(key) for name, key in index_vocabulary("meal_types").items()}
    values_by_name |= {name: Topic(key) for name, key in index_vocabulary("topics").items()}
    return {"".join(_split_name(name)): value for name, value in values_by_name.items()}
