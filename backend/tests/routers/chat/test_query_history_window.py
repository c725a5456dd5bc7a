"""Today is Sunday, 10 January 2027."""

import pytest

from tests.routers.chat.query_data import RANGE_DASH, log_run


@pytest.fixture
async def client(create_client):
    return await create_client(tier="promax")


@pytest.mark.parametrize(
    ("range_text", "expected_value"), [("2026-11", None), ("last_90_days", 3), ("all", 3)]
)
async def test_days_outside_the_history_window_are_locked(
    client, create_client, ask, range_text, expected_value
):
    await log_run(client, "2026-11-20", 5)
    await log_run(client, "2027-01-02", 3)
    await create_client((await client.get_json("/account"))["email"], tier="basic")

    card = await ask("distance", range=range_text)

    assert (card["hasLockedDays"], card["value"]) == (True, expected_value)


@pytest.mark.parametrize(
    ("range_text", "expected_label"),
    [
        ("all", f"Dec 12{RANGE_DASH}Jan 10"),
        ("2026-12", f"Dec 12{RANGE_DASH}31"),
        ("2026-11", "November"),
    ],
)
async def test_title_names_the_covered_dates_of_a_partly_locked_range(
    client, create_client, ask, range_text, expected_label
):
    await log_run(client, "2026-11-20", 5)
    await create_client((await client.get_json("/account"))["email"], tier="basic")

    card = await ask("distance", range=range_text)

    assert card["title"] == f"Distance · {expected_label}"
