import pytest

from tests.fakes.answers import (
    build_item_answer,
    build_meal_answer,
)

TWO_ITEM_MEAL = build_meal_answer(
    build_item_answer("Starter", kcal=100), build_item_answer("Main", kcal=300)
)


def list_item_names(records):
    return [item["name"] for item in records["meals"][0]["items"]]


async def test_portion_correction_rescales_one_item(client, send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    await send_amend(change=[{"name": "main", "unit": "g", "amount": 150}])

    [meal] = await client.list_records("meals")
    assert (meal["kcal"], [item["kcal"] for item in meal["items"]]) == (550, [100, 450])


async def test_stated_total_is_shared_among_the_items(send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    [meal] = (await send_amend(stated={"kcal": 200}))["meals"]

    assert (meal["kcal"], [item["kcal"] for item in meal["items"]]) == (200, [50, 150])


async def test_corrected_kcal_is_reused_for_the_same_food(send_answer, send_amend):
    await send_answer(build_meal_answer())
    await send_amend(stated={"kcal": 120})

    [meal] = (await send_answer(build_meal_answer()))["meals"]

    assert meal["kcal"] == 120


async def test_meal_from_a_form_can_be_corrected(client, send_amend):
    await client.put_entry("meals", kcal=320)

    [meal] = (await send_amend(stated={"kcal": 150}))["meals"]

    assert meal["kcal"] == 150


async def test_added_item_joins_the_meal(send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    [meal] = (await send_amend(add=[build_item_answer("Side", kcal=50)]))["meals"]

    assert (meal["description"], meal["kcal"]) == ("Starter, Main, Side", 450)


@pytest.mark.parametrize(
    ("stored_name", "stated_name"),
    [("Cheddar cheese", "cheese"), ("Egg", "EGGS"), ("체다치즈", "치즈"), ("Jamón", "jamon")],
)
async def test_item_is_removed_by_name(send_answer, send_amend, stored_name, stated_name):
    await send_answer(build_meal_answer(build_item_answer("Main"), build_item_answer(stored_name)))

    assert list_item_names(await send_amend(remove=[stated_name])) == ["Main"]


async def test_only_item_can_be_replaced(send_answer, send_amend):
    await send_answer(build_meal_answer(build_item_answer("Latte")))

    records = await send_amend(remove=["Latte"], add=[build_item_answer("Oat latte")])

    assert list_item_names(records) == ["Oat latte"]


async def test_new_count_scales_the_item(send_answer, send_amend):
    await send_answer(build_meal_answer(build_item_answer(unit="count", amount=2, kcal=200)))

    [meal] = (await send_amend(change=[{"name": "House special", "amount": 3}]))["meals"]

    assert meal["kcal"] == 300


async def test_scale_applies_to_every_item(send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    [meal] = (await send_amend(scale=0.5))["meals"]

    assert [item["kcal"] for item in meal["items"]] == [50, 150]


async def test_stated_protein_keeps_the_kcal(send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    [meal] = (await send_amend(stated={"protein": 45}))["meals"]

    assert (meal["proteinG"], meal["kcal"]) == (45, 400)
