from datetime import date, timedelta

import pytest

from tests.routers.habits.promises.promise_requests import put_check, put_promise


async def get_streaks_by_date(client):
    return {check["date"]: check["streak"] for check in await client.list_records("promiseChecks")}


async def test_new_device_receives_a_streak_longer_than_its_history(client, promise_id):
    for days_ago in reversed(range(35)):
        await put_check(client, promise_id, str(date(2027, 1, 10) - timedelta(days=days_ago)))

    streaks_by_date = await get_streaks_by_date(client)

    assert (len(streaks_by_date), streaks_by_date["2027-01-10"]) == (30, 35)


async def test_missed_day_restarts_the_streak(client, promise_id):
    await put_check(client, promise_id, "2027-01-08")

    response = await put_check(client, promise_id, "2027-01-10")

    assert response.json()["streak"] == 1


async def test_check_that_syncs_late_joins_two_streaks(client, promise_id):
    for day in ("2027-01-07", "2027-01-09", "2027-01-10"):
        await put_check(client, promise_id, day)

    await put_check(client, promise_id, "2027-01-08")

    assert (await get_streaks_by_date(client))["2027-01-10"] == 4


async def test_unchecking_a_day_splits_the_streak(client, promise_id):
    for day in ("2027-01-08", "2027-01-09", "2027-01-10"):
        await put_check(client, promise_id, day)

    await put_check(client, promise_id, "2027-01-09", doneAt=None)

    assert await get_streaks_by_date(client) == {"2027-01-08": 1, "2027-01-09": 0, "2027-01-10": 1}


async def test_deleting_a_check_splits_the_streak(client, promise_id):
    check = (await put_check(client, promise_id, "2027-01-09")).json()
    await put_check(client, promise_id, "2027-01-10")

    await client.delete(f"/promise-checks/{check['id']}")

    assert await get_streaks_by_date(client) == {"2027-01-10": 1}


async def test_added_weekday_does_not_break_the_streak(client, clock):
    promise = (await put_promise(client, repeatDays=[1, 5], startDate="2027-01-01")).json()
    await put_check(client, promise["id"], "2027-01-08")
    clock.set_time("2027-01-11T12:00Z")
    await put_promise(client, promise["id"], repeatDays=[1, 5, 6])

    assert (await put_check(client, promise["id"], "2027-01-11")).json()["streak"] == 2


async def test_restored_promise_was_not_due_while_deleted(client, promise_id, clock):
    await put_check(client, promise_id, "2027-01-09")
    await client.delete(f"/promises/{promise_id}")
    clock.advance_time(days=3)
    await put_promise(client, promise_id)

    assert (await put_check(client, promise_id, "2027-01-13")).json()["streak"] == 2


@pytest.mark.parametrize(("region", "expected_streak"), [("DE", 1), ("US", 0)])
async def test_week_starts_on_the_first_weekday_of_the_region(client, region, expected_streak):
    (await client.patch("/account", json={"region": region})).raise_for_status()
    promise = (await put_promise(client, timesPerWeek=2, startDate="2026-01-01")).json()
    await put_check(client, promise["id"], "2027-01-09")

    response = await put_check(client, promise["id"], "2027-01-10")

    assert response.json()["streak"] == expected_streak


async def test_backfill_that_completes_a_week_extends_the_later_streak(client):
    promise = (await put_promise(client, timesPerWeek=2, startDate="2026-01-01")).json()
    for day in ("2026-12-29", "2027-01-05", "2027-01-06"):
        await put_check(client, promise["id"], day)

    await put_check(client, promise["id"], "2026-12-30")

    assert (await get_streaks_by_date(client))["2027-01-06"] == 2


async def test_backfilled_rest_day_joins_two_streaks(client, promise_id):
    for day in ("2027-01-08", "2027-01-10"):
        await put_check(client, promise_id, day)

    await put_check(client, promise_id, "2027-01-09", doneAt=None, isRest=True)

    assert (await get_streaks_by_date(client))["2027-01-10"] == 2


async def test_rest_days_alone_make_no_streak(client, promise_id):
    for day in ("2027-01-08", "2027-01-09", "2027-01-10"):
        await put_check(client, promise_id, day, doneAt=None, isRest=True)

    assert set((await get_streaks_by_date(client)).values()) == {0}


async def test_weekly_target_recounts_only_the_streak_of_today(client, promise_id):
    for day in ("2027-01-08", "2027-01-09", "2027-01-10"):
        await put_check(client, promise_id, day)

    await put_promise(client, promise_id, timesPerWeek=5)

    assert await get_streaks_by_date(client) == {"2027-01-08": 1, "2027-01-09": 2, "2027-01-10": 0}
