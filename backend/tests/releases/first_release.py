"""The files that the first release's code wrote, and comparisons that allow additions to them."""

import json
from datetime import UTC, datetime
from pathlib import Path

import psycopg
from psycopg import sql

FIXTURE_DIRECTORY = Path(__file__).parents[3] / "contract" / "releases" / "first"
MIGRATION_REVISION = "0001"
CAPTURE_TIME = datetime(2027, 1, 10, 12, tzinfo=UTC)
SESSION_SECRET = "test-secret-with-at-least-32-bytes"
"""Signed the tokens in `accounts.json`."""

PRO_MAX_EMAIL = "mina@example.com"
"""The owner of `haru.json` and of the device."""
EMAILS = [PRO_MAX_EMAIL, "diego@example.com", "yui@example.com"]


def read_fixture(file_name):
    return json.loads((FIXTURE_DIRECTORY / file_name).read_bytes())


def read_tables(database_url):
    """Return every row as a dict of JSON values, by table name."""
    with psycopg.connect(database_url) as connection:
        table_names = connection.execute(
            "SELECT tablename FROM pg_tables"
            " WHERE schemaname = 'public' AND tablename <> 'alembic_version'"
        ).fetchall()
        query = sql.SQL("SELECT to_jsonb(stored_row) FROM {} AS stored_row")
        return {
            name: [row for (row,) in connection.execute(query.format(sql.Identifier(name)))]
            for (name,) in table_names
        }


def contains_value(actual, expected):
    """Return whether `actual` equals `expected`, apart from keys that only `actual` has."""
    if isinstance(expected, dict) and isinstance(actual, dict):
        return all(key in actual and contains_value(actual[key], expected[key]) for key in expected)
    if isinstance(expected, list) and isinstance(actual, list):
        return len(actual) == len(expected) and all(map(contains_value, actual, expected))
    return actual == expected


def list_lost_rows(actual_tables, expected_tables):
    """Return the table name and the row, for each expected row that no actual row contains."""
    return [
        (name, expected)
        for name, expected_rows in expected_tables.items()
        for expected in expected_rows
        if not any(contains_value(actual, expected) for actual in actual_tables.get(name, []))
    ]
