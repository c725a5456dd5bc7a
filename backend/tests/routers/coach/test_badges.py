"""The clock starts on 2027-01-10 at 12:00 UTC."""

import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from app.services.badges import metric_dates
from app.services.strength.bests import EARLY_WORKOUT_COUNT


@pytest.fixture
def put_past_entry(client, clock):
    async def put_past_entry(collection, days_ago, **fields):
        time_field = "eatenAt" if collection == "meals" else "at"
        fields[time_field] = (clock.now - timedelta(days_ago)).isoformat()
        (await client.put_entry(collection, **fields)).raise_for_status()

    return put_past_entry


async def get_badge(client, name):
    return next(badge for badge in await client.get_json("/badges") if badge["name"] == name)


async def claim_badges(client, *names):
    response = await client.post("/badges/claims", json={"names": names})
    return response.raise_for_status().json()["claimedNames"]


def build_exercises(load_kg):
    return [{"name": "Bench press", "sets": [{"reps": 8, "loadKg": load_kg}]}]


async def test_new_account_has_no_progress(client):
    assert [badge["progress"] for badge in await client.get_json("/badges")] == [0] * 12


async def test_badge_has_the_date_of_the_record_that_completed_it(client, put_past_entry):
    for days_ago in range(1, 9):
        await put_past_entry("water", days_ago)

    assert (await get_badge(client, "week_streak"))["earnedOn"] == "2027-01-08"


async def test_streak_after_the_early_dates_is_found(client, put_past_entry, monkeypatch):
    monkeypatch.setattr(metric_dates, "EARLY_DATE_COUNT", 3)
    for days_ago in (20, 15, 10, *range(7)):
        await put_past_entry("water", days_ago)

    assert (await get_badge(client, "week_streak"))["earnedOn"] == "2027-01-10"


async def test_several_meals_on_one_date_count_once(client, put_past_entry):
    for days_ago in (0, 0, 3):
        await put_past_entry("meals", days_ago)

    assert (await get_badge(client, "meal_month"))["progress"] == 2


async def test_draft_does_not_count(client):
    await client.put_entry("meals", isDraft=True)

    assert {badge["progress"] for badge in await client.get_json("/badges")} == {0}


async def test_water_day_is_judged_by_the_target_of_its_date(client, put_past_entry):
    for days_ago, glasses in [(2, 4), (2, 4), (1, 5), (0, 5)]:
        await put_past_entry("water", days_ago, glasses=glasses)

    await client.patch("/profile", json={"waterTargetGlasses": 5})

    assert (await get_badge(client, "water_week"))["progress"] == 2


async def test_mood_day_with_only_symptoms_does_not_count(client):
    await client.put_record("/entries/mood-days", date="2027-01-09", symptoms=["tired"])
    await client.put_record("/entries/mood-days", date="2027-01-10", mood="awful")

    assert (await get_badge(client, "mood_fortnight"))["progress"] == 1


async def test_health_day_without_sleep_does_not_count(client):
    await client.put_record("/health-days", date="2027-01-09", steps=8000)
    await client.put_record("/health-days", date="2027-01-10", sleepMin=400)

    assert (await get_badge(client, "sleep_fortnight"))["progress"] == 1


async def test_long_fast_counts_as_one_day(create_client):
    client = await create_client(tier="promax")
    fast = {"plan": "16:8", "startAt": "2027-01-07T20:00Z", "endAt": "2027-01-09T12:00Z"}

    await client.put_record("/entries/fasts", timezone="UTC", **fast)

    assert (await get_badge(client, "week_streak"))["progress"] == 1


@pytest.mark.parametrize(("load_kg", "expected_date"), [(60, None), (62.5, "2027-01-10")])
async def test_best_must_outrank_an_earlier_workout(client, put_past_entry, load_kg, expected_date):
    await put_past_entry("workouts", 2, exercises=build_exercises(60))

    await put_past_entry("workouts", 0, exercises=build_exercises(load_kg))

    assert (await get_badge(client, "new_best"))["earnedOn"] == expected_date


async def test_best_after_the_early_workouts_is_found(client, put_past_entry):
    for days_ago in range(1, EARLY_WORKOUT_COUNT + 1):
        await put_past_entry("workouts", days_ago, exercises=build_exercises(60))

    await put_past_entry("workouts", 0, exercises=build_exercises(65))

    assert (await get_badge(client, "new_best"))["earnedOn"] == "2027-01-10"


async def test_unearned_badge_cannot_be_claimed(client):
    await client.put_entry("water")

    assert await claim_badges(client, "first_day", "month_streak") == ["first_day"]


async def test_badge_that_a_claim_omits_stays_unclaimed(client):
    await client.put_entry("water")

    assert await claim_badges(client, "month_streak") == []


async def test_only_one_of_two_devices_gets_the_claim(create_client):
    devices = [await create_client("mina@example.com") for _ in range(2)]
    await devices[0].put_entry("water")

    claims = await asyncio.gather(*(claim_badges(device, "first_day") for device in devices))

    assert sorted(claims) == [[], ["first_day"]]


@pytest.mark.parametrize(("names", "expected_date"), [([], None), (["first_day"], "2027-01-10")])
async def test_only_a_claimed_badge_outlasts_its_records(client, names, expected_date):
    entry_id = uuid4()
    await client.put_entry("water", entry_id)
    await claim_badges(client, *names)

    await client.delete(f"/entries/water/{entry_id}", params={"updatedAt": client.create_version()})

    assert (await get_badge(client, "first_day"))["earnedOn"] == expected_date


async def test_another_users_records_do_not_count(client, create_client):
    await (await create_client()).put_entry("water", glasses=8)

    assert {badge["progress"] for badge in await client.get_json("/badges")} == {0}
