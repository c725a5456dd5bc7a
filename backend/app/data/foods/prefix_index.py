from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable

MAX_CHARACTER = "\U0010ffff"


class PrefixIndex:
    """An inverted index from terms to the indexes of the documents that contain them."""

    def __init__(self, documents: Iterable[Iterable[str]]) -> None:
        postings: dict[str, list[int]] = defaultdict(list)
        for document_index, terms in enumerate(documents):
            for term in set(terms):
                postings[term].append(document_index)
        self._postings = dict(postings)
        self._terms = sorted(postings)

    def match_terms(self, terms: Iterable[str]) -> set[int]:
        """Return the documents that contain all of `terms`, which must not be empty."""
        shortest, *others = sorted((self._postings.get(term, []) for term in terms), key=len)
        return set(shortest).intersection(*others) if shortest else set()

    def match_prefixes(self, prefixes: Iterable[str]) -> set[int]:
        """Return the documents that have a term for each of `prefixes`, which must not be empty."""
        longest, *others = sorted(set(prefixes), key=len, reverse=True)
        matches = self._match_prefix(longest)
        for prefix in others:
            if matches:
                matches &= self._match_prefix(prefix)
        return matches

    def _match_prefix(self, prefix: str) -> set[int]:
        start = bisect_left(self._terms, prefix)
        end = bisect_left(self._terms, prefix + MAX_CHARACTER)
        return set().union(*(self._postings[term] for term in self._terms[start:end]))
