from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from app.domain.imports.options import ImportOptions
from app.routers.dependencies import AppRuntime, Claims, ReadOnlyContext
from app.routers.event_stream import declare_event_stream, is_event_stream_accepted
from app.routers.import_stream import stream_import
from app.schemas.import_forms import ImportForm, ImportPhotoForm
from app.schemas.imports import ImportPreview, ImportRead, ImportResult, ImportUndoResult
from app.services.imports import history, imports, photos
from app.services.imports.staging import ImportUpload

router = APIRouter(prefix="/imports", tags=["imports"])

_ImportBody = Annotated[ImportForm, Form(media_type="multipart/form-data")]


@router.get("")
async def list_imports(context: ReadOnlyContext) -> list[ImportRead]:
    """Return the imports that have not been undone, newest first."""
    return [ImportRead.model_validate(row) for row in await history.list_imports(context)]


@router.post("/preview")
async def preview_import(runtime: AppRuntime, claims: Claims, body: _ImportBody) -> ImportPreview:
    """Describe what `POST /imports` would add. Nothing is stored."""
    return await imports.preview_import(runtime, claims.user_id, await _read_upload(body))


@router.post("", response_model=ImportResult, responses=declare_event_stream("ImportEvent"))
async def create_import(
    runtime: AppRuntime, claims: Claims, request: Request, body: _ImportBody
) -> ImportResult | Response:
    """With `Accept: text/event-stream`, progress events precede the result."""
    upload = await _read_upload(body)
    if is_event_stream_accepted(request):
        return stream_import(runtime, claims.user_id, upload)
    return await imports.import_upload(runtime, claims.user_id, upload, imports.ImportProgress())


@router.post("/photos", status_code=204)
async def restore_photo(
    runtime: AppRuntime,
    claims: Claims,
    body: Annotated[ImportPhotoForm, Form(media_type="multipart/form-data")],
) -> None:
    await photos.restore_photo(runtime, claims.user_id, body.id, body.photo.file)


@router.delete("/{id}")
async def undo_import(runtime: AppRuntime, claims: Claims, id: UUID) -> ImportUndoResult:
    return await history.undo_import(runtime, claims.user_id, id)


async def _read_upload(form: ImportForm) -> ImportUpload:
    return ImportUpload(
        content=await form.file.read(),
        # expo/fetch percent-encodes the filename of a multipart field.
        file_name=unquote(form.file.filename or ""),
        timezone=form.timezone,
        options=ImportOptions(form.weight_unit, form.date_order, form.distance_unit),
    )
