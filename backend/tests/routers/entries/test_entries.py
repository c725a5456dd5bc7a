import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import event
from sqlalchemy.engine.interfaces import CacheStats

each_collection = pytest.mark.parametrize("collection", ["meals", "workouts", "water", "weights"])


@each_collection
async def test_saved_entry_is_listed_on_its_date(client, collection):
    entry = (await client.put_entry(collection)).json()

    assert (await client.get_json("/entries", date="2027-01-10"))[collection] == [entry]


@each_collection
async def test_replaying_a_stored_entry_changes_nothing(client, collection):
    entry = (await client.put_entry(collection)).json()

    replay = await client.put(f"/entries/{collection}/{entry['id']}", json=entry)

    assert replay.json() == entry


async def test_concurrent_replays_give_one_row(client):
    entry_id, version = uuid4(), client.create_version()

    await asyncio.gather(
        *(client.put_entry("water", entry_id, updatedAt=version) for _ in range(5))
    )

    assert len(await client.list_records("water")) == 1


async def test_older_version_does_not_overwrite_a_newer_one(client):
    entry_id, older_version = uuid4(), client.create_version()
    await client.put_entry("water", entry_id, glasses=3)

    response = await client.put_entry("water", entry_id, glasses=1, updatedAt=older_version)

    assert response.json()["glasses"] == 3


async def test_replayed_create_does_not_restore_a_deleted_entry(client):
    entry = (await client.put_entry("water")).json()
    await client.delete(f"/entries/water/{entry['id']}")

    await client.put(f"/entries/water/{entry['id']}", json=entry)

    assert await client.list_records("water") == []


async def test_replayed_delete_does_not_remove_a_restored_entry(client):
    entry_id = (await client.put_entry("water")).json()["id"]
    query = {"updatedAt": client.create_version()}
    await client.delete(f"/entries/water/{entry_id}", params=query)
    await client.put_entry("water", entry_id)

    await client.delete(f"/entries/water/{entry_id}", params=query)

    assert len(await client.list_records("water")) == 1


@pytest.mark.parametrize(
    ("at", "timezone", "expected"),
    [
        ("2027-01-09T23:30:00-08:00", "America/Los_Angeles", "2027-01-09"),
        ("2027-01-10T07:00:00+09:00", "Asia/Seoul", "2027-01-10"),
    ],
)
async def test_local_date_follows_the_entry_timezone(client, at, timezone, expected):
    response = await client.put_entry("water", at=at, timezone=timezone)

    assert response.json()["localDate"] == expected


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        ("weights", "kg", 24.9),
        ("weights", "kg", 300.1),
        ("water", "glasses", 0),
        ("water", "glasses", 21),
        ("meals", "kcal", 5001),
        ("meals", "description", "a\x00b"),
        ("workouts", "durationMin", 0),
    ],
)
async def test_out_of_range_value_is_rejected_by_field_name(client, collection, field, value):
    response = await client.put_entry(collection, **{field: value})

    assert (response.status_code, response.json()["parameters"]) == (422, {"field": field})


async def test_entry_more_than_an_hour_ahead_is_rejected(client):
    response = await client.put_entry("water", at="2027-01-10T13:00:01Z")

    assert response.json()["code"] == "date_in_future"


@pytest.mark.parametrize(
    ("at", "expected_status"), [("1999-12-31T12:00:00Z", 422), ("2000-01-01T00:00:00+09:00", 200)]
)
async def test_year_bound_applies_to_the_instant_as_sent(client, at, expected_status):
    assert (await client.put_entry("water", at=at)).status_code == expected_status


@pytest.mark.parametrize(
    ("tier", "date", "expected_status"),
    [("basic", "2026-12-12", 200), ("basic", "2026-12-11", 403), ("promax", "2026-12-11", 200)],
)
async def test_history_window_depends_on_the_tier(create_client, tier, date, expected_status):
    client = await create_client(tier=tier)

    assert (await client.get("/entries", params={"date": date})).status_code == expected_status


async def test_second_write_compiles_no_statement(app, client):
    await client.put_entry("water")
    cache_results = set()

    @event.listens_for(
        app.state.runtime.autocommit_session_factory.kw["bind"].sync_engine,
        "before_cursor_execute",
        named=True,
    )
    def record_cache_result(context, **_):
        cache_results.add(context.cache_hit)

    await client.put_entry("water")

    assert cache_results == {CacheStats.CACHE_HIT}
