from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from app.routers.dependencies import AppRuntime, Claims, Context
from app.schemas.account_export import AccountExport
from app.services.account import account_deletion, account_export

router = APIRouter(prefix="/account", tags=["account"])


@router.get("/export", response_model=AccountExport)
async def export_account(context: Context) -> StreamingResponse:
    export = await account_export.create_export_file(context)
    return StreamingResponse(
        export.iterate_chunks(),
        media_type="application/json",
        headers={"Cache-Control": "private, no-store", "Content-Length": str(export.size_bytes)},
    )


@router.delete("", status_code=204)
async def delete_account(runtime: AppRuntime, claims: Claims) -> None:
    await account_deletion.delete_account(runtime, claims.user_id)
