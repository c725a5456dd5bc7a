import pytest

from eval.scoring import list_mismatched_collections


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
