import pytest

from tests.fakes.answers import build_item_answer, build_meal_answer


async def test_meal_totals_are_the_sum_of_its_items(send_answer):
    items = [build_item_answer("Starter", kcal=120.4), build_item_answer("Main", kcal=300.4)]

    [meal] = (await send_answer(build_meal_answer(*items)))["meals"]

    assert (meal["description"], meal["kcal"], meal["sugarG"]) == ("Starter, Main", 421, 8)


async def test_catalog_food_has_the_same_kcal_whatever_the_estimate(send_answer):
    estimates = [build_item_answer("Banana", kcal=kcal) for kcal in (80, 105)]

    records = await send_answer(*map(build_meal_answer, estimates))

    assert [meal["kcal"] for meal in records["meals"]] == [89, 89]


@pytest.mark.parametrize(
    ("grams", "stated", "expected_kcal"),
    [
        (100, {"kcal": 150}, 150),
        (40, {"kj": 500}, 120),
        (30, {"kcal": 450, "per_grams": 100}, 135),
        (75, {"kcal": 351, "per_grams": 100}, 263),
        (50, {"kj": 1000, "per_grams": 100}, 120),
    ],
)
async def test_stated_energy_is_converted_by_code(send_answer, grams, stated, expected_kcal):
    item = build_item_answer(grams=grams, stated=stated)

    [meal] = (await send_answer(build_meal_answer(item)))["meals"]

    assert (meal["kcal"], meal["items"][0]["nutritionSource"]) == (expected_kcal, "stated")


async def test_stated_macros_override_the_catalog(send_answer):
    item = build_item_answer("Banana", kcal=90, stated={"protein": 7})

    [meal] = (await send_answer(build_meal_answer(item)))["meals"]

    assert meal["proteinG"] == 7


async def test_macros_of_a_label_are_scaled_like_its_energy(send_answer):
    item = build_item_answer(grams=30, stated={"kcal": 450, "protein": 10, "per_grams": 100})

    [meal] = (await send_answer(build_meal_answer(item)))["meals"]

    assert (meal["kcal"], meal["proteinG"]) == (135, 3)


async def test_dinner_of_yesterday_gets_the_usual_dinner_time(send_answer):
    records = await send_answer(build_meal_answer(type="dinner", day=1))

    assert records["meals"][0]["eatenAt"] == "2027-01-09T19:00:00.000Z"


async def test_meal_of_yesterday_ignores_the_time_of_the_message(send_answer, clock):
    clock.set_time("2027-01-11T04:30:00Z")

    records = await send_answer(build_meal_answer(type="breakfast", day=1))

    assert records["meals"][0]["eatenAt"] == "2027-01-10T08:00:00.000Z"


async def test_snack_of_today_gets_the_time_of_the_message(send_answer):
    records = await send_answer(build_meal_answer(type="snack"))

    assert records["meals"][0]["eatenAt"] == "2027-01-10T12:00:00.000Z"


async def test_total_edited_without_items_is_reused_for_the_same_name(client, send_answer):
    latte = build_meal_answer(build_item_answer("My latte"))
    [meal] = (await send_answer(latte))["meals"]
    edit = {"items": [], "kcal": 120, "updatedAt": "2027-01-10T12:01:00Z"}
    await client.put(f"/entries/meals/{meal['id']}", json=meal | edit)

    assert (await send_answer(latte))["meals"][0]["kcal"] == 120
