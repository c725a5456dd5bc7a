from datetime import timedelta

from sqlalchemy import func, select

from app.domain.coach.coach_schedule import JobState
from app.models.coach_jobs import CoachJob
from app.services.coach.runtime import WorkerRuntime


async def measure_job_lag(runtime: WorkerRuntime) -> timedelta:
    """Return how long the oldest unclaimed job has been due."""
    now = runtime.clock.get_time()
    query = select(func.min(CoachJob.due_at)).where(
        CoachJob.state != JobState.FINISHED, CoachJob.due_at <= now
    )
    async with runtime.session_factory() as session:
        return now - (await session.scalar(query) or now)
