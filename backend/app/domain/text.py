"""Normalisation of text for comparison."""

import unicodedata


def normalize_text(text: str) -> str:
    """Fold character width, letter case and runs of whitespace."""
    return " ".join(unicodedata.normalize("NFKC", text).casefold().split())
