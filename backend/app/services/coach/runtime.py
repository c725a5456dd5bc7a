from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import asdict, dataclass
from datetime import datetime

from app.db.engine import SessionFactory
from app.domain.account.devices import DevicePlatform
from app.domain.coach.coach_schedule import JobKey
from app.integrations.clock import Clock
from app.integrations.language_model import LanguageModel
from app.integrations.push.sender import PushSender
from app.models.coach_jobs import CoachJob
from app.services.context import UserContext, lock_user


@dataclass(frozen=True)
class WorkerRuntime:
    """The objects that live as long as a worker process."""

    session_factory: SessionFactory
    clock: Clock
    language_model: LanguageModel
    push_senders: Mapping[DevicePlatform, PushSender]
    """Only the platforms whose credentials are configured."""


@asynccontextmanager
async def open_job(
    runtime: WorkerRuntime, key: JobKey
) -> AsyncIterator[tuple[UserContext, CoachJob]]:
    """Load a job in a transaction that holds its user's row lock and commits on exit."""
    async with runtime.session_factory.begin() as session:
        user = await lock_user(session, key.user_id)
        job = await session.get_one(CoachJob, asdict(key))
        yield UserContext(session, user, runtime.clock.get_time()), job


def postpone_job(job: CoachJob, due_at: datetime) -> None:
    """Release `job` until `due_at`. The run does not count as a failed attempt."""
    job.due_at = due_at
    job.lease_expires_at = None
    job.attempt_count = 0
