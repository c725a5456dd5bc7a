import pytest

from tests.routers.habits.promises.promise_requests import EVERY_DAY, put_promise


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


async def test_offline_pause_applies_from_its_own_date(client, promise_id, clock):
    offline_version = client.create_version()
    clock.advance_time(days=3)

    response = await put_promise(client, promise_id, active=False, updatedAt=offline_version)

    assert [past["endDate"] for past in response.json()["pastSchedules"]] == ["2027-01-09"]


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
