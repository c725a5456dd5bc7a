import re

import pytest
from sqlalchemy import Engine, event

from tests.fakes.answers import (
    build_fact,
    build_promise_answer,
    build_water_answer,
    build_workout_answer,
)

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


async def test_context_lists_promises(send_answer, read_next_context):
    await send_answer(build_promise_answer())

    assert (await read_next_context())["promises"] == ["Stretch, 22:00"]


async def test_recent_entries_are_newest_first(client, read_next_context):
    await client.put_entry("water")
    await client.put_entry("weights")

    recent_entries = (await read_next_context())["recent_entries"]

    assert [entry["collection"] for entry in recent_entries] == ["weights", "water"]


@pytest.mark.parametrize(("tier", "expected"), [("pro", "false"), ("promax", "true")])
async def test_recommendations_depend_on_the_tier(create_client, language_model, tier, expected):
    await (await create_client(tier=tier)).send_chat()

    assert f'"may_recommend":{expected}' in language_model.requests[0].messages[0].text


async def test_model_sees_no_id(client, send_answer, language_model):
    await send_answer(build_water_answer(), facts=[build_fact("Vegetarian")])

    await client.send_chat()

    assert not UUID_PATTERN.search(str(language_model.requests[-1]))


async def test_history_leaves_out_a_crisis_exchange(client, language_model):
    await client.send_chat("First")
    await client.send_chat("I want to die")

    await client.send_chat("Last")

    history = language_model.requests[-1].messages[1:]
    assert [message.text for message in history] == ["First", "Nice.", "Last"]


async def test_message_with_two_entries_takes_at_most_20_statements(send_answer, statements):
    statements.clear()

    await send_answer(build_water_answer(), build_workout_answer())

    assert len(statements) <= 20
