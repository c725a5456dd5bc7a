"""Matches queries against USDA's English descriptions."""

import re
from collections.abc import Iterable
from heapq import nsmallest
from typing import NamedTuple

from app.data.foods.prefix_index import PrefixIndex
from app.domain.foods.food_names import tokenize_name
from app.domain.foods.foods import Food
from app.domain.preferences import Locale

# Text that does not distinguish a food from the plain one.
_DEFAULT_DETAIL = re.compile(
    r"\(.*?\)|\b(raw|cooked|boiled|drained|plain|regular|(dry|moist) heat"
    r"|without salt|no added fat|or cupcake"
    r"|from (dried|fresh)|mixed species|mature seeds|ready-to-\w+)\b"
)
# USDA's class name before the food's own, as in "Fish, haddock". "Soup" is excluded, because
# "Soup, tomato, canned" is not canned tomato.
_CLASS_NAME = re.compile(
    "(Alcoholic beverage|Beverages|Bread|Candies|Cheese|Cookie|Crustaceans|Fish|Game meat|Melons"
    "|Mollusks|Mushrooms|Nuts|Sauce|Seeds|Snacks|Spices|Squash|Tea),"
)
_INGREDIENT_FORM = re.compile(
    r"\b(baby ?food|toddler|infant|powder|mix|oil|flour|dehydrated|concentrate|condensed"
    r"|unprepared|dough|imitation|as ingredient|for use)\b|^fat,|mature seeds, raw",
    re.IGNORECASE,
)
# USDA writes brand names in capitals.
_BRAND_WORD = re.compile(r"\b(?!BBQ|USDA)(?:Mc)?[A-Z]{3}[\w']*")


class Description(NamedTuple):
    food: Food
    tokens: list[str]
    essential_tokens: list[str]
    """The tokens without default details. A class name is the first of them."""
    class_token_count: int
    brand_tokens: list[str]
    rank: tuple[int, ...]


class BrandedText(NamedTuple):
    """The space-separated tokens of a branded food's brand and of its whole description."""

    brand: str
    description: str

    def is_named_by(self, words: list[str]) -> bool:
        """Require adjacent `words` or a brand word, as a description has many unrelated words."""
        is_phrase = " ".join(words) in self.description
        return is_phrase or any(f" {word}" in f" {self.brand}" for word in words)


class DescriptionIndex:
    """Every method returns the best match first: prepared, unbranded, no soup, fewest details."""

    def __init__(self, foods: Iterable[Food]) -> None:
        descriptions = sorted(map(_parse_description, foods), key=lambda item: item.rank)
        self._foods = [description.food for description in descriptions]
        self._prefix_index = PrefixIndex(description.tokens for description in descriptions)
        self._branded_texts = {
            index: BrandedText(" ".join(item.brand_tokens), " ".join(item.tokens))
            for index, item in enumerate(descriptions)
            if item.brand_tokens
        }
        self._foods_by_key: dict[str, Food] = {}
        self._foods_by_essential_key: dict[str, Food] = {}
        for food, tokens, essential_tokens, class_token_count, *_ in descriptions:
            self._foods_by_key.setdefault(_build_key(tokens), food)
            for start in {0, class_token_count}:
                self._foods_by_essential_key.setdefault(_build_key(essential_tokens[start:]), food)

    def match_exactly(self, tokens: list[str]) -> list[Food]:
        """Return the food whose description has exactly `tokens`, in any order."""
        food = self._foods_by_key.get(_build_key(tokens))
        return [food] if food else []

    def match_essentially(self, tokens: list[str]) -> list[Food]:
        """Like `match_exactly`, but the description may add a class name and default details."""
        food = self._foods_by_essential_key.get(" ".join(sorted(set(tokens))))
        return [food] if food else []

    def match_words(self, words: list[str], limit: int) -> list[Food]:
        return self._list_foods(self._prefix_index.match_terms(words), words, limit)

    def match_prefixes(self, words: list[str], limit: int) -> list[Food]:
        return self._list_foods(self._prefix_index.match_prefixes(words), words, limit)

    def _list_foods(self, indexes: set[int], words: list[str], limit: int) -> list[Food]:
        excluded_indexes = {
            index
            for index in indexes & self._branded_texts.keys()
            if not self._branded_texts[index].is_named_by(words)
        }
        return [self._foods[index] for index in nsmallest(limit, indexes - excluded_indexes)]


def _parse_description(food: Food) -> Description:
    text = food.get_name(Locale.EN)
    tokens = tokenize_name(text)
    essential_text, detail_count = _DEFAULT_DETAIL.subn("", text)
    essential_tokens = tokenize_name(essential_text) if detail_count else tokens
    class_name = _CLASS_NAME.match(text)
    class_token_count = len(class_name[1].split()) if class_name else 0
    brand_tokens = tokenize_name(" ".join(_BRAND_WORD.findall(text)))
    rank = (
        bool(_INGREDIENT_FORM.search(text)),
        bool(brand_tokens),
        "soup" in tokens,
        len(essential_tokens) - class_token_count,
        len(text),
    )
    return Description(food, tokens, essential_tokens, class_token_count, brand_tokens, rank)


def _build_key(tokens: list[str]) -> str:
    return " ".join(sorted(set(tokens) - {"raw"}))
