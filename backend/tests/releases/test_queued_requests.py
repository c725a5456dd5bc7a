"""The requests that the first release's app sends for the queues in `device-storage.json`."""

import pytest

from tests.fakes.answers import build_answer, build_meal_answer, build_water_answer
from tests.releases.data_moves import QUEUE_MOVES, apply_moves
from tests.releases.first_release import FIXTURE_DIRECTORY, list_lost_rows, read_fixture

REQUESTS = read_fixture("queued-requests.json")
SERVER_ASSIGNED_FIELDS = {"revision", "streak", "bodyWeightKg", "kcalBurned"}
"""The queued workout has `isKcalComputed`, so the server derives its energy from the weight."""


async def send_request(client, request):
    photo_name = request.get("photo")
    return await client.request(
        request["method"],
        request["path"],
        json=request.get("json"),
        data=request.get("form"),
        files=photo_name and {"photo": (FIXTURE_DIRECTORY / photo_name).read_bytes()},
    )


async def send_queued_requests(client):
    for request in REQUESTS:
        response = await send_request(client, request)
        assert response.is_success, f"{request['method']} {request['path']}: {response.text}"


@pytest.fixture
async def changes(client, clock, language_model):
    """Send the requests before and after the new consent, and return the changes' sync page."""
    clock.advance_time(minutes=5)
    language_model.queue_answers(
        build_answer(build_meal_answer()), build_answer(build_water_answer())
    )
    cursor = (await client.get_json("/sync"))["cursor"]
    for request in REQUESTS:
        await send_request(client, request)
    await client.put("/account/consent", json={"granted": True})
    await send_queued_requests(client)
    return await client.get_json("/sync", cursor=cursor)


async def test_the_queued_messages_wait_for_the_current_consent(client):
    responses = [await send_request(client, request) for request in REQUESTS]

    codes = [response.json()["code"] for response in responses if not response.is_success]
    assert codes == ["consent_required", "consent_required"]


async def test_the_queued_consent_does_not_replace_a_newer_version(changes):
    assert changes["account"]["hasAiConsent"] is True


async def test_every_queued_record_is_stored_whole(changes):
    expected_records = [
        {
            field: value
            for field, value in request["json"].items()
            if field not in SERVER_ASSIGNED_FIELDS
        }
        for request in REQUESTS
        if "id" in request.get("json", {})
    ]
    expected = apply_moves(QUEUE_MOVES, {"records": expected_records})

    records = [record for records in changes["records"].values() for record in records]
    assert list_lost_rows({"records": records}, expected) == []


async def test_the_queued_deletion_is_applied(changes):
    workouts = changes["records"]["workouts"]

    assert [workout["activity"] for workout in workouts if workout["deletedAt"]] == [
        "Pottery wheel"
    ]


async def test_the_queued_settings_are_applied(changes):
    account = changes["account"]

    assert account["coachNotifications"] is False
    assert account["profile"]["goalWeightKg"] == 63
    assert account["targets"]["waterTargetGlasses"] == 9


async def test_the_queued_messages_are_stored_with_the_photo(changes):
    messages = [message for message in changes["records"]["messages"] if message["role"] == "user"]

    assert sorted((message["text"], bool(message["photoUrl"])) for message in messages) == [
        ("And two glasses of water", False),
        ("My side salad", True),
    ]


async def test_sending_the_requests_again_changes_no_record(client, changes):
    await send_queued_requests(client)

    page = await client.get_json("/sync", cursor=changes["cursor"])
    assert [record for records in page["records"].values() for record in records] == []


async def test_sending_the_requests_again_costs_no_ai_use(client, changes):
    await send_queued_requests(client)

    assert await client.get_remaining_ai_uses() == changes["account"]["aiUsage"]["remaining"]
