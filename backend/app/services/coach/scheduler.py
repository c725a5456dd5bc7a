"""Creates and enqueues due jobs. The table holds all state, so the broker may lose a task."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import date, datetime, timedelta

from sqlalchemy import literal, select, true, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.domain.coach.coach_schedule import JobKey, JobKind, JobState, find_due_date
from app.domain.local_time import get_local_datetime
from app.models.coach_jobs import CoachJob
from app.models.users import User
from app.services.coach.due_users import build_due_filter
from app.services.coach.runtime import WorkerRuntime

JOB_BATCH_SIZE = 2000
RETRY_INTERVAL = timedelta(minutes=5)


async def claim_due_jobs(runtime: WorkerRuntime, batch_size: int = JOB_BATCH_SIZE) -> list[JobKey]:
    """Return the `batch_size` longest-due jobs. Each is due again after `RETRY_INTERVAL`."""
    now = runtime.clock.get_time()
    async with runtime.session_factory.begin() as session:
        timezones = await session.scalars(select(User.timezone).distinct())
        for (kind, day), due_timezones in _group_timezones(timezones, now).items():
            await _create_jobs(session, kind, day, due_timezones, now)
        return await _claim_batch(session, batch_size, now)


def _group_timezones(
    timezones: Iterable[str], now: datetime
) -> dict[tuple[JobKind, date], list[str]]:
    """Group `timezones` by the kind and date of each job that is due in them."""
    groups = defaultdict(list)
    for timezone in timezones:
        for kind in JobKind:
            if day := find_due_date(kind, get_local_datetime(now, timezone)):
                groups[kind, day].append(timezone)
    return groups


async def _create_jobs(
    session: AsyncSession, kind: JobKind, day: date, timezones: list[str], now: datetime
) -> None:
    # With stale statistics, NOT EXISTS is planned as one scan of the jobs for each user.
    job_lookup = (
        select(true())
        .where(CoachJob.user_id == User.id, CoachJob.date == day, CoachJob.kind == kind)
        .scalar_subquery()
    )
    rows = (
        select(User.id, literal(day), literal(kind.value), literal(now))
        .where(User.timezone.in_(timezones), job_lookup.is_(None), build_due_filter(kind, day, now))
        # The sort finishes all lookups before the first insert, so they never scan the new rows.
        .order_by(User.created_at)
    )
    insertion = insert(CoachJob).from_select(["user_id", "date", "kind", "due_at"], rows)
    await session.execute(insertion.on_conflict_do_nothing())


async def _claim_batch(session: AsyncSession, batch_size: int, now: datetime) -> list[JobKey]:
    key_columns = (CoachJob.user_id, CoachJob.date, CoachJob.kind)
    batch = (
        select(*key_columns)
        .where(CoachJob.state != JobState.FINISHED, CoachJob.due_at <= now)
        .order_by(CoachJob.due_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True)
        .cte()
    )
    rows = await session.execute(
        update(CoachJob)
        .where(tuple_(*key_columns).in_(select(batch)))
        .values(due_at=now + RETRY_INTERVAL)
        .returning(*key_columns)
    )
    return [JobKey(*row) for row in rows]
