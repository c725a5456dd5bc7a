from datetime import date, timedelta

import pytest

from app.domain.errors import AppError
from app.domain.sync.records import Collection, derive_daily_id
from app.domain.sync.retention import RETAINED_CYCLE_DAY_COUNT
from app.models.cycle import CycleEntry
from app.services.habits.cycle import end_period

EMAIL = "mina@example.com"


@pytest.fixture
def sign_in_on(create_client, clock):
    """Return a function that moves the clock to a date and signs the same user in."""

    async def sign_in_on(day):
        clock.set_time(f"{day}T12:00Z")
        return await create_client(EMAIL)

    return sign_in_on


async def put_day(client, day, flow="medium", **fields):
    return await client.put_record("/entries/cycle-days", date=day, flow=flow, **fields)


async def log_days(client, *days):
    for day in days:
        (await put_day(client, day)).raise_for_status()


async def get_prediction(client):
    return await client.get_json("/cycle/prediction")


async def test_writes_with_different_ids_share_the_row_of_their_date(client):
    await put_day(client, "2027-01-08", flow="light")
    await put_day(client, "2027-01-08", flow="heavy")

    expected_id = derive_daily_id(client.user_id, Collection.CYCLE_DAYS, date(2027, 1, 8))
    days = await client.list_records("cycleDays")
    assert [(day["id"], day["flow"]) for day in days] == [(str(expected_id), "heavy")]


async def test_future_date_is_rejected(client):
    assert (await put_day(client, "2027-01-11")).json()["code"] == "date_in_future"


async def test_local_today_is_accepted_ahead_of_utc(create_client):
    client = await create_client(timezone="Pacific/Auckland")

    assert (await put_day(client, "2027-01-11")).status_code == 200


async def test_snapshot_names_the_years_of_the_days_that_it_omits(client):
    newest_days = (date(2025, 1, 1) + timedelta(index) for index in range(RETAINED_CYCLE_DAY_COUNT))
    await log_days(client, "2023-12-31", *map(str, newest_days))

    assert (await client.get_json("/sync"))["omittedCycleYears"] == [2023, 2024, 2025]


async def test_days_are_listed_by_year(client):
    await log_days(client, "2022-12-31", "2023-01-01", "2023-12-31", "2024-01-01")

    response = await client.get("/entries/cycle-days", params={"year": 2023})

    assert [day["date"] for day in response.json()] == ["2023-01-01", "2023-12-31"]


async def test_there_is_no_prediction_without_a_period(client):
    assert await get_prediction(client) is None


async def test_deleted_day_is_not_a_period(client):
    day = (await put_day(client, "2027-01-01")).json()

    await client.delete(f"/entries/cycle-days/{day['id']}")

    assert await get_prediction(client) is None


async def test_prediction_ignores_other_users(client, create_client):
    await log_days(await create_client(), "2027-01-01")

    assert await get_prediction(client) is None


async def test_two_periods_predict_the_next_one_and_ovulation(sign_in_on):
    client = await sign_in_on("2027-02-03")
    await log_days(client, "2027-01-01", "2027-01-29")

    prediction = await get_prediction(client)

    assert (prediction["nextStart"], prediction["nextEnd"]) == ("2027-02-26", "2027-03-02")
    assert prediction["ovulation"] == "2027-02-12"
    assert (prediction["fertileStart"], prediction["fertileEnd"]) == ("2027-02-07", "2027-02-13")


async def test_consecutive_days_form_one_period(sign_in_on):
    client = await sign_in_on("2027-02-03")
    await log_days(client, "2027-01-01", "2027-01-02", "2027-01-03", "2027-01-04", "2027-01-05")
    await log_days(client, "2027-01-29", "2027-01-30", "2027-01-31", "2027-02-01", "2027-02-02")

    prediction = await get_prediction(client)

    assert prediction["cycles"] == [{"start": "2027-01-01", "length": 28, "status": "counted"}]
    assert prediction["nextStart"] == "2027-02-26"


async def test_missed_month_is_flagged(sign_in_on):
    client = await sign_in_on("2027-04-25")
    await log_days(client, "2027-01-01", "2027-01-29", "2027-03-26", "2027-04-23")

    prediction = await get_prediction(client)

    assert prediction["nextStart"] == "2027-05-30"
    assert prediction["longCycle"] == {"start": "2027-01-29", "length": 56, "status": "counted"}


async def test_excluded_cycle_leaves_the_average(sign_in_on):
    client = await sign_in_on("2027-04-25")
    await log_days(client, "2027-01-01", "2027-01-29", "2027-03-26", "2027-04-23")

    await put_day(client, "2027-01-29", isCycleExcluded=True)

    prediction = await get_prediction(client)
    assert (prediction["nextStart"], prediction["longCycle"]) == ("2027-05-21", None)


