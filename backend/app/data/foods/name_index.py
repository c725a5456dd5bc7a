"""Matches queries against the names and aliases of everyday foods and dishes."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import combinations
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.data.foods.prefix_index import PrefixIndex
from app.domain.food_names import tokenize_name
from app.domain.foods import Food
from app.domain.preferences import Locale

CHARACTERS_PER_TYPO = 4
MAX_TYPO_COUNT = 3


class IndexedName(NamedTuple):
    food: Food
    locale: Locale
    is_alias: bool
    key: str


class NameIndex:
    """Every method returns the best match first. Ties keep the order of `foods`."""

    def __init__(self, foods: Iterable[Food]) -> None:
        self._names: list[IndexedName] = []
        self._names_by_key: dict[str, list[IndexedName]] = defaultdict(list)
        documents = []
        for food in foods:
            for locale, texts in food.names.items():
                for text in texts:
                    tokens = tokenize_name(text)
                    name = IndexedName(food, locale, text != texts[0], "".join(tokens))
                    self._names.append(name)
                    self._names_by_key[name.key].append(name)
                    documents.append(_list_terms(tokens))
        self._keys = list(self._names_by_key)
        self._prefix_index = PrefixIndex(documents)

    def match_exactly(self, key: str, locale: Locale) -> list[Food]:
        names = self._names_by_key.get(key, [])
        return [name.food for name in sorted(names, key=lambda name: name.locale != locale)]

    def match_partially(self, words: list[str], locale: Locale) -> list[Food]:
        """Return the foods with a name in which each of `words` begins at some token."""
        whole_word_matches = self._prefix_index.match_terms(words)

        def get_rank(index: int) -> tuple[int, ...]:
            name = self._names[index]
            is_leading = name.key.startswith(words[0])
            is_whole = index in whole_word_matches
            return name.locale != locale, not is_whole, name.is_alias, not is_leading, index

        indexes = sorted(self._prefix_index.match_prefixes(words), key=get_rank)
        return [self._names[index].food for index in indexes]

    def match_misspelled(self, key: str, locale: Locale) -> list[Food]:
        max_distance = min(len(key) // CHARACTERS_PER_TYPO, MAX_TYPO_COUNT)
        matches = process.extract(key, self._keys, scorer=OSA.distance, score_cutoff=max_distance)
        distances = {matched_key: distance for matched_key, distance, _ in matches}
        names = [name for matched_key in distances for name in self._names_by_key[matched_key]]
        names.sort(key=lambda name: (distances[name.key], name.locale != locale))
        return [name.food for name in names]

    def match_contained(self, tokens: list[str], locale: Locale) -> list[Food]:
        """Return the foods named by a run of `tokens`, longest name first."""
        spans = combinations(range(len(tokens) + 1), 2)
        keys = ("".join(tokens[start:end]) for start, end in spans)
        known_keys = sorted(filter(self._names_by_key.get, keys), key=len, reverse=True)
        return [food for key in known_keys for food in self.match_exactly(key, locale)]


def _list_terms(tokens: list[str]) -> list[str]:
    """Return the tokens and the suffixes of a name, so that a query can match inside a compound."""
    return [*tokens, *("".join(tokens[start:]) for start in range(len(tokens)))]
