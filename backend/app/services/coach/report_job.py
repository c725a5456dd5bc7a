"""Writes a daily report. No database connection is held while the model runs."""

from datetime import date, datetime

from sqlalchemy import union_all

from app.ai.report import ReportAnswer, build_report_prompt
from app.ai.structured_output import request_answer
from app.domain.billing.tiers import Feature
from app.domain.coach.coach_schedule import REPORT_DELAY, JobKey, JobState
from app.domain.sync.records import IMPORTED_VERSION
from app.models.reports import Report
from app.services.coach.report_context import build_report_context
from app.services.coach.reports import create_report, derive_report_id, save_report_message
from app.services.coach.runtime import WorkerRuntime, open_job, postpone_job
from app.services.context import UserContext
from app.services.sync.collections import COLLECTIONS
from app.services.sync.records import find_record, select_records


async def write_report(runtime: WorkerRuntime, key: JobKey) -> None:
    async with open_job(runtime, key) as (context, job):
        write_times = await _list_write_times(context, key.date)
        if write_times and context.now < max(write_times) + REPORT_DELAY:
            postpone_job(job, max(write_times) + REPORT_DELAY)
            return
        is_backfilled = bool(write_times) and all(
            time == IMPORTED_VERSION or context.get_diary_date(time) > key.date
            for time in write_times
        )
        is_writable = not is_backfilled and await _can_write_report(context, key.date)
        report_context = await build_report_context(context, key.date) if is_writable else None
        if report_context is None:
            job.state = JobState.FINISHED
            return

    prompt = build_report_prompt(report_context)
    answer = await request_answer(runtime.language_model, prompt, ReportAnswer)

    async with open_job(runtime, key) as (context, job):
        if job.state != JobState.WRITE_PENDING:
            return
        if await _can_write_report(context, key.date):
            report = await create_report(context, key.date, report_context.figures, answer)
            await save_report_message(context, report)
            job.state = JobState.PUSH_PENDING
        else:
            job.state = JobState.FINISHED


async def _can_write_report(context: UserContext, day: date) -> bool:
    has_access = context.user.has_ai_consent and context.has_feature(Feature.REPORTS)
    return has_access and not await find_record(context, Report, derive_report_id(context, day))


async def _list_write_times(context: UserContext, day: date) -> list[datetime]:
    """Return `updated_at` of each record that makes `day` a logged day."""
    queries = (
        select_records(context, definition.model)
        .with_only_columns(definition.model.updated_at)
        .where(definition.get_date_column() == day, definition.logged_filter)
        for definition in COLLECTIONS.values()
        if definition.logged_filter is not None
    )
    return list(await context.session.scalars(union_all(*queries)))
