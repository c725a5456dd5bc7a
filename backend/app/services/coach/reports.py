"""Storage and paging of reports. A stored report is readable on every tier."""

from datetime import date
from uuid import UUID, uuid5

from app.ai.report import ReportAnswer
from app.domain.chat.messages import MessageRole
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.reports import Report
from app.schemas.coach_cards import ReportCard
from app.schemas.messages import MessageContent
from app.schemas.pages import RecordPage
from app.schemas.reports import ReportMetrics
from app.services.chat.messages import save_message
from app.services.context import UserContext
from app.services.sync.paging import read_row_page
from app.services.sync.record_sets import collect_records
from app.services.sync.records import save_record

REPORT_PAGE_SIZE = 30


def derive_report_id(context: UserContext, day: date) -> UUID:
    return derive_daily_id(context.user.id, Collection.REPORTS, day)


async def create_report(
    context: UserContext, day: date, metrics: ReportMetrics, answer: ReportAnswer
) -> Report:
    redact_text = context.user.tracking.redact_text
    values = {
        "date": day,
        "body": "\n\n".join(filter(None, map(redact_text, answer.paragraphs))),
        "suggestion": redact_text(answer.suggestion),
        "figures": metrics.model_dump(),
        "updated_at": compute_next_version(context.now),
    }
    return await save_record(context, Report, derive_report_id(context, day), values)


async def save_report_message(context: UserContext, report: Report) -> None:
    """Show `report` in the chat. It is not a proactive message, so their daily cap ignores it."""
    content = MessageContent(
        role=MessageRole.ASSISTANT,
        text="",
        created_at=context.now,
        cards=[ReportCard(report_id=report.id)],
    )
    await save_message(context, uuid5(report.id, "message"), content)


async def read_report_page(
    context: UserContext, before: date | None, cursor: UUID | None
) -> RecordPage:
    page = await read_row_page(
        context,
        Report,
        sort_column=Report.date,
        page_size=REPORT_PAGE_SIZE,
        cursor=cursor,
        filters=[Report.date < before] if before else [],
    )
    return RecordPage(records=collect_records(page.rows), next_cursor=page.next_cursor)
