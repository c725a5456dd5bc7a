import pytest

from tests.releases.first_release import list_lost_rows

RELEASED_MEAL = {"id": 1, "photo": None, "items": [{"name": "Rice"}]}


def test_added_tables_rows_and_fields_are_not_a_loss():
    meal = {"id": 1, "photo": None, "items": [{"name": "Rice", "brand": None}], "note": ""}

    assert (
        list_lost_rows({"meals": [{"id": 2}, meal], "moods": []}, {"meals": [RELEASED_MEAL]}) == []
    )


@pytest.mark.parametrize(
    "tables",
    [
        pytest.param({}, id="dropped table"),
        pytest.param({"meals": []}, id="deleted row"),
        pytest.param({"meals": [{"id": 1, "items": [{"name": "Rice"}]}]}, id="dropped column"),
        pytest.param({"meals": [RELEASED_MEAL | {"items": []}]}, id="removed item"),
        pytest.param({"meals": [RELEASED_MEAL | {"items": [{"name": ""}]}]}, id="changed value"),
    ],
)
def test_a_loss_is_reported(tables):
    assert list_lost_rows(tables, {"meals": [RELEASED_MEAL]}) == [("meals", RELEASED_MEAL)]
