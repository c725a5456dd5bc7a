"""The search terms of products. A product matches if it has every term of the query.

Korean and Japanese have no reliable spaces, so their terms are syllables and syllable pairs.
"""

from itertools import pairwise

from app.domain.foods.food_names import STOP_WORDS, tokenize_name

MIN_PREFIX_LENGTH = 3
MAX_PREFIX_LENGTH = 8


def build_product_terms(name: str, brand: str | None) -> list[str]:
    tokens = tokenize_name(f"{brand or ''} {name}")
    prefixes = {
        token[:length]
        for token in tokens
        for length in range(MIN_PREFIX_LENGTH, MAX_PREFIX_LENGTH + 1)
    }
    return sorted(prefixes | _pair_syllables(tokens))


def build_query_terms(query: str) -> list[str]:
    """Words are tokenized one by one, so that no syllable pair depends on their order."""
    terms: set[str] = set()
    for word in _list_query_words(query):
        tokens = tokenize_name(word)
        pairs = _pair_syllables(tokens)
        unpaired_tokens = [token for token in tokens if token.isascii()] if pairs else tokens
        terms |= pairs | {token[:MAX_PREFIX_LENGTH] for token in unpaired_tokens}
    return sorted(terms)


def _list_query_words(query: str) -> list[str]:
    words = [word for word in query.casefold().split() if word not in STOP_WORDS]
    if words and _is_unfinished(words[-1]):
        words.pop()
    return words


def _is_unfinished(word: str) -> bool:
    return word.isascii() and word.isalpha() and len(word) < MIN_PREFIX_LENGTH


def _pair_syllables(tokens: list[str]) -> set[str]:
    return {
        first + second
        for first, second in pairwise(tokens)
        if not first.isascii() and not second.isascii()
    }
