from uuid import uuid4

import pytest

from tests.contract import load_contract_cases

PATH = "/saved-foods"
ITEM = {"name": "Pork shoulder", "grams": 3000, "kcal": 7000, "nutritionSource": "stated"}


@pytest.mark.parametrize("case", load_contract_cases("food-labels"), ids=lambda case: case["name"])
async def test_impossible_label_is_rejected_by_field(client, case):
    response = await client.put_record(PATH, kind="food", name="Label", label=case["label"])

    assert response.json().get("parameters", {}).get("field") == case["field"]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"kind": "food"}, "label"),
        ({"kind": "meal"}, "items"),
        ({"kind": "recipe", "items": [ITEM]}, "servingCount"),
    ],
)
async def test_each_kind_requires_its_content(client, fields, expected_field):
    response = await client.put_record(PATH, name="Incomplete", **fields)

    assert response.json()["parameters"]["field"] == expected_field


async def test_ingredient_can_exceed_the_kcal_of_a_meal(client):
    response = await client.put_record(
        PATH, kind="recipe", name="Pork", items=[ITEM], servingCount=12
    )

    assert response.status_code == 200


async def test_deleted_food_becomes_a_tombstone(client):
    food_id = uuid4()
    await client.put_record(
        PATH, food_id, kind="recipe", name="Pork", items=[ITEM], servingCount=12
    )

    response = await client.delete(f"{PATH}/{food_id}")

    assert response.json()["deletedAt"] is not None
