"""Saves the records of which a user has one per date."""

from collections.abc import Mapping
from typing import Any

from app.domain.errors import AppError, ErrorCode
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.local_time import get_local_date
from app.domain.sync.records import derive_daily_id
from app.services.context import UserContext
from app.services.sync.collections import COLLECTIONS_BY_MODEL
from app.services.sync.records import RecordT, save_record


async def save_daily_record(
    context: UserContext, model: type[RecordT], values: Mapping[str, Any]
) -> RecordT:
    """Create or replace the one record of `values["date"]`."""
    if values["date"] > get_local_date(context.now + MAX_FUTURE_OFFSET, context.user.timezone):
        raise AppError(ErrorCode.DATE_IN_FUTURE, "date is after the user's current local date.")
    record_id = derive_daily_id(context.user.id, COLLECTIONS_BY_MODEL[model], values["date"])
    return await save_record(context, model, record_id, values)
