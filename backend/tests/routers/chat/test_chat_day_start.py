"""The day starts at 04:00, and it is 01:00 on Monday, January 11."""

import pytest

from tests.fakes.answers import build_water_answer
from tests.goal_steps import create_goal

TOAST = {"name": "Toast", "kcal": 100}


@pytest.fixture(autouse=True)
async def start_days_at_4(client, clock):
    clock.set_time("2027-01-08T12:00:00Z")
    await client.patch("/account", json={"dayStartHour": 4})
    clock.set_time("2027-01-11T01:00:00Z")


@pytest.mark.parametrize(
    ("timing", "expected_time", "expected_date"),
    [
        ({}, "2027-01-11T01:00", "2027-01-10"),
        ({"day": "today"}, "2027-01-11T01:00", "2027-01-10"),
        ({"day": "monday"}, "2027-01-11T01:00", "2027-01-10"),
        ({"day": "today", "time": "00:30"}, "2027-01-11T00:30", "2027-01-10"),
        ({"day": "today", "time": "08:00"}, "2027-01-10T08:00", "2027-01-10"),
        ({"time": "23:00"}, "2027-01-10T23:00", "2027-01-10"),
        ({"time": "03:00"}, "2027-01-10T03:00", "2027-01-09"),
        ({"day": "yesterday"}, "2027-01-10T01:00", "2027-01-09"),
        ({"day": "yesterday", "time": "22:00"}, "2027-01-09T22:00", "2027-01-09"),
    ],
)
async def test_stated_day_is_a_diary_date(send_answer, timing, expected_time, expected_date):
    [water] = (await send_answer(build_water_answer() | timing))["water"]

    assert (water["at"], water["localDate"]) == (f"{expected_time}:00.000Z", expected_date)


@pytest.mark.parametrize("day", [None, "today", "yesterday"])
async def test_01_00_stated_in_the_morning_is_the_past_night(send_answer, clock, day):
    clock.set_time("2027-01-11T10:00:00Z")

    [water] = (await send_answer(build_water_answer() | {"day": day, "time": "01:00"}))["water"]

    assert (water["at"], water["localDate"]) == ("2027-01-11T01:00:00.000Z", "2027-01-10")


async def test_dinner_is_timed_in_the_evening_before_midnight(send_answer):
    [meal] = (await send_answer({"action": "meal", "items": [TOAST], "type": "dinner"}))["meals"]

    assert meal["eatenAt"] == "2027-01-10T19:00:00.000Z"


@pytest.mark.parametrize(
    ("operation", "collection", "expected_date"),
    [
        ({"action": "period"}, "cycleDays", "2027-01-11"),
        ({"action": "health", "steps": 300}, "healthDays", "2027-01-11"),
        ({"action": "mood", "feeling": "good"}, "moodDays", "2027-01-10"),
    ],
)
async def test_date_of_a_daily_record(send_answer, operation, collection, expected_date):
    [record] = (await send_answer(operation))[collection]

    assert record["date"] == expected_date


async def test_promise_is_completed_on_the_calendar_date(client, send_answer):
    fields = {"title": "Stretch", "time": "00:30", "repeatDays": [1], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields)

    [check] = (await send_answer({"action": "complete", "name": "Stretch"}))["promiseChecks"]

    assert check["date"] == "2027-01-11"


async def test_evening_promise_is_completed_on_the_diary_date(client, send_answer):
    fields = {"title": "Stretch", "time": "22:00", "repeatDays": [1, 7], "startDate": "2027-01-01"}
    await client.put_record("/promises", **fields)

    [check] = (await send_answer({"action": "complete", "name": "Stretch"}))["promiseChecks"]

    assert check["date"] == "2027-01-10"


async def test_goal_is_checked_in_on_the_diary_date(client, send_answer):
    goal = await create_goal(client)

    [check_in] = (await send_answer({"action": "complete", "name": goal["title"]}))["goalCheckIns"]

    assert check_in["date"] == "2027-01-10"


async def test_query_for_today_adds_up_both_sides_of_midnight(client, send_answer):
    await client.put_entry("meals", kcal=600, eatenAt="2027-01-10T20:00:00Z")
    await client.put_entry("meals", kcal=200)

    records = await send_answer({"action": "query", "metric": "kcal", "range": "today"})

    assert records["messages"][-1]["cards"][0]["value"] == 800


async def test_query_for_steps_follows_the_calendar(send_answer):
    records = await send_answer(
        {"action": "health", "steps": 300}, {"action": "query", "metric": "steps", "range": "today"}
    )

    assert records["messages"][-1]["cards"][-1]["value"] == 300


async def test_context_names_the_diary_date(read_next_context):
    local_time = (await read_next_context())["local_time"]

    assert local_time == "Monday 2027-01-11 01:00; today and tonight are still Sunday"
