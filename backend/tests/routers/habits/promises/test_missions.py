from datetime import timedelta

import pytest

from tests.routers.habits.promises.promise_requests import put_check, put_promise


@pytest.fixture
async def expiring_client(create_client, open_context, clock):
    """A Pro Max user whose subscription ends in one hour."""
    client = await create_client(tier="promax")
    async with open_context(client.user_id) as context:
        context.user.tier_expires_at = clock.now + timedelta(hours=1)
    return client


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
