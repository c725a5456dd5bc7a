from datetime import date, timedelta
from uuid import UUID, uuid4

import pytest

from app.domain.sync.records import Collection, derive_daily_id

EVERY_DAY = [1, 2, 3, 4, 5, 6, 7]


async def put_promise(client, promise_id=None, **fields):
    body = {"title": "Stretch", "time": "22:00", "repeatDays": EVERY_DAY} | fields
    return await client.put_record("/promises", promise_id, **body)


async def put_check(client, promise_id, day, **fields):
    check_id = derive_daily_id(UUID(promise_id), Collection.PROMISE_CHECKS, date.fromisoformat(day))
    body = {"promiseId": promise_id, "date": day, "doneAt": f"{day}T08:00:00Z"} | fields
    return await client.put_record("/promise-checks", check_id, **body)


async def get_streaks_by_date(client):
    return {check["date"]: check["streak"] for check in await client.list_records("promiseChecks")}


@pytest.fixture
async def promise_id(client):
    return (await put_promise(client, startDate="2026-01-01")).json()["id"]


@pytest.fixture
async def expiring_client(create_client, open_context, clock):
    """A Pro Max user whose subscription ends in one hour."""
    client = await create_client(tier="promax")
    async with open_context(client.user_id) as context:
        context.user.tier_expires_at = clock.now + timedelta(hours=1)
    return client


@pytest.mark.parametrize(
    ("wall_time", "expected_date"), [("21:01", "2027-01-10"), ("20:59", "2027-01-11")]
)
async def test_start_date_defaults_to_the_next_local_occurrence(
    create_client, wall_time, expected_date
):
    client = await create_client(timezone="Asia/Seoul")

    response = await put_promise(client, time=wall_time)

    assert response.json()["startDate"] == expected_date


async def test_edit_without_a_start_date_keeps_the_stored_one(client, promise_id):
    response = await put_promise(client, promise_id, title="Stretch twice")

    assert response.json()["startDate"] == "2026-01-01"


async def test_repeat_days_are_sorted_and_deduplicated(client):
    response = await put_promise(client, repeatDays=[5, 1, 5])

    assert response.json()["repeatDays"] == [1, 5]


@pytest.mark.parametrize(
    "fields", [{"title": "  "}, {"time": "24:00"}, {"repeatDays": [0]}, {"timesPerWeek": 0}]
)
async def test_invalid_promise_is_rejected(client, fields):
    response = await put_promise(client, **fields)

    assert response.json()["code"] == "validation_failed"


async def test_mission_requires_pro_max(client):
    response = await put_promise(client, mission="math")

    assert response.json()["code"] == "tier_required"


async def test_mission_chosen_offline_while_entitled_is_accepted(expiring_client, clock):
    offline_version = expiring_client.create_version()
    clock.advance_time(hours=2)

    response = await put_promise(expiring_client, mission="math", updatedAt=offline_version)

    assert response.json()["mission"] == "math"


async def test_mission_survives_an_edit_after_a_downgrade(expiring_client, clock):
    promise = (await put_promise(expiring_client, mission="math")).json()
    clock.advance_time(hours=2)

    response = await put_promise(expiring_client, promise["id"], mission="math", time="06:30")

    assert (response.json()["mission"], response.json()["time"]) == ("math", "06:30")


async def test_another_mission_is_rejected_after_a_downgrade(expiring_client, clock):
    promise = (await put_promise(expiring_client, mission="math")).json()
    clock.advance_time(hours=2)

    response = await put_promise(expiring_client, promise["id"], mission="photo")

    assert response.json()["code"] == "tier_required"


async def test_check_with_an_underived_id_is_rejected(client, promise_id):
    response = await client.put_record(
        "/promise-checks", uuid4(), promiseId=promise_id, date="2027-01-10", doneAt=None
    )

    assert response.json()["code"] == "validation_failed"


async def test_check_of_another_users_promise_is_rejected(create_client, promise_id):
    response = await put_check(await create_client(), promise_id, "2027-01-10")

    assert response.json()["code"] == "not_found"


async def test_check_of_a_future_date_is_rejected(client, promise_id):
    response = await put_check(client, promise_id, "2027-01-12")

    assert response.json()["code"] == "date_in_future"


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


async def test_offline_pause_applies_from_its_own_date(client, promise_id, clock):
    offline_version = client.create_version()
    clock.advance_time(days=3)

    response = await put_promise(client, promise_id, active=False, updatedAt=offline_version)

    assert [past["endDate"] for past in response.json()["pastSchedules"]] == ["2027-01-09"]


async def test_restored_promise_was_not_due_while_deleted(client, promise_id, clock):
    await put_check(client, promise_id, "2027-01-09")
    await client.delete(f"/promises/{promise_id}")
    clock.advance_time(days=3)
    await put_promise(client, promise_id)

    assert (await put_check(client, promise_id, "2027-01-13")).json()["streak"] == 2


