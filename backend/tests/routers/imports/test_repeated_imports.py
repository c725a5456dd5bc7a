"""An import adds only the records that the account does not have."""

import asyncio
from datetime import date
from uuid import UUID, uuid5

import pytest

from dev.sample_exports import build_myfitnesspal_export
from tests.domain.imports.samples import MYFITNESSPAL_EXERCISES, read_keys
from tests.import_requests import (
    FOOD_FILE,
    OATS_ROW,
    PEAR_ROW,
    build_cycle_file,
    build_food_file,
    import_file,
)

FOREIGN_FILES = {
    "archive": build_myfitnesspal_export(date(2027, 1, 9), 7),
    "steps": MYFITNESSPAL_EXERCISES.replace("2027-01-15", "2027-01-05"),
}


async def test_identical_rows_of_one_file_are_both_kept(client):
    await import_file(client, build_food_file(PEAR_ROW, PEAR_ROW))

    assert len(await client.list_records("meals")) == 2


async def test_second_import_adds_nothing(client):
    await import_file(client, FOOD_FILE)

    result = await import_file(client, FOOD_FILE, timezone="Europe/Madrid")

    assert (result["id"], result["counts"], result["existingCount"]) == (None, {}, 2)
    assert len(await client.get_json("/imports")) == 1


async def test_overlapping_export_adds_only_its_new_rows(client):
    await import_file(client, build_food_file(OATS_ROW))

    result = await import_file(client, FOOD_FILE)

    assert (result["counts"], result["existingCount"]) == ({"meals": 1}, 1)


async def test_concurrent_imports_add_the_records_once(client):
    await asyncio.gather(import_file(client, FOOD_FILE), import_file(client, FOOD_FILE))

    assert len(await client.list_records("meals")) == 2
    assert len(await client.get_json("/imports")) == 1


async def test_second_import_does_not_restore_a_record_that_the_user_deleted(client):
    await import_file(client, FOOD_FILE)
    [meal, _] = await client.list_records("meals")
    await client.delete(f"/entries/meals/{meal['id']}")

    assert (await import_file(client, FOOD_FILE))["counts"] == {}


async def test_users_own_day_is_not_overwritten(client):
    await client.put_record("/entries/cycle-days", date="2027-01-04", flow="light")
    own_days = await client.list_records("cycleDays")

    await import_file(client, build_cycle_file({"2027-01-04": 3}))

    assert await client.list_records("cycleDays") == own_days


async def test_day_that_the_user_once_deleted_is_imported(client):
    response = await client.put_record("/entries/cycle-days", date="2027-01-04", flow="light")
    await client.delete(f"/entries/cycle-days/{response.json()['id']}")

    await import_file(client, build_cycle_file({"2027-01-04": 3}))

    assert [day["flow"] for day in await client.list_records("cycleDays")] == ["heavy"]


@pytest.mark.parametrize("content", FOREIGN_FILES.values(), ids=FOREIGN_FILES)
async def test_file_adds_nothing_after_the_export_of_an_account_that_imported_it(
    client, create_client, content
):
    source_client = await create_client()
    await import_file(source_client, content)
    await import_file(client, await source_client.get_json("/account/export"))

    assert (await import_file(client, content))["counts"] == {}


async def test_export_does_not_repeat_a_file_that_both_accounts_imported(client, create_client):
    source_client = await create_client()
    await import_file(source_client, FOOD_FILE)
    await import_file(client, FOOD_FILE)

    await import_file(client, await source_client.get_json("/account/export"))

    assert len(await client.list_records("meals")) == 2


async def test_entry_with_an_id_derived_from_the_account_counts_as_existing(client):
    content = build_food_file(OATS_ROW)
    [key] = read_keys(content)
    legacy_id = uuid5(UUID(str(client.user_id)), f"import:cronometer:{key}:0")
    meal = (await client.put_entry("meals")).json()
    await client.put(f"/entries/meals/{legacy_id}", json=meal)

    result = await import_file(client, content)

    assert (result["counts"], result["existingCount"]) == ({}, 1)


async def test_rows_of_another_account_do_not_count_as_existing(client, create_client):
    await import_file(await create_client(), FOOD_FILE)

    assert (await import_file(client, FOOD_FILE))["counts"] == {"meals": 2}
