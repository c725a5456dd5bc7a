from dataclasses import dataclass

from app.config import Settings
from app.db.engine import SessionFactory
from app.db.readiness import ReadinessProbe
from app.db.revision_listener import RevisionListener
from app.integrations.container import Integrations


@dataclass(frozen=True)
class Runtime:
    """The objects that live as long as the API process."""

    settings: Settings
    integrations: Integrations
    session_factory: SessionFactory
    autocommit_session_factory: SessionFactory
    readiness_probe: ReadinessProbe
    revision_listener: RevisionListener
