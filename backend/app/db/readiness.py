"""Checks that the database answers, without queueing behind requests."""

from typing import cast

from sqlalchemy import QueuePool, select
from sqlalchemy.ext.asyncio import AsyncEngine


class ReadinessProbe:
    def __init__(self, request_engine: AsyncEngine, reserved_engine: AsyncEngine) -> None:
        self._request_engine = request_engine
        self._reserved_engine = reserved_engine

    async def check_database(self) -> None:
        """Use the reserved connection while requests run, so that a busy process stays ready.

        An idle request pool is checked itself, which replaces its connections after a restart.
        """
        is_busy = cast(QueuePool, self._request_engine.pool).checkedout() > 0
        engine = self._reserved_engine if is_busy else self._request_engine
        async with engine.connect() as connection:
            await connection.execute(select(1))
