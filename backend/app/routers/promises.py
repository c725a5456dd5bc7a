from uuid import UUID

from fastapi import APIRouter

from app.models.promises import DailyPromise
from app.routers.dependencies import Context, DeletionVersion, ReadOnlyContext
from app.schemas.base import BoundedDate
from app.schemas.promises import PromiseCheckRead, PromiseCheckWrite, PromiseRead, PromiseWrite
from app.services.habits import promise_checks, promises
from app.services.sync.records import delete_record

router = APIRouter(tags=["promises"])


@router.put("/promises/{id}")
async def save_promise(context: Context, id: UUID, body: PromiseWrite) -> PromiseRead:
    return PromiseRead.model_validate(await promises.save_promise(context, id, body))


@router.delete("/promises/{id}")
async def delete_promise(
    context: Context, id: UUID, version: DeletionVersion = None
) -> PromiseRead:
    return PromiseRead.model_validate(await delete_record(context, DailyPromise, id, version))


@router.get("/promises/{id}/checks")
async def list_month_checks(
    context: ReadOnlyContext, id: UUID, date: BoundedDate
) -> list[PromiseCheckRead]:
    """The done dates and rest days in the month of `date`, within the tier's history window."""
    checks = await promise_checks.list_month_checks(context, id, date)
    return [PromiseCheckRead.model_validate(check) for check in checks]


@router.put("/promise-checks/{id}")
async def save_promise_check(
    context: Context, id: UUID, body: PromiseCheckWrite
) -> PromiseCheckRead:
    check = await promise_checks.save_promise_check(context, id, body)
    return PromiseCheckRead.model_validate(check)


@router.delete("/promise-checks/{id}")
async def delete_promise_check(
    context: Context, id: UUID, version: DeletionVersion = None
) -> PromiseCheckRead:
    check = await promise_checks.delete_promise_check(context, id, version)
    return PromiseCheckRead.model_validate(check)
