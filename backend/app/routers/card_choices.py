from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import Context
from app.schemas.cards import CardChoiceWrite
from app.schemas.record_set import RecordSet
from app.services.chat.choices import apply_choice

router = APIRouter(tags=["chat"])


@router.post("/messages/{id}/cards/{card_index}/choice")
async def choose_record(
    context: Context, id: UUID, card_index: int, body: CardChoiceWrite
) -> RecordSet:
    return await apply_choice(context, id, card_index, body.record_id)
