"""Runs one job: write, then push. Each step commits its result with the job's next state."""

from datetime import time, timedelta

import structlog

from app.domain.coach.coach_schedule import JobKey, JobKind, JobState
from app.domain.errors import AppError
from app.domain.local_time import resolve_wall_time
from app.services.coach.message_job import write_message
from app.services.coach.push_delivery import deliver_push
from app.services.coach.report_job import write_report
from app.services.coach.runtime import WorkerRuntime, open_job, postpone_job
from app.services.coach.scheduler import RETRY_INTERVAL
from app.services.goals.goal_closing import update_provisional_results

JOB_LEASE_DURATION = timedelta(minutes=4)
MAX_RETRY_DELAY = timedelta(minutes=30)

logger = structlog.get_logger()


async def _write_goal_results(runtime: WorkerRuntime, key: JobKey) -> None:
    async with open_job(runtime, key) as (context, job):
        if context.today < key.date:
            day_start = time(context.user.day_start_hour)
            postpone_job(job, resolve_wall_time(key.date, day_start, context.user.timezone))
            return
        await update_provisional_results(context)
        job.state = JobState.FINISHED


WRITERS_BY_KIND = {
    JobKind.MORNING_MESSAGE: write_message,
    JobKind.EVENING_MESSAGE: write_message,
    JobKind.REPORT: write_report,
    JobKind.GOAL_RESULTS: _write_goal_results,
}


async def run_job(runtime: WorkerRuntime, key: JobKey) -> None:
    """An interrupted job stays unfinished, so the scheduler enqueues it again."""
    try:
        state = await _acquire_lease(runtime, key)
        if state is None:
            return
        if state == JobState.WRITE_PENDING:
            await WRITERS_BY_KIND[key.kind](runtime, key)
        await deliver_push(runtime, key)
    except AppError as error:
        logger.warning("job_interrupted", user_id=str(key.user_id), kind=key.kind, code=error.code)


async def _acquire_lease(runtime: WorkerRuntime, key: JobKey) -> JobState | None:
    """Return the job's state, or None if it is finished or another worker has the lease."""
    async with open_job(runtime, key) as (context, job):
        is_leased = job.lease_expires_at is not None and job.lease_expires_at > context.now
        if is_leased or job.state == JobState.FINISHED:
            return None
        job.attempt_count += 1
        job.lease_expires_at = context.now + JOB_LEASE_DURATION
        job.due_at = context.now + min(job.attempt_count * RETRY_INTERVAL, MAX_RETRY_DELAY)
        return job.state
