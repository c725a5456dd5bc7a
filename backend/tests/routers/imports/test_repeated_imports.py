"""An import adds only the records that the account does not have."""

from datetime import date
from uuid import UUID, uuid5

import pytest

from dev.sample_exports import build_myfitnesspal_export
from tests.domain.imports.samples import MYFITNESSPAL_EXERCISES, read_keys
from tests.import_requests import (
    FOOD_FILE,
    OATS_ROW,
    build_food_file,
    import_file,
)

FOREIGN_FILES = {
    "archive": build_myfitnesspal_export(date(2027, 1, 9), 7),
    "steps": MYFITNESSPAL_EXERCISES.replace("2027-01-15", "2027-01-05"),
}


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
