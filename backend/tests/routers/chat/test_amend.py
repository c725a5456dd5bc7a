import asyncio

import pytest

from tests.fakes.answers import (
    build_item_answer,
    build_meal_answer,
    build_period_answer,
    build_promise_answer,
    build_water_answer,
    build_weight_answer,
    build_workout_answer,
)
from tests.routers.chat.cards import get_card, get_reply

TWO_ITEM_MEAL = build_meal_answer(
    build_item_answer("Starter", kcal=100), build_item_answer("Main", kcal=300)
)


async def test_day_correction_keeps_the_time_and_the_amount(send_answer, send_amend):
    await send_answer(build_weight_answer(65.4321, time="07:15"))

    [weight] = (await send_amend(day=1))["weights"]

    assert (weight["at"], weight["kg"]) == ("2027-01-09T07:15:00.000Z", 65.4321)


async def test_duration_correction_recomputes_the_kcal(send_answer, send_amend):
    await send_answer(build_workout_answer(minutes=30))

    [workout] = (await send_amend(hours=1))["workouts"]

    assert workout["kcalBurned"] == 560


async def test_stated_amount_confirms_a_draft(send_answer, send_amend):
    await send_answer(build_water_answer(confidence=0.5))

    [water] = (await send_amend(glasses=4))["water"]

    assert water["isDraft"] is False


async def test_time_of_a_promise_can_be_corrected(send_answer, send_amend):
    await send_answer(build_promise_answer(time="22:00"))

    [promise] = (await send_amend(time="21:00"))["promises"]

    assert promise["time"] == "21:00"


async def test_writing_the_previous_values_reverts_a_correction(
    client, send_answer, send_amend, clock
):
    await send_answer(TWO_ITEM_MEAL)
    records = await send_amend(stated={"kcal": 200})
    card = get_card(records)
    clock.advance_time(seconds=1)

    body = records["meals"][0] | card["previousValues"] | {"updatedAt": client.create_version()}
    response = await client.put(f"/entries/meals/{card['recordId']}", json=body)

    assert response.json()["kcal"] == 400


@pytest.mark.parametrize(
    "fields",
    [
        {"km": 3},
        {"scale": 0},
        {"stated": {"kcal": 1e308}},
        {"change": [{"name": "Dessert", "grams": 50}]},
        {"remove": ["Starter", "Main"]},
    ],
)
async def test_inapplicable_correction_changes_nothing(client, send_answer, send_amend, fields):
    [meal] = (await send_answer(TWO_ITEM_MEAL))["meals"]

    records = await send_amend(**fields)

    assert get_card(records).items() >= {"outcome": "rejected", "recordId": meal["id"]}.items()
    assert await client.list_records("meals") == [meal]


@pytest.mark.parametrize("entry_index", [-1, 1])
async def test_unknown_index_replaces_the_reply(send_answer, send_amend, entry_index):
    await send_answer(build_water_answer())

    records = await send_amend(entry=entry_index, glasses=3)

    assert records["messages"][1]["text"].startswith("I couldn't tell which entry")


async def test_entry_saved_during_the_model_call_does_not_shift_the_index(
    client, language_model, send_answer, send_amend
):
    [first_entry] = (await send_answer(build_water_answer()))["water"]
    language_model.may_answer.clear()
    language_model.request_received.clear()
    correction = asyncio.create_task(send_amend(glasses=5))
    await language_model.request_received.wait()

    await client.put_entry("water")
    language_model.may_answer.set()

    assert get_card(await correction)["recordId"] == first_entry["id"]


@pytest.mark.parametrize(("corrected_kg", "expected"), [(63, False), (73, True)])
async def test_corrected_weight_is_compared_with_the_weight_before_it(
    send_answer, send_amend, corrected_kg, expected
):
    await send_answer(build_weight_answer(65, day=1))
    await send_answer(build_weight_answer(69))

    [weight] = (await send_amend(kg=corrected_kg))["weights"]

    assert weight["isDraft"] is expected


async def test_new_activity_recomputes_the_kcal(send_answer, send_amend):
    [ride] = (await send_answer(build_workout_answer(name="Ride", english="cycling")))["workouts"]

    [swim] = (await send_amend(name="Swim", english="swimming"))["workouts"]

    assert (swim["activityId"], swim["durationMin"]) == ("swimming", 30)
    assert swim["kcalBurned"] != ride["kcalBurned"]


async def test_distance_replaces_an_assumed_duration(send_answer, send_amend):
    await send_answer(build_workout_answer(minutes=None))

    [workout] = (await send_amend(km=10))["workouts"]

    assert (workout["isDraft"], workout["isDurationEstimated"]) == (False, True)


async def test_restated_outlier_weight_is_confirmed(send_answer, send_amend):
    await send_answer(build_weight_answer(65, day=1))
    await send_answer(build_weight_answer(75))

    assert (await send_amend(kg=75))["weights"][0]["isDraft"] is False


async def test_promise_can_be_limited_to_weekends(send_answer, send_amend):
    await send_answer(build_promise_answer(repeat=["daily"]))

    assert (await send_amend(repeat=["weekends"]))["promises"][0]["repeatDays"] == [6, 7]


async def test_card_of_a_promise_lists_only_revertible_fields(send_answer, clock):
    await send_answer(build_promise_answer(repeat=["daily"]))
    clock.set_time("2027-01-12T12:00Z")

    records = await send_answer(
        {"action": "amend", "entry": {"kind": "promise"}, "repeat": ["weekends"]}
    )

    assert set(records["messages"][-1]["cards"][0]["newValues"]) == {"repeatDays"}


async def test_moved_period_day_asks_to_delete_the_old_one(send_answer, send_amend):
    await send_answer(build_period_answer(flow="heavy"))

    records = await send_amend(day="yesterday")

    assert [card["outcome"] for card in get_reply(records)["cards"]] == [
        "created",
        "delete_requested",
    ]
    assert [(day["date"], day["flow"]) for day in records["cycleDays"]][-1] == (
        "2027-01-09",
        "heavy",
    )


async def test_stated_day_is_obeyed_after_midnight(send_answer, send_amend, clock):
    clock.set_time("2027-01-11T00:30:00Z")
    await send_answer(build_meal_answer(type="dinner", day="yesterday"))

    [meal] = (await send_amend(day="today"))["meals"]

    assert meal["eatenAt"] == "2027-01-11T00:30:00.000Z"


async def test_card_has_only_the_changed_fields(send_answer, send_amend):
    await send_answer(build_water_answer(2))

    card = get_card(await send_amend(glasses=3))

    assert (card["previousValues"], card["newValues"]) == ({"glasses": 2}, {"glasses": 3})


@pytest.mark.parametrize(
    ("entry", "fields"),
    [
        (build_water_answer(2), {}),
        (build_water_answer(2), {"glasses": 2}),
        (build_water_answer(2), {"day": "today"}),
        (build_workout_answer(), {"minutes": 30, "remove": []}),
        (TWO_ITEM_MEAL, {"scale": 1}),
        (build_promise_answer(), {"time": "22:00"}),
    ],
)
async def test_amend_without_an_effect_gets_no_confirming_reply(
    send_answer, send_amend, entry, fields
):
    await send_answer(entry)

    assert get_reply(await send_amend(**fields))["text"].startswith("That's how it was already")
