"""Delivers committed revision numbers to this process's subscribers, through LISTEN."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import make_url

from app.db.engine import TCP_OPTIONS

REVISION_CHANNEL = "revisions"
RECONNECT_DELAY_SECONDS = 1

RevisionQueue = asyncio.Queue[int | None]
"""Holds the newest revision, or None if notifications may have been missed."""

logger = structlog.get_logger()


class RevisionListener:
    def __init__(self, database_url: str) -> None:
        self._url = make_url(database_url).set(drivername="postgresql")
        self._queues_by_user: defaultdict[UUID, set[RevisionQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[RevisionQueue]:
        queue = RevisionQueue(maxsize=1)
        self._queues_by_user[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues_by_user[user_id].remove(queue)
            if not self._queues_by_user[user_id]:
                del self._queues_by_user[user_id]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("revision_listener_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._url.render_as_string(hide_password=False),
            autocommit=True,
            **TCP_OPTIONS,
        ) as connection:
            await connection.execute(f"LISTEN {REVISION_CHANNEL}")
            for subscriber_id in self._queues_by_user:
                self._publish_revision(subscriber_id, None)
            async for notification in connection.notifies():
                user_id, revision = notification.payload.split(":")
                self._publish_revision(UUID(user_id), int(revision))

    def _publish_revision(self, user_id: UUID, revision: int | None) -> None:
        for queue in self._queues_by_user.get(user_id, ()):
            if queue.full():
                queue.get_nowait()
            queue.put_nowait(revision)
