"""Writes a daily report. No database connection is held while the model runs."""

from datetime import date

from app.ai.report import ReportAnswer, build_report_prompt
from app.ai.structured_output import request_answer
from app.domain.billing.tiers import Feature
from app.domain.coach.coach_schedule import JobKey, JobState
from app.models.reports import Report
from app.services.coach.report_context import build_report_context
from app.services.coach.reports import create_report, derive_report_id
from app.services.coach.runtime import WorkerRuntime, open_job
from app.services.context import UserContext
from app.services.sync.records import find_record


async def write_report(runtime: WorkerRuntime, key: JobKey) -> None:
    async with open_job(runtime, key) as (context, job):
        may_write = await _may_write(context, key.date)
        report_context = await build_report_context(context, key.date) if may_write else None
        if report_context is None:
            job.state = JobState.FINISHED
            return

    prompt = build_report_prompt(report_context)
    answer = await request_answer(runtime.language_model, prompt, ReportAnswer)

    async with open_job(runtime, key) as (context, job):
        if job.state != JobState.WRITE_PENDING:
            return
        if await _may_write(context, key.date):
            await create_report(context, key.date, report_context.figures, answer)
            job.state = JobState.PUSH_PENDING
        else:
            job.state = JobState.FINISHED


async def _may_write(context: UserContext, day: date) -> bool:
    has_access = context.user.has_ai_consent and context.has_feature(Feature.REPORTS)
    return has_access and not await find_record(context, Report, derive_report_id(context, day))
