import pytest

from tests.routers.habits.fasts.fast_requests import put_fast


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


async def test_fast_can_start_in_the_minute_in_which_the_previous_one_ended(client):
    await put_fast(client, start=20, endAt="2027-01-10T08:00:26Z")

    assert (await put_fast(client, start=4))["state"] == "active"
