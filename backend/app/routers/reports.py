from uuid import UUID

from fastapi import APIRouter

from app.models.reports import Report
from app.routers.dependencies import Context, ReadOnlyContext
from app.schemas.base import BoundedDate
from app.schemas.pages import RecordPage
from app.schemas.reports import ReportRead, ReportWrite
from app.services.coach.reports import read_report_page
from app.services.sync.records import get_record, update_record

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
async def list_reports(
    context: ReadOnlyContext, before: BoundedDate | None = None, cursor: UUID | None = None
) -> RecordPage:
    """List the reports dated before `before`."""
    return await read_report_page(context, before, cursor)


@router.get("/{id}")
async def get_report(context: ReadOnlyContext, id: UUID) -> ReportRead:
    return ReportRead.model_validate(await get_record(context, Report, id))


@router.put("/{id}")
async def save_report(context: Context, id: UUID, body: ReportWrite) -> ReportRead:
    report = await update_record(context, Report, id, {"read_at": body.read_at}, body.updated_at)
    return ReportRead.model_validate(report)
