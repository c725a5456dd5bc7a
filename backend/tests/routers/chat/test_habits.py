import pytest

from tests.fakes.answers import (
    build_answer,
    build_fast_answer,
    build_meal_answer,
    build_period_answer,
    build_promise_answer,
    build_reference_answer,
)
from tests.routers.chat.cards import get_card


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


def get_error_code(records):
    return records["messages"][1]["cards"][0]["error"]["code"]


async def test_fast_starts_with_the_plan_of_the_profile(client, send_answer):
    await client.patch("/profile", json={"fastingPlan": "14:10"})

    [fast] = (await send_answer(build_fast_answer()))["fasts"]

    assert (fast["plan"], fast["state"]) == ("14:10", "active")


@pytest.mark.parametrize(("is_accepted", "expected"), [(False, True), (True, False)])
async def test_fast_has_the_safety_note_until_it_is_accepted(
    client, send_answer, is_accepted, expected
):
    await client.patch("/profile", json={"fastingNoteAccepted": is_accepted})

    records = await send_answer(build_fast_answer())

    assert ("Ask a doctor" in records["messages"][1]["text"]) is expected


async def test_ending_a_fast_updates_the_active_one(send_answer, clock):
    [started_fast] = (await send_answer(build_fast_answer()))["fasts"]
    clock.advance_time(hours=16)

    [fast] = (await send_answer(build_fast_answer("fast_end")))["fasts"]

    assert (fast["id"], fast["state"]) == (started_fast["id"], "completed")


async def test_ending_without_an_active_fast_is_rejected(send_answer):
    assert get_error_code(await send_answer(build_fast_answer("fast_end"))) == "fast_not_active"


async def test_stated_hours_create_a_finished_fast(send_answer):
    [fast] = (await send_answer(build_fast_answer("fast_end", hours=16)))["fasts"]

    assert (fast["startAt"], fast["state"]) == ("2027-01-09T20:00:00.000Z", "completed")


async def test_stated_hours_set_the_end_of_a_timer_that_ran_longer(send_answer):
    await send_answer(build_fast_answer(day=1, time="16:00"))

    [fast] = (await send_answer(build_fast_answer("fast_end", hours=16)))["fasts"]

    assert fast["endAt"] == "2027-01-10T08:00:00.000Z"


async def test_stated_hours_set_the_start_of_a_timer_that_started_late(send_answer):
    await send_answer(build_fast_answer(time="08:00"))

    [fast] = (await send_answer(build_fast_answer("fast_end", hours=16)))["fasts"]

    assert fast["startAt"] == "2027-01-09T20:00:00.000Z"


async def test_second_fast_is_rejected(send_answer):
    await send_answer(build_fast_answer())

    assert get_error_code(await send_answer(build_fast_answer(time="08:00"))) == "fast_overlaps"


async def test_meal_during_a_fast_offers_to_end_it(send_answer):
    await send_answer(build_fast_answer(time="08:00"))

    records = await send_answer(build_meal_answer())

    assert records["messages"][1]["actions"] == ["end_fast"]


async def test_meal_from_before_the_fast_does_not_offer_to_end_it(send_answer):
    await send_answer(build_fast_answer())

    records = await send_answer(build_meal_answer(day=1))

    assert records["messages"][1]["actions"] == []


async def test_deleting_a_meal_does_not_offer_to_end_the_fast(send_answer):
    await send_answer(build_fast_answer(time="08:00"), build_meal_answer())

    records = await send_answer(build_reference_answer("delete"))

    assert records["messages"][1]["actions"] == []


@pytest.mark.parametrize(
    "entry",
    [
        build_fast_answer(),
        build_fast_answer("fast_end", hours=16),
        build_promise_answer(mission="math"),
    ],
)
async def test_pro_max_record_is_rejected_on_basic(create_client, language_model, entry):
    basic_client = await create_client(tier="basic")
    language_model.queue_answers(build_answer(entry))

    response = await basic_client.send_chat()

    assert get_error_code(response.json()["records"]) == "tier_required"


async def test_promise_for_tomorrow_starts_on_that_date(send_answer):
    [promise] = (await send_answer(build_promise_answer(time="7:30", day="tomorrow")))["promises"]

    assert (promise["time"], promise["startDate"]) == ("07:30", "2027-01-11")


async def test_second_flow_for_a_date_replaces_the_first(client, send_answer):
    await send_answer(build_period_answer(flow="light"))

    await send_answer(build_period_answer(flow="heavy"))

    assert [day["flow"] for day in await client.list_records("cycleDays")] == ["heavy"]


async def test_undone_period_day_can_be_logged_again(client, send_answer):
    [day] = (await send_answer(build_period_answer()))["cycleDays"]
    await client.delete(f"/entries/cycle-days/{day['id']}")

    await send_answer(build_period_answer())

    assert len(await client.list_records("cycleDays")) == 1


async def test_start_of_a_finished_fast_can_be_changed(send_answer):
    await send_answer(build_fast_answer("fast_end", hours=16))

    [fast] = (await send_answer(build_reference_answer("amend", started={"time": "22:00"})))[
        "fasts"
    ]

    assert (fast["startAt"], fast["state"]) == ("2027-01-09T22:00:00.000Z", "broken")


async def test_earlier_fast_is_logged_beside_the_active_one(client, send_answer):
    await send_answer(build_fast_answer())

    await send_answer(build_fast_answer("fast_end", hours=16, day="thursday"))

    assert {fast["state"] for fast in await client.list_records("fasts")} == {"active", "completed"}


async def test_period_end_fills_the_days_since_the_start_on_one_card(send_answer):
    await send_answer(build_period_answer(day=3))

    records = await send_answer({"action": "period_end"})

    assert [day["date"] for day in records["cycleDays"]] == [
        "2027-01-08",
        "2027-01-09",
        "2027-01-10",
    ]
    assert len(get_card(records)["additionalRecordIds"]) == 2


async def test_period_end_without_a_start_asks_for_it(send_answer):
    assert get_error_code(await send_answer({"action": "period_end"})) == "period_start_required"


async def test_period_on_a_spotting_day_replaces_its_flow(send_answer):
    await send_answer(build_period_answer(flow="spotting"))

    assert (await send_answer(build_period_answer()))["cycleDays"][0]["flow"] == "medium"


async def test_weekday_of_a_promise_is_its_next_occurrence(send_answer):
    [promise] = (await send_answer(build_promise_answer(day="friday")))["promises"]

    assert promise["startDate"] == "2027-01-15"


async def test_habit_without_a_time_has_no_alarm(send_answer):
    [promise] = (await send_answer(build_promise_answer(time="any")))["promises"]

    assert (promise["isAnyTime"], promise["alarm"]) == (True, False)


@pytest.mark.parametrize(("per_week", "expected"), [(3, 3), (7, None)])
async def test_weekly_count_is_a_target_unless_it_is_daily(send_answer, per_week, expected):
    [promise] = (await send_answer(build_promise_answer(per_week=per_week)))["promises"]

    assert (promise["timesPerWeek"], len(promise["repeatDays"])) == (expected, 7)


async def test_time_given_to_an_any_time_promise_sets_its_alarm(send_answer):
    await send_answer(build_promise_answer(time="any", repeat=["daily"]))

    [promise] = (await send_answer({"action": "amend", "entry": 0, "time": "21:00"}))["promises"]

    assert (promise["isAnyTime"], promise["alarm"], promise["time"]) == (False, True, "21:00")
