"""Statements on a connection of their own, outside the API's pool."""

from contextlib import asynccontextmanager

from psycopg import AsyncConnection

from tests.polling import poll_until_truthy


async def execute_sql(database_url, statement, *parameters):
    """Return the statement's row count."""
    async with await AsyncConnection.connect(database_url) as connection:
        return (await connection.execute(statement, parameters)).rowcount


@asynccontextmanager
async def block_table_writes(database_url, table_name):
    """Suspend any transaction at its first write to `table_name`. Reads continue."""
    async with await AsyncConnection.connect(database_url) as connection:
        await connection.execute(f"LOCK TABLE {table_name} IN SHARE MODE")
        yield


@poll_until_truthy
async def wait_for_blocked_write(database_url):
    return await execute_sql(
        database_url,
        "SELECT pid FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event = 'relation'",
    )
