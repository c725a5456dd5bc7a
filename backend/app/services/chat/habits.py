"""Saves the period days and promises of an answer through the services that forms use."""

from datetime import date, timedelta
from uuid import uuid4

from app.ai.chat_answer import PeriodAnswer, PromiseAnswer
from app.domain.errors import AppError, ErrorCode
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.cycle import CycleEntry
from app.schemas.cycle import CycleDayRead, CycleDayWrite
from app.schemas.promises import PromiseWrite
from app.services.chat.turn_context import ChatTurnContext, RecordChange
from app.services.habits.cycle import save_cycle_day
from app.services.habits.promises import save_promise
from app.services.sync.records import find_record


async def save_period_day(turn: ChatTurnContext, answer: PeriodAnswer) -> RecordChange:
    """A date has one record, so a date that is already logged gets the new flow."""
    day = _shift_date(turn, -answer.days_ago)
    record_id = derive_daily_id(turn.context.user.id, Collection.CYCLE_DAYS, day)
    stored = await find_record(turn.context, CycleEntry, record_id)
    if stored and stored.deleted_at is None:
        previous = CycleDayRead.model_validate(stored)
        write = CycleDayWrite(**turn.build_updated_fields(previous, {"flow": answer.flow}))
        return RecordChange(await save_cycle_day(turn.context, write), previous)
    version = compute_next_version(turn.context.now, stored.updated_at if stored else None)
    write = CycleDayWrite(updated_at=version, date=day, flow=answer.flow)
    return RecordChange(await save_cycle_day(turn.context, write))


async def create_promise(turn: ChatTurnContext, answer: PromiseAnswer) -> RecordChange:
    write = PromiseWrite(
        updated_at=compute_next_version(turn.context.now),
        title=answer.title,
        time=answer.time.zfill(len("HH:MM")),
        repeat_days=answer.repeat_days,
        start_date=_shift_date(turn, answer.days_ahead) if answer.days_ahead else None,
        mission=answer.mission,
    )
    return RecordChange(await save_promise(turn.context, uuid4(), write))


def _shift_date(turn: ChatTurnContext, day_count: int) -> date:
    """Return the date `day_count` days after the message was written."""
    try:
        return turn.user_state.written_at.date() + timedelta(days=day_count)
    except OverflowError as error:
        message = "day_count is outside the range of dates."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date") from error
