"""Ends a request's wait on a database connection that has stalled.

PostgreSQL's own timeouts cannot help when its replies do not arrive, and a proxy that still
acknowledges packets defeats TCP's.
"""

import asyncio
import os
import socket
from contextlib import suppress

import psycopg
from sqlalchemy import event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

RESTART_TIMER_KEY = "restart_checkout_timer"


def limit_checkout_duration(engine: AsyncEngine, timeout_seconds: float) -> None:
    """Disconnect a connection that is not back in the pool after `timeout_seconds`.

    Its pending statement then raises `OperationalError`, and PostgreSQL rolls its transaction back.
    """
    timers: dict[ConnectionPoolEntry, asyncio.TimerHandle] = {}

    @event.listens_for(engine.sync_engine, "checkout")
    def start_timer(
        _: DBAPIConnection, entry: ConnectionPoolEntry, __: PoolProxiedConnection
    ) -> None:
        def restart_timer() -> None:
            cancel_timer(None, entry)
            timers[entry] = asyncio.get_running_loop().call_later(
                timeout_seconds, _shut_down_socket, entry.driver_connection
            )

        entry.info[RESTART_TIMER_KEY] = restart_timer
        restart_timer()

    @event.listens_for(engine.sync_engine, "checkin")
    def cancel_timer(_: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
        if timer := timers.pop(entry, None):
            timer.cancel()


async def restart_checkout_timeout(session: AsyncSession) -> None:
    """Give a transaction that is making progress the whole timeout for its next step."""
    connection = await session.connection()
    connection.info[RESTART_TIMER_KEY]()


def _shut_down_socket(connection: psycopg.AsyncConnection | None) -> None:
    if connection is None or connection.closed:
        return
    with socket.socket(fileno=os.dup(connection.fileno())) as duplicate, suppress(OSError):
        duplicate.shutdown(socket.SHUT_RDWR)
