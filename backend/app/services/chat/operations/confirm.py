"""Accepts a draft as it is."""

from typing import Literal

from app.schemas.base import RecordRead
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_updated_card, report_rejection
from app.services.chat.operations.base import OperationDefinition
from app.services.chat.operations.record_filter import is_draft
from app.services.chat.operations.references import ReferenceOperation, find_referenced_record
from app.services.chat.record_types import save_fields
from app.services.chat.turn_context import ChatTurnContext

PROMPT = 'confirm: entry. Accepts a draft as it is ("yes", "yes, really 75").'


class ConfirmOperation(ReferenceOperation):
    action: Literal["confirm"]


async def apply_operation(turn: ChatTurnContext, operation: ConfirmOperation) -> list[AnyCard]:
    collection, draft = await find_referenced_record(turn, operation, _prefer_drafts)
    with report_rejection(collection, draft.id):
        fields = turn.build_updated_fields(draft, {"is_draft": False})
        record = await save_fields(turn.context, collection, draft.id, fields)
        return [build_updated_card(draft, record)]


def _prefer_drafts(records: list[RecordRead]) -> list[RecordRead]:
    return list(filter(is_draft, records)) or records[:1]


DEFINITION = OperationDefinition(ConfirmOperation, PROMPT, apply_operation)
