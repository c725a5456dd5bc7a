import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO
from uuid import UUID

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_PHOTO_BYTES
from app.domain.photo_encoding import encode_photo
from app.models.photos import Photo
from app.services.context import UserContext

# One photo at a time bounds the memory that decoded pixels take.
_encoder_pool = ThreadPoolExecutor(max_workers=1, thread_name_prefix="photo-encoder")


async def encode_upload(file: BinaryIO, byte_count: int) -> bytes:
    if byte_count > MAX_PHOTO_BYTES:
        raise AppError(ErrorCode.PHOTO_TOO_LARGE, f"photo exceeds {MAX_PHOTO_BYTES} bytes.")
    return await asyncio.get_running_loop().run_in_executor(_encoder_pool, encode_photo, file)


def save_photo(context: UserContext, photo_id: UUID, jpeg: bytes) -> None:
    context.session.add(
        Photo(user_id=context.user.id, id=photo_id, jpeg=jpeg, created_at=context.now)
    )


async def get_photo(context: UserContext, photo_id: UUID) -> Photo:
    photo = await context.session.get(Photo, (context.user.id, photo_id))
    if photo is None:
        raise AppError(ErrorCode.NOT_FOUND, f"No Photo has id {photo_id}.")
    return photo
