from uuid import uuid4

import pytest

from tests.routers.habits.promises.promise_requests import put_check, put_promise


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
