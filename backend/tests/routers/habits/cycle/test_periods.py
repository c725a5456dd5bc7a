"""Which logged days form a period."""

from datetime import date

import pytest

from app.domain.errors import AppError
from app.services.habits.cycle import end_period
from tests.routers.habits.cycle.cycle_requests import get_prediction, log_days, put_day


async def test_deleted_day_is_not_a_period(client):
    day = (await put_day(client, "2027-01-01")).json()

    await client.delete(f"/entries/cycle-days/{day['id']}")

    assert await get_prediction(client) is None


async def test_consecutive_days_form_one_period(sign_in_on):
    client = await sign_in_on("2027-02-03")
    await log_days(client, "2027-01-01", "2027-01-02", "2027-01-03", "2027-01-04", "2027-01-05")
    await log_days(client, "2027-01-29", "2027-01-30", "2027-01-31", "2027-02-01", "2027-02-02")

    prediction = await get_prediction(client)

    assert prediction["cycles"] == [{"start": "2027-01-01", "length": 28, "status": "counted"}]
    assert prediction["nextStart"] == "2027-02-26"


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
