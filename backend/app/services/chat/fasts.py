"""Starts and ends the fasts of an answer through the service that forms use."""

from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from app.ai.chat_answer import FastAnswer
from app.domain.billing.tiers import Feature
from app.domain.chat.stated_amounts import check_amount
from app.domain.errors import AppError, ErrorCode
from app.domain.habits.fasting import FastPlan
from app.domain.sync.records import compute_next_version
from app.models.fasts import FastSession
from app.schemas.fasts import FastRead, FastWrite
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.habits.fasts import find_active_fast, save_fast


async def start_fast(turn: ChatTurnContext, answer: FastAnswer) -> RecordChange:
    if await find_active_fast(turn.context):
        raise AppError(ErrorCode.FAST_OVERLAPS, "A fast is already active.")
    start_at = turn.resolve_time(answer.days_ago, answer.time)
    return await _create_fast(turn, answer, {"start_at": start_at})


async def end_fast(turn: ChatTurnContext, answer: FastAnswer) -> RecordChange:
    """End the active fast. Without one, stated `hours` create a finished fast."""
    active_fast = await find_active_fast(turn.context)
    times = _resolve_end_times(turn, answer, active_fast)
    if active_fast:
        previous = FastRead.model_validate(active_fast)
        write = FastWrite(**turn.build_updated_fields(previous, times))
        return RecordChange(await save_fast(turn.context, previous.id, write), previous)
    if answer.hours:
        return await _create_fast(turn, answer, times)
    turn.context.require_feature(Feature.FASTING)
    raise AppError(ErrorCode.FAST_NOT_ACTIVE, "No fast is active.")


def _resolve_end_times(
    turn: ChatTurnContext, answer: FastAnswer, active_fast: FastSession | None
) -> dict[str, datetime]:
    """Return `end_at`, and the `start_at` that stated `hours` imply."""
    end_at = turn.resolve_time(answer.days_ago, answer.time)
    if not answer.hours:
        return {"end_at": end_at}
    duration = timedelta(hours=check_amount(answer.hours, "startAt"))
    if active_fast and not answer.time:
        # A timer that ran longer than `duration` keeps its start.
        end_at = min(end_at, active_fast.start_at + duration)
    return {"start_at": end_at - duration, "end_at": end_at}


async def _create_fast(
    turn: ChatTurnContext, answer: FastAnswer, times: dict[str, Any]
) -> RecordChange:
    profile = turn.user_state.profile
    write = FastWrite(
        updated_at=compute_next_version(turn.context.now),
        plan=answer.plan or (profile.fasting_plan if profile else FastPlan.HOURS_16),
        timezone=turn.request.timezone,
        **times,
    )
    return RecordChange(await save_fast(turn.context, uuid4(), write))
