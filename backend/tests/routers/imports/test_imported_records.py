"""Imported records in sync, chat and search."""

from uuid import UUID

from app.domain.sync.records import Collection, derive_daily_id
from tests.import_requests import OATS_ROW, build_cycle_file, build_food_file, import_file


async def test_write_queued_before_the_import_replaces_the_imported_day(client, clock):
    day = clock.now.date()
    day_id = derive_daily_id(UUID(str(client.user_id)), Collection.CYCLE_DAYS, day)
    queued_write = {"updatedAt": client.create_version(), "date": str(day), "flow": "light"}
    clock.advance_time(hours=1)
    await import_file(client, build_cycle_file({day: 3}))

    await client.put(f"/entries/cycle-days/{day_id}", json=queued_write)

    assert [day["flow"] for day in await client.list_records("cycleDays")] == ["light"]


async def test_chat_does_not_list_an_imported_meal_as_a_recent_record(client, language_model):
    await import_file(client, build_food_file(OATS_ROW))

    await client.send_chat("Delete that")

    [request] = language_model.requests
    assert "Oats" not in str(request)


async def test_meal_without_a_food_name_is_found_in_the_accounts_language(create_client):
    client = await create_client(locale="ko")
    await import_file(client, "Date,Meal,Calories\n2027-01-04,Lunch,610")

    page = await client.get_json("/entries/search", query="점심")

    assert [meal["description"] for meal in page["records"]["meals"]] == ["점심"]
