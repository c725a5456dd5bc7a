"""Covers every `Collection`, so a new one fails until tests/sample_records.py has its case."""

import pytest

from app.domain.sync.records import Collection
from tests.openapi import READ_PATHS
from tests.sample_records import COLLECTION_PATHS, SAMPLE_DATE, create_sample_records

LIST_URLS = [*READ_PATHS, "/sync?cursor=1", f"/entries?date={SAMPLE_DATE}"]
NO_RECORD_OR_NO_ROUTE = (404, 405)


@pytest.fixture
async def owner(create_client, open_context):
    owner = await create_client(tier="promax")
    await create_sample_records(owner, open_context)
    return owner


@pytest.fixture
async def other_user(create_client):
    return await create_client(tier="promax")


@pytest.fixture
async def records_by_url(owner):
    return await read_records_by_url(owner)


async def read_records_by_url(client):
    """Return the only record of each collection."""
    record_set = (await client.get_json("/sync"))["records"]
    records_by_url = {}
    for collection in Collection:
        [record] = record_set[collection]
        records_by_url[f"{COLLECTION_PATHS[collection]}/{record['id']}"] = record
    return records_by_url


async def test_another_user_cannot_list_a_record(other_user, records_by_url):
    for list_url in LIST_URLS:
        text = (await other_user.get(list_url)).raise_for_status().text

        assert [url for url, record in records_by_url.items() if record["id"] in text] == []


async def test_another_user_cannot_read_a_record(other_user, records_by_url):
    for url in records_by_url:
        assert (await other_user.get(url)).status_code in NO_RECORD_OR_NO_ROUTE, url


async def test_another_user_cannot_overwrite_a_record(owner, other_user, records_by_url, clock):
    clock.advance_time(minutes=1)

    for url, record in records_by_url.items():
        await other_user.put(url, json=record | {"updatedAt": other_user.create_version()})

    assert await read_records_by_url(owner) == records_by_url


async def test_another_users_chat_cannot_overwrite_a_message(owner, other_user, clock):
    [message] = await owner.list_records("messages")
    clock.advance_time(minutes=1)

    (await other_user.send_chat(client_id=message["id"])).raise_for_status()

    assert await owner.list_records("messages") == [message]


async def test_another_user_cannot_delete_a_record(owner, other_user, records_by_url):
    for url in records_by_url:
        assert (await other_user.delete(url)).status_code in NO_RECORD_OR_NO_ROUTE, url

    assert await read_records_by_url(owner) == records_by_url
