from uuid import UUID

from anyio import CapacityLimiter, to_process

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_PHOTO_BYTES
from app.integrations.photo_encoding import encode_photo
from app.models.photos import Photo
from app.services.context import UserContext

_ENCODER_LIMITER = CapacityLimiter(1)


async def encode_upload(upload: bytes) -> bytes:
    """Decode in a child process, one photo at a time: a large PNG takes hundreds of megabytes."""
    if len(upload) > MAX_PHOTO_BYTES:
        raise AppError(ErrorCode.PHOTO_TOO_LARGE, f"photo exceeds {MAX_PHOTO_BYTES} bytes.")
    async with _ENCODER_LIMITER:
        return await to_process.run_sync(encode_photo, upload)


def save_photo(context: UserContext, photo_id: UUID, jpeg: bytes) -> None:
    context.session.add(
        Photo(user_id=context.user.id, id=photo_id, jpeg=jpeg, created_at=context.now)
    )


async def get_photo(context: UserContext, photo_id: UUID) -> Photo:
    photo = await context.session.get(Photo, (context.user.id, photo_id))
    if photo is None:
        raise AppError(ErrorCode.NOT_FOUND, f"No Photo has id {photo_id}.")
    return photo
