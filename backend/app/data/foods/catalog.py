"""Lookup and search over all foods."""

import re
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from app.data.foods.description_index import DescriptionIndex
from app.data.foods.name_index import NameIndex
from app.domain.foods.food_names import build_name_key, join_syllables, tokenize_name
from app.domain.foods.food_states import split_states
from app.domain.foods.foods import Food
from app.domain.preferences import Locale

# Words that a name can gain or lose and still mean the same food.
NEUTRAL_TOKENS = frozenset(
    tokenize_name("cooked uncooked raw dry plain steamed sliced small medium large")
)
ACCOMPANIMENT = re.compile(r" (with|in|on) .*", re.IGNORECASE)
QUANTITY_TOKEN = re.compile(r"\d[^%]*")
MEASURE = re.compile(
    r"\b(glass|cup|bowl|plate|slice|piece|can|bottle|vaso|copa|taza|plato|rebanada|trozo|lata)"
    r"e?s? (of|de) "
    r"| [한두세네반] ?(잔|컵|개|그릇|공기|조각|병|캔|접시|봉지)$",
    re.IGNORECASE,
)
MAX_QUERY_TOKEN_COUNT = 16


class SearchResult(NamedTuple):
    foods: list[Food]
    is_approximate: bool = False
    """True if no name contains the query, and `foods` only resemble it."""


class FoodCatalog:
    def __init__(self, named_foods: Iterable[Food], usda_foods: Iterable[Food]) -> None:
        self.named_foods = list(named_foods)
        self.usda_foods = list(usda_foods)
        self._foods_by_id = {food.id: food for food in (*self.usda_foods, *self.named_foods)}
        self._description_index = DescriptionIndex(self.usda_foods)
        self._name_index = NameIndex(self.named_foods)

    def find_food(self, food_id: str) -> Food | None:
        return self._foods_by_id.get(food_id)

    def list_strong_matches(self, name: str, locale: Locale) -> list[Food]:
        """Return the foods whose name, alias or USDA description has the same words as `name`."""
        tokens = tokenize_name(name)
        essential_key = "".join(token for token in tokens if token not in NEUTRAL_TOKENS)
        return [
            *self._name_index.match_exactly("".join(tokens), locale),
            *self._name_index.match_exactly(essential_key, locale),
            *self._description_index.match_exactly(tokens),
        ]

    def search_foods(self, query: str, locale: Locale, limit: int) -> SearchResult:
        """Return the best matches first. Approximate matches apply only if there are no others."""
        tokens = _tokenize_query(query)
        if not tokens:
            return SearchResult([])
        foods: dict[Food, None] = {}
        for matches in self._iterate_matches(query, tokens, locale, limit):
            foods |= dict.fromkeys(matches)
            if len(foods) >= limit:
                break
        if foods:
            return SearchResult(list(foods)[:limit])
        misspelled = self._name_index.match_misspelled("".join(tokens), locale)
        contained = self._name_index.match_contained(
            _tokenize_query(ACCOMPANIMENT.sub("", query)), locale
        )
        # A query of known words, such as "kale salad", is not a misspelling of "Cobb salad".
        is_known = all(self._name_index.has_word(word, locale) for word in join_syllables(tokens))
        similar_foods = contained + misspelled if is_known else misspelled + contained
        return SearchResult(list(dict.fromkeys(similar_foods))[:limit], is_approximate=True)

    def _iterate_matches(
        self, query: str, tokens: list[str], locale: Locale, limit: int
    ) -> Iterator[list[Food]]:
        """Yield groups of matches in descending strength, so that the caller can stop early."""
        words = join_syllables(tokens)
        for key in (build_name_key(query), build_name_key(query.replace(" ", "")), "".join(tokens)):
            yield self._name_index.match_exactly(key, locale)
        yield self._name_index.match_variants("".join(tokens), locale)
        name, states = split_states(query)
        if states:
            foods = self._name_index.match_variants("".join(_tokenize_query(name)), locale)
            yield [food for state in states for food in foods if food.weighed_state is state]
        yield self._description_index.match_essentially(tokens)
        yield self._name_index.match_words(words, locale)
        yield self._description_index.match_words(words, limit)
        yield self._name_index.match_prefixes(words, locale)
        if locale == Locale.EN:
            yield self._description_index.match_prefixes(words, limit)


def _tokenize_query(query: str) -> list[str]:
    """Return the tokens of `query` without quantities, such as "200g" or "cup of". "2%" stays."""
    tokens = tokenize_name(MEASURE.sub("", query))
    name_tokens = [token for token in tokens if not QUANTITY_TOKEN.fullmatch(token)]
    return name_tokens[:MAX_QUERY_TOKEN_COUNT]
