from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from app.domain.foods.saved_foods import MAX_SAVED_FOODS
from app.domain.limits import MAX_PROMISES, MAX_RECORDS_PER_DATE
from app.domain.sync.records import Collection
from app.services.sync.collections import COLLECTIONS


async def put_promise(client, promise_id=None):
    fields = {"title": "Stretch", "time": "22:00", "repeatDays": [1]}
    return await client.put_record("/promises", promise_id, **fields)


@pytest.fixture
async def promise_ids(client):
    """The ids of as many promises as the quota allows."""
    return [(await put_promise(client)).json()["id"] for _ in range(MAX_PROMISES)]


@pytest.fixture
async def water_ids(client):
    """The ids of as many water entries as today's quota allows."""
    return [(await client.put_entry("water")).json()["id"] for _ in range(MAX_RECORDS_PER_DATE)]


async def test_promise_past_the_quota_is_rejected_with_the_limit(client, promise_ids):
    error = (await put_promise(client)).json()

    assert (error["code"], error["parameters"]) == ("quota_exceeded", {"limit": MAX_PROMISES})


async def test_promise_can_be_edited_at_the_quota(client, promise_ids):
    assert (await put_promise(client, promise_ids[0])).status_code == 200


async def test_deleting_a_promise_frees_its_quota(client, promise_ids):
    await client.delete(f"/promises/{promise_ids[0]}")

    assert (await put_promise(client)).status_code == 200


async def test_deleted_entries_count_toward_their_date(client, water_ids):
    await client.delete(f"/entries/water/{water_ids[0]}")

    assert (await client.put_entry("water", uuid4())).json()["code"] == "quota_exceeded"


async def test_full_date_does_not_limit_another_date(client, water_ids, clock):
    yesterday = (clock.now - timedelta(days=1)).isoformat()

    assert (await client.put_entry("water", at=yesterday)).status_code == 200


async def put_saved_food(client):
    label = {"basis": "per_serving", "kcal": 200}
    return await client.put_record("/saved-foods", kind="food", name="Bar", label=label)


@pytest.fixture
async def saved_food_id(client, monkeypatch):
    """The id of a saved food that fills a quota of one, as the real quota takes long to fill."""
    definition = replace(COLLECTIONS[Collection.SAVED_FOODS], max_live_count=1)
    monkeypatch.setitem(COLLECTIONS, Collection.SAVED_FOODS, definition)
    return (await put_saved_food(client)).json()["id"]


def test_saved_foods_have_a_quota():
    assert COLLECTIONS[Collection.SAVED_FOODS].max_live_count == MAX_SAVED_FOODS


async def test_saved_food_past_the_quota_is_rejected_with_the_limit(client, saved_food_id):
    error = (await put_saved_food(client)).json()

    assert (error["code"], error["parameters"]) == ("quota_exceeded", {"limit": 1})


async def test_deleting_a_saved_food_frees_its_quota(client, saved_food_id):
    await client.delete(f"/saved-foods/{saved_food_id}")

    assert (await put_saved_food(client)).status_code == 200
