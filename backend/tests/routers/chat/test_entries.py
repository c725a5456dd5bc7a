import pytest

from tests.fakes.answers import (
    build_answer,
    build_item_answer,
    build_meal_answer,
    build_period_answer,
    build_promise_answer,
    build_water_answer,
    build_weight_answer,
    build_workout_answer,
)
from tests.routers.chat.cards import get_card, get_reply


async def test_one_message_saves_several_entries(client, send_answer):
    await send_answer(build_water_answer(2), build_workout_answer(minutes=30))

    day = await client.get_json("/entries", date="2027-01-10")

    assert [entry["glasses"] for entry in day["water"]] == [2]
    assert [entry["kcalBurned"] for entry in day["workouts"]] == [280]


async def test_invalid_entry_is_rejected_while_the_others_save(send_answer):
    records = await send_answer(build_weight_answer(400), build_water_answer())

    rejected_card, saved_card = records["messages"][1]["cards"]

    assert rejected_card["error"]["parameters"] == {"field": "kg"}
    assert saved_card["recordId"] == records["water"][0]["id"]


async def test_reply_does_not_claim_a_rejected_save(send_answer):
    records = await send_answer(build_weight_answer(400), reply="Saved it all!")

    assert records["messages"][1]["text"].startswith("I couldn't save that.")


@pytest.mark.parametrize(("confidence", "expected"), [(0.59, True), (0.6, False)])
async def test_entry_below_the_confidence_threshold_is_a_draft(send_answer, confidence, expected):
    records = await send_answer(build_water_answer(confidence=confidence))

    assert records["water"][0]["isDraft"] is expected


async def test_weight_far_from_the_last_one_is_a_draft(client, send_answer):
    await client.put_entry("weights", kg=65)

    records = await send_answer(build_weight_answer(70.1, confidence=1))

    assert records["weights"][0]["isDraft"] is True


async def test_pounds_are_stored_as_unrounded_kilograms(send_answer):
    records = await send_answer(build_weight_answer(None, lb=233))

    assert records["weights"][0]["kg"] == pytest.approx(105.68702221)


@pytest.mark.parametrize(
    ("amount", "unit", "expected"),
    [(1, "liters", 4), (2, "bottles", 4), (3, "cups", 3), (50, "ml", 1), (16, "fl_oz", 2)],
)
async def test_volume_becomes_the_nearest_glass_count(send_answer, amount, unit, expected):
    records = await send_answer(build_water_answer(None, **{unit: amount}))

    assert records["water"][0]["glasses"] == expected


async def test_yesterday_is_resolved_from_when_the_message_was_written(client, language_model):
    language_model.queue_answers(build_answer(build_water_answer(day=1, time="19:00")))

    response = await client.send_chat(sentAt="2027-01-09T08:00:00+09:00", timezone="Asia/Seoul")

    assert response.json()["records"]["water"][0]["at"] == "2027-01-08T10:00:00.000Z"


async def test_entry_for_tomorrow_is_rejected(send_answer):
    records = await send_answer(build_workout_answer(day=-1))

    assert records["messages"][1]["cards"][0]["error"]["code"] == "date_in_future"


async def test_rejection_reply_is_in_the_language_of_the_message(send_answer):
    records = await send_answer(build_weight_answer(400), language="ko")

    assert records["messages"][1]["text"].startswith("저장하지 못했어요.")


async def test_time_later_on_a_stated_today_becomes_the_time_of_the_message(send_answer):
    records = await send_answer(build_water_answer(day="today", time="19:00"))

    assert records["water"][0]["at"] == "2027-01-10T12:00:00.000Z"


async def test_evening_time_reported_after_midnight_is_on_the_day_before(send_answer, clock):
    clock.set_time("2027-01-11T00:30:00Z")

    records = await send_answer(build_water_answer(time="21:00"))

    assert records["water"][0]["at"] == "2027-01-10T21:00:00.000Z"


async def test_rejected_field_has_its_json_name(send_answer):
    records = await send_answer(build_workout_answer(minutes=5000))

    assert records["messages"][1]["cards"][0]["error"]["parameters"] == {"field": "durationMin"}


@pytest.mark.parametrize(
    "entry",
    [
        build_water_answer(None, liters=1e308),
        build_water_answer(-2),
        build_water_answer(day=10**30),
        build_water_answer(day=700_000),
        build_water_answer(time="25:99"),
        build_workout_answer(minutes=-30),
        build_workout_answer(miles=1.7e308),
        build_workout_answer(reps=10**30),
        build_workout_answer(name="Juggling", english="juggling", met=900),
        build_meal_answer(items=[]),
        build_meal_answer(build_item_answer(kcal=1e308, grams=1e-300)),
        build_meal_answer(build_item_answer(grams=-1)),
        build_period_answer(day=10**30),
        build_promise_answer(repeat=[9]),
        build_promise_answer(day=-(10**30)),
    ],
)
async def test_absurd_value_rejects_only_its_own_entry(send_answer, entry):
    records = await send_answer(entry, build_weight_answer())

    assert [card["outcome"] for card in records["messages"][1]["cards"]] == ["rejected", "created"]


async def test_stated_energy_replaces_a_vanishing_estimate(send_answer):
    records = await send_answer(
        build_meal_answer(build_item_answer(kcal=1e-320, stated={"kcal": 9}))
    )

    assert records["meals"][0]["kcal"] == 9


@pytest.mark.parametrize(("volume_ml", "expected"), [(50, 50), (500, None)])
async def test_card_has_the_stated_volume_if_it_was_rounded(send_answer, volume_ml, expected):
    records = await send_answer(build_water_answer(None, ml=volume_ml))

    assert get_card(records)["statedVolumeMl"] == expected


async def test_stone_and_pounds_are_added(send_answer):
    records = await send_answer(build_weight_answer(None, stone=11, lb=4))

    assert records["weights"][0]["kg"] == pytest.approx(71.6676, abs=0.001)


async def test_hours_minutes_and_seconds_are_added(send_answer):
    records = await send_answer(build_workout_answer(hours=1, minutes=10, seconds=90))

    assert records["workouts"][0]["durationMin"] == 72


async def test_workout_without_an_amount_is_a_draft_with_the_question(send_answer):
    records = await send_answer(build_workout_answer(minutes=None), reply="How long was it?")

    assert records["workouts"][0]["isDraft"] is True
    assert get_card(records)["missingField"] == "durationMin"
    assert get_reply(records)["text"] == "How long was it?"


async def test_time_without_a_day_is_its_latest_past_occurrence(send_answer):
    records = await send_answer(build_water_answer(time="19:00"))

    assert records["water"][0]["at"] == "2027-01-09T19:00:00.000Z"


async def test_time_a_few_minutes_ahead_is_the_time_of_the_message(send_answer):
    records = await send_answer(build_water_answer(time="12:05"))

    assert records["water"][0]["at"] == "2027-01-10T12:00:00.000Z"


async def test_dinner_reported_after_midnight_is_at_the_time_of_the_message(send_answer, clock):
    clock.set_time("2027-01-11T00:30:00Z")

    records = await send_answer(build_meal_answer(type="dinner"))

    assert records["meals"][0]["eatenAt"] == "2027-01-11T00:30:00.000Z"


async def test_day_outside_the_history_window_is_rejected(send_answer):
    records = await send_answer(build_water_answer(day=30))

    assert get_card(records)["error"]["code"] == "history_locked"
