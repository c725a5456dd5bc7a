"""Erases the content that chat cards copied from records that can no longer be restored."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, String, cast, column, func, literal, or_, select, true, union_all
from sqlalchemy.dialects.postgresql import JSONB

from app.db.engine import SessionFactory
from app.models.messages import Message
from app.services.context import UserContext, lock_user
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.records import update_derived_columns

RECORD_VALUE_FIELDS = ("previous_values", "new_values", "stated_volume_ml")
"""The fields of `MessageCard` that contain values of its record."""


async def erase_removed_facts(
    session_factory: SessionFactory, cutoff: datetime, now: datetime
) -> None:
    """Erase the text of a forgotten or replaced fact, which its card keeps for Undo."""
    query = select(Message.user_id, Message.id).where(
        Message.created_at <= cutoff, Message.cards.contains([{"kind": "memory", "removed": {}}])
    )
    async with session_factory() as session:
        message_keys = (await session.execute(query)).all()
    for user_id, message_id in message_keys:
        await _erase_card_fields(
            session_factory, (user_id, message_id), now, {"kind": "memory"}, ["removed"]
        )


async def erase_record_values(
    session_factory: SessionFactory, cutoff: datetime, now: datetime
) -> None:
    """Set `RECORD_VALUE_FIELDS` to null in each card whose record was deleted by `cutoff`."""
    async with session_factory() as session:
        card_keys = (await session.execute(_select_expired_card_keys(cutoff))).all()
    for user_id, message_id, record_id in card_keys:
        card_filter = {"record_id": str(record_id)}
        await _erase_card_fields(
            session_factory, (user_id, message_id), now, card_filter, RECORD_VALUE_FIELDS
        )


async def _erase_card_fields(
    session_factory: SessionFactory,
    message_key: tuple[UUID, UUID],
    now: datetime,
    card_filter: dict[str, str],
    field_names: Sequence[str],
) -> None:
    """Set `field_names` to null in the message's cards that have the values of `card_filter`."""
    user_id, _ = message_key
    async with session_factory.begin() as session:
        context = UserContext(session, await lock_user(session, user_id), now)
        message = await session.get_one(Message, message_key)
        cards = [
            card | dict.fromkeys(field_names) if card_filter.items() <= card.items() else card
            for card in message.cards
        ]
        await update_derived_columns(context, message, {"cards": cards})


def _select_expired_card_keys(cutoff: datetime) -> Select[UUID, UUID, UUID]:
    """Select the user, message and record ids of the cards that still have values to erase."""
    expired_records = union_all(
        *(
            select(model.user_id, model.id, literal(collection.value).label("collection")).where(
                model.deleted_at <= cutoff
            )
            for collection, model in MODELS_BY_COLLECTION.items()
        )
    ).subquery()
    cards = func.jsonb_array_elements(Message.cards).table_valued(column("value", JSONB)).lateral()
    card = cards.c.value
    return (
        select(Message.user_id, Message.id, expired_records.c.id)
        .select_from(Message)
        .join(cards, true())
        .join(expired_records, expired_records.c.user_id == Message.user_id)
        .where(
            card["collection"].astext == expired_records.c.collection,
            card["record_id"].astext == cast(expired_records.c.id, String),
            or_(*(card[field].astext.is_not(None) for field in RECORD_VALUE_FIELDS)),
        )
    )
