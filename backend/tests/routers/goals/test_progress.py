import pytest

from tests.goal_steps import create_goal, put_check_in


async def list_met_flags(client):
    [goal] = (await client.get_json("/goals/progress"))["goals"]
    return [day["met"] for day in goal["days"]]


async def test_progress_is_null_without_an_open_set(client):
    assert await client.get_json("/goals/progress") is None


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [
        ("2027-01-10T23:59", (1, "active")),
        ("2027-01-15T23:59", (6, "active")),
        ("2027-01-16T00:00", (7, "recap_due")),
        ("2027-01-30T12:00", (7, "recap_due")),
    ],
)
async def test_recap_is_due_from_local_day_7(create_client, clock, local_time, expected):
    client = await create_client(timezone="Asia/Kathmandu")
    await create_goal(client)
    clock.set_time(f"{local_time}+05:45")

    week = await client.get_json("/goals/progress")

    assert (week["dayNumber"], week["state"]) == expected


@pytest.mark.parametrize(("glasses", "expected"), [(2, False), (3, True)])
async def test_day_is_met_when_entries_reach_the_target(client, glasses, expected):
    await create_goal(client, target=8)

    await client.put_entry("water", glasses=5)
    await client.put_entry("water", glasses=glasses)

    assert await list_met_flags(client) == [expected]


async def test_draft_does_not_meet_a_goal(client):
    await create_goal(client)

    await client.put_entry("water", glasses=8, isDraft=True)

    assert await list_met_flags(client) == [False]


async def test_check_in_overrides_the_entries(client):
    goal = await create_goal(client)
    await client.put_entry("water", glasses=8)

    await put_check_in(client, goal, "2027-01-10", met=False)

    assert await list_met_flags(client) == [False]


async def test_deleting_a_check_in_restores_the_result_of_the_entries(client):
    goal = await create_goal(client)
    await client.put_entry("water", glasses=8)
    check_in = (await put_check_in(client, goal, "2027-01-10", met=False)).json()

    await client.delete(f"/goal-check-ins/{check_in['id']}")

    assert await list_met_flags(client) == [True]


async def test_earlier_day_can_be_backfilled(client, clock):
    goal = await create_goal(client, metric="manual", target=1)
    clock.advance_time(days=2)

    await put_check_in(client, goal, "2027-01-11")

    assert await list_met_flags(client) == [False, True, False]


@pytest.mark.parametrize(("sugar_g", "expected"), [(50, True), (51, False)])
async def test_sugar_target_is_an_upper_limit(client, clock, sugar_g, expected):
    await create_goal(client, metric="sugar_grams", target=50)
    await client.put_entry("meals", sugarG=sugar_g)

    clock.advance_time(days=1)

    assert (await list_met_flags(client))[0] is expected


async def test_sugar_goal_is_not_met_before_the_day_ends(client):
    await create_goal(client, metric="sugar_grams", target=50)

    await client.put_entry("meals", sugarG=5)

    assert await list_met_flags(client) == [False]


async def test_sugar_goal_is_not_met_by_a_day_without_meals(client, clock):
    await create_goal(client, metric="sugar_grams", target=50)

    clock.advance_time(days=1)

    assert await list_met_flags(client) == [False, False]


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        ("2027-01-09", "validation_failed"),
        ("2027-01-11", "date_in_future"),
        ("2027-01-17", "validation_failed"),
    ],
)
async def test_check_in_outside_the_elapsed_days_is_rejected(client, day, expected):
    goal = await create_goal(client)

    assert (await put_check_in(client, goal, day)).json()["code"] == expected


async def test_check_in_with_a_random_id_is_rejected(client):
    goal = await create_goal(client)

    response = await client.put_record(
        "/goal-check-ins", goalId=goal["id"], date="2027-01-10", met=True
    )

    assert response.json()["parameters"] == {"field": "id"}


async def test_goals_are_ordered_by_metric(client):
    await create_goal(client, metric="manual", title="Stretch", target=1)
    await create_goal(client, metric="step_count", target=8000)
    await create_goal(client)

    goals = (await client.get_json("/goals/progress"))["goals"]

    assert [goal["metric"] for goal in goals] == ["water_glasses", "step_count", "manual"]
