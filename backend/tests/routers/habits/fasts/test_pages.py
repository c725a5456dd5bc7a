from app.services.habits.fasts import FAST_PAGE_SIZE
from tests.routers.habits.fasts.fast_requests import put_fast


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
