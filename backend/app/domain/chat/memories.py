"""Rules of the facts that the coach remembers."""

from collections.abc import Iterable
from enum import StrEnum, auto
from itertools import pairwise

from app.domain.text import normalize_text

MAX_MEMORY_COUNT = 200
MAX_FACT_LENGTH = 300
MAX_PINNED_FACT_BYTES = 3000
FACT_OVERHEAD_BYTES = 9
"""The index, quotes and separators around a fact in the prompt."""
ELLIPSIS = "…"


class MemoryCategory(StrEnum):
    ALLERGY = auto()
    CONDITION = auto()
    INJURY = auto()
    MEDICATION = auto()
    DIET = auto()
    OTHER = auto()
    UNCLASSIFIED = auto()
    """A fact of the first release, or one added without a category. It can be an allergy."""

    @property
    def is_pinned(self) -> bool:
        """A pinned fact is never evicted, and is in every prompt."""
        return self != MemoryCategory.OTHER


def build_fact_key(fact: str) -> str:
    """Return a key that is equal for facts that differ only in case, spacing or punctuation."""
    return "".join(filter(str.isalnum, normalize_text(fact)))


def shorten_fact(fact: str) -> str:
    """Collapse whitespace and truncate to MAX_FACT_LENGTH."""
    text = " ".join(fact.split())
    return text if len(text) <= MAX_FACT_LENGTH else text[: MAX_FACT_LENGTH - 1] + ELLIPSIS


def count_fact_bytes(facts: Iterable[str]) -> int:
    """The app has the same rule; see contract/fact-bytes.json."""
    return sum(len(fact.encode()) + FACT_OVERHEAD_BYTES for fact in facts)


def compute_relevance(fact: str, message_text: str) -> float:
    """Return the fraction of the character pairs of `fact` that `message_text` also has.

    Character pairs need no word boundaries, which Japanese lacks.
    """
    fact_pairs = set(pairwise(normalize_text(fact)))
    shared_pairs = fact_pairs.intersection(pairwise(normalize_text(message_text)))
    return len(shared_pairs) / max(1, len(fact_pairs))
