"""Runs for every `Collection`, so a new one fails until tests/sample_records.py has its case."""

import pytest

from app.domain.records import Collection
from tests.openapi import READ_PATHS
from tests.sample_records import COLLECTION_PATHS, SAMPLE_DATE, create_sample_record

LIST_URLS = [*READ_PATHS, "/sync?cursor=1", f"/entries?date={SAMPLE_DATE}"]
NO_RECORD_OR_NO_ROUTE = (404, 405)


@pytest.fixture(params=Collection)
def collection(request):
    return request.param


@pytest.fixture
async def owner(create_client):
    return await create_client(tier="promax")


@pytest.fixture
async def other_user(create_client):
    return await create_client(tier="promax")


@pytest.fixture
async def record(owner, open_context, collection):
    await create_sample_record(owner, open_context, collection)
    [record] = await owner.list_records(collection)
    return record


@pytest.fixture
def record_url(collection, record):
    return f"{COLLECTION_PATHS[collection]}/{record['id']}"


async def test_another_user_cannot_read_a_record(other_user, record, record_url):
    texts_by_url = {url: (await other_user.get(url)).raise_for_status().text for url in LIST_URLS}

    assert [url for url, text in texts_by_url.items() if record["id"] in text] == []
    assert (await other_user.get(record_url)).status_code in NO_RECORD_OR_NO_ROUTE


async def test_another_user_cannot_overwrite_a_record(
    owner, other_user, collection, record, record_url, clock
):
    clock.advance_time(minutes=1)

    if collection == Collection.MESSAGES:
        await other_user.send_chat(client_id=record["id"])
    else:
        await other_user.put(record_url, json=record | {"updatedAt": other_user.create_version()})

    assert await owner.list_records(collection) == [record]


async def test_another_user_cannot_delete_a_record(
    owner, other_user, collection, record, record_url
):
    response = await other_user.delete(record_url)

    assert response.status_code in NO_RECORD_OR_NO_ROUTE
    assert await owner.list_records(collection) == [record]
