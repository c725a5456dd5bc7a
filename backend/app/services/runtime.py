from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

from app.config import Settings
from app.db.engine import SessionFactory
from app.db.readiness import ReadinessProbe
from app.db.revision_listener import RevisionListener
from app.integrations.container import Integrations
from app.services.context import UserContext, lock_user


@dataclass(frozen=True)
class Runtime:
    """The objects that live as long as the API process."""

    settings: Settings
    integrations: Integrations
    session_factory: SessionFactory
    autocommit_session_factory: SessionFactory
    readiness_probe: ReadinessProbe
    revision_listener: RevisionListener


@asynccontextmanager
async def open_locked_context(runtime: Runtime, user_id: UUID) -> AsyncIterator[UserContext]:
    """Open a transaction that holds the user's row lock and commits on exit."""
    async with runtime.session_factory.begin() as session:
        user = await lock_user(session, user_id)
        yield UserContext(session, user, runtime.integrations.clock.get_time())
