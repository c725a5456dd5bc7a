import re
import tracemalloc
from datetime import timedelta

from pydantic.alias_generators import to_camel
from sqlalchemy import text

from app.schemas.account_export import AccountExport
from app.services.account.account_export import ROWS_PER_FETCH, create_export_file
from tests.user_tables import USER_OWNED_TABLES, insert_sample_rows

CREDENTIAL_FIELD_NAME = re.compile("token|secret|hash|password|storeId", re.IGNORECASE)
INSERT_WATER_HISTORY = text("""
    INSERT INTO water_entries
        (user_id, id, at, local_date, glasses, timezone, source, is_draft, updated_at, revision)
    SELECT :user_id, gen_random_uuid(), at, at::date, 1, 'UTC', 'form', false, at, 1
    FROM generate_series(1, :row_count) AS index,
        LATERAL (SELECT now() - index * interval '3 hours' AS at) AS times
""")


async def get_tables(client):
    return (await client.get_json("/account/export"))["tables"]


async def insert_water_history(context, row_count):
    parameters = {"user_id": context.user.id, "row_count": row_count}
    await context.session.execute(INSERT_WATER_HISTORY, parameters)


async def test_every_user_owned_table_is_exported_except_credentials_and_leases(app, client):
    await insert_sample_rows(app, client.user_id)

    tables = await get_tables(client)

    missing = {table.name for table in USER_OWNED_TABLES if not tables.get(to_camel(table.name))}
    assert missing == {
        "ai_reservations",
        "coach_jobs",
        "devices",
        "health_sample_links",
        "imported_records",
        "label_readings",
        "overwritten_records",
        "user_sessions",
    }


async def test_no_credential_is_exported(app, client):
    await insert_sample_rows(app, client.user_id)

    tables = await get_tables(client)

    field_names = {name for rows in tables.values() for row in rows for name in row}
    assert [name for name in field_names if CREDENTIAL_FIELD_NAME.search(name)] == []


async def test_photos_are_listed_without_their_bytes(app, client):
    await insert_sample_rows(app, client.user_id)

    [photo] = (await get_tables(client))["photos"]

    assert photo.keys() == {"id", "createdAt"}


async def test_body_matches_the_declared_schema(client, clock):
    response = await client.get("/account/export")

    assert AccountExport.model_validate_json(response.content).exported_at == clock.now


async def test_basic_user_gets_entries_beyond_the_history_window_oldest_first(client, clock):
    for days_ago, kg in [(0, 65), (89, 70), (45, 68)]:
        at = clock.now - timedelta(days=days_ago)
        await client.put_entry("weights", kg=kg, at=at.isoformat())

    tables = await get_tables(client)

    assert [row["kg"] for row in tables["weightEntries"]] == [70, 68, 65]


async def test_text_is_exported_unchanged(client):
    description = '김치찌개, "large"\\\nご飯'
    await client.put_entry("meals", description=description)

    [meal] = (await get_tables(client))["mealEntries"]

    assert meal["description"] == description


async def test_deleted_entry_is_not_exported(client):
    entry = (await client.put_entry("water")).json()
    await client.delete(f"/entries/water/{entry['id']}")

    assert (await get_tables(client))["waterEntries"] == []


async def test_rows_of_another_user_are_not_exported(app, client, create_client):
    expected_tables = await get_tables(client)

    await insert_sample_rows(app, (await create_client()).user_id)

    assert await get_tables(client) == expected_tables


async def test_table_larger_than_one_fetch_is_complete(client, open_context):
    row_count = 2 * ROWS_PER_FETCH + 1
    async with open_context(client.user_id) as context:
        await insert_water_history(context, row_count)

    tables = await get_tables(client)

    assert len({row["id"] for row in tables["waterEntries"]}) == row_count


async def test_peak_memory_is_far_below_the_size_of_a_large_export(client, open_context):
    async with open_context(client.user_id) as context:
        await insert_water_history(context, row_count=60_000)
        tracemalloc.start()
        export = await create_export_file(context)
        size_bytes = sum(len(chunk) for chunk in export.iterate_chunks())
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()

    assert peak_bytes < size_bytes / 4


async def test_export_requires_a_session(anonymous_client):
    assert (await anonymous_client.get("/account/export")).status_code == 401
