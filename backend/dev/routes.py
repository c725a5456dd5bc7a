"""The routes that the dev panel and the browser tests call."""

from datetime import UTC, datetime, timedelta

from fastapi import APIRouter

from app.routers.dependencies import AppRuntime
from app.schemas.auth import SignInRead
from app.schemas.base import Instant, Schema
from dev.fakes.clock import ShiftableClock
from dev.fakes.mail import ConsoleMailSender
from dev.logins import DevLogin, start_dev_session


class ClockSetting(Schema):
    now: Instant | None
    """Null resets the clock to system time."""


def build_dev_router(clock: ShiftableClock, mail_sender: ConsoleMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/sessions")
    async def create_session(runtime: AppRuntime, body: DevLogin) -> SignInRead:
        return await start_dev_session(runtime, body)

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
