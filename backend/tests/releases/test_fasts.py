"""The first release compared a fast's times to the second, but showed them as minutes."""

import psycopg
import pytest

from dev.database import prepare_database


@pytest.mark.parametrize(
    ("end_at", "expected_state"),
    [("2026-01-02T12:00:00Z", "completed"), ("2026-01-02T11:59:59Z", "broken")],
)
def test_broken_fast_is_compared_in_minutes(released_database_url, end_at, expected_state):
    with psycopg.connect(released_database_url) as connection:
        connection.execute(
            "UPDATE fast_sessions SET state = 'broken', plan = '16:8',"
            " start_at = '2026-01-01T20:00:26Z', end_at = %s WHERE end_at IS NOT NULL",
            [end_at],
        )

    prepare_database(released_database_url)

    with psycopg.connect(released_database_url) as connection:
        states = connection.execute("SELECT state FROM fast_sessions WHERE end_at IS NOT NULL")
        assert set(states) == {(expected_state,)}
