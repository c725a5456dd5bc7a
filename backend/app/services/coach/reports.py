"""Storage and paging of reports. A stored report is readable on every tier."""

from datetime import date
from uuid import UUID

from app.ai.report import ReportAnswer
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.reports import Report
from app.schemas.reports import ReportMetrics, ReportPage, ReportRead
from app.services.context import UserContext
from app.services.sync.records import save_record, select_records

REPORT_PAGE_SIZE = 30


def derive_report_id(context: UserContext, day: date) -> UUID:
    return derive_daily_id(context.user.id, Collection.REPORTS, day)


async def create_report(
    context: UserContext, day: date, figures: ReportMetrics, answer: ReportAnswer
) -> Report:
    values = {
        "date": day,
        "body": "\n\n".join(answer.paragraphs),
        "suggestion": answer.suggestion,
        "figures": figures.model_dump(),
        "updated_at": compute_next_version(context.now),
    }
    return await save_record(context, Report, derive_report_id(context, day), values)


async def read_report_page(context: UserContext, before: date | None) -> ReportPage:
    query = select_records(context, Report).order_by(Report.date.desc())
    if before:
        query = query.where(Report.date < before)
    reports = (await context.session.scalars(query.limit(REPORT_PAGE_SIZE + 1))).all()
    return ReportPage(
        reports=[ReportRead.model_validate(report) for report in reports[:REPORT_PAGE_SIZE]],
        has_more=len(reports) > REPORT_PAGE_SIZE,
    )
