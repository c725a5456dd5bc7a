"""Today is Sunday, 10 January 2027."""

import pytest

from tests.routers.chat.query_data import log_entry, log_run


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


def build_item(name, kcal):
    return {"name": name, "kcal": kcal, "nutritionSource": "stated"}


async def test_distance_counts_only_the_filtered_activity_in_the_range(client, ask):
    await log_run(client, "2026-12-01", 5)
    await log_run(client, "2026-12-31", 3.2, activity="Jogging")
    await log_run(client, "2026-12-10", 20, activity="Cycling")
    await log_run(client, "2027-01-01", 7)

    card = await ask("distance", range="last_month", filter="running")

    assert (card["title"], card["figure"], card["caption"]) == (
        "Running · December",
        [{"value": "8.2", "unit": "km"}],
        "in 2 workouts",
    )


async def test_food_filter_counts_only_the_matching_items(client, ask):
    items = [build_item("Boiled eggs", 140), build_item("Eggplant", 60)]
    await log_entry(client, "meals", "2027-01-10", kcal=200, items=items)

    assert (await ask("kcal", filter="egg"))["value"] == 140


async def test_meal_type_filter_counts_only_those_meals(client, ask):
    await log_entry(client, "meals", "2027-01-10", kcal=500, mealType="lunch")
    await log_entry(client, "meals", "2027-01-10", kcal=90, mealType="snack")

    assert (await ask("kcal", filter="Lunches"))["value"] == 500


async def test_generic_filter_excludes_nothing(client, ask):
    await log_run(client, "2027-01-09", 5)

    assert (await ask("workouts", filter="workouts"))["value"] == 1


async def test_last_meal_with_a_food_gives_its_date(client, ask):
    await log_entry(client, "meals", "2027-01-03", description="Pizza margherita")
    await log_entry(client, "meals", "2027-01-05")

    card = await ask("meals", aggregation="last", filter="pizza")

    assert card["figure"][0]["value"] == "Jan 3"


async def test_run_without_a_distance_is_not_reported_as_absent(client, ask):
    await log_entry(client, "workouts", "2027-01-09", activity="Running", durationMin=30)

    card = await ask("distance", filter="running")

    assert card["caption"] == "No distance logged for this."
