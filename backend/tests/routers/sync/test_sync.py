import asyncio

from app.services.sync.change_feed import MAX_CURSOR_LAG, SYNC_PAGE_SIZE


async def get_cursor(client):
    return (await client.get_json("/sync"))["cursor"]


async def test_pull_returns_only_changes_after_the_cursor(client):
    await client.put_entry("water")
    cursor = await get_cursor(client)
    new_entry = (await client.put_entry("water")).json()

    assert (await client.get_json("/sync", cursor=cursor))["records"]["water"] == [new_entry]


async def test_pull_reports_a_deletion(client):
    entry = (await client.put_entry("meals")).json()
    cursor = await get_cursor(client)
    await client.delete(f"/entries/meals/{entry['id']}")

    [pulled] = (await client.get_json("/sync", cursor=cursor))["records"]["meals"]

    assert pulled["deletedAt"] is not None


async def test_account_change_advances_the_cursor(client):
    cursor = await get_cursor(client)

    await client.patch("/account", json={"units": "imperial"})

    assert (await client.get_json("/sync", cursor=cursor))["cursor"] > cursor


async def test_snapshot_leaves_out_entries_older_than_30_days(client):
    await client.put_entry("water", at="2026-12-11T12:00:00Z")
    recent_entry = (await client.put_entry("water", at="2026-12-12T12:00:00Z")).json()

    assert await client.list_records("water") == [recent_entry]


async def test_snapshot_keeps_the_latest_weight_at_any_age(client):
    await client.put_entry("weights", kg=70, at="2025-01-01T12:00:00Z")
    await client.put_entry("weights", kg=68, at="2026-01-01T12:00:00Z")

    assert [weight["kg"] for weight in await client.list_records("weights")] == [68]


async def test_cursor_ahead_of_the_server_gets_a_snapshot(client):
    assert (await client.get_json("/sync", cursor=10**30))["isSnapshot"] is True


async def test_cursor_from_before_a_restore_gets_a_snapshot(client, open_context):
    cursor = await get_cursor(client)
    async with open_context(client.user_id) as context:
        context.user.revision += MAX_CURSOR_LAG + 1

    assert (await client.get_json("/sync", cursor=cursor))["isSnapshot"] is True


async def test_long_change_feed_is_paged(client, clock):
    cursor = await get_cursor(client)
    for index in range(SYNC_PAGE_SIZE + 1):
        clock.advance_time(minutes=10)
        await client.put_entry("water" if index % 2 else "weights")

    first_page = await client.get_json("/sync", cursor=cursor)
    last_page = await client.get_json("/sync", cursor=first_page["cursor"])

    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)
    assert (len(last_page["records"]["weights"]), last_page["records"]["water"]) == (1, [])


async def test_concurrent_writers_never_make_a_puller_skip_a_revision(client):
    cursor = await get_cursor(client)
    written_ids, pulled_ids = set(), set()

    async def write_entries(collection):
        for _ in range(25):
            written_ids.add((await client.put_entry(collection)).json()["id"])

    writers = asyncio.gather(*map(write_entries, ["water", "meals", "weights", "workouts"] * 2))
    is_final_pull = False
    while not is_final_pull:
        is_final_pull = writers.done()
        page = await client.get_json("/sync", cursor=cursor)
        cursor = page["cursor"]
        pulled_ids |= {record["id"] for records in page["records"].values() for record in records}

    assert len(written_ids) == 200
    assert pulled_ids == written_ids
