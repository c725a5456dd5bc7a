from uuid import UUID

from fastapi import APIRouter, Response

from app.routers.dependencies import ReadOnlyContext
from app.routers.media_types import declare_media_type
from app.services.chat import photos

router = APIRouter(tags=["chat"])

JPEG_TYPE = "image/jpeg"


@router.get("/photos/{id}", **declare_media_type(JPEG_TYPE))
async def get_photo(context: ReadOnlyContext, id: UUID) -> Response:
    photo = await photos.get_photo(context, id)
    return Response(
        photo.jpeg, media_type=JPEG_TYPE, headers={"Cache-Control": "private, no-store"}
    )
