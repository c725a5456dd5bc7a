"""Logs a record of which a user has one per date."""

from collections.abc import Callable
from datetime import date
from typing import Any

from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import (
    TYPED_DEVICE_ID,
    Collection,
    compute_next_version,
    derive_daily_id,
)
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card, build_updated_card, report_rejection
from app.services.chat.record_types import save_fields, tag_record
from app.services.chat.turn_context import ChatTurnContext
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import find_record


async def save_daily_fields(
    turn: ChatTurnContext,
    collection: Collection,
    day: date,
    build_fields: Callable[[Any], dict[str, Any]],
) -> AnyCard:
    """Create or update the record of `day`. `build_fields` receives the stored one, or None."""
    context = turn.context
    owner_id = TYPED_DEVICE_ID if collection == Collection.HEALTH_DAYS else context.user.id
    record_id = derive_daily_id(owner_id, collection, day)
    stored = await find_record(context, MODELS_BY_COLLECTION[collection], record_id)
    if stored and stored.deleted_at is None:
        previous = tag_record(stored).record
        with report_rejection(collection, record_id):
            fields = turn.build_updated_fields(previous, build_fields(previous))
            record = await save_fields(context, collection, record_id, fields)
            return build_updated_card(previous, record)
    stated_fields = build_fields(None)
    if not stated_fields:
        raise AppError(ErrorCode.VALIDATION_FAILED, "The operation has no value.", field="entry")
    version = compute_next_version(context.now, stored.updated_at if stored else None)
    fields = stated_fields | {"updated_at": version, "date": day}
    return build_created_card(await save_fields(context, collection, record_id, fields))
