import json
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
from pydantic.alias_generators import to_camel

from app.domain.sync.records import Collection
from app.services.imports.unsynced_rows import ROW_PARSERS
from app.services.sync.collections import MODELS_BY_COLLECTION
from tests.import_requests import import_file, send_file, undo_import
from tests.openapi import READ_PATHS
from tests.releases.first_release import FIXTURE_DIRECTORY, list_lost_rows, read_fixture
from tests.sample_records import SAMPLE_DATE, create_sample_records

RECORD_TABLE_NAMES = [to_camel(model.__tablename__) for model in MODELS_BY_COLLECTION.values()]
PHOTO = (FIXTURE_DIRECTORY / "queued-photo.jpg").read_bytes()


@pytest.fixture
async def source_client(create_client, open_context):
    source_client = await create_client(tier="promax")
    await create_sample_records(source_client, open_context)
    return source_client


@pytest.fixture
def released_export():
    return read_fixture("haru.json")


async def read_export(client):
    return await client.get_json("/account/export")


def list_records_without_ids(export):
    """The id of a record that is unique per date derives from its account."""
    return {
        table_name: [row | {"id": None, "cards": None} for row in export["tables"][table_name]]
        for table_name in RECORD_TABLE_NAMES
        if table_name in export["tables"]
    }


async def send_photo(client, photo_id):
    files = {"photo": ("photo.jpg", PHOTO)}
    return await client.post("/imports/photos", data={"id": str(photo_id)}, files=files)


async def test_empty_account_gets_the_same_records(client, source_client):
    export = await read_export(source_client)

    result = await import_file(client, export)

    assert result["counts"].keys() == set(Collection)
    assert list_records_without_ids(await read_export(client)) == list_records_without_ids(export)


async def test_released_export_loses_no_record(client, released_export):
    result = await import_file(client, released_export)

    actual_tables = list_records_without_ids(await read_export(client))
    assert result["skippedRows"] == []
    assert list_lost_rows(actual_tables, list_records_without_ids(released_export)) == []


async def test_every_route_reads_the_released_records(create_client, released_export):
    client = await create_client(tier="promax")
    await import_file(client, released_export)

    assert [path for path in READ_PATHS if (await client.get(path)).is_error] == []


async def test_each_exported_table_is_restored_or_deliberately_ignored(client):
    restored_names = {*RECORD_TABLE_NAMES, *map(to_camel, ROW_PARSERS)}

    assert (await read_export(client))["tables"].keys() - restored_names == {
        "aiUsage",
        "appleIdentities",
        "imports",
        "messageFlags",
        "photos",
        "subscriptions",
    }


async def test_zip_with_the_document_is_accepted(client, source_client):
    content = BytesIO()
    with ZipFile(content, "w") as archive:
        archive.writestr("haru-2027-01-10/haru.json", json.dumps(await read_export(source_client)))

    assert (await import_file(client, content.getvalue()))["source"] == "haru"


async def test_export_adds_nothing_to_its_own_account(source_client):
    assert (await import_file(source_client, await read_export(source_client)))["counts"] == {}


async def test_form_edits_an_imported_day_instead_of_adding_one(client, source_client, clock):
    await import_file(client, await read_export(source_client))
    clock.advance_time(minutes=1)

    await client.put_record("/entries/mood-days", date=str(SAMPLE_DATE), mood="low")

    assert [day["mood"] for day in await client.list_records("moodDays")] == ["low"]


async def test_card_refers_to_the_new_id_of_its_record(client, source_client):
    export = await read_export(source_client)
    [report], [message] = export["tables"]["reports"], export["tables"]["messages"]
    message["cards"] = [{"kind": "report", "report_id": report["id"]}]

    await import_file(client, export)

    records = (await client.get_json("/sync"))["records"]
    assert records["messages"][0]["entryIds"] == [records["reports"][0]["id"]]


async def test_export_grants_no_tier_or_consent(client, released_export):
    await client.put("/account/consent", json={"granted": False})
    expected = await client.get_json("/account")

    await import_file(client, released_export)

    account = await client.get_json("/account")
    for name in ("entitlement", "hasAiConsent", "email", "aiUsage"):
        assert account[name] == expected[name]
    assert not account["profile"]["fastingNoteAccepted"]


async def test_only_settings_that_the_user_never_chose_are_restored(client, source_client):
    changes = {"dayStartHour": 4, "waterTracking": False, "moodTracking": False}
    await source_client.patch("/account", json=changes)
    await client.patch("/account", json={"moodTracking": True})

    await import_file(client, await read_export(source_client))

    account = await client.get_json("/account")
    assert {name: account[name] for name in changes} == changes | {"moodTracking": True}


async def test_first_weekday_of_the_exporting_phone_is_not_restored(client, source_client):
    await source_client.patch("/account", json={"firstWeekday": 3})

    await import_file(client, await read_export(source_client))

    assert (await client.get_json("/account"))["firstWeekday"] != 3


async def test_account_without_a_profile_gets_the_exported_one(create_client, released_export):
    client = await create_client(is_onboarded=False)

    await import_file(client, released_export)

    account = await client.get_json("/account")
    assert account["profile"]["heightCm"] == 166
    expected_kcal = released_export["tables"]["datedTargets"][-1]["calorieTarget"]
    assert account["targets"]["calorieTarget"] == expected_kcal


async def test_running_fast_and_open_goals_stay_the_users_own(create_client, source_client, clock):
    client = await create_client(tier="promax")
    start_at = clock.now.isoformat()
    await client.put_record("/entries/fasts", plan="16:8", startAt=start_at, timezone="UTC")
    await client.put_record("/goals", title="Read", metric="manual", target=0)

    result = await import_file(client, await read_export(source_client))

    assert [(row["file"], row["reason"]) for row in result["skippedRows"]] == [
        ("fastSessions", "conflict"),
        ("goals", "conflict"),
    ]


@pytest.mark.parametrize(
    "changes", [{"kcal": 10**9}, {"timezone": "Moon"}, {"items": "none"}, {"description": "\0"}]
)
async def test_row_that_a_form_would_reject_is_skipped(client, source_client, changes):
    export = await read_export(source_client)
    export["tables"]["mealEntries"][0] |= changes

    result = await import_file(client, export)

    assert result["skippedRows"] == [{"file": "mealEntries", "line": 1, "reason": "out_of_range"}]


async def test_truncated_document_is_rejected(client, released_export):
    response = await send_file(client, json.dumps(released_export)[:-100])

    assert response.json()["code"] == "import_damaged"


async def test_photo_of_an_imported_message_is_stored(client, released_export):
    await import_file(client, released_export)
    [photo] = released_export["tables"]["photos"]

    await send_photo(client, photo["id"])

    assert (await client.get(f"/photos/{photo['id']}")).status_code == 200


async def test_photo_without_a_record_is_rejected(client):
    assert (await send_photo(client, uuid4())).status_code == 404


async def test_undo_returns_the_account_to_its_previous_state(client, released_export):
    expected_tables = (await read_export(client))["tables"]
    result = await import_file(client, released_export)
    await send_photo(client, released_export["tables"]["photos"][0]["id"])

    await undo_import(client, result)

    assert (await read_export(client))["tables"] | {"imports": []} == expected_tables
