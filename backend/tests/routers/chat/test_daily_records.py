"""Today is Sunday, 10 January 2027."""

from uuid import uuid4

import pytest

from tests.fakes.answers import build_reference_answer
from tests.routers.chat.cards import get_card

LOW_MOOD = {"action": "mood", "feeling": "low", "symptoms": ["headache"], "note": "Long day"}
SLEEP = {"action": "health", "hours": 7}


async def put_imported_reading(client):
    fields = {"deviceId": str(uuid4()), "date": "2027-01-10", "steps": 9000}
    (await client.put_record("/health-days", **fields)).raise_for_status()


async def test_a_second_mood_of_a_day_adds_to_the_first(send_answer):
    await send_answer(LOW_MOOD)

    records = await send_answer({"action": "mood", "symptoms": ["tired"], "note": "Early night"})

    [day] = records["moodDays"]
    assert (day["mood"], day["symptoms"]) == ("low", ["tired", "headache"])
    assert day["note"] == "Long day\nEarly night"


async def test_amend_removes_a_symptom(send_answer):
    await send_answer(LOW_MOOD)

    records = await send_answer(build_reference_answer("amend", remove=["Headache"]))

    assert records["moodDays"][0]["symptoms"] == []


async def test_a_stored_note_does_not_reach_the_model(client, language_model, send_answer):
    await client.put_record("/entries/mood-days", date="2027-01-10", note="I want to die")

    await send_answer()

    assert "want to die" not in language_model.requests[-1].messages[0].text


@pytest.mark.parametrize("action", ["mood", "measure", "health"])
async def test_an_operation_without_a_value_is_rejected(send_answer, action):
    assert get_card(await send_answer({"action": action}))["outcome"] == "rejected"


async def test_inches_are_stored_as_centimetres(send_answer):
    records = await send_answer({"action": "measure", "waist_in": 30})

    assert records["measurements"][0]["waistCm"] == 76.2


async def test_an_impossible_measurement_names_its_field(send_answer):
    card = get_card(await send_answer({"action": "measure", "body_fat": 95}))

    assert card["error"]["parameters"]["field"] == "bodyFatPercent"


async def test_steps_keep_the_typed_sleep(send_answer):
    await send_answer(SLEEP)

    [day] = (await send_answer({"action": "health", "steps": 8000}))["healthDays"]

    assert (day["sleepMin"], day["steps"]) == (420, 8000)


@pytest.mark.parametrize(("day", "expected"), [("today", True), ("yesterday", False)])
async def test_only_steps_of_today_are_a_minimum(send_answer, day, expected):
    records = await send_answer({"action": "health", "steps": 8000, "day": day})

    assert records["healthDays"][0]["isStepMinimum"] is expected


async def test_amend_changes_the_sleep(send_answer):
    await send_answer(SLEEP)

    records = await send_answer(build_reference_answer("amend", hours=6, minutes=40))

    assert records["healthDays"][0]["sleepMin"] == 400


@pytest.mark.parametrize("operation", [LOW_MOOD, SLEEP, {"action": "measure", "hips_cm": 96}])
async def test_a_move_logs_the_new_day_and_asks_to_delete_the_old(send_answer, operation):
    await send_answer(operation)

    records = await send_answer(build_reference_answer("amend", day="yesterday"))

    outcomes = [card["outcome"] for card in records["messages"][-1]["cards"]]
    assert outcomes == ["created", "delete_requested"]


async def test_an_imported_reading_cannot_be_deleted(client, send_answer):
    await put_imported_reading(client)

    records = await send_answer(build_reference_answer("delete", {"kind": "health"}))

    assert get_card(records)["outcome"] == "not_found"


async def test_a_mood_query_names_the_most_frequent_mood(send_answer):
    feelings = enumerate(["low", "good", "good"])
    await send_answer(*({"action": "mood", "feeling": name, "day": day} for day, name in feelings))

    card = get_card(await send_answer({"action": "query", "metric": "mood"}))

    assert card["figure"][0]["value"] == "Good"


async def test_a_mood_query_names_no_mood_after_a_tie(send_answer):
    feelings = enumerate(["low", "good"])
    await send_answer(*({"action": "mood", "feeling": name, "day": day} for day, name in feelings))

    card = get_card(await send_answer({"action": "query", "metric": "mood"}))

    assert card["figure"] == []
    assert [row["label"] for row in card["rows"]] == ["Good", "Low"]


async def test_a_waist_change_is_in_the_units_of_the_user(client, send_answer):
    await client.patch("/account", json={"units": "imperial"})
    await send_answer(
        {"action": "measure", "waist_in": 32, "day": 20}, {"action": "measure", "waist_in": 30.5}
    )

    records = await send_answer({"action": "query", "metric": "waist", "aggregation": "change"})

    assert get_card(records)["figure"] == [{"value": "−1.5", "unit": "in"}]
