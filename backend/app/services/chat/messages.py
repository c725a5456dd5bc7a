"""Storage and paging of chat messages."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from app.domain.chat.messages import derive_reply_id
from app.domain.sync.records import Collection, compute_next_version
from app.models.messages import Message
from app.models.synced import SyncedRecord
from app.schemas.messages import MessageContent
from app.schemas.pages import RecordPage
from app.schemas.record_set import RecordSet
from app.services.context import UserContext
from app.services.sync.collections import MODELS_BY_COLLECTION
from app.services.sync.paging import read_row_page
from app.services.sync.record_sets import collect_records
from app.services.sync.records import save_record, save_records, select_records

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
    ids_by_collection: defaultdict[Collection, set[UUID]] = defaultdict(set)
    for message in messages:
        for card in MessageContent.model_validate(message).cards:
            for collection, record_id in card.list_record_keys():
                ids_by_collection[collection].add(record_id)

    records: list[SyncedRecord] = list(messages)
    for collection, record_ids in ids_by_collection.items():
        model = MODELS_BY_COLLECTION[collection]
        query = select_records(context, model, include_deleted=True).where(model.id.in_(record_ids))
        records.extend(await context.session.scalars(query))
    return collect_records(records)
