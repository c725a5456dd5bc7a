import asyncio
import json
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy.exc import OperationalError

from app.domain.limits import MAX_IMPORT_BYTES, MAX_RECORDS_PER_DATE
from app.services.imports import imports
from app.services.imports.staging import MAX_BATCH_RECORDS
from dev.sample_exports import build_myfitnesspal_export
from tests.import_requests import (
    OATS_ROW,
    PEAR_ROW,
    build_cycle_file,
    build_food_file,
    import_file,
    preview_file,
    send_file,
)

FOOD_FILE = build_food_file(OATS_ROW, PEAR_ROW)
STRONG_FILE = """Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds
2027-01-04 18:00:00,Legs,1h,Squat (Barbell),1,60.0,8,0,0
2027-01-04 18:00:00,Legs,1h,Tyre Drag,1,40.0,8,0,0"""


async def test_preview_describes_the_file(client):
    preview = await preview_file(client, FOOD_FILE)

    assert preview["source"] == "cronometer"
    assert preview["counts"] == {"meals": 2}
    assert (preview["firstDate"], preview["lastDate"]) == ("2027-01-04", "2027-01-05")
    assert [meal["description"] for meal in preview["samples"]["meals"]] == ["Oats", "Pear"]


async def test_percent_encoded_file_name_is_decoded(client):
    files = {"file": ("My%20%EC%8B%9D%EB%8B%A8.csv", build_food_file(OATS_ROW, "not a date,,,Tea"))}

    response = await client.post("/imports/preview", data={"timezone": "UTC"}, files=files)

    assert response.json()["skippedRows"][0]["file"] == "My 식단.csv"


async def test_preview_stores_nothing(client):
    await preview_file(client, FOOD_FILE)

    assert await client.list_records("meals") == []
    assert await client.get_json("/imports") == []


async def test_meal_has_the_values_and_the_local_time_of_its_row(client):
    await import_file(client, build_food_file(OATS_ROW), timezone="Asia/Seoul")

    [meal] = await client.list_records("meals")
    assert (meal["eatenAt"], meal["localDate"]) == ("2027-01-03T23:10:00.000Z", "2027-01-04")
    assert (meal["kcal"], meal["proteinG"], meal["items"][0]["grams"]) == (152, 5.3, 40)


async def test_form_that_saves_an_imported_meal_changes_none_of_its_values(client, clock):
    row = "2027-01-04,12:00,Uncategorized,Oats,40 g,152.5,27,2.6,5"
    await import_file(client, build_food_file(row))
    [meal] = await client.list_records("meals")
    clock.advance_time(minutes=1)

    version = {"updatedAt": client.create_version()}
    response = await client.put(f"/entries/meals/{meal['id']}", json=meal | version)

    assert response.json() | {"updatedAt": meal["updatedAt"], "revision": meal["revision"]} == meal


async def test_daily_totals_become_readings_and_water_entries(client):
    content = BytesIO()
    with ZipFile(content, "w") as archive:
        for name, value in {"steps": 9000, "sleep-hours": 7.5, "water-intake": 6000}.items():
            rows = f"Date,Value,Secondary Value,Last Updated\n12/24/2026,{value},0,"
            archive.writestr(f"{name}.csv", rows)

    await import_file(client, content.getvalue(), weightUnit="kg")

    records = (await client.get_json("/sync"))["records"]
    readings = {(day["steps"], day["sleepMin"]) for day in records["healthDays"]}
    assert readings == {(9000, None), (None, 450)}
    assert sorted(entry["glasses"] for entry in records["water"]) == [4, 20]


async def test_row_of_today_without_a_time_is_not_placed_in_the_future(client):
    await import_file(client, build_food_file("2027-01-10,,Dinner,Soup,1 bowl,200,,,"))

    [meal] = await client.list_records("meals")
    assert meal["eatenAt"] == "2027-01-10T12:00:00.000Z"


async def test_workout_equals_the_same_one_from_the_form(client):
    await client.put_entry("weights", kg=80, at="2027-01-02T08:00:00Z")
    await import_file(client, STRONG_FILE, weightUnit="kg")
    [imported] = await client.list_records("workouts")

    exercises = [
        {"name": "Squat (Barbell)", "sets": [{"reps": 8, "loadKg": 60}]},
        {"name": "Tyre Drag", "sets": [{"reps": 8, "loadKg": 40}]},
    ]
    response = await client.put_entry("workouts", durationMin=60, exercises=exercises)

    for name in ("activityId", "met", "bodyWeightKg", "kcalBurned", "exercises"):
        assert imported[name] == response.json()[name]
    assert [item["exerciseId"] for item in imported["exercises"]] == ["squat", "custom:tyre drag"]


async def test_workout_uses_the_body_weight_of_its_date(client):
    await client.put_entry("weights", kg=80, at="2027-01-02T08:00:00Z")
    await client.put_entry("weights", kg=77, at="2027-01-09T08:00:00Z")

    await import_file(client, STRONG_FILE, weightUnit="kg")

    [workout] = await client.list_records("workouts")
    assert workout["bodyWeightKg"] == 80


async def test_skipped_rows_have_their_line_and_reason(client):
    content = build_food_file("someday,,Lunch,Soup,1,200,,,", "2027-02-01,,Lunch,Soup,1,200,,,")

    preview = await preview_file(client, content)

    assert [(row["line"], row["reason"]) for row in preview["skippedRows"]] == [
        (2, "invalid_date"),
        (3, "future_date"),
    ]


async def test_rows_past_the_quota_of_a_date_are_skipped(client):
    await client.put_entry("meals", eatenAt="2027-01-04T12:00:00Z")

    result = await import_file(client, build_food_file(*[OATS_ROW] * MAX_RECORDS_PER_DATE))

    assert result["counts"] == {"meals": MAX_RECORDS_PER_DATE - 1}
    assert result["skippedCounts"] == {"quota_exceeded": 1}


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


async def read_events(client, content):
    response = await send_file(client, content, headers={"Accept": "text/event-stream"})
    lines = [line for line in response.text.splitlines() if line.startswith("data:")]
    return [json.loads(line.removeprefix("data:")) for line in lines]


async def test_event_stream_has_progress_and_then_the_result(client):
    events = await read_events(client, FOOD_FILE)

    assert events[0]["type"] == "progress"
    assert events[-1]["result"]["counts"] == {"meals": 2}


async def test_event_stream_ends_with_the_error(client):
    events = await read_events(client, "name,colour")

    assert events[-1]["error"]["code"] == "import_unknown_format"
