import asyncio

import pytest

from tests.fakes.answers import (
    build_item_answer,
    build_meal_answer,
    build_promise_answer,
    build_reference_answer,
    build_water_answer,
    build_weight_answer,
    build_workout_answer,
)

TWO_ITEM_MEAL = build_meal_answer(
    build_item_answer("Starter", kcal=100), build_item_answer("Main", kcal=300)
)


@pytest.fixture
def send_amend(send_answer):
    async def send_amend(**fields):
        return await send_answer(build_reference_answer("amend", **fields))

    return send_amend


def get_card(records):
    return records["messages"][1]["cards"][0]


async def test_portion_correction_rescales_one_item(client, send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    await send_amend(change=[{"name": "main", "unit": "g", "amount": 150}])

    [meal] = await client.list_records("meals")
    assert (meal["kcal"], [item["kcal"] for item in meal["items"]]) == (550, [100, 450])


async def test_stated_total_is_shared_among_the_items(send_answer, send_amend):
    await send_answer(TWO_ITEM_MEAL)

    [meal] = (await send_amend(stated={"kcal": 200}))["meals"]

    assert (meal["kcal"], [item["kcal"] for item in meal["items"]]) == (200, [50, 150])


async def test_corrected_kcal_is_reused_for_the_same_food(send_answer, send_amend):
    await send_answer(build_meal_answer())
    await send_amend(stated={"kcal": 120})

    [meal] = (await send_answer(build_meal_answer()))["meals"]

    assert meal["kcal"] == 120


async def test_meal_from_a_form_can_be_corrected(client, send_amend):
    await client.put_entry("meals", kcal=320)

    [meal] = (await send_amend(stated={"kcal": 150}))["meals"]

    assert meal["kcal"] == 150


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


async def test_deletion_is_only_requested(client, send_answer):
    await send_answer(build_water_answer())

    records = await send_answer(build_reference_answer("delete"))

    assert get_card(records)["outcome"] == "delete_requested"
    assert len(await client.list_records("water")) == 1


@pytest.mark.parametrize(("corrected_kg", "expected"), [(63, False), (73, True)])
async def test_corrected_weight_is_compared_with_the_weight_before_it(
    send_answer, send_amend, corrected_kg, expected
):
    await send_answer(build_weight_answer(65, day=1))
    await send_answer(build_weight_answer(69))

    [weight] = (await send_amend(kg=corrected_kg))["weights"]

    assert weight["isDraft"] is expected