async def test_spotting_starts_no_period(sign_in_on):
    client = await sign_in_on("2027-02-12")
    await log_days(client, "2027-01-01", "2027-01-29")

    (await put_day(client, "2027-02-12", flow="spotting")).raise_for_status()

    assert (await get_prediction(client))["nextStart"] == "2027-02-26"


async def test_late_period_starts_on_its_first_flow(sign_in_on):
    client = await sign_in_on("2027-02-28")
    await log_days(client, "2027-01-01", "2027-01-29", "2027-02-28")

    prediction = await get_prediction(client)

    assert (prediction["lastStart"], prediction["cycles"][0]["length"]) == ("2027-02-28", 30)


async def test_passed_prediction_does_not_roll_forward(sign_in_on):
    client = await sign_in_on("2027-03-02")
    await log_days(client, "2027-01-01", "2027-01-29")

    assert (await get_prediction(client))["nextStart"] == "2027-02-26"


async def test_stale_prediction_keeps_its_dates_and_has_no_phase(sign_in_on):
    client = await sign_in_on("2027-07-01")
    await log_days(client, "2027-01-01", "2027-01-29")

    prediction = await get_prediction(client)

    assert prediction["isStale"]
    assert (prediction["nextStart"], prediction["phase"]) == ("2027-02-26", None)


async def test_paused_prediction_has_no_phase(client):
    await log_days(client, "2027-01-01")

    await client.patch("/profile", json={"cyclePredictionsPaused": True})

    prediction = await get_prediction(client)
    assert (prediction["isPaused"], prediction["phase"]) == (True, None)


async def test_predictions_can_be_paused_twice_in_a_day(client):
    await log_days(client, "2027-01-01")

    for is_paused in (True, False, True):
        await client.patch("/profile", json={"cyclePredictionsPaused": is_paused})

    assert (await get_prediction(client))["isPaused"]


async def test_pause_of_300_days_leaves_the_average(sign_in_on):
    client = await sign_in_on("2027-03-01")
    await log_days(client, "2027-01-01", "2027-01-31")
    await client.patch("/profile", json={"cyclePredictionsPaused": True})

    client = await sign_in_on("2027-12-26")
    await client.patch("/profile", json={"cyclePredictionsPaused": False})
    await log_days(client, "2027-12-26")

    prediction = await get_prediction(client)
    assert (prediction["cycleLength"], prediction["isPaused"]) == (30, False)


async def test_ten_years_of_history_give_the_last_six_cycles(client, open_context):
    last_start = date(2027, 1, 1)
    days = [last_start + timedelta(day - 30 * cycle) for cycle in range(122) for day in range(6)]
    async with open_context(client.user_id) as context:
        context.session.add_all(
            CycleEntry(
                user_id=client.user_id,
                id=derive_daily_id(client.user_id, Collection.CYCLE_DAYS, day),
                date=day,
                flow="medium",
                is_cycle_excluded=False,
                updated_at=context.now,
                revision=1,
            )
            for day in days
        )

    prediction = await get_prediction(client)

    assert [cycle["length"] for cycle in prediction["cycles"]] == [30] * 6


async def test_first_and_last_day_form_one_period(sign_in_on):
    client = await sign_in_on("2027-01-30")
    await log_days(client, "2027-01-01", "2027-01-05", "2027-01-29")

    assert (await get_prediction(client))["nextStart"] == "2027-02-26"


@pytest.mark.parametrize(
    ("answer", "expected"),
    [
        (None, ("2026-12-25", "2027-01-06")),
        (False, ("2026-12-25", None)),
        (True, ("2027-01-06", None)),
    ],
)
async def test_flow_12_days_after_a_start_needs_confirmation(client, answer, expected):
    await log_days(client, "2026-12-25")
    await put_day(client, "2027-01-06", isPeriodStart=answer)

    prediction = await get_prediction(client)

    assert (prediction["lastStart"], prediction["unconfirmedStart"]) == expected


async def test_ending_a_period_fills_its_unlogged_days(client, open_context):
    await log_days(client, "2027-01-06", "2027-01-08")

    async with open_context(client.user_id) as context:
        new_days = await end_period(context, date(2027, 1, 10))

    assert [day.date.day for day in new_days] == [7, 9, 10]


async def test_ending_a_period_needs_a_start_at_most_10_days_back(client, open_context):
    await log_days(client, "2026-12-30")

    with pytest.raises(AppError) as raised:
        async with open_context(client.user_id) as context:
            await end_period(context, date(2027, 1, 10))

    assert raised.value.code == "period_start_required"
