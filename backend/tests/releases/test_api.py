"""What the first release stored reads whole through today's API."""

from collections import defaultdict

import pytest

from tests.releases.data_moves import API_MOVES, EXPORT_MOVES, apply_moves
from tests.releases.first_release import EMAILS, list_lost_rows, read_fixture, read_tables

SNAPSHOT_START_DATE = "2026-12-12"


@pytest.fixture
def released_records(released_account):
    return apply_moves(API_MOVES, released_account["records"])


@pytest.fixture
def live_records(released_records):
    return {
        collection: [record for record in records if record["deletedAt"] is None]
        for collection, records in released_records.items()
    }


def merge_record_sets(record_sets):
    merged = defaultdict(list)
    for record_set in record_sets:
        for collection, records in record_set.items():
            merged[collection] += records
    return merged


def select_collections(records, *collections):
    return {collection: records[collection] for collection in collections}


async def pull_records(client, **query):
    pages = [await client.get_json("/sync", **query)]
    while pages[-1]["hasMore"]:
        pages.append(await client.get_json("/sync", cursor=pages[-1]["cursor"]))
    return merge_record_sets(page["records"] for page in pages)


@pytest.mark.parametrize("email", EMAILS)
async def test_the_account_keeps_its_settings_and_tier(client, released_account):
    expected = released_account["account"]
    # The tier table and the macro formula derive these, and either may change.
    del expected["aiUsage"], expected["entitlement"]["features"]
    del expected["targets"]["proteinG"], expected["targets"]["carbsG"], expected["targets"]["fatG"]
    # The consent text has changed since, so every account is asked again.
    expected["hasAiConsent"] = False

    account = await client.get_json("/account")

    assert list_lost_rows({"account": [account]}, {"account": [expected]}) == []


@pytest.mark.parametrize("email", EMAILS[:2])
async def test_the_change_feed_has_every_record_and_deletion(client, released_records):
    assert list_lost_rows(await pull_records(client, cursor=1), released_records) == []


async def test_a_new_device_receives_every_recent_record(client, live_records):
    recent_meals = [
        meal for meal in live_records["meals"] if meal["localDate"] >= SNAPSHOT_START_DATE
    ]

    assert list_lost_rows(await pull_records(client), live_records | {"meals": recent_meals}) == []


async def test_every_entry_is_listed_on_its_date(client, live_records):
    expected = select_collections(live_records, "meals", "workouts", "water", "weights")
    dates = {entry["localDate"] for entries in expected.values() for entry in entries}

    days = [await client.get_json("/entries", date=date) for date in dates]

    assert list_lost_rows(merge_record_sets(days), expected) == []


async def test_the_message_page_has_every_message(client, live_records):
    page = await client.get_json("/messages")

    assert list_lost_rows(page["records"], select_collections(live_records, "messages")) == []


async def test_the_report_page_has_every_report(client, live_records):
    page = await client.get_json("/reports")

    assert list_lost_rows(page["records"], select_collections(live_records, "reports")) == []


async def test_the_fast_page_has_every_finished_fast(client, live_records):
    finished_fasts = [fast for fast in live_records["fasts"] if fast["endAt"]]

    page = await client.get_json("/entries/fasts")

    assert list_lost_rows(page["records"], {"fasts": finished_fasts}) == []


async def test_every_cycle_day_is_listed_in_its_year(client, live_records):
    years = [await client.get_json("/entries/cycle-days", year=year) for year in (2026, 2027)]

    actual = {"cycleDays": [day for days in years for day in days]}
    assert list_lost_rows(actual, select_collections(live_records, "cycleDays")) == []


async def test_the_photo_of_a_message_is_served(client, live_records, released_database_url):
    [photo_url] = {message["photoUrl"] for message in live_records["messages"]} - {None}
    [photo] = read_tables(released_database_url)["photos"]

    response = await client.get(photo_url)

    assert response.content == bytes.fromhex(photo["jpeg"].removeprefix("\\x"))


async def test_the_export_contains_the_released_export(client):
    expected_tables = apply_moves(EXPORT_MOVES, read_fixture("haru.json")["tables"])

    export = await client.get_json("/account/export")

    assert list_lost_rows(export["tables"], expected_tables) == []
