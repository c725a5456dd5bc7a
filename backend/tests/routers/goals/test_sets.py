import asyncio
from uuid import uuid4

from tests.goal_steps import close_goal_set, create_goal, put_check_in, put_goal


async def create_reminder(client, goal):
    await client.put_record(
        "/promises", title="Water", time="09:00", repeatDays=[1], goalId=goal["id"]
    )


async def test_goal_starts_on_the_local_date(create_client, clock):
    client = await create_client(timezone="Asia/Seoul")
    clock.set_time("2027-01-11T07:00:00+09:00")

    goal = await create_goal(client, startDate="2027-01-01", state="closed")

    assert (goal["startDate"], goal["state"]) == ("2027-01-11", "active")


async def test_goal_accepted_offline_starts_on_the_date_of_the_write(client):
    goal = await create_goal(client, updatedAt="2027-01-09T22:00:00Z")

    assert goal["startDate"] == "2027-01-09"


async def test_concurrent_sets_leave_one_open(client):
    responses = await asyncio.gather(put_goal(client), put_goal(client, setId=str(uuid4())))

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_fourth_goal_is_rejected(client):
    for _ in range(3):
        await create_goal(client)

    assert (await put_goal(client)).json()["code"] == "goals_already_active"


async def test_goal_of_a_full_set_can_be_saved_again(client):
    goals = [await create_goal(client) for _ in range(3)]

    assert (await put_goal(client, goals[0]["id"], target=9)).json()["target"] == 9


async def test_target_outside_the_range_of_its_metric_is_rejected(client):
    assert (await put_goal(client, target=80)).json()["parameters"] == {"field": "target"}


async def test_fasting_goal_requires_pro_max(client):
    response = await put_goal(client, metric="fasting_hours", target=16)

    assert response.json()["code"] == "tier_required"


async def test_deleting_the_open_goals_allows_a_new_set(client):
    goal = await create_goal(client)
    await client.delete(f"/goals/{goal['id']}")

    assert (await put_goal(client, setId=str(uuid4()))).status_code == 200


async def test_deleting_a_goal_deactivates_its_reminder(client):
    goal = await create_goal(client)
    await create_reminder(client, goal)

    await client.delete(f"/goals/{goal['id']}")

    assert [promise["active"] for promise in await client.list_records("promises")] == [False]


async def test_set_cannot_be_closed_before_day_7(client, clock):
    await create_goal(client)
    clock.advance_time(days=5)

    assert (await close_goal_set(client)).json()["code"] == "recap_not_due"


async def test_closing_stores_the_met_days(client, clock):
    goal = await create_goal(client)
    await client.put_entry("water", glasses=8)
    clock.advance_time(days=6)
    await put_check_in(client, goal, "2027-01-12")

    [closed_goal] = (await close_goal_set(client)).json()

    assert (closed_goal["state"], closed_goal["metDays"]) == ("closed", [1, 3])


async def test_closing_needs_no_ai_consent(create_client, clock):
    client = await create_client(has_ai_consent=False)
    await create_goal(client)
    clock.advance_time(days=6)

    assert (await close_goal_set(client)).status_code == 200


async def test_closing_twice_changes_nothing(client, clock):
    await create_goal(client)
    clock.advance_time(days=6)
    first_response = await close_goal_set(client)

    assert (await close_goal_set(client)).json() == first_response.json()


async def test_closing_after_day_7_deactivates_the_reminders(client, clock):
    await create_reminder(client, await create_goal(client))
    clock.advance_time(days=7)

    await close_goal_set(client)

    assert [promise["active"] for promise in await client.list_records("promises")] == [False]


async def test_late_write_does_not_reopen_a_closed_goal(client, clock):
    goal = await create_goal(client)
    clock.advance_time(days=6)
    await close_goal_set(client)
    clock.advance_time(minutes=1)

    assert (await put_goal(client, goal["id"])).json()["state"] == "closed"


async def test_closed_set_accepts_no_new_goal(client, clock):
    await create_goal(client)
    clock.advance_time(days=6)
    await close_goal_set(client)

    assert (await put_goal(client)).json()["parameters"] == {"field": "setId"}


async def test_set_of_another_user_is_not_found(client, create_client, clock):
    await create_goal(client)
    clock.advance_time(days=6)

    assert (await close_goal_set(await create_client())).status_code == 404


async def test_goals_without_a_set_id_form_one_set(client):
    first_goal = await create_goal(client, setId=None)

    second_goal = await create_goal(client, setId=None)

    assert second_goal["setId"] == first_goal["setId"]
