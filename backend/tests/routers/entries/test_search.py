from datetime import timedelta

import pytest

from app.services.search.search import MIN_PAGE_SIZE
from tests.contract import load_contract_cases
from tests.routers.entries.test_strength import build_exercise
from tests.routers.stats.test_stats import put_entry_on

PATH = "/entries/search"


async def find_records(client, query, collection="meals"):
    return (await client.get_json(PATH, query=query))["records"][collection]


@pytest.mark.parametrize(
    "case", load_contract_cases("entry-search"), ids=lambda case: case["query"]
)
async def test_matching_follows_the_contract(client, case):
    await client.put_entry("meals", description=case["text"])

    assert bool(await find_records(client, case["query"])) == case["isMatch"]


@pytest.mark.parametrize(("query", "count"), [("lunch avocado", 1), ("kcal", 0), ("name", 0)])
async def test_only_the_names_of_items_are_searched(client, query, count):
    item = {"name": "Avocado", "kcal": 320, "nutritionSource": "estimate"}
    await client.put_entry("meals", description="Lunch box", items=[item])

    assert len(await find_records(client, query)) == count


@pytest.mark.parametrize("query", ["push", "viking", "press de banca", "벤치프레스", "べんち"])
async def test_a_workout_is_found_by_its_exercises(client, query):
    exercises = [build_exercise("Bench press"), build_exercise("Viking press")]
    await client.put_entry("workouts", activity="Push day", exercises=exercises)

    assert len(await find_records(client, query, "workouts")) == 1


async def test_a_workout_is_found_by_part_of_its_localized_name(create_client):
    client = await create_client(locale="ko")
    await client.put_entry("workouts", activity="Running")

    assert len(await find_records(client, "달리", "workouts")) == 1


async def test_water_is_found_by_the_name_of_its_type(client):
    await client.put_entry("water")

    assert len(await find_records(client, "AGUA", "water")) == 1


async def test_a_mood_is_found_by_its_note(client, clock):
    await client.put_record("/entries/mood-days", date=str(clock.now.date()), note="Día de playa")

    assert len(await find_records(client, "dia", "moodDays")) == 1


@pytest.mark.parametrize(("is_tracked", "count"), [(True, 1), (False, 0)])
async def test_an_old_cycle_note_is_found_while_the_cycle_is_tracked(client, is_tracked, count):
    await client.put_record("/entries/cycle-days", date="2026-06-01", flow="light", note="Trip")
    await client.patch("/profile", json={"cycleTracking": is_tracked})

    assert len(await find_records(client, "trip", "cycleDays")) == count


async def test_an_edit_replaces_the_searched_text(client):
    meal = (await client.put_entry("meals")).json()
    await client.put_entry("meals", meal["id"], description="Toast")

    assert await find_records(client, "oatmeal") == []


async def test_a_deleted_entry_is_not_found(client):
    meal = (await client.put_entry("meals")).json()
    await client.delete(f"/entries/meals/{meal['id']}")

    assert await find_records(client, "oatmeal") == []


async def test_a_draft_is_not_found(client):
    await client.put_entry("meals", isDraft=True)

    assert await find_records(client, "oatmeal") == []


async def test_another_users_entry_is_not_found(client, create_client):
    await (await create_client()).put_entry("meals")

    assert await find_records(client, "oatmeal") == []


async def test_a_hidden_topic_is_not_searched(client):
    await client.put_entry("meals")
    await client.patch("/account", json={"mealTracking": False})

    assert await find_records(client, "oatmeal") == []


@pytest.mark.parametrize(("age_days", "count", "is_locked"), [(29, 1, False), (30, 0, True)])
async def test_basic_is_told_of_older_matches(client, clock, age_days, count, is_locked):
    await put_entry_on(client, clock.now.date() - timedelta(age_days), "meals")

    page = await client.get_json(PATH, query="oatmeal")

    assert (len(page["records"]["meals"]), page["hasLockedMatches"]) == (count, is_locked)


async def test_pages_hold_every_match_once_and_newest_first(create_client, clock):
    client = await create_client(tier="promax")
    dates = [
        str(clock.now.date() - timedelta(1 + index // 4 * 5)) for index in range(MIN_PAGE_SIZE + 9)
    ]
    for day in dates:
        await put_entry_on(client, day, "meals")

    first_page = await client.get_json(PATH, query="oat")
    last_page = await client.get_json(PATH, query="oat", cursor=first_page["nextCursor"])

    meals = first_page["records"]["meals"] + last_page["records"]["meals"]
    assert [meal["localDate"] for meal in meals] == dates
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("query", ["a" * 101, "a\x00"])
async def test_an_invalid_query_is_rejected(client, query):
    response = await client.get(PATH, params={"query": query})

    assert response.json()["code"] == "validation_failed"
