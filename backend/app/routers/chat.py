from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Request, Response

from app.routers.chat_stream import stream_answer
from app.routers.dependencies import AppRuntime, Claims, Context, DeletionVersion, ReadOnlyContext
from app.routers.event_stream import declare_event_stream, is_event_stream_accepted
from app.schemas.chat import ChatForm, ChatRequest, ChatResult
from app.schemas.messages import MessageRead
from app.schemas.pages import RecordPage
from app.services.chat import message_deletion, message_flags, messages
from app.services.chat.turn import answer_message

router = APIRouter(tags=["chat"])


@router.post("/chat", response_model=ChatResult, responses=declare_event_stream("ChatEvent"))
async def send_chat_message(
    runtime: AppRuntime,
    claims: Claims,
    http_request: Request,
    body: Annotated[ChatForm, Form(media_type="multipart/form-data")],
) -> ChatResult | Response:
    """With `Accept: text/event-stream`, the answer is streamed while the model writes it."""
    upload = body.photo.file if body.photo else None
    request = ChatRequest(**body.model_dump(exclude={"photo"}))
    if is_event_stream_accepted(http_request):
        request_id = http_request.scope["request_id"]
        return await stream_answer(runtime, claims.user_id, request, upload, request_id)
    return await answer_message(runtime, claims.user_id, request, upload)


@router.get("/messages")
async def list_messages(context: ReadOnlyContext, cursor: UUID | None = None) -> RecordPage:
    return await messages.read_message_page(context, cursor)


@router.delete("/messages/{id}")
async def delete_message(
    context: Context, id: UUID, _version: DeletionVersion = None
) -> MessageRead:
    """Erase the text and photo of a message and of its reply or request, at any version."""
    return MessageRead.model_validate(await message_deletion.delete_message(context, id))


@router.post("/messages/{id}/flag", status_code=204)
async def flag_message(context: Context, id: UUID) -> None:
    await message_flags.flag_message(context, id)
