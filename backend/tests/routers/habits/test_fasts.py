import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from app.models.fasts import FastSession
from app.services.habits.fasts import FAST_PAGE_SIZE, find_active_fast
from tests.fakes.clock import START_TIME


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


@pytest.fixture
def expire_subscription(client, open_context):
    async def expire_subscription():
        async with open_context(client.user_id) as context:
            context.user.tier_expires_at = START_TIME - timedelta(hours=1)

    return expire_subscription


def format_hours_ago(hours):
    return None if hours is None else (START_TIME - timedelta(hours=hours)).isoformat()


async def put_fast(client, start, end=None, fast_id=None, **fields):
    """Return the response's body. `start` and `end` are in hours before the current time."""
    times = {"startAt": format_hours_ago(start), "endAt": format_hours_ago(end)}
    body = {"plan": "16:8", "timezone": "UTC"} | times | fields
    return (await client.put_record("/entries/fasts", fast_id, **body)).json()


@pytest.mark.parametrize(("hours", "expected"), [(10, "broken"), (16, "completed")])
async def test_ending_a_fast_sets_its_state(client, hours, expected):
    fast = await put_fast(client, start=hours)

    ended_fast = await put_fast(client, start=hours, end=0, fast_id=fast["id"])

    assert (fast["state"], ended_fast["state"]) == ("active", expected)


async def test_forgotten_fast_is_judged_by_its_stated_end(client):
    fast = await put_fast(client, start=19)

    assert (await put_fast(client, start=19, end=5, fast_id=fast["id"]))["state"] == "broken"


async def test_editing_the_start_recomputes_the_state(client):
    fast = await put_fast(client, start=14, end=0)

    assert (await put_fast(client, start=16, end=0, fast_id=fast["id"]))["state"] == "completed"


async def test_state_from_the_client_is_ignored(client):
    assert (await put_fast(client, start=2, end=0, state="completed"))["state"] == "broken"


async def test_fast_belongs_to_the_local_date_of_its_end(client):
    fast = await put_fast(client, start=16, end=0, timezone="Pacific/Auckland")

    assert fast["localDate"] == "2027-01-11"


@pytest.mark.parametrize(
    ("start", "end", "expected"),
    [
        (3, 3, "validation_failed"),
        (3, 4, "validation_failed"),
        (-2, None, "date_in_future"),
        (3, -2, "date_in_future"),
    ],
)
async def test_invalid_times_are_rejected(client, start, end, expected):
    assert (await put_fast(client, start, end))["code"] == expected


@pytest.mark.parametrize("tier", ["basic", "pro"])
async def test_starting_needs_pro_max(create_client, tier):
    assert (await put_fast(await create_client(tier=tier), start=0))["code"] == "tier_required"


async def test_fast_started_offline_while_entitled_is_accepted(client, expire_subscription):
    await expire_subscription()

    assert (await put_fast(client, start=2, updatedAt=format_hours_ago(2)))["state"] == "active"


async def test_backdated_version_does_not_allow_a_start_after_expiry(client, expire_subscription):
    await expire_subscription()

    response_body = await put_fast(client, start=0, updatedAt=format_hours_ago(2))

    assert response_body["code"] == "tier_required"


async def test_ending_a_fast_cannot_move_its_start_past_expiry(client, expire_subscription):
    fast = await put_fast(client, start=16)
    await expire_subscription()

    response_body = await put_fast(client, start=0.5, end=0, fast_id=fast["id"])

    assert response_body["code"] == "tier_required"


async def test_active_fast_can_be_ended_after_a_downgrade(client, expire_subscription):
    fast = await put_fast(client, start=16)
    await expire_subscription()

    assert (await put_fast(client, start=16, end=0, fast_id=fast["id"]))["state"] == "completed"


async def test_ended_fast_cannot_be_restarted_after_a_downgrade(client, expire_subscription):
    fast = await put_fast(client, start=16, end=2)
    await expire_subscription()

    assert (await put_fast(client, start=0, fast_id=fast["id"]))["code"] == "tier_required"


@pytest.mark.parametrize(("start", "end"), [(50, 35), (35, 32), (35, 25), (50, 25), (35, None)])
async def test_overlap_with_an_ended_fast_is_rejected(client, start, end):
    await put_fast(client, start=40, end=30)

    assert (await put_fast(client, start, end))["code"] == "fast_overlaps"


async def test_overlap_is_found_behind_later_fasts(client):
    for start in (100, 80, 60, 40, 20):
        await put_fast(client, start, end=start - 10)

    assert (await put_fast(client, start=95, end=85))["code"] == "fast_overlaps"


async def test_ended_fast_cannot_overlap_the_active_one(client):
    await put_fast(client, start=5)

    assert (await put_fast(client, start=10, end=4))["code"] == "fast_overlaps"


async def test_fast_can_start_at_the_end_of_the_previous_one(client):
    await put_fast(client, start=20, end=4)

    assert (await put_fast(client, start=4))["state"] == "active"


@pytest.mark.parametrize("starts", [(3, 2), (2, 3)])
async def test_earlier_of_two_active_fasts_stays(client, starts):
    for start in starts:
        await put_fast(client, start)

    fasts = await client.list_records("fasts")
    assert [fast["startAt"] for fast in fasts] == ["2027-01-10T09:00:00.000Z"]


