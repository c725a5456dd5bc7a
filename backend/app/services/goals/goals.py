"""Writes of goals and check-ins. A user has at most one open set of goals."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID, uuid4

from app.domain.billing.tiers import Feature
from app.domain.errors import AppError, ErrorCode
from app.domain.goals.goals import (
    GOAL_DAY_COUNT,
    MAX_GOALS_PER_SET,
    TARGET_RANGES,
    GoalMetric,
    GoalState,
)
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.local_time import get_local_date
from app.domain.sync.records import Collection, derive_daily_id
from app.models.goals import Goal, GoalCheckIn
from app.models.promises import DailyPromise
from app.schemas.goals import GoalCheckInWrite, GoalWrite
from app.services.context import UserContext, lock_user
from app.services.goals.goal_progress import get_due_week, list_open_goals
from app.services.sync.records import (
    delete_record,
    find_record,
    get_record,
    save_record,
    select_records,
    update_record,
)


async def save_goal(context: UserContext, goal_id: UUID, write: GoalWrite) -> Goal:
    """Save one goal of the open set, or start a set. A closed goal is returned unchanged."""
    await lock_user(context.session, context.user.id)
    stored = await find_record(context, Goal, goal_id)
    if stored and (stored.state == GoalState.CLOSED or stored.updated_at >= write.updated_at):
        return stored
    _check_target(write)
    if write.metric == GoalMetric.FASTING_HOURS:
        context.require_feature(Feature.FASTING, write.updated_at)
    open_goals = await list_open_goals(context)
    set_id = write.set_id or (open_goals[0].set_id if open_goals else uuid4())
    _check_set_capacity(open_goals, goal_id, set_id)
    if not open_goals and await list_set_goals(context, set_id):
        message = f"Goal set {set_id} is closed."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="setId")
    # A set that was accepted offline starts on the date of the write, not of its arrival.
    written_on = get_local_date(min(write.updated_at, context.now), context.user.timezone)
    start_date = open_goals[0].start_date if open_goals else written_on
    derived_values = {"set_id": set_id, "start_date": start_date, "state": GoalState.ACTIVE}
    return await save_record(context, Goal, goal_id, write.model_dump() | derived_values)


async def delete_goal(context: UserContext, goal_id: UUID, updated_at: datetime | None) -> Goal:
    goal = await delete_record(context, Goal, goal_id, updated_at)
    if goal.deleted_at:
        await _deactivate_reminders(context, goal_id)
    return goal


async def list_set_goals(context: UserContext, set_id: UUID) -> Sequence[Goal]:
    query = select_records(context, Goal).where(Goal.set_id == set_id).order_by(Goal.revision)
    return (await context.session.scalars(query)).all()


async def close_goal_set(context: UserContext, set_id: UUID) -> Sequence[Goal]:
    """Store the week's results on its goals and end their reminders. A repeat changes nothing."""
    await lock_user(context.session, context.user.id)
    goals = await list_set_goals(context, set_id)
    if not goals:
        raise AppError(ErrorCode.NOT_FOUND, f"No goal has setId {set_id}.")
    if goals[0].state == GoalState.CLOSED:
        return goals
    for progress in (await get_due_week(context, set_id)).goals:
        met_days = [number for number, day in enumerate(progress.days, start=1) if day.met]
        changes = {"state": GoalState.CLOSED, "met_days": met_days}
        await update_record(context, Goal, progress.id, changes)
        await _deactivate_reminders(context, progress.id)
    return goals


async def save_goal_check_in(
    context: UserContext, check_in_id: UUID, write: GoalCheckInWrite
) -> GoalCheckIn:
    if check_in_id != derive_daily_id(write.goal_id, Collection.GOAL_CHECK_INS, write.date):
        message = "id must be derived from goalId and date."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="id")
    _check_date(context, await get_record(context, Goal, write.goal_id), write.date)
    return await save_record(context, GoalCheckIn, check_in_id, write.model_dump())


def _check_target(write: GoalWrite) -> None:
    bounds = TARGET_RANGES.get(write.metric)
    if bounds and not bounds.minimum <= write.target <= bounds.maximum:
        message = f"target of {write.metric} must be from {bounds.minimum} to {bounds.maximum}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="target")


def _check_set_capacity(open_goals: Sequence[Goal], goal_id: UUID, set_id: UUID) -> None:
    if any(goal.set_id != set_id for goal in open_goals):
        message = f"Goal set {open_goals[0].set_id} is still open."
        raise AppError(ErrorCode.GOALS_ALREADY_ACTIVE, message)
    if sum(goal.id != goal_id for goal in open_goals) >= MAX_GOALS_PER_SET:
        message = f"Goal set {set_id} already has {MAX_GOALS_PER_SET} goals."
        raise AppError(ErrorCode.GOALS_ALREADY_ACTIVE, message)


def _check_date(context: UserContext, goal: Goal, day: date) -> None:
    if not goal.start_date <= day < goal.start_date + timedelta(days=GOAL_DAY_COUNT):
        message = f"date {day} is outside the {GOAL_DAY_COUNT} days from {goal.start_date}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date")
    if day > get_local_date(context.now + MAX_FUTURE_OFFSET, context.user.timezone):
        raise AppError(ErrorCode.DATE_IN_FUTURE, f"date {day} is after the current local date.")


async def _deactivate_reminders(context: UserContext, goal_id: UUID) -> None:
    query = select_records(context, DailyPromise).filter_by(goal_id=goal_id, active=True)
    for promise in (await context.session.scalars(query)).all():
        await update_record(context, DailyPromise, promise.id, {"active": False})
