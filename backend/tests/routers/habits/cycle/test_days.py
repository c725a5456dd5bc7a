from datetime import date, timedelta

from app.domain.sync.records import Collection, derive_daily_id
from app.domain.sync.retention import RETAINED_CYCLE_DAY_COUNT
from tests.routers.habits.cycle.cycle_requests import log_days, put_day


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