async def test_earliest_of_concurrent_starts_stays(client):
    await asyncio.gather(*(put_fast(client, start) for start in range(5)))

    fasts = await client.list_records("fasts")
    assert [fast["startAt"] for fast in fasts] == ["2027-01-10T08:00:00.000Z"]


async def test_database_rejects_a_second_active_fast(client, open_context):
    await put_fast(client, start=40, end=30)
    await put_fast(client, start=5)

    with pytest.raises(IntegrityError, match="uq_fast_sessions_active"):
        async with open_context(client.user_id) as context:
            await context.session.execute(update(FastSession).values(end_at=None))


async def test_replayed_start_changes_nothing_after_the_next_fast_began(client):
    started_fast = await put_fast(client, start=30)
    ended_fast = await put_fast(client, start=30, end=14, fast_id=started_fast["id"])
    await put_fast(client, start=5)

    replay = await client.put(f"/entries/fasts/{started_fast['id']}", json=started_fast)

    assert replay.json() == ended_fast


async def test_active_fast_is_neither_ended_nor_deleted(client, open_context):
    await put_fast(client, start=40, end=30)
    deleted_fast = await put_fast(client, start=9)
    await client.delete(f"/entries/fasts/{deleted_fast['id']}")
    active_fast = await put_fast(client, start=5)

    async with open_context(client.user_id) as context:
        assert str((await find_active_fast(context)).id) == active_fast["id"]


async def test_pages_list_every_fast_newest_first(client):
    fasts = [await put_fast(client, start=end + 1, end=end) for end in range(FAST_PAGE_SIZE + 1)]

    first_page = await client.get_json("/entries/fasts")
    second_page = await client.get_json("/entries/fasts", cursor=first_page["nextCursor"])

    assert first_page["records"]["fasts"] == fasts[:-1]
    assert (second_page["records"]["fasts"], second_page["nextCursor"]) == (fasts[-1:], None)


async def test_full_last_page_has_no_next_cursor(client):
    for end in range(FAST_PAGE_SIZE):
        await put_fast(client, start=end + 1, end=end)

    assert (await client.get_json("/entries/fasts"))["nextCursor"] is None


async def test_before_excludes_fasts_that_started_at_or_after_it(client):
    newer, older = [await put_fast(client, start=end + 1, end=end) for end in range(2)]

    page = await client.get_json("/entries/fasts", before=newer["startAt"])

    assert page["records"]["fasts"] == [older]


async def test_cursor_of_a_deleted_fast_remains_valid(client):
    newer, older = [await put_fast(client, start=end + 1, end=end) for end in range(2)]
    await client.delete(f"/entries/fasts/{newer['id']}")

    page = await client.get_json("/entries/fasts", cursor=newer["id"])

    assert page["records"]["fasts"] == [older]


async def test_listing_needs_full_history(client, expire_subscription):
    await expire_subscription()

    assert (await client.get("/entries/fasts")).json()["code"] == "tier_required"


async def list_states(client):
    return sorted(fast["state"] for fast in await client.list_records("fasts"))


async def test_finished_fast_sent_as_start_and_end_keeps_the_active_one(client):
    await put_fast(client, start=3)
    offline_fast = await put_fast(client, start=60)

    await put_fast(client, start=60, end=44, fast_id=offline_fast["id"])

    assert await list_states(client) == ["active", "completed"]


async def test_displaced_fast_stays_deleted_while_it_overlaps(client):
    await put_fast(client, start=3)
    earlier_fast = await put_fast(client, start=17)

    await put_fast(client, start=17, end=1, fast_id=earlier_fast["id"])

    assert await list_states(client) == ["completed"]


async def test_deleting_the_earlier_fast_restores_the_displaced_one(client):
    displaced_fast = await put_fast(client, start=3)
    earlier_fast = await put_fast(client, start=4)

    await client.delete(f"/entries/fasts/{earlier_fast['id']}")

    assert [fast["id"] for fast in await client.list_records("fasts")] == [displaced_fast["id"]]


async def test_displaced_fast_names_the_earlier_one(client):
    await put_fast(client, start=3)
    earlier_fast = await put_fast(client, start=4)

    fasts = (await client.get_json("/sync", cursor=1))["records"]["fasts"]

    assert [fast["displacedById"] for fast in fasts if fast["deletedAt"]] == [earlier_fast["id"]]


async def test_displaced_fast_that_the_user_deleted_is_not_restored(client):
    displaced_fast = await put_fast(client, start=3)
    earlier_fast = await put_fast(client, start=4)
    await client.delete(f"/entries/fasts/{displaced_fast['id']}")

    await client.delete(f"/entries/fasts/{earlier_fast['id']}")

    assert await client.list_records("fasts") == []


async def test_deleted_fast_can_be_restored_after_a_downgrade(client, clock, expire_subscription):
    fast = await put_fast(client, start=20, end=4)
    await expire_subscription()
    await client.delete(f"/entries/fasts/{fast['id']}")
    clock.advance_time(seconds=3)

    await put_fast(client, start=20, end=4, fast_id=fast["id"])

    assert await list_states(client) == ["completed"]


async def test_start_45_minutes_ahead_is_rejected(client):
    assert (await put_fast(client, start=-0.75))["code"] == "date_in_future"


async def test_fast_can_start_in_the_minute_in_which_the_previous_one_ended(client):
    await put_fast(client, start=20, endAt="2027-01-10T08:00:26Z")

    assert (await put_fast(client, start=4))["state"] == "active"
