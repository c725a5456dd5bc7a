"""The limits, the transaction and the errors of an import."""

from datetime import date

import pytest
from sqlalchemy.exc import OperationalError

from app.domain.limits import MAX_IMPORT_BYTES, MAX_RECORDS_PER_DATE
from app.services.imports import imports
from app.services.imports.staging import MAX_BATCH_RECORDS
from dev.sample_exports import build_myfitnesspal_export
from tests.import_requests import (
    FOOD_FILE,
    OATS_ROW,
    STRONG_FILE,
    build_food_file,
    import_file,
    send_file,
)


async def test_rows_past_the_quota_of_a_date_are_skipped(client):
    await client.put_entry("meals", eatenAt="2027-01-04T12:00:00Z")

    result = await import_file(client, build_food_file(*[OATS_ROW] * MAX_RECORDS_PER_DATE))

    assert result["counts"] == {"meals": MAX_RECORDS_PER_DATE - 1}
    assert result["skippedCounts"] == {"quota_exceeded": 1}


async def test_other_device_gets_one_snapshot(client):
    await client.put_entry("water")
    cursor = (await client.get_json("/sync"))["cursor"]
    await import_file(client, FOOD_FILE)

    page = await client.get_json("/sync", cursor=cursor)

    assert (page["isSnapshot"], len(page["records"]["meals"])) == (True, 2)
    assert not (await client.get_json("/sync", cursor=page["cursor"]))["isSnapshot"]


async def test_basic_user_keeps_the_rows_before_the_history_window(client):
    day_count = MAX_BATCH_RECORDS // 2

    await import_file(client, build_myfitnesspal_export(date(2027, 1, 9), day_count))

    tables = (await client.get_json("/account/export"))["tables"]
    assert len({meal["localDate"] for meal in tables["mealEntries"]}) == day_count


async def test_failure_after_the_batches_stores_nothing(client, monkeypatch):
    async def lose_connection(*_, **__):
        raise OperationalError("UPDATE users", {}, ConnectionError())

    monkeypatch.setattr(imports, "require_snapshot", lose_connection)

    assert (await send_file(client, FOOD_FILE)).status_code == 503
    assert await client.list_records("meals") == []
    assert await client.get_json("/imports") == []


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("name,colour\nHaru,green", "import_unknown_format"),
        (b"a" * (MAX_IMPORT_BYTES + 1), "import_too_large"),
        (STRONG_FILE, "import_weight_unit_required"),
        (build_food_file("1/2/2026,,Lunch,Soup,1,200,,,"), "import_date_order_required"),
    ],
    ids=["unknown", "oversized", "no unit", "ambiguous date"],
)
async def test_rejection_names_its_cause(client, content, expected_code):
    assert (await send_file(client, content)).json()["code"] == expected_code
