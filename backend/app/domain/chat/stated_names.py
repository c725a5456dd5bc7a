"""Matches the name that a message uses against stored names."""

from collections.abc import Sequence

from app.domain.foods.food_names import tokenize_name


def list_matching_indexes(stated_name: str, stored_names: Sequence[str]) -> list[int]:
    """Return the indexes of the equal names.

    Without any, return those whose tokens contain, or are contained in, those of `stated_name`.
    """
    stated = set(tokenize_name(stated_name))
    stored = [(index, set(tokenize_name(name))) for index, name in enumerate(stored_names)]
    return [index for index, tokens in stored if tokens == stated] or [
        index
        for index, tokens in stored
        if tokens and stated and (stated < tokens or tokens < stated)
    ]
