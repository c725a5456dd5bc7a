import pytest

from eval.scoring import list_mismatched_collections, match_cards, subtract_rows


def test_rows_match_in_any_order():
    expected = {"water": [{"glasses": 1}, {"glasses": {"min": 2, "max": 4}}]}

    assert list_mismatched_collections(expected, {"water": [{"glasses": 3}, {"glasses": 1}]}) == []


@pytest.mark.parametrize(
    "stored_meal",
    [
        {"kcal": 201, "items": [{}]},
        {"kcal": 150, "items": [{}, {}]},
        {"kcal": 150, "items": [{}], "isDraft": True},
    ],
)
def test_wrong_metric_item_count_or_state_is_a_mismatch(stored_meal):
    expected = {"meals": [{"kcal": {"min": 100, "max": 200}, "items": [{}]}]}

    assert list_mismatched_collections(expected, {"meals": [stored_meal]}) == ["meals"]


def test_unexpected_row_is_a_mismatch():
    assert list_mismatched_collections({}, {"weights": [{"kg": 65}]}) == ["weights"]


def test_unchanged_history_row_is_not_scored():
    rows = {"weights": [{"id": 1, "kg": 65}, {"id": 2, "kg": 67}]}
    initial_rows = {"weights": [{"id": 1, "kg": 65}, {"id": 2, "kg": 66}]}

    assert subtract_rows(rows, initial_rows) == {"weights": [{"id": 2, "kg": 67}]}


def test_wrong_query_result_is_a_mismatch():
    assert not match_cards([{"kind": "query", "value": 13}], [{"kind": "query", "value": 8}])


def test_unexpected_card_is_a_mismatch():
    assert not match_cards([], [{"kind": "record", "outcome": "rejected"}])


def test_memory_card_is_ignored_unless_one_is_expected():
    assert match_cards([], [{"kind": "memory", "outcome": "stored"}])
