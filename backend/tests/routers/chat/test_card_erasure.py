from datetime import timedelta

import pytest

from app.services.sync.erasure import erase_deleted_records
from tests.fakes.answers import build_water_answer


@pytest.fixture
async def water_id(send_answer, send_amend):
    """The id of an entry that has an `updated` card."""
    await send_answer(build_water_answer(glasses=2))
    [water] = (await send_amend(glasses=4))["water"]
    return water["id"]


@pytest.fixture
def erase_after(app, clock):
    async def erase_after(day_count):
        now = clock.now + timedelta(days=day_count)
        await erase_deleted_records(app.state.runtime.session_factory, now)

    return erase_after


async def get_updated_values(client):
    messages = await client.list_records("messages")
    [card] = [card for item in messages for card in item["cards"] if card["outcome"] == "updated"]
    return card["previousValues"], card["newValues"]


async def test_values_are_erased_30_days_after_the_deletion(client, water_id, erase_after):
    await client.delete(f"/entries/water/{water_id}")

    await erase_after(30)

    assert await get_updated_values(client) == (None, None)


async def test_values_are_kept_for_29_days_after_the_deletion(client, water_id, erase_after):
    await client.delete(f"/entries/water/{water_id}")

    await erase_after(29)

    assert await get_updated_values(client) == ({"glasses": 2}, {"glasses": 4})


async def test_values_of_a_live_record_are_kept(client, water_id, erase_after):
    await erase_after(30)

    assert await get_updated_values(client) == ({"glasses": 2}, {"glasses": 4})


async def test_second_erasure_writes_no_message(client, water_id, erase_after):
    await client.delete(f"/entries/water/{water_id}")
    await erase_after(30)
    messages = await client.list_records("messages")

    await erase_after(31)

    assert await client.list_records("messages") == messages