async def test_new_device_receives_a_recently_deleted_promise(client, promise_id):
    await client.delete(f"/promises/{promise_id}")

    promises = (await client.get("/sync")).json()["records"]["promises"]

    assert [promise["id"] for promise in promises] == [promise_id]


@pytest.mark.parametrize(
    ("fields", "expected_hour"),
    [({"time": "12:58"}, "2027-01-10T13"), ({"title": "Yoga"}, "2027-01-10T12")],
)
async def test_only_a_change_of_the_alarm_is_dated(
    client, promise_id, clock, fields, expected_hour
):
    clock.advance_time(hours=1)

    response = await put_promise(client, promise_id, **fields)

    assert response.json()["alarmChangedAt"].startswith(expected_hour)


async def test_any_time_promise_has_no_alarm(client):
    response = await put_promise(client, isAnyTime=True, alarm=True)

    assert response.json()["alarm"] is False


async def test_any_time_promise_starts_today(client):
    response = await put_promise(client, isAnyTime=True, time="00:01")

    assert response.json()["startDate"] == "2027-01-10"


async def test_weekly_promise_is_open_on_every_weekday(client):
    response = await put_promise(client, timesPerWeek=3, repeatDays=[])

    assert response.json()["repeatDays"] == EVERY_DAY


async def test_changed_weekly_target_stays_in_the_history(client, clock):
    promise = (await put_promise(client, timesPerWeek=2)).json()
    clock.advance_time(days=1)

    response = await put_promise(client, promise["id"], timesPerWeek=4)

    assert response.json()["pastSchedules"][-1]["timesPerWeek"] == 2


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


@pytest.mark.parametrize(
    ("day", "expected_code"), [("2027-01-03", None), ("2027-01-02", "backfill_expired")]
)
async def test_rest_day_reaches_seven_days_back(client, promise_id, day, expected_code):
    response = await put_check(client, promise_id, day, doneAt=None, isRest=True)

    assert response.json().get("code") == expected_code


async def test_replaced_rest_day_is_restored_after_seven_days(client, promise_id, clock):
    await put_check(client, promise_id, "2027-01-10")
    clock.advance_time(days=8)

    response = await put_check(client, promise_id, "2027-01-10", doneAt=None, isRest=True)

    assert response.json()["isRest"] is True


async def test_done_check_is_not_a_rest_day(client, promise_id):
    response = await put_check(client, promise_id, "2027-01-10", isRest=True)

    assert response.json()["isRest"] is False


@pytest.mark.parametrize(
    ("day", "expected_code"), [("2027-01-03", None), ("2027-01-02", "backfill_expired")]
)
async def test_backfill_reaches_seven_days_back(client, promise_id, day, expected_code):
    response = await put_check(client, promise_id, day, doneAt="2027-01-10T12:00:00Z")

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"doneAt": "2027-01-10T12:00:00Z"}, "mission_expired"),
        ({"doneAt": "2027-01-09T07:02:00Z"}, None),
        ({"doneAt": "2027-01-10T00:05:00Z"}, None),
        ({"doneAt": None, "isRest": True}, None),
    ],
    ids=["backfill", "solved_offline", "solved_after_midnight", "rest_day"],
)
async def test_only_a_backfill_of_yesterdays_mission_is_rejected(
    create_client, fields, expected_code
):
    client = await create_client(tier="promax")
    promise = (await put_promise(client, mission="math", startDate="2026-01-01")).json()

    response = await put_check(client, promise["id"], "2027-01-09", **fields)

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize(
    ("tier", "expected_dates"),
    [("promax", ["2026-12-01", "2026-12-31"]), ("basic", ["2026-12-31"])],
)
async def test_month_lists_the_checks_within_the_history_window(
    create_client, tier, expected_dates
):
    client = await create_client(tier=tier)
    promise = (await put_promise(client, startDate="2026-01-01")).json()
    for day in ("2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"):
        await put_check(client, promise["id"], day)

    response = await client.get(f"/promises/{promise['id']}/checks?date=2026-12-15")

    assert [check["date"] for check in response.json()] == expected_dates


async def test_month_of_another_users_promise_is_not_found(create_client, promise_id):
    other_client = await create_client()

    response = await other_client.get(f"/promises/{promise_id}/checks?date=2027-01-10")

    assert response.json()["code"] == "not_found"


async def test_weekly_target_recounts_only_the_streak_of_today(client, promise_id):
    for day in ("2027-01-08", "2027-01-09", "2027-01-10"):
        await put_check(client, promise_id, day)

    await put_promise(client, promise_id, timesPerWeek=5)

    assert await get_streaks_by_date(client) == {"2027-01-08": 1, "2027-01-09": 2, "2027-01-10": 0}
