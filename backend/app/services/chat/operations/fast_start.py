"""Starts a fast."""

from datetime import datetime
from typing import Literal
from uuid import uuid4

from app.ai.chat_fields import Timing
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.fasting import FastPlan
from app.domain.sync.records import Collection, compute_next_version
from app.schemas.fasts import FastWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_created_card
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.fasts import find_active_fast, save_fast

PROMPT = "fast_start: [day, time, plan]. plan: 12:12, 14:10, 16:8, 18:6 or 20:4."


class FastStartOperation(Timing, Operation):
    action: Literal["fast_start"]
    plan: FastPlan | None = None


async def apply_operation(turn: ChatTurnContext, operation: FastStartOperation) -> list[AnyCard]:
    if await find_active_fast(turn.context):
        raise AppError(ErrorCode.FAST_OVERLAPS, "A fast is already active.")
    return [await create_fast(turn, operation.plan, {"start_at": turn.resolve_time(operation)})]


async def create_fast(
    turn: ChatTurnContext, plan: FastPlan | None, times: dict[str, datetime]
) -> AnyCard:
    profile = turn.user_state.profile
    write = FastWrite(
        updated_at=compute_next_version(turn.context.now),
        plan=plan or (profile.fasting_plan if profile else FastPlan.HOURS_16),
        timezone=turn.request.timezone,
        **times,
    )
    return build_created_card(await save_fast(turn.context, uuid4(), write))


DEFINITION = OperationDefinition(FastStartOperation, PROMPT, apply_operation, Collection.FASTS)
