import pytest

from tests.fakes.answers import (
    build_answer,
    build_water_answer,
    build_weight_answer,
    build_workout_answer,
)


@pytest.fixture
def send_entries(client, language_model):
    async def send_entries(*entries, **request_fields):
        language_model.queue_answers(build_answer(*entries, reply="Saved it all!"))
        return (await client.send_chat(**request_fields)).raise_for_status().json()["records"]

    return send_entries


async def test_one_message_saves_several_entries(client, send_entries):
    await send_entries(build_water_answer(2), build_workout_answer(minutes=30))

    day = await client.get_json("/entries", date="2027-01-10")

    assert [entry["glasses"] for entry in day["water"]] == [2]
    assert [entry["kcalBurned"] for entry in day["workouts"]] == [280]


async def test_invalid_entry_is_rejected_while_the_others_save(send_entries):
    records = await send_entries(build_weight_answer(400), build_water_answer())

    rejected_card, saved_card = records["messages"][1]["cards"]

    assert rejected_card["error"]["parameters"] == {"field": "kg"}
    assert saved_card["recordId"] == records["water"][0]["id"]


async def test_reply_does_not_claim_a_rejected_save(send_entries):
    records = await send_entries(build_weight_answer(400))

    assert records["messages"][1]["text"].startswith("I couldn't save that.")


@pytest.mark.parametrize(("confidence", "expected"), [(0.59, True), (0.6, False)])
async def test_entry_below_the_confidence_threshold_is_a_draft(send_entries, confidence, expected):
    records = await send_entries(build_water_answer(confidence=confidence))

    assert records["water"][0]["isDraft"] is expected


async def test_weight_far_from_the_last_one_is_a_draft(client, send_entries):
    await client.put_entry("weights", kg=65)

    records = await send_entries(build_weight_answer(70.1, confidence=1))

    assert records["weights"][0]["isDraft"] is True


async def test_pounds_are_stored_as_unrounded_kilograms(send_entries):
    records = await send_entries(build_weight_answer(233, unit="lb"))

    assert records["weights"][0]["kg"] == pytest.approx(105.68702221)


@pytest.mark.parametrize(
    ("amount", "unit", "expected"), [(1, "l", 4), (50, "ml", 1), (16, "fl_oz", 2)]
)
async def test_volume_becomes_the_nearest_glass_count(send_entries, amount, unit, expected):
    records = await send_entries(build_water_answer(amount, unit=unit))

    assert records["water"][0]["glasses"] == expected


async def test_yesterday_is_resolved_from_when_the_message_was_written(send_entries):
    records = await send_entries(
        build_water_answer(days_ago=1, time="19:00"),
        sentAt="2027-01-09T08:00:00+09:00",
        timezone="Asia/Seoul",
    )

    assert records["water"][0]["at"] == "2027-01-08T10:00:00.000Z"


async def test_entry_for_tomorrow_is_rejected(send_entries):
    records = await send_entries(build_workout_answer(days_ago=-1))

    assert records["messages"][1]["cards"][0]["error"]["code"] == "date_in_future"
