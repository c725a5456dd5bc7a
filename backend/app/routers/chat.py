from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from app.routers.dependencies import AppRuntime, Claims, Context
from app.schemas.chat import ChatRequest, ChatResult, MessagePage
from app.services import messages
from app.services.chat.turn import answer_message

router = APIRouter(tags=["chat"])


@router.post("/chat")
async def send_chat_message(
    runtime: AppRuntime,
    claims: Claims,
    body: Annotated[ChatRequest, Form(media_type="multipart/form-data")],
) -> ChatResult:
    return await answer_message(runtime, claims.user_id, body)


@router.get("/messages")
async def list_messages(context: Context, cursor: UUID | None = None) -> MessagePage:
    return await messages.read_message_page(context, cursor)
