"""The routes that the dev panel and the browser tests call."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import uuid4

from fastapi import APIRouter

from app.routers.dependencies import AppRuntime, Context
from app.schemas.auth import SignInRead
from app.schemas.base import Instant, Schema
from app.schemas.chat import ChatRequest
from app.schemas.record_set import RecordSet
from app.services.chat.answer import ChatAnswer
from app.services.chat.exchange import save_answered_exchange
from app.services.chat.turn_context import ChatTurnContext
from app.services.chat.user_state import load_user_state
from dev.fakes.clock import ShiftableClock
from dev.fakes.mail import ConsoleMailSender
from dev.logins import DevLogin, start_dev_session


class ClockSetting(Schema):
    now: Instant | None
    """Null resets the clock to system time."""


class CannedExchange(Schema):
    text: str
    answer: dict[str, Any]


def build_dev_router(clock: ShiftableClock, mail_sender: ConsoleMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/sessions")
    async def create_session(runtime: AppRuntime, body: DevLogin) -> SignInRead:
        return await start_dev_session(runtime, body)

    @router.post("/exchanges")
    async def create_exchange(context: Context, body: CannedExchange) -> RecordSet:
        """Store a message of the signed-in user as if the model had given `body.answer`."""
        request = ChatRequest(
            client_id=uuid4(), text=body.text, sent_at=context.now, timezone=context.user.timezone
        )
        turn = ChatTurnContext(context, request, await load_user_state(context, request))
        return await save_answered_exchange(turn, ChatAnswer.model_validate(body.answer))

    @router.get("/sign-in-codes")
    async def list_sign_in_codes() -> dict[str, str]:
        return mail_sender.list_sign_in_codes()

    @router.get("/clock")
    async def get_clock() -> ClockSetting:
        return ClockSetting(now=clock.get_time())

    @router.put("/clock")
    async def set_clock(body: ClockSetting) -> ClockSetting:
        clock.offset = body.now - datetime.now(UTC) if body.now else timedelta()
        return ClockSetting(now=clock.get_time())

    return router
