from uuid import UUID

from fastapi import APIRouter

from app.models.reports import Report
from app.routers.dependencies import Context
from app.schemas.reports import ReportRead, ReportWrite
from app.services.records import update_record

router = APIRouter(prefix="/reports", tags=["reports"])


@router.put("/{id}")
async def save_report(context: Context, id: UUID, body: ReportWrite) -> ReportRead:
    report = await update_record(context, Report, id, {"read_at": body.read_at}, body.updated_at)
    return ReportRead.model_validate(report)
