"""Matches queries against the names and aliases of everyday foods and dishes."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import combinations
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from app.data.foods.prefix_index import PrefixIndex
from app.domain.foods.food_names import build_phonetic_key, tokenize_name
from app.domain.foods.foods import Food
from app.domain.foods.spelling_variants import build_variant_key
from app.domain.preferences import Locale

CHARACTERS_PER_TYPO = 4
MAX_TYPO_COUNT = 2


class IndexedName(NamedTuple):
    food: Food
    locale: Locale
    is_alias: bool
    key: str


class NameIndex:
    """Every method returns the best match first. Ties keep the order of `foods`."""

    def __init__(self, foods: Iterable[Food]) -> None:
        self._names: list[IndexedName] = []
        self._prefix_index = PrefixIndex(self._add_names(foods))
        self._key_index = PrefixIndex([name.key] for name in self._names)
        self._variant_key_index = PrefixIndex([build_variant_key(name.key)] for name in self._names)
        self._phonetic_keys_by_length: dict[int, dict[int, str]] = defaultdict(dict)
        for index, name in enumerate(self._names):
            phonetic_key = build_phonetic_key(name.key)
            self._phonetic_keys_by_length[len(phonetic_key)][index] = phonetic_key

    def _add_names(self, foods: Iterable[Food]) -> Iterator[list[str]]:
        """Append each name of `foods` to `_names`, and yield its terms."""
        for food in foods:
            for locale, texts in food.names.items():
                for text in texts:
                    terms = _list_terms(tokenize_name(text))
                    self._names.append(IndexedName(food, locale, text != texts[0], key=terms[0]))
                    yield terms

    def match_exactly(self, key: str, locale: Locale) -> list[Food]:
        return self._list_foods(self._key_index.match_term(key), locale)

    def match_variants(self, key: str, locale: Locale) -> list[Food]:
        return self._list_foods(self._variant_key_index.match_term(build_variant_key(key)), locale)

    def _list_foods(self, indexes: Iterable[int], locale: Locale) -> list[Food]:
        names = (self._names[index] for index in indexes)
        return [name.food for name in sorted(names, key=lambda name: name.locale != locale)]

    def has_word(self, word: str, locale: Locale) -> bool:
        indexes = self._prefix_index.match_term(word)
        return any(self._names[index].locale == locale for index in indexes)

    def match_words(self, words: list[str], locale: Locale) -> list[Food]:
        """Return the foods with a name that contains each of `words`."""
        return self._rank_matches(self._prefix_index.match_terms(words), words, locale)

    def match_prefixes(self, words: list[str], locale: Locale) -> list[Food]:
        """Return the foods with a name in which each of `words` begins at some token."""
        return self._rank_matches(self._prefix_index.match_prefixes(words), words, locale)

    def _rank_matches(self, indexes: set[int], words: list[str], locale: Locale) -> list[Food]:
        def get_rank(index: int) -> tuple[int, ...]:
            name = self._names[index]
            return not name.key.startswith(words[0]), name.is_alias, index

        local_indexes = [index for index in indexes if self._names[index].locale == locale]
        return [self._names[index].food for index in sorted(local_indexes or indexes, key=get_rank)]

    def match_misspelled(self, key: str, locale: Locale) -> list[Food]:
        """At equal edit distance the longer name wins, since omissions are the commonest typo."""
        phonetic_key = build_phonetic_key(key)
        length = len(phonetic_key)
        max_distance = min(length // CHARACTERS_PER_TYPO, MAX_TYPO_COUNT)
        matches = [
            (distance, self._names[index].locale != locale, -len(matched_key), index)
            for candidate_length in range(length - max_distance, length + max_distance + 1)
            for matched_key, distance, index in process.extract(
                phonetic_key,
                self._phonetic_keys_by_length.get(candidate_length, {}),
                scorer=OSA.distance,
                score_cutoff=max_distance,
            )
        ]
        return [self._names[index].food for *_, index in sorted(matches)]

    def match_contained(self, tokens: list[str], locale: Locale) -> list[Food]:
        """Return the foods named by a run of `tokens`, starting with the phrase's head noun.

        Spanish puts the head noun first, and the other languages last. A lone syllable is often
        part of another word, so it ranks last. The run may omit one inner English or Spanish word,
        as "wonton noodle soup" names wonton soup.
        """
        matches = [
            (False, 0, 1 - len(tokens), "".join(tokens[:index] + tokens[index + 1 :]))
            for index in range(1, len(tokens) - 1)
            if tokens[index].isascii()
        ]
        for start, end in combinations(range(len(tokens) + 1), 2):
            key = "".join(tokens[start:end])
            if self.match_variants(key, locale):
                is_syllable = end - start == 1 and not key.isascii()
                head_distance = start if locale == Locale.ES else len(tokens) - end
                matches.append((is_syllable, head_distance, start - end, key))
        return [
            food
            for *_, key in sorted(matches)
            for food in (*self.match_exactly(key, locale), *self.match_variants(key, locale))
        ]


def _list_terms(tokens: list[str]) -> list[str]:
    """Return a name's key, suffixes and tokens, so that a query can match inside a compound."""
    return [*(("".join(tokens[start:])) for start in range(len(tokens))), *tokens]
