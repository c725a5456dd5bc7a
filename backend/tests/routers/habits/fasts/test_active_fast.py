"""An account has one active fast. An earlier start displaces a later one."""

import asyncio

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from app.models.fasts import FastSession
from app.services.habits.fasts import find_active_fast
from tests.routers.habits.fasts.fast_requests import list_states, put_fast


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
