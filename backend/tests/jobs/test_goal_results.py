"""The goals start on January 10, and are closed at 19:00 on day 7."""

from uuid import uuid4

import pytest

from tests.goal_steps import close_goal_set, create_goal, put_check_in

DAY_7 = "2027-01-16"
DAY_8_START = "2027-01-17T00:00Z"
DAY_9_START = "2027-01-18T00:00Z"
REMINDER = {"title": "Drink", "time": "22:00", "repeatDays": [1, 2, 3, 4, 5, 6, 7]}


@pytest.fixture
def close_goal(client, clock):
    """Return a function that creates a water goal with a reminder, and closes it on day 7."""

    async def close_goal(**reminder_fields):
        goal = await create_goal(client)
        await client.put_record("/promises", goalId=goal["id"], **REMINDER, **reminder_fields)
        clock.set_time(f"{DAY_7}T19:00Z")
        (await close_goal_set(client)).raise_for_status()
        return goal

    return close_goal


async def get_met_days(client):
    [goal] = await client.list_records("goals")
    return goal["metDays"]


async def get_reminder(client):
    [reminder] = await client.list_records("promises")
    return reminder


async def test_entry_after_the_recap_counts_when_day_7_ends(client, close_goal, run_due_jobs):
    await close_goal()
    await client.put_entry("water", glasses=8)

    await run_due_jobs(DAY_8_START)

    assert await get_met_days(client) == [7]


async def test_day_7_ends_at_the_day_start(client, close_goal, run_due_jobs):
    await client.patch("/account", json={"dayStartHour": 4})
    await close_goal()
    await run_due_jobs(DAY_8_START)
    await client.put_entry("water", glasses=8)

    await run_due_jobs("2027-01-17T04:00Z")

    assert await get_met_days(client) == [7]


async def test_closed_set_accepts_a_check_in_on_day_8(client, close_goal, clock):
    goal = await close_goal()
    clock.set_time(DAY_8_START)

    await put_check_in(client, goal, DAY_7)

    assert await get_met_days(client) == [7]


async def test_closed_set_rejects_a_check_in_on_day_9(client, close_goal, clock):
    goal = await close_goal()
    clock.set_time(DAY_9_START)

    assert (await put_check_in(client, goal, DAY_7)).json()["code"] == "validation_failed"


async def test_results_are_final_from_day_9(client, close_goal, run_due_jobs):
    await close_goal()
    await run_due_jobs(DAY_9_START)
    await client.put_entry("water", glasses=8, at=f"{DAY_7}T20:00Z")

    await run_due_jobs("2027-01-19T00:00Z")

    assert await get_met_days(client) == []


async def test_set_picked_on_day_7_starts_tomorrow(client, close_goal):
    await close_goal()

    await create_goal(client, setId=str(uuid4()))

    week = (await client.get("/goals/progress")).json()
    assert (week["startDate"], week["dayNumber"], week["goals"][0]["days"]) == ("2027-01-17", 0, [])


async def test_reminder_rings_through_day_7(client, close_goal):
    await close_goal()

    assert (await get_reminder(client))["active"]


async def test_reminder_ends_on_day_8(client, close_goal, run_due_jobs):
    await close_goal()

    await run_due_jobs(DAY_8_START)

    assert not (await get_reminder(client))["active"]


async def test_reminder_continues_with_its_goal(client, close_goal, run_due_jobs):
    await close_goal()
    await run_due_jobs(DAY_9_START)

    next_goal = await create_goal(client, setId=str(uuid4()), target=9)

    reminder = await get_reminder(client)
    assert (reminder["goalId"], reminder["active"]) == (next_goal["id"], True)


async def test_reminder_that_the_user_paused_stays_paused(client, close_goal):
    await close_goal(active=False)

    await create_goal(client, setId=str(uuid4()))

    assert not (await get_reminder(client))["active"]


async def test_new_device_receives_the_check_ins_of_an_old_open_set(client, clock):
    await put_check_in(client, await create_goal(client), "2027-01-10")

    clock.advance_time(days=38)

    assert len(await client.list_records("goalCheckIns")) == 1
