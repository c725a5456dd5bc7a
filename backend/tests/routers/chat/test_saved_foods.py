from uuid import uuid4

import pytest

from tests.contract import load_contract_cases
from tests.fakes.answers import build_item_answer, build_meal_answer

CONTRACT = load_contract_cases("saved-foods")
FOODS = CONTRACT["foods"]


@pytest.fixture
def log_food(client, send_answer):
    async def log_food(food_key, name=None, **item_fields):
        food = FOODS[food_key]
        (await client.put_record("/saved-foods", **food)).raise_for_status()
        item = build_item_answer(name or food["name"], **item_fields)
        return (await send_answer(build_meal_answer(item)))["meals"][0]

    return log_food


@pytest.mark.parametrize("case", CONTRACT["cases"], ids=lambda case: case["name"])
async def test_chat_gives_the_figures_of_the_form(log_food, case):
    meal = await log_food(case["food"], **case["eaten"] or {"unit": "unstated"})

    for item, expected in zip(meal["items"], case["items"], strict=True):
        assert {field: item[field] for field in expected} == pytest.approx(expected, abs=0.01)


@pytest.mark.parametrize("name", ["peanut bars", "my Peanut Bar", "Oakfield peanut bar"])
async def test_spellings_of_a_name_find_the_food(log_food, name):
    meal = await log_food("bar", name, unit="serving")

    assert meal["items"][0]["nutritionSource"] == "saved"


async def test_saved_food_is_used_however_far_off_the_estimate_is(log_food):
    meal = await log_food("chili", unit="count", grams=20, kcal=8)

    assert meal["kcal"] == 400


async def test_bowl_of_about_a_serving_is_one_serving(log_food):
    meal = await log_food("chili", unit="bowl", grams=350)

    assert meal["kcal"] == 400


async def test_pieces_much_lighter_than_a_serving_are_weighed(log_food):
    meal = await log_food("granola", unit="piece", amount=10, grams=20)

    assert meal["kcal"] == 90


async def test_serving_of_two_slices_counts_slices(log_food):
    meal = await log_food("bread", unit="slice", amount=3, grams=90)

    assert meal["kcal"] == 210


async def test_weight_of_a_food_without_a_weight_is_an_estimate(log_food):
    meal = await log_food("bread", unit="g", amount=100)

    assert meal["items"][0]["nutritionSource"] == "estimate"


async def test_stated_kcal_overrides_a_saved_food(log_food):
    meal = await log_food("chili", unit="serving", stated={"kcal": 500})

    assert meal["kcal"] == 500


async def test_deleted_food_is_not_used(client, send_answer):
    food_id = uuid4()
    await client.put_record("/saved-foods", food_id, **FOODS["chili"])
    await client.delete(f"/saved-foods/{food_id}")

    [meal] = (await send_answer(build_meal_answer(build_item_answer("My chili"))))["meals"]

    assert meal["items"][0]["nutritionSource"] != "saved"


async def test_context_names_only_the_mentioned_foods(client, read_next_context):
    for food in FOODS.values():
        await client.put_record("/saved-foods", **food)

    context = await read_next_context(text="some chili for dinner")

    assert context["saved_foods"] == [{"name": "My chili"}]
