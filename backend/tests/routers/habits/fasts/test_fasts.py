import pytest

from tests.routers.habits.fasts.fast_requests import put_fast


@pytest.mark.parametrize(("hours", "expected"), [(10, "broken"), (16, "completed")])
async def test_ending_a_fast_sets_its_state(client, hours, expected):
    fast = await put_fast(client, start=hours)

    ended_fast = await put_fast(client, start=hours, end=0, fast_id=fast["id"])

    assert (fast["state"], ended_fast["state"]) == ("active", expected)


async def test_state_of_a_forgotten_fast_derives_from_its_stated_end(client):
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


async def test_start_45_minutes_ahead_is_rejected(client):
    assert (await put_fast(client, start=-0.75))["code"] == "date_in_future"
