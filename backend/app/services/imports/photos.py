"""The photos of Haru's export, which the app uploads one by one after `haru.json`."""

from datetime import timedelta
from typing import BinaryIO
from uuid import UUID

from sqlalchemy import delete, select, union_all

from app.domain.errors import AppError, ErrorCode
from app.models.entries import MealEntry
from app.models.messages import Message
from app.models.photos import Photo
from app.services.chat.photos import encode_upload, save_photo
from app.services.context import UserContext
from app.services.rate_limits import RateLimit, enforce_rate_limit
from app.services.runtime import Runtime, open_locked_context
from app.services.sync.records import select_records

PHOTO_RATE_LIMIT = RateLimit("import_photo", max_requests=5000, window=timedelta(days=1))


async def restore_photo(runtime: Runtime, user_id: UUID, photo_id: UUID, upload: BinaryIO) -> None:
    """Store the photo that a message or a meal refers to. A stored photo is never replaced."""
    await enforce_rate_limit(runtime, PHOTO_RATE_LIMIT, str(user_id))
    jpeg = await encode_upload(upload)
    async with open_locked_context(runtime, user_id) as context:
        if await context.session.scalar(select(Photo.id).filter_by(user_id=user_id, id=photo_id)):
            return
        if not await _is_referenced(context, photo_id):
            raise AppError(ErrorCode.NOT_FOUND, f"No message or meal has photoId {photo_id}.")
        save_photo(context, photo_id, jpeg)


async def delete_unreferenced_photos(context: UserContext) -> None:
    referenced_ids = union_all(
        *(
            select(model.photo_id).where(
                model.user_id == context.user.id, model.photo_id.is_not(None)
            )
            for model in (Message, MealEntry)
        )
    )
    await context.session.execute(
        delete(Photo).where(Photo.user_id == context.user.id, Photo.id.not_in(referenced_ids))
    )


async def _is_referenced(context: UserContext, photo_id: UUID) -> bool:
    """A photo has the id of its message, so the scan of the meals is rarely needed."""
    messages = select_records(context, Message).filter_by(id=photo_id, photo_id=photo_id)
    meals = select_records(context, MealEntry).filter_by(photo_id=photo_id)
    return bool(await context.session.scalar(select(messages.exists() | meals.exists())))
