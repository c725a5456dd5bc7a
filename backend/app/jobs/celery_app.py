"""Assembles the Celery application: thin tasks and their schedule."""

import asyncio
import time
from collections.abc import Coroutine
from datetime import date, timedelta
from uuid import UUID

import structlog
from celery import Celery

from app.config import DatabaseSettings
from app.domain.coach.coach_schedule import JobKey, JobKind
from app.logs import describe_exception
from app.metrics import JOB_LAG, JOB_QUEUE_DURATION, SCHEDULER_LAST_RUN
from app.services.coach.job_lag import measure_job_lag
from app.services.coach.job_runner import JOB_LEASE_DURATION, run_job
from app.services.coach.runtime import WorkerRuntime
from app.services.coach.scheduler import RETRY_INTERVAL, claim_due_jobs
from app.services.expired_rows import delete_expired_rows
from app.services.sync.erasure import erase_deleted_records

PURGE_INTERVAL = timedelta(hours=1)

logger = structlog.get_logger()


class WorkerSettings(DatabaseSettings):
    celery_broker_url: str
    scheduler_interval_seconds: float = 30


def create_celery_app(settings: WorkerSettings, runtime: WorkerRuntime) -> Celery:
    celery_app = Celery("haru", broker=settings.celery_broker_url)
    celery_app.conf.update(
        task_ignore_result=True,
        task_time_limit=JOB_LEASE_DURATION.total_seconds(),
        worker_prefetch_multiplier=1,
        beat_schedule={
            "enqueue_due_jobs": {
                "task": "enqueue_due_jobs",
                "schedule": settings.scheduler_interval_seconds,
            },
            "purge_expired_rows": {"task": "purge_expired_rows", "schedule": PURGE_INTERVAL},
        },
    )
    _register_tasks(celery_app, runtime)
    return celery_app


def _register_tasks(celery_app: Celery, runtime: WorkerRuntime) -> None:
    # Pooled connections belong to one event loop. The runner creates its loop on first use, after
    # the fork, and keeps it for every task of that process.
    runner = asyncio.Runner()

    def run_coroutine(coroutine: Coroutine[object, object, None]) -> None:
        try:
            runner.run(coroutine)
        except Exception as error:
            # Celery would log the exception's message, which can quote user data.
            logger.error("task_failed", **describe_exception(error))

    @celery_app.task(name="run_coach_job")
    def run_coach_job(
        user_id: UUID, day: date, kind: str, enqueued_at: float | None = None
    ) -> None:
        # A task of the previous release has no `enqueued_at`.
        if enqueued_at is not None:
            JOB_QUEUE_DURATION.labels(kind).observe(max(0, time.time() - enqueued_at))
        run_coroutine(run_job(runtime, JobKey(user_id, day, JobKind(kind))))

    async def enqueue_batch() -> None:
        JOB_LAG.set((await measure_job_lag(runtime)).total_seconds())
        for key in await claim_due_jobs(runtime):
            # A task expires when its job is due again, so a backlog holds no duplicates.
            arguments = (key.user_id, key.date, key.kind, time.time())
            run_coach_job.apply_async(arguments, expires=RETRY_INTERVAL.total_seconds())
        SCHEDULER_LAST_RUN.set_to_current_time()

    @celery_app.task(name="enqueue_due_jobs")
    def enqueue_due_jobs() -> None:
        run_coroutine(enqueue_batch())

    @celery_app.task(name="purge_expired_rows")
    def purge_expired_rows() -> None:
        run_coroutine(delete_expired_rows(runtime.session_factory, runtime.clock.get_time()))
        run_coroutine(erase_deleted_records(runtime.session_factory, runtime.clock.get_time()))
