from uuid import UUID

from fastapi import APIRouter, Response

from app.routers.dependencies import ReadOnlyContext
from app.services.chat import photos

router = APIRouter(tags=["chat"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.get("/photos/{id}", response_class=JpegResponse)
async def get_photo(context: ReadOnlyContext, id: UUID) -> JpegResponse:
    photo = await photos.get_photo(context, id)
    return JpegResponse(photo.jpeg, headers={"Cache-Control": "private, no-store"})
