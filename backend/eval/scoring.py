"""Compares stored rows with a case's expected fields."""

from itertools import permutations
from typing import Any

from app.domain.sync.records import Collection
from app.services.chat.record_types import RECORD_TYPES
from eval.cases import RowsByCollection


def list_mismatched_collections(
    expected: RowsByCollection, stored: RowsByCollection
) -> list[Collection]:
    """A collection that `expected` omits must be empty. Memories count only if it names them."""
    return [
        collection
        for collection in dict.fromkeys([*RECORD_TYPES, *expected])
        if not _match_rows(expected.get(collection, []), stored.get(collection, []))
    ]


def _match_rows(expected_rows: list[dict[str, Any]], stored_rows: list[dict[str, Any]]) -> bool:
    return len(expected_rows) == len(stored_rows) and any(
        all(map(_match_row, expected_rows, ordering)) for ordering in permutations(stored_rows)
    )


def _match_row(expected: dict[str, Any], stored: dict[str, Any]) -> bool:
    has_same_state = bool(expected.get("isDraft")) == bool(stored.get("isDraft"))
    return has_same_state and _match_value(expected, stored)


def _match_value(expected: object, stored: object) -> bool:
    match expected, stored:
        case {"min": minimum, "max": maximum}, int() | float():
            return bool(minimum <= stored <= maximum)
        case dict() as fields, dict() as row:
            return all(_match_value(value, row.get(name)) for name, value in fields.items())
        case list() as expected_items, list() as items:
            return len(expected_items) == len(items) and all(
                map(_match_value, expected_items, items)
            )
    return expected == stored
