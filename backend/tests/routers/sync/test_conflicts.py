"""Two devices of one account. The first has stored one glass, which both have seen."""

from uuid import uuid4

import pytest

from app.domain.sync.records import NO_VERSION
from app.models.entries import WaterEntry
from tests.fakes.clock import START_TIME

ENTRY_ID = uuid4()
ENTRY_PATH = f"/entries/water/{ENTRY_ID}"
BASE = START_TIME.isoformat()
EARLIER = "2027-01-10T12:10:00Z"
LATER = "2027-01-10T12:20:00Z"
LATEST = "2027-01-10T12:30:00Z"


@pytest.fixture
async def first(create_client):
    device = await create_client("mina@example.com")
    await device.put_entry("water", ENTRY_ID)
    return device


@pytest.fixture
async def second(create_client, first):
    return await create_client("mina@example.com")


async def edit_water(device, glasses, version, base=BASE):
    body = {"glasses": glasses, "at": BASE, "timezone": "UTC", "updatedAt": version}
    return await device.put(ENTRY_PATH, json=body, headers={"X-Base-Version": base})


async def list_overwritten_glasses(device, cursor=1):
    page = await device.get_json("/sync", cursor=cursor)
    return [water["glasses"] for water in page["overwrittenRecords"]["water"]]


async def test_overwritten_version_reaches_its_author(first, second):
    await edit_water(first, 2, EARLIER)
    await edit_water(second, 3, LATER)

    assert await list_overwritten_glasses(first) == [2]


async def test_overwritten_version_does_not_reach_the_winner(first, second):
    await edit_water(first, 2, EARLIER)
    await edit_water(second, 3, LATER)

    assert await list_overwritten_glasses(second) == []


async def test_overwritten_version_is_pulled_once(first, second):
    await edit_water(first, 2, EARLIER)
    await edit_water(second, 3, LATER)
    cursor = (await first.get_json("/sync"))["cursor"]
    await second.put_entry("water")

    assert await list_overwritten_glasses(first, cursor) == []


async def test_deletion_keeps_the_edit_that_it_overwrites(first, second):
    await edit_water(first, 2, EARLIER)
    await second.delete(ENTRY_PATH, params={"updatedAt": LATER}, headers={"X-Base-Version": BASE})

    assert await list_overwritten_glasses(first) == [2]


async def test_edit_of_a_seen_version_is_no_conflict(first, second):
    await edit_water(first, 2, EARLIER)
    await edit_water(second, 3, LATER, base=EARLIER)

    assert await list_overwritten_glasses(first) == []


async def test_replay_is_no_conflict(first, second):
    await edit_water(second, 3, LATER)
    await edit_water(second, 3, LATER)

    assert await list_overwritten_glasses(first) == []


async def test_author_who_edits_again_gets_no_overwritten_version(first, second):
    await edit_water(first, 2, EARLIER)
    await edit_water(second, 3, LATER)
    await edit_water(first, 4, LATEST, base=EARLIER)

    assert await list_overwritten_glasses(first) == []


async def test_creation_over_a_tombstone_is_no_conflict(first, second):
    await first.delete(ENTRY_PATH)
    await edit_water(second, 3, LATER, base=NO_VERSION.isoformat())

    assert await list_overwritten_glasses(first) == []


async def test_version_in_2100_is_rejected(first):
    response = await edit_water(first, 2, "2100-01-01T00:00:00Z")

    assert response.json()["code"] == "date_in_future"


async def test_deletion_in_2100_is_rejected(first):
    response = await first.delete(ENTRY_PATH, params={"updatedAt": "2100-01-01T00:00:00Z"})

    assert response.json()["code"] == "date_in_future"


async def test_version_61_minutes_ahead_is_accepted(first):
    assert (await edit_water(first, 2, "2027-01-10T13:01:00Z")).json()["glasses"] == 2


async def test_record_with_a_stored_version_in_2100_can_be_edited(first, open_context):
    async with open_context(first.user_id) as context:
        water = await context.session.get(WaterEntry, (first.user_id, ENTRY_ID))
        water.updated_at = START_TIME.replace(year=2100)

    assert (await edit_water(first, 2, "2100-01-10T12:00:00.001Z")).json()["glasses"] == 2
