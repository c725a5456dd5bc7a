"""The clock starts at 12:00 UTC on January 10."""

import pytest

from app.domain.diary_date import MAX_DAY_START_CHANGES

AFTER_MIDNIGHT = "2027-01-11T01:00:00Z"


async def set_day_start(client, hour, **fields):
    return await client.patch("/account", json={"dayStartHour": hour, **fields})


async def test_day_starts_at_midnight_by_default(client):
    account = await client.get_json("/account")

    assert (account["dayStartHour"], account["dayStartChanges"]) == (0, [])


@pytest.mark.parametrize("hour", [-1, 7, 1.5, None])
async def test_hour_outside_0_to_6_is_rejected(client, hour):
    assert (await set_day_start(client, hour)).json()["code"] == "validation_failed"


@pytest.mark.parametrize("collection", ["meals", "workouts", "water", "weights"])
async def test_entry_before_the_day_start_belongs_to_the_previous_date(client, clock, collection):
    await set_day_start(client, 4)
    clock.set_time(AFTER_MIDNIGHT)

    assert (await client.put_entry(collection)).json()["localDate"] == "2027-01-10"


async def test_stats_default_to_the_diary_date(client, clock):
    await set_day_start(client, 4)
    await client.put_entry("meals", kcal=600)
    clock.set_time(AFTER_MIDNIGHT)
    await client.put_entry("meals", kcal=200)

    [day] = (await client.get_json("/stats", period="day"))["days"]

    assert (day["date"], day["kcalIn"]) == ("2027-01-10", 800)


async def test_ai_allowance_resets_at_midnight(client, clock):
    await set_day_start(client, 4)
    await client.send_chat()
    clock.set_time(AFTER_MIDNIGHT)

    usage = (await client.get_json("/account"))["aiUsage"]

    assert (usage["date"], usage["remaining"]) == ("2027-01-11", usage["limit"])


async def test_old_entry_keeps_its_date_when_its_time_is_edited(client):
    meal = (await client.put_entry("meals", eatenAt="2027-01-10T01:00:00Z")).json()
    await set_day_start(client, 4)

    edited = await client.put_entry("meals", meal["id"], eatenAt="2027-01-10T01:30:00Z")

    assert edited.json()["localDate"] == "2027-01-10"


async def test_entry_that_moves_to_another_day_gets_its_date(client):
    meal = (await client.put_entry("meals")).json()

    edited = await client.put_entry("meals", meal["id"], eatenAt="2027-01-08T12:00:00Z")

    assert edited.json()["localDate"] == "2027-01-08"


async def test_change_made_offline_applies_to_the_entries_queued_after_it(client, clock):
    clock.set_time("2027-01-11T09:00:00Z")
    await set_day_start(client, 4, updatedAt="2027-01-10T23:00:00Z")

    meal = await client.put_entry("meals", eatenAt=AFTER_MIDNIGHT)

    assert meal.json()["localDate"] == "2027-01-10"


async def test_entry_stored_before_an_offline_change_arrived_keeps_its_date(client, clock):
    clock.set_time(AFTER_MIDNIGHT)
    meal = (await client.put_entry("meals")).json()
    await set_day_start(client, 4, updatedAt="2027-01-10T23:00:00Z")

    edited = await client.put_entry("meals", meal["id"], kcal=100)

    assert edited.json()["localDate"] == "2027-01-11"


async def test_older_change_loses_to_a_newer_one(client):
    await set_day_start(client, 4)

    await set_day_start(client, 2, updatedAt="2027-01-10T11:00:00Z")

    changes = (await client.get_json("/account"))["dayStartChanges"]
    assert changes == [{"since": "2027-01-10T12:00:00.000Z", "hour": 4}]


async def test_history_of_changes_is_bounded(client):
    for index in range(MAX_DAY_START_CHANGES + 1):
        await set_day_start(client, 1 + index % 2)

    assert len((await client.get_json("/account"))["dayStartChanges"]) == MAX_DAY_START_CHANGES


async def test_fast_belongs_to_the_diary_date_of_its_end(create_client, clock):
    client = await create_client(tier="promax")
    await set_day_start(client, 4)
    clock.set_time(AFTER_MIDNIGHT)
    times = {"startAt": "2027-01-10T12:00:00Z", "endAt": AFTER_MIDNIGHT}

    fast = await client.put_record("/entries/fasts", plan="16:8", timezone="UTC", **times)

    assert fast.json()["localDate"] == "2027-01-10"


async def test_export_has_the_day_start_and_the_cycle_settings(client):
    await set_day_start(client, 4, periodReminder=True, fertileWindowHidden=True)

    [user] = (await client.get_json("/account/export"))["tables"]["users"]

    assert user["dayStartHistory"][0]["hour"] == 4
    assert user["periodReminder"]
    assert user["fertileWindowHidden"]


async def test_change_after_midnight_keeps_the_entries_of_that_night_together(client, clock):
    clock.set_time("2027-01-11T00:30:00Z")
    earlier_meal = await client.put_entry("meals")
    clock.set_time("2027-01-11T01:00:00Z")
    await set_day_start(client, 4)

    later_meal = await client.put_entry("meals")

    assert later_meal.json()["localDate"] == earlier_meal.json()["localDate"]
