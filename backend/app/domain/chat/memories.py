"""Rules of the facts that the coach remembers."""

from app.domain.text import normalize_text

MAX_MEMORY_COUNT = 30
MAX_FACT_LENGTH = 120


def build_fact_key(fact: str) -> str:
    """Return a key that is equal for facts that differ only in case, spacing or punctuation."""
    return "".join(filter(str.isalnum, normalize_text(fact)))
