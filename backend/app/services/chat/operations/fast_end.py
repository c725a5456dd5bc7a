"""Ends the active fast. Without one, a stated duration logs a finished fast."""

from datetime import timedelta
from typing import Literal

from app.ai.chat_amounts import Duration
from app.ai.chat_fields import Timing
from app.domain.billing.tiers import Feature
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.fasting import FastPlan
from app.domain.sync.records import Collection
from app.schemas.fasts import FastRead, FastWrite
from app.schemas.messages import AnyCard
from app.services.chat.cards import build_updated_card, report_rejection
from app.services.chat.operations.base import Operation, OperationDefinition
from app.services.chat.operations.fast_start import create_fast
from app.services.chat.turn_context import ChatTurnContext
from app.services.habits.fasts import find_active_fast, save_fast

PROMPT = """\
fast_end: [hours, minutes, seconds, day, time, plan]. Also for "I fasted 16 hours", or after a past
fast_start."""


class FastEndOperation(Timing, Duration, Operation):
    action: Literal["fast_end"]
    plan: FastPlan | None = None


async def apply_operation(turn: ChatTurnContext, operation: FastEndOperation) -> list[AnyCard]:
    end_at = turn.resolve_time(operation)
    minutes = operation.convert_to_minutes()
    active_fast = await find_active_fast(turn.context)
    # A duration that ends before the active fast's start describes an earlier fast.
    if minutes and (active_fast is None or end_at < active_fast.start_at):
        times = {"start_at": end_at - timedelta(minutes=minutes), "end_at": end_at}
        return [await create_fast(turn, operation.plan, times)]
    if active_fast is None:
        turn.context.require_feature(Feature.FASTING)
        raise AppError(ErrorCode.FAST_NOT_ACTIVE, "No fast is active.")

    previous = FastRead.model_validate(active_fast)
    if minutes and not operation.time:
        # A timer that ran longer than the stated duration keeps its start.
        end_at = min(end_at, previous.start_at + timedelta(minutes=minutes))
    start_at = end_at - timedelta(minutes=minutes) if minutes else previous.start_at
    changes = {"start_at": start_at, "end_at": end_at, "plan": operation.plan or previous.plan}
    with report_rejection(Collection.FASTS, previous.id):
        write = FastWrite(**turn.build_updated_fields(previous, changes))
        return [build_updated_card(previous, await save_fast(turn.context, previous.id, write))]


DEFINITION = OperationDefinition(FastEndOperation, PROMPT, apply_operation, Collection.FASTS)
