import pytest

from tests.fakes.answers import build_answer
from tests.goal_steps import close_goal_set, create_goal

DAILY = [1, 2, 3, 4, 5, 6, 7]


@pytest.fixture
def complete(send_answer):
    async def complete(name, **fields):
        records = await send_answer({"action": "complete", "name": name, **fields})
        return records["messages"][-1]

    return complete


async def add_promise(client, title="Take vitamins", **fields):
    defaults = {"time": "08:00", "repeatDays": DAILY, "startDate": "2027-01-01"}
    response = await client.put_record("/promises", title=title, **defaults | fields)
    return response.raise_for_status().json()["id"]


async def list_checks(client):
    return [
        (check["promiseId"], check["date"]) for check in await client.list_records("promiseChecks")
    ]


async def test_promise_is_checked_by_a_part_of_its_title(client, complete):
    promise_id = await add_promise(client)

    await complete("vitamin", day="yesterday")

    assert await list_checks(client) == [(promise_id, "2027-01-09")]


async def test_second_completion_is_unchanged(client, complete):
    await add_promise(client)
    await complete("Take vitamins")

    assert (await complete("Take vitamins"))["cards"][0]["outcome"] == "unchanged"


async def test_promise_that_is_not_due_is_not_checked(client, complete):
    await add_promise(client, repeatDays=[1])

    reply = await complete("Take vitamins")

    assert (reply["cards"][0]["outcome"], await list_checks(client)) == ("not_due", [])


async def test_mission_promise_is_not_checked(create_client, language_model):
    client = await create_client(tier="promax")
    await add_promise(client, mission="math")
    language_model.queue_answers(build_answer({"action": "complete", "name": "vitamins"}))

    reply = (await client.send_chat()).json()["records"]["messages"][-1]

    assert (reply["text"].startswith("That one has a mission"), await list_checks(client)) == (
        True,
        [],
    )


async def test_earliest_open_promise_of_one_title_is_checked(client, complete):
    await add_promise(client, time="20:00")
    morning_id = await add_promise(client, time="08:00")

    await complete("Take vitamins")

    assert await list_checks(client) == [(morning_id, "2027-01-10")]


async def test_chosen_one_of_several_matches_is_checked(client, complete):
    await add_promise(client, "Morning stretch")
    evening_id = await add_promise(client, "Evening stretch")
    reply = await complete("stretch")

    await client.post(f"/messages/{reply['id']}/cards/0/choice", json={"recordId": evening_id})

    assert await list_checks(client) == [(evening_id, "2027-01-10")]


async def test_unknown_name_is_not_found(complete):
    assert (await complete("Floss"))["cards"][0]["outcome"] == "not_found"


async def test_goal_is_checked_in(client, complete):
    await client.put_record("/goals", title="Read a chapter", metric="manual", target=1)

    await complete("Read a chapter")

    assert [item["met"] for item in await client.list_records("goalCheckIns")] == [True]


@pytest.fixture
async def closed_goal(client, clock):
    goal = await create_goal(client, title="Read a chapter", metric="manual", target=1)
    clock.set_time("2027-01-16T19:00Z")
    (await close_goal_set(client)).raise_for_status()
    return goal


async def test_closed_goal_is_checked_in_on_day_8(client, complete, clock, closed_goal):
    clock.set_time("2027-01-17T09:00Z")

    await complete(closed_goal["title"], day="yesterday")

    assert [goal["metDays"] for goal in await client.list_records("goals")] == [[7]]


async def test_closed_goal_rejects_a_check_in_on_day_9(complete, clock, closed_goal):
    clock.set_time("2027-01-18T09:00Z")

    message = await complete(closed_goal["title"], day="2027-01-16")

    assert [card["outcome"] for card in message["cards"]] == ["rejected"]


async def test_rest_day_is_stored_without_completing_the_promise(client, complete):
    await add_promise(client)

    await complete("vitamins", rest=True)

    [check] = await client.list_records("promiseChecks")
    assert (check["isRest"], check["doneAt"]) == (True, None)


async def test_rest_day_does_not_replace_a_completion(client, complete):
    await add_promise(client)
    await complete("vitamins")

    assert (await complete("vitamins", rest=True))["cards"][0]["outcome"] == "unchanged"


async def test_day_before_the_backfill_window_is_expired(client, complete):
    await add_promise(client)

    assert (await complete("vitamins", day="2027-01-02"))["cards"][0]["outcome"] == "expired"


async def test_yesterdays_mission_is_expired(create_client, language_model):
    client = await create_client(tier="promax")
    await add_promise(client, mission="math")
    operation = {"action": "complete", "name": "vitamins", "day": "yesterday"}
    language_model.queue_answers(build_answer(operation))

    reply = (await client.send_chat()).json()["records"]["messages"][-1]

    assert reply["cards"][0]["outcome"] == "expired"
