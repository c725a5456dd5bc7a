"""A week of reports, of which the newest is unread, and yesterday's morning message."""

from datetime import time

from app.ai.coach_message import CoachAnswer, build_coach_prompt
from app.ai.report import ReportAnswer, build_report_prompt
from app.ai.structured_output import request_answer
from app.domain.coach.coach_schedule import REPORT_TIME
from app.models.reports import Report
from app.services.coach.message_job import build_coach_context, save_coach_message
from app.services.coach.report_context import build_report_context
from app.services.coach.reports import create_report, save_report_message
from app.services.context import UserContext
from app.services.sync.records import update_record
from dev.demo.timeline import backdate_context, list_past_dates
from dev.keyword_model.model import KeywordModel

REPORT_DAY_COUNT = 7


async def seed_coach(context: UserContext) -> None:
    days = list_past_dates(context)[-REPORT_DAY_COUNT:]
    yesterday = days[-1]
    for day in days:
        await _seed_report(backdate_context(context, day, REPORT_TIME), is_read=day != yesterday)
    await _seed_message(backdate_context(context, yesterday, time(9)))


async def _seed_report(context: UserContext, *, is_read: bool) -> None:
    report_context = await build_report_context(context, context.today)
    if report_context is None:
        return
    answer = await request_answer(KeywordModel(), build_report_prompt(report_context), ReportAnswer)
    report = await create_report(context, context.today, report_context.figures, answer)
    if is_read:
        await update_record(context, Report, report.id, {"read_at": context.now})
    else:
        await save_report_message(context, report)


async def _seed_message(context: UserContext) -> None:
    coach_context = await build_coach_context(context)
    if coach_context is None:
        return
    answer = await request_answer(KeywordModel(), build_coach_prompt(coach_context), CoachAnswer)
    await save_coach_message(context, coach_context.occasion.topic, answer.message)
