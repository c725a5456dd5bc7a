"""Logged cycle days, pauses and the prediction that follows from them."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import update

from app.domain.errors import AppError, ErrorCode
from app.domain.habits.cycle import (
    MAX_DAYS_AFTER_START_IN_PERIOD,
    Flow,
    Pause,
    Period,
    PeriodDay,
    find_unconfirmed_start,
    group_periods,
)
from app.domain.habits.cycle_prediction import CyclePrediction, predict_cycle
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.local_time import get_local_date
from app.domain.stats.periods import DateRange, list_dates
from app.domain.sync.records import Collection, compute_next_version, derive_daily_id
from app.models.cycle import CycleEntry, CyclePause
from app.schemas.cycle import CycleDayWrite
from app.services.context import UserContext
from app.services.sync.records import find_record, save_record, select_records, select_user_rows

# About three years of periods. A prediction needs seven, plus those of cycles that do not count.
MAX_PREDICTION_DAYS = 200
MAX_PREDICTION_PAUSES = 50


async def save_cycle_day(context: UserContext, write: CycleDayWrite) -> CycleEntry:
    """Create or replace the one record of `write.date`."""
    if write.date > get_local_date(context.now + MAX_FUTURE_OFFSET, context.user.timezone):
        raise AppError(ErrorCode.DATE_IN_FUTURE, "date is after the user's current local date.")
    record_id = derive_daily_id(context.user.id, Collection.CYCLE_DAYS, write.date)
    return await save_record(context, CycleEntry, record_id, write.model_dump())


async def end_period(
    context: UserContext, end_date: date, start_date: date | None = None
) -> list[CycleEntry]:
    """Log flow on the unlogged days from a period's start to `end_date`, and return those days.

    `start_date` defaults to the start of the latest period up to `end_date`.
    """
    if start_date is None:
        periods = _group_recent_periods(await _list_recent_days(context))
        start_date = max((item.start for item in periods if item.start <= end_date), default=None)
    if (
        start_date is None
        or not 0 <= (end_date - start_date).days <= MAX_DAYS_AFTER_START_IN_PERIOD
    ):
        message = f"No period starts within {MAX_DAYS_AFTER_START_IN_PERIOD} days before end_date."
        raise AppError(ErrorCode.PERIOD_START_REQUIRED, message)

    new_days = []
    for day in list_dates(DateRange(start_date, end_date)):
        record_id = derive_daily_id(context.user.id, Collection.CYCLE_DAYS, day)
        stored = await find_record(context, CycleEntry, record_id)
        if stored is None or stored.deleted_at is not None:
            version = compute_next_version(context.now, stored.updated_at if stored else None)
            write = CycleDayWrite(date=day, flow=Flow.MEDIUM, updated_at=version)
            new_days.append(await save_cycle_day(context, write))
    return new_days


async def list_cycle_days(context: UserContext, year: int) -> Sequence[CycleEntry]:
    is_in_year = CycleEntry.date.between(date(year, 1, 1), date(year, 12, 31))
    query = select_records(context, CycleEntry).where(is_in_year).order_by(CycleEntry.date)
    return (await context.session.scalars(query)).all()


async def list_cycle_years(context: UserContext, before: date) -> list[int]:
    """Return the years that span the cycle days earlier than `before`."""
    query = select_records(context, CycleEntry).order_by(CycleEntry.date).limit(1)
    first_day = await context.session.scalar(query)
    if first_day is None or first_day.date >= before:
        return []
    return list(range(first_day.date.year, before.year + 1))


async def record_pause_change(context: UserContext, *, is_paused: bool) -> None:
    """Start or end a pause today. Call it when `Profile.cycle_predictions_paused` changes."""
    if is_paused:
        pause = CyclePause(user_id=context.user.id, start_date=context.calendar_date, end_date=None)
        await context.session.merge(pause)
    else:
        await context.session.execute(
            update(CyclePause)
            .where(CyclePause.user_id == context.user.id, CyclePause.end_date.is_(None))
            .values(end_date=context.calendar_date)
        )


async def find_prediction(context: UserContext) -> CyclePrediction | None:
    days = await _list_recent_days(context)
    pauses = await _list_recent_pauses(context)
    return predict_cycle(
        _group_recent_periods(days), pauses, context.calendar_date, find_unconfirmed_start(days)
    )


async def _list_recent_pauses(context: UserContext) -> list[Pause]:
    pauses = await context.session.scalars(
        select_user_rows(context, CyclePause)
        .order_by(CyclePause.start_date.desc())
        .limit(MAX_PREDICTION_PAUSES)
    )
    return [Pause(pause.start_date, pause.end_date) for pause in pauses]


async def _list_recent_days(context: UserContext) -> list[PeriodDay]:
    query = (
        select_records(context, CycleEntry)
        .with_only_columns(
            CycleEntry.date, CycleEntry.is_cycle_excluded, CycleEntry.is_period_start
        )
        .where(CycleEntry.flow != Flow.SPOTTING)
        .order_by(CycleEntry.date.desc())
        .limit(MAX_PREDICTION_DAYS)
    )
    rows = await context.session.execute(query)
    return [PeriodDay(*row) for row in rows.all()]


def _group_recent_periods(days: Sequence[PeriodDay]) -> list[Period]:
    periods = group_periods(days)
    may_be_truncated = len(days) == MAX_PREDICTION_DAYS and len(periods) > 1
    return periods[1:] if may_be_truncated else periods
