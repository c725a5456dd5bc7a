"""Announces a stored message or report on each of the user's devices, outside quiet hours."""

from datetime import datetime, timedelta

import structlog

from app.domain.coach.coach_schedule import (
    QUIET_HOURS_START,
    JobKey,
    JobKind,
    JobState,
    find_due_date,
    find_quiet_hours_end,
)
from app.domain.errors import AppError
from app.domain.local_time import get_local_datetime, resolve_wall_time
from app.integrations.push.sender import PushMessage, PushOutcome, PushRejectedError
from app.locales.coach import MESSAGE_PUSH_BODIES, PUSH_TITLE, REPORT_PUSH_BODIES
from app.models.coach_jobs import CoachJob
from app.models.devices import Device
from app.models.reports import Report
from app.services.account.devices import delete_device, list_devices
from app.services.coach.reports import derive_report_id
from app.services.coach.runtime import WorkerRuntime, open_job
from app.services.context import UserContext
from app.services.sync.records import get_record

logger = structlog.get_logger()


async def deliver_push(runtime: WorkerRuntime, key: JobKey) -> None:
    """A failed device leaves the job unfinished. The retry skips the devices already notified."""
    async with open_job(runtime, key) as (context, job):
        if job.state != JobState.PUSH_PENDING:
            return
        local_now = get_local_datetime(context.now, context.user.timezone)
        if not await _is_push_needed(context, job, local_now):
            job.state = JobState.FINISHED
            return
        if quiet_hours_end := find_quiet_hours_end(local_now):
            job.due_at = quiet_hours_end
            return
        message = _build_push(context, job)
        devices = [
            device
            for device in await list_devices(context)
            if device.platform in runtime.push_senders
            and str(device.session_id) not in job.notified_session_ids
        ]

    results = [await _notify_device(runtime, key, device, message) for device in devices]
    if all(results):
        async with open_job(runtime, key) as (_, job):
            job.state = JobState.FINISHED


async def _is_push_needed(context: UserContext, job: CoachJob, local_now: datetime) -> bool:
    """A message is pushed only on its own date, and a report only until the next one is due."""
    if job.kind != JobKind.REPORT:
        return context.user.coach_notifications and job.date == context.today
    if job.date != find_due_date(job.kind, local_now):
        return False
    report = await get_record(context, Report, derive_report_id(context, job.date))
    return context.user.report_notifications and report.read_at is None


def _build_push(context: UserContext, job: CoachJob) -> PushMessage:
    if job.kind == JobKind.REPORT:
        body = REPORT_PUSH_BODIES[context.user.locale]
        data = {"kind": "report", "reportId": str(derive_report_id(context, job.date))}
    else:
        body = MESSAGE_PUSH_BODIES[context.user.locale]
        data = {"kind": "coach_message"}
    expires_at = resolve_wall_time(context.today, QUIET_HOURS_START, context.user.timezone)
    return PushMessage(
        title=PUSH_TITLE,
        body=body,
        data=data,
        collapse_id=f"{job.kind}.{job.date}",
        time_to_live=expires_at - context.now,
    )


async def _notify_device(
    runtime: WorkerRuntime, key: JobKey, device: Device, message: PushMessage
) -> bool:
    """Return False if the device needs another attempt."""
    try:
        outcome = await runtime.push_senders[device.platform].send_push(device.token, message)
    except PushRejectedError as error:
        logger.warning("push_failed", user_id=str(key.user_id), reason=str(error))
        outcome = None
    except AppError as error:
        logger.warning("push_failed", user_id=str(key.user_id), reason=error.message)
        await _delay_retry(runtime, key, float(error.parameters.get("retryAfterSeconds", 0)))
        return False
    async with open_job(runtime, key) as (context, job):
        if outcome == PushOutcome.TOKEN_UNREGISTERED:
            await delete_device(context, device.token)
        else:
            job.notified_session_ids = [*job.notified_session_ids, str(device.session_id)]
    return True


async def _delay_retry(runtime: WorkerRuntime, key: JobKey, min_delay_seconds: float) -> None:
    async with open_job(runtime, key) as (context, job):
        job.due_at = max(job.due_at, context.now + timedelta(seconds=min_delay_seconds))
