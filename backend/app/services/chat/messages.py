"""Storage and paging of chat messages."""

from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ARRAY, Executable, Uuid, any_, bindparam, union_all

from app.domain.chat.messages import derive_reply_id
from app.domain.sync.records import Collection, compute_next_version
from app.models.messages import Message
from app.schemas.messages import AnyCard, MessageContent
from app.schemas.pages import RecordPage
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.prebuilt_queries import fetch_user_rows
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.paging import read_row_page
from app.services.sync.record_sets import build_record_set, collect_records, select_tagged_rows
from app.services.sync.records import save_record, save_records

MESSAGE_PAGE_SIZE = 50


async def save_message(context: UserContext, message_id: UUID, content: MessageContent) -> Message:
    values = content.model_dump() | {"updated_at": compute_next_version(context.now)}
    return await save_record(context, Message, message_id, values)


async def save_message_and_reply(
    context: UserContext, message_id: UUID, message: MessageContent, reply: MessageContent
) -> list[Message]:
    version = {"updated_at": compute_next_version(context.now)}
    values_by_id = {
        message_id: message.model_dump() | version,
        derive_reply_id(message_id): reply.model_dump() | version,
    }
    return await save_records(context, Message, values_by_id)


async def read_message_page(context: UserContext, cursor: UUID | None) -> RecordPage:
    page = await read_row_page(
        context, Message, sort_column=Message.created_at, page_size=MESSAGE_PAGE_SIZE, cursor=cursor
    )
    records = await collect_messages_with_records(context, page.rows)
    return RecordPage(records=records, next_cursor=page.next_cursor)


async def collect_messages_with_records(
    context: UserContext, messages: Sequence[Message]
) -> RecordSet:
    """Return `messages` and the current state of the records on their cards."""
    read_messages = collect_records(messages).messages
    cards = [card for message in read_messages for card in message.cards]
    records = await load_card_records(context, cards)
    records.messages = read_messages
    return records


async def load_card_records(context: UserContext, cards: Sequence[AnyCard]) -> RecordSet:
    """Return the current state of the records on `cards`, deleted ones included."""
    ids_by_collection: defaultdict[Collection, list[UUID]] = defaultdict(list)
    for card in cards:
        for collection, record_id in card.list_record_keys():
            ids_by_collection[collection].append(record_id)
    if not ids_by_collection:
        return RecordSet()
    query = _build_card_records_query(frozenset(ids_by_collection))
    parameters = {f"{collection}_ids": ids for collection, ids in ids_by_collection.items()}
    return build_record_set(await fetch_user_rows(context, query, **parameters))


@lru_cache
def _build_card_records_query(collections: frozenset[Collection]) -> Executable:
    selects = []
    for collection in collections:
        model = MODELS_BY_COLLECTION[collection]
        is_on_card = model.id == any_(bindparam(f"{collection}_ids", type_=ARRAY(Uuid())))
        selects.append(select_tagged_rows(model).where(is_on_card))
    return union_all(*selects).order_by("revision")
