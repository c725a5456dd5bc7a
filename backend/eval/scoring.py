"""Compares written rows and cards with a case's expected fields."""

from itertools import permutations

from app.domain.sync.records import Collection
from app.services.chat.record_types import RECORD_TYPES
from eval.cases import JsonFields, RowsByCollection

SCORED_COLLECTIONS = [*RECORD_TYPES, Collection.PROMISE_CHECKS, Collection.GOAL_CHECK_INS]


def subtract_rows(rows: RowsByCollection, initial_rows: RowsByCollection) -> RowsByCollection:
    """Return the rows that are new or changed."""
    return {
        collection: [row for row in collection_rows if row not in initial_rows[collection]]
        for collection, collection_rows in rows.items()
    }


def match_cards(expected_cards: list[JsonFields], cards: list[JsonFields]) -> bool:
    """Memory cards count only if one is expected, because a model may remember any fact."""
    if not any(card.get("kind") == "memory" for card in expected_cards):
        cards = [card for card in cards if card["kind"] != "memory"]
    return _match_rows(expected_cards, cards)


def list_mismatched_collections(
    expected: RowsByCollection, stored: RowsByCollection
) -> list[Collection]:
    """A collection that `expected` omits must be empty. Memories count only if it names them."""
    return [
        collection
        for collection in dict.fromkeys([*SCORED_COLLECTIONS, *expected])
        if not _match_rows(expected.get(collection, []), stored.get(collection, []))
    ]


def _match_rows(expected_rows: list[JsonFields], stored_rows: list[JsonFields]) -> bool:
    return len(expected_rows) == len(stored_rows) and any(
        all(map(_match_row, expected_rows, ordering)) for ordering in permutations(stored_rows)
    )


def _match_row(expected: JsonFields, stored: JsonFields) -> bool:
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
