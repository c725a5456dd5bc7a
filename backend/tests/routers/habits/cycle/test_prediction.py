from datetime import date, timedelta

from app.domain.sync.records import Collection, derive_daily_id
from app.models.cycle import CycleEntry
from tests.routers.habits.cycle.cycle_requests import get_prediction, log_days, put_day


async def test_there_is_no_prediction_without_a_period(client):
    assert await get_prediction(client) is None


async def test_prediction_ignores_other_users(client, create_client):
    await log_days(await create_client(), "2027-01-01")

    assert await get_prediction(client) is None


async def test_two_periods_predict_the_next_one(sign_in_on):
    client = await sign_in_on("2027-02-03")
    await log_days(client, "2027-01-01", "2027-01-29")

    prediction = await get_prediction(client)

    assert (prediction["nextStart"], prediction["nextEnd"]) == ("2027-02-26", "2027-03-02")


async def test_two_periods_predict_ovulation_and_the_fertile_window(sign_in_on):
    client = await sign_in_on("2027-02-03")
    await log_days(client, "2027-01-01", "2027-01-29")

    prediction = await get_prediction(client)

    assert prediction["ovulation"] == "2027-02-12"
    assert (prediction["fertileStart"], prediction["fertileEnd"]) == ("2027-02-07", "2027-02-13")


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
