from pathlib import Path
from shutil import copyfileobj
from tempfile import TemporaryDirectory
from typing import BinaryIO
from uuid import UUID

from anyio import CapacityLimiter, to_process, to_thread

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_PHOTO_BYTES
from app.integrations.photo_encoding import encode_photo
from app.models.photos import Photo
from app.services.context import UserContext

_ENCODER_LIMITER = CapacityLimiter(1)


async def encode_upload(upload: BinaryIO) -> bytes:
    """Decode in a child process, one photo at a time. A file keeps the upload out of memory."""
    with TemporaryDirectory(prefix="haru-photo-") as directory:
        path = Path(directory, "upload")
        await to_thread.run_sync(_write_upload, upload, path)
        async with _ENCODER_LIMITER:
            return await to_process.run_sync(encode_photo, path)


def _write_upload(upload: BinaryIO, path: Path) -> None:
    with path.open("wb") as file:
        copyfileobj(upload, file)
    if path.stat().st_size > MAX_PHOTO_BYTES:
        raise AppError(ErrorCode.PHOTO_TOO_LARGE, f"photo exceeds {MAX_PHOTO_BYTES} bytes.")


def save_photo(context: UserContext, photo_id: UUID, jpeg: bytes) -> None:
    context.session.add(
        Photo(user_id=context.user.id, id=photo_id, jpeg=jpeg, created_at=context.now)
    )


async def get_photo(context: UserContext, photo_id: UUID) -> Photo:
    photo = await context.session.get(Photo, (context.user.id, photo_id))
    if photo is None:
        raise AppError(ErrorCode.NOT_FOUND, f"No Photo has id {photo_id}.")
    return photo
