"""Lookup and search over all foods."""

import re
from collections.abc import Iterable
from heapq import nsmallest
from typing import NamedTuple

from app.data.foods.name_index import NameIndex
from app.data.foods.prefix_index import PrefixIndex
from app.domain.foods.food_names import build_name_key, join_syllables, tokenize_name
from app.domain.foods.foods import Food
from app.domain.preferences import Locale

# Words that a name can gain or lose and still mean the same food.
NEUTRAL_TOKENS = frozenset(tokenize_name("cooked raw plain steamed sliced small medium large"))
ACCOMPANIMENT = re.compile(r" (with|in|on) .*", re.IGNORECASE)
MAX_QUERY_TOKEN_COUNT = 16


class SearchResult(NamedTuple):
    foods: list[Food]
    is_approximate: bool = False
    """True if no name contains the query, and `foods` only resemble it."""


class FoodCatalog:
    def __init__(self, named_foods: Iterable[Food], usda_foods: Iterable[Food]) -> None:
        self.named_foods = list(named_foods)
        self.usda_foods = sorted(usda_foods, key=_rank_usda_food)
        self._foods_by_id = {food.id: food for food in (*self.usda_foods, *self.named_foods)}
        self._name_index = NameIndex(self.named_foods)
        descriptions = [tokenize_name(food.get_name(Locale.EN)) for food in self.usda_foods]
        self._usda_index = PrefixIndex(descriptions)
        self._usda_foods_by_key = {
            _build_unordered_key(tokens): food
            for tokens, food in zip(descriptions, self.usda_foods, strict=True)
        }

    def find_food(self, food_id: str) -> Food | None:
        return self._foods_by_id.get(food_id)

    def list_strong_matches(self, name: str, locale: Locale) -> list[Food]:
        """Return the foods whose name, alias or USDA description has the same words as `name`."""
        tokens = tokenize_name(name)
        essential_key = "".join(token for token in tokens if token not in NEUTRAL_TOKENS)
        usda_food = self._usda_foods_by_key.get(_build_unordered_key(tokens))
        return [
            *self._name_index.match_exactly("".join(tokens), locale),
            *self._name_index.match_exactly(essential_key, locale),
            *([usda_food] if usda_food else []),
        ]

    def search_foods(self, query: str, locale: Locale, limit: int) -> SearchResult:
        """Return named foods, then USDA foods. Approximate matches apply only if there are none."""
        tokens = _tokenize_query(query)
        if not tokens:
            return SearchResult([])
        words = join_syllables(tokens)
        keys = (build_name_key(query), build_name_key(query.replace(" ", "")), "".join(tokens))
        foods = [food for key in keys for food in self._name_index.match_exactly(key, locale)]
        foods += self._name_index.match_partially(words, locale)
        foods = foods or self.list_strong_matches(query, locale)
        if len(set(foods)) < limit:
            foods += self._search_usda_foods(words, limit)
        is_approximate = not foods
        if is_approximate:
            main_tokens = _tokenize_query(ACCOMPANIMENT.sub("", query))
            foods += self._name_index.match_misspelled("".join(tokens), locale)
            foods += self._name_index.match_contained(main_tokens, locale)
        return SearchResult(list(dict.fromkeys(foods))[:limit], is_approximate)

    def _search_usda_foods(self, words: list[str], limit: int) -> list[Food]:
        indexes = self._usda_index.match_terms(words) or self._usda_index.match_prefixes(words)
        return [self.usda_foods[index] for index in nsmallest(limit, indexes)]


def _tokenize_query(query: str) -> list[str]:
    """Return the tokens of `query` without quantities, such as the 2 of "2 eggs"."""
    tokens = [token for token in tokenize_name(query) if not token[0].isdigit()]
    return tokens[:MAX_QUERY_TOKEN_COUNT]


def _rank_usda_food(food: Food) -> tuple[bool, int]:
    """Put generic foods with short descriptions first. USDA writes brand names in capitals."""
    description = food.get_name(Locale.EN)
    return any(word.isupper() for word in description.split() if len(word) > 2), len(description)


def _build_unordered_key(tokens: list[str]) -> str:
    return " ".join(sorted(set(tokens) - {"raw"}))
