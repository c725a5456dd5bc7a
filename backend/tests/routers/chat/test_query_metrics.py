"""The metrics that are not a series of values. Today is Sunday, 10 January 2027."""

import pytest

from tests.routers.chat.query_data import log_entry


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


async def test_top_foods_merge_spellings(client, ask):
    for name in ("Rice", "eggs", "Egg"):
        await log_entry(client, "meals", "2027-01-09", description=name)

    rows = (await ask("top_foods"))["rows"]

    assert [row["valueText"] for row in rows] == ["2 times", "1 time"]


async def test_top_foods_omit_a_meal_that_is_named_by_its_type(client, ask):
    for name in ("Lunch", "Lunch", "Rice"):
        await log_entry(client, "meals", "2027-01-09", description=name, mealType="lunch")

    assert [row["label"] for row in (await ask("top_foods"))["rows"]] == ["Rice"]


async def test_entries_list_every_type_of_the_day(client, ask):
    for collection in ("meals", "workouts", "weights", "water", "water"):
        await log_entry(client, collection, "2027-01-05")

    rows = (await ask("entries", range="tuesday"))["rows"]

    assert {row["valueText"] for row in rows} == {"320 kcal", "30 min", "65 kg", "2 glasses"}


async def test_left_today_is_the_target_minus_the_meals(client, ask):
    await client.put_entry("meals", kcal=1278)

    assert (await ask("left_today"))["value"] == 722


async def test_active_fast_gives_the_elapsed_and_remaining_time(client, ask):
    await client.put_record(
        "/entries/fasts", plan="16:8", startAt="2027-01-09T22:30:00Z", timezone="UTC"
    )

    card = await ask("active_fast")

    assert (card["value"], card["note"]) == (810, "2 h 30 min left")


async def test_cycle_gives_the_estimated_start(client, ask):
    await client.put_record("/entries/cycle-days", date="2027-01-01", flow="medium")

    assert (await ask("cycle"))["figure"][0]["value"] == "Jan 29"


async def test_promises_count_the_due_days(client, ask):
    fields = {"title": "Stretch", "time": "07:00", "repeatDays": [1, 7], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields)

    card = await ask("promises", {"action": "complete", "name": "Stretch"}, range="this_week")

    assert card["figure"][0]["value"] == "1 / 2"


async def test_weekly_promise_counts_against_its_target(client, ask):
    fields = {"title": "Swim", "time": "07:00", "repeatDays": [], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields, timesPerWeek=3)

    card = await ask("promises", {"action": "complete", "name": "Swim"}, range="last_7_days")

    assert card["figure"][0]["value"] == "1 / 3"
