from datetime import date

import pytest

from app.domain.stats.day_totals import DayTotals
from app.services.stats.day_totals import list_day_totals

TODAY = date(2027, 1, 10)


@pytest.fixture
def get_today_totals(open_context):
    async def get_today_totals(client):
        async with open_context(client.user_id) as context:
            return (await list_day_totals(context, TODAY, TODAY))[0]

    return get_today_totals


async def test_dates_without_records_have_null_metrics(client, open_context):
    async with open_context(client.user_id) as context:
        totals = await list_day_totals(context, date(2027, 1, 9), TODAY)

    assert totals == [DayTotals(date(2027, 1, 9)), DayTotals(TODAY)]


async def test_meals_are_summed(client, get_today_totals):
    await client.put_entry("meals", kcal=300, sugarG=4)
    await client.put_entry("meals", kcal=450, sugarG=8.5)

    totals = await get_today_totals(client)

    assert (totals.meal_count, totals.kcal_in, totals.sugar_g) == (2, 750, 12.5)


async def test_weigh_ins_are_averaged(client, get_today_totals):
    await client.put_entry("weights", kg=65)
    await client.put_entry("weights", kg=66)

    assert (await get_today_totals(client)).weight_kg == 65.5


async def test_fast_counts_on_its_end_date(create_client, get_today_totals):
    client = await create_client(tier="promax")
    interval = {"startAt": "2027-01-09T19:00:00Z", "endAt": "2027-01-10T11:30:00Z"}
    await client.put_record("/entries/fasts", plan="16:8", timezone="UTC", **interval)

    assert (await get_today_totals(client)).fasting_hours == 16.5


async def test_draft_is_excluded(client, get_today_totals):
    await client.put_entry("water", isDraft=True)

    assert not (await get_today_totals(client)).is_logged


async def test_deleted_entry_is_excluded(client, get_today_totals):
    entry = (await client.put_entry("water")).json()
    await client.delete(f"/entries/water/{entry['id']}")

    assert not (await get_today_totals(client)).is_logged


async def test_entry_of_another_user_is_excluded(client, create_client, get_today_totals):
    await (await create_client()).put_entry("water")

    assert not (await get_today_totals(client)).is_logged
