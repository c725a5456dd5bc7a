from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Sequence

MAX_CHARACTER = "\U0010ffff"


class PrefixIndex:
    """An inverted index from terms to the indexes of the documents that contain them.

    It is two parallel sequences, sorted by term. Most terms occur in one document, so a list per
    term would need several times the memory.
    """

    def __init__(self, documents: Iterable[Iterable[str]]) -> None:
        terms: list[str] = []
        document_indexes = array("I")
        for document_index, document in enumerate(documents):
            for term in set(document):
                terms.append(term)
                document_indexes.append(document_index)
        order = sorted(range(len(terms)), key=terms.__getitem__)
        self._terms = [terms[index] for index in order]
        self._document_indexes = array("I", (document_indexes[index] for index in order))

    def match_term(self, term: str) -> Sequence[int]:
        """Return the documents that contain `term`, in ascending order."""
        start = bisect_left(self._terms, term)
        return self._document_indexes[start : bisect_right(self._terms, term, start)]

    def match_terms(self, terms: Iterable[str]) -> set[int]:
        """Return the documents that contain all of `terms`, which must not be empty."""
        return _intersect_matches(map(self.match_term, terms))

    def match_prefixes(self, prefixes: Iterable[str]) -> set[int]:
        """Return the documents that have a term for each of `prefixes`, which must not be empty."""
        return _intersect_matches(map(self._match_prefix, prefixes))

    def _match_prefix(self, prefix: str) -> Sequence[int]:
        start = bisect_left(self._terms, prefix)
        return self._document_indexes[start : bisect_left(self._terms, prefix + MAX_CHARACTER)]


def _intersect_matches(matches: Iterable[Sequence[int]]) -> set[int]:
    shortest, *others = sorted(matches, key=len)
    return set(shortest).intersection(*others) if shortest else set()
