import re

import pytest
from sqlalchemy import Engine, event

from tests.fakes.answers import (
    build_answer,
    build_exercise_answer,
    build_fact,
    build_promise_answer,
    build_strength_answer,
    build_water_answer,
    build_workout_answer,
)
from tests.goal_steps import create_goal, put_check_in

UUID_PATTERN = re.compile("[0-9a-f]{8}-[0-9a-f]{4}")


@pytest.fixture
def statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def test_totals_of_today_leave_out_drafts(client, read_next_context):
    await client.put_entry("water", glasses=3)
    await client.put_entry("water", glasses=2, isDraft=True)

    assert (await read_next_context())["today"]["glasses"] == 3


async def test_week_averages_only_its_logged_days(client, read_next_context):
    await client.put_entry("meals", kcal=500, eatenAt="2027-01-03T12:00:00Z")
    await client.put_entry("meals", kcal=1000, eatenAt="2027-01-04T12:00:00Z")
    await client.put_entry("meals", kcal=2000, eatenAt="2027-01-09T12:00:00Z")

    week = (await read_next_context())["week"]

    assert (week["logged_days"], week["average_kcal_in"]) == (2, 1500)


async def test_context_has_the_totals_of_yesterday(client, read_next_context):
    await client.put_entry("meals", kcal=700, eatenAt="2027-01-09T12:00:00Z")

    assert (await read_next_context())["yesterday"]["kcal_in"] == 700


async def test_backdated_message_gets_no_totals_of_a_locked_day(client, read_next_context):
    await client.put_entry("meals", kcal=700, eatenAt="2026-10-01T12:00:00Z")

    context = await read_next_context(sentAt="2026-10-01T18:00:00Z")

    assert context["today"]["kcal_in"] == 0


async def test_goal_progress_counts_entries_and_check_ins(client, clock, read_next_context):
    goal = await create_goal(client)
    await put_check_in(client, goal, "2027-01-10")
    clock.advance_time(days=2)
    await client.put_entry("water", glasses=8)

    goals = (await read_next_context())["goals"]

    assert goals == [{"title": "Drink 8 glasses a day", "days_elapsed": 3, "days_met": 2}]


async def test_goal_stays_on_day_7_while_the_recap_waits(client, clock, read_next_context):
    await create_goal(client)

    clock.advance_time(days=20)

    assert (await read_next_context())["goals"][0]["days_elapsed"] == 7


async def test_context_lists_promises(send_answer, read_next_context):
    await send_answer(build_promise_answer())

    assert (await read_next_context())["promises"] == ["Stretch, 22:00"]


@pytest.mark.parametrize(
    ("schedule", "expected"),
    [
        ({"per_week": 3}, "Stretch, 22:00, 3 per week"),
        ({"repeat": ["monday", "thursday"]}, "Stretch, 22:00, mon thu"),
        ({"repeat": ["daily"]}, "Stretch, 22:00, daily"),
    ],
)
async def test_promise_has_its_schedule(send_answer, read_next_context, schedule, expected):
    await send_answer(build_promise_answer(**schedule))

    assert (await read_next_context())["promises"] == [expected]


@pytest.fixture
def read_workout_summary(send_answer, read_next_context):
    async def read_workout_summary(*exercises):
        await send_answer(build_strength_answer(*exercises))
        return (await read_next_context())["recent_entries"][0]["summary"]

    return read_workout_summary


async def test_recent_workout_has_its_working_sets(read_workout_summary):
    summary = await read_workout_summary(
        build_exercise_answer(sets=1, kg=40, warmup=True),
        build_exercise_answer(sets=2),
        build_exercise_answer(sets=1, reps=6, kg=82.5),
        {"name": "Plank", "sets": 2, "seconds": 45},
    )

    assert summary == "Push day: Bench press 2x8@80kg 1x6@82.5kg, Plank 2x45s"


async def test_loads_are_in_the_users_units(client, read_workout_summary):
    (await client.patch("/account", json={"units": "imperial"})).raise_for_status()

    summary = await read_workout_summary(build_exercise_answer(kg=None, lb=135))

    assert summary == "Push day: Bench press 3x8@135lb"


async def test_many_different_sets_are_a_count_and_the_last_set(read_workout_summary):
    exercises = [build_exercise_answer(sets=1, kg=kg) for kg in (60, 65, 70, 75, 80)]

    assert await read_workout_summary(*exercises) == "Push day: Bench press 5 sets (last 8@80kg)"


async def test_largest_workout_fits_the_recent_entries(read_workout_summary):
    exercises = [
        {"name": f"{index}{'역' * 40}", "sets": 2, "seconds": 600, "kg": kg}
        for index in range(7)
        for kg in (100.25, 101.25, 102.25, 103.25)
    ]

    assert (await read_workout_summary(*exercises)).count("2x600s@103.25kg") == 6


async def test_recent_entries_are_newest_first(client, read_next_context):
    await client.put_entry("water")
    await client.put_entry("weights")

    recent_entries = (await read_next_context())["recent_entries"]

    assert [entry["kind"] for entry in recent_entries] == ["weight", "water"]


@pytest.mark.parametrize(("tier", "expected"), [("pro", "false"), ("promax", "true")])
async def test_recommendations_depend_on_the_tier(create_client, language_model, tier, expected):
    await (await create_client(tier=tier)).send_chat()

    assert f'"may_recommend":{expected}' in language_model.requests[0].messages[0].text


async def test_model_sees_no_id(client, send_answer, language_model):
    await send_answer(build_water_answer(), build_fact("Vegetarian"))

    await client.send_chat()

    assert not UUID_PATTERN.search(str(language_model.requests[-1]))


async def test_conversation_leaves_out_a_crisis_exchange(client, read_next_context):
    await client.send_chat("First")
    await client.send_chat("I want to die")

    conversation = (await read_next_context())["conversation"]

    assert conversation == [{"role": "user", "text": "First"}, {"role": "haru", "text": "Nice."}]


async def test_message_with_two_entries_takes_at_most_34_statements(send_answer, statements):
    statements.clear()

    await send_answer(build_water_answer(), build_workout_answer())

    assert len(statements) <= 34


async def test_open_goal_adds_one_statement(client, send_answer, statements):
    await send_answer()
    statements.clear()
    await send_answer()
    count_without_goal = len(statements)
    await create_goal(client)
    statements.clear()

    await send_answer()

    assert len(statements) == count_without_goal + 1


async def test_form_entry_made_after_a_queued_message_is_not_recent(
    client, clock, read_next_context
):
    await client.put_entry("water")
    sent_at = clock.now.isoformat()
    clock.advance_time(minutes=5)
    await client.put_entry("weights")

    recent_entries = (await read_next_context(sentAt=sent_at))["recent_entries"]

    assert [entry["kind"] for entry in recent_entries] == ["water"]


async def test_entry_of_an_earlier_queued_message_is_recent(
    client, language_model, read_next_context
):
    language_model.queue_answers(build_answer(build_water_answer()))
    await client.send_chat(sentAt="2027-01-10T09:00:00Z")

    recent_entries = (await read_next_context(sentAt="2027-01-10T09:01:00Z"))["recent_entries"]

    assert [entry["kind"] for entry in recent_entries] == ["water"]
