from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import update

from app.domain.sync.records import Collection, derive_daily_id
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.erasure import erase_deleted_records
from tests.fakes.clock import START_TIME
from tests.routers.chat.test_photos import encode_image
from tests.sample_records import SAMPLE_DATE, create_sample_records

SAMPLE_TEXTS = ["Oatmeal", "Running", "Stretch", "Walk", "Hi.", "Is vegetarian", "A good day."]


async def erase_after(runtime, day_count):
    await erase_deleted_records(runtime.session_factory, START_TIME + timedelta(days=day_count))


async def pull_records(client):
    return (await client.get_json("/sync", cursor=1))["records"]


async def delete_cycle_note(client):
    day_id = derive_daily_id(client.user_id, Collection.CYCLE_DAYS, SAMPLE_DATE)
    fields = {"date": str(SAMPLE_DATE), "flow": "heavy", "note": "Cramps"}
    await client.put_record("/entries/cycle-days", day_id, **fields)
    await client.delete(f"/entries/cycle-days/{day_id}")


async def test_note_is_erased_after_30_days(runtime, client):
    await delete_cycle_note(client)

    await erase_after(runtime, 30)

    assert [day["note"] for day in (await pull_records(client))["cycleDays"]] == [None]


async def test_note_is_kept_for_29_days(runtime, client):
    await delete_cycle_note(client)

    await erase_after(runtime, 29)

    assert [day["note"] for day in (await pull_records(client))["cycleDays"]] == ["Cramps"]


async def test_live_records_are_unchanged(runtime, subscriber, open_context):
    await create_sample_records(subscriber, open_context)
    records = await pull_records(subscriber)

    await erase_after(runtime, 30)

    assert await pull_records(subscriber) == records


class TestEveryCollection:
    @pytest.fixture
    async def tombstones(self, runtime, subscriber, open_context):
        await create_sample_records(subscriber, open_context)
        async with open_context(subscriber.user_id) as context:
            for model in MODELS_BY_COLLECTION.values():
                await context.session.execute(update(model).values(deleted_at=START_TIME))
        await erase_after(runtime, 30)
        return await pull_records(subscriber)

    async def test_tombstone_still_syncs(self, tombstones):
        assert [name for name in Collection if not tombstones[name]] == []

    async def test_text_is_erased(self, tombstones):
        assert [text for text in SAMPLE_TEXTS if text in str(tombstones)] == []

    async def test_number_is_erased(self, tombstones):
        assert {weight["kg"] for weight in tombstones["weights"]} == {0}


class TestPhotoOfADeletedMeal:
    @pytest.fixture
    async def photo_id(self, client):
        photo_id, meal_id = str(uuid4()), uuid4()
        await client.send_chat("", photo_id, files={"photo": ("meal.jpg", encode_image())})
        await client.put_entry("meals", meal_id, photoId=photo_id)
        await client.delete(f"/entries/meals/{meal_id}")
        return photo_id

    async def test_is_no_longer_served(self, runtime, client, photo_id):
        await erase_after(runtime, 30)

        assert (await client.get(f"/photos/{photo_id}")).status_code == 404

    async def test_leaves_its_message(self, runtime, client, photo_id):
        await erase_after(runtime, 30)

        assert photo_id not in [item["photoId"] for item in await client.list_records("messages")]

    async def test_stays_while_another_meal_shows_it(self, runtime, client, photo_id):
        await client.put_entry("meals", photoId=photo_id)

        await erase_after(runtime, 30)

        assert (await client.get(f"/photos/{photo_id}")).status_code == 200
