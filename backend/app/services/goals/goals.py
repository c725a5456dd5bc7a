"""Writes of goals and check-ins. A user has at most one open set of goals."""

from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID, uuid4

from app.domain.billing.tiers import Feature
from app.domain.errors import AppError, ErrorCode
from app.domain.goals.goals import (
    GOAL_DAY_COUNT,
    MAX_GOALS_PER_SET,
    TARGET_RANGES,
    GoalMetric,
    GoalState,
    get_last_check_in_date,
    get_last_goal_date,
)
from app.domain.limits import MAX_FUTURE_OFFSET
from app.domain.stats.periods import ONE_DAY
from app.domain.sync.records import Collection, derive_daily_id
from app.locales.goals import derive_goal_title, identify_goal
from app.models.goals import Goal, GoalCheckIn
from app.schemas.goals import GoalCheckInWrite, GoalWrite
from app.services.account.targets import get_targets, update_targets
from app.services.context import UserContext, lock_user
from app.services.goals.goal_closing import store_results
from app.services.goals.goal_progress import list_last_closed_goals, list_open_goals, list_set_goals
from app.services.goals.goal_reminders import continue_reminders, pause_reminders
from app.services.goals.goal_targets import build_past_targets
from app.services.sync.records import (
    delete_record,
    find_record,
    get_record,
    save_record,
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
    # A write that was made offline applies from its own date, not from its arrival.
    written_on = _get_write_date(context, write.updated_at)
    last_goals = await list_last_closed_goals(context)
    is_edit = stored is not None and stored.deleted_at is None
    values = write.model_dump() | {
        "set_id": set_id,
        "state": GoalState.ACTIVE,
        "start_date": _choose_start_date(open_goals, last_goals, written_on),
        "title": derive_goal_title(write.metric, write.target, context.user.locale) or write.title,
        "past_targets": build_past_targets(stored, write.target, written_on) if stored else [],
    }
    goal = await save_record(context, Goal, goal_id, values)
    if goal.metric == GoalMetric.WATER_GLASSES:
        await _align_water_target(context, round(goal.target))
    for last_goal in last_goals:
        if not is_edit and _get_goal_identity(last_goal) == _get_goal_identity(goal):
            await continue_reminders(context, last_goal, goal)
    return goal


async def delete_goal(context: UserContext, goal_id: UUID, updated_at: datetime | None) -> Goal:
    goal = await delete_record(context, Goal, goal_id, updated_at)
    if goal.deleted_at:
        await pause_reminders(context, goal_id)
    return goal


async def save_goal_check_in(
    context: UserContext, check_in_id: UUID, write: GoalCheckInWrite
) -> GoalCheckIn:
    if check_in_id != derive_daily_id(write.goal_id, Collection.GOAL_CHECK_INS, write.date):
        message = "id must be derived from goalId and date."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="id")
    await lock_user(context.session, context.user.id)
    goal = await get_record(context, Goal, write.goal_id)
    _check_date(context, goal, write.date)
    if goal.state == GoalState.CLOSED and not _is_within_check_in_period(
        context, goal, write.updated_at
    ):
        message = f"Goal {goal.id} accepts no check-in after day {GOAL_DAY_COUNT + 1}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date")
    check_in = await save_record(context, GoalCheckIn, check_in_id, write.model_dump())
    await _update_closed_results(context, goal, check_in)
    return check_in


async def delete_goal_check_in(
    context: UserContext, check_in_id: UUID, updated_at: datetime | None
) -> GoalCheckIn:
    check_in = await delete_record(context, GoalCheckIn, check_in_id, updated_at)
    await _update_closed_results(
        context, await get_record(context, Goal, check_in.goal_id), check_in
    )
    return check_in


async def _update_closed_results(context: UserContext, goal: Goal, check_in: GoalCheckIn) -> None:
    if goal.state == GoalState.CLOSED and _is_within_check_in_period(
        context, goal, check_in.updated_at
    ):
        await store_results(context, await list_set_goals(context, goal.set_id))


def _is_within_check_in_period(context: UserContext, goal: Goal, version: datetime) -> bool:
    return _get_write_date(context, version) <= get_last_check_in_date(goal.start_date)


def _get_write_date(context: UserContext, version: datetime) -> date:
    return context.get_diary_date(min(version, context.now))


def _choose_start_date(
    open_goals: Sequence[Goal], last_goals: Sequence[Goal], written_on: date
) -> date:
    """A new set never overlaps the seven days of the previous one."""
    if open_goals:
        return open_goals[0].start_date
    return max(
        [written_on, *(get_last_goal_date(goal.start_date) + ONE_DAY for goal in last_goals)]
    )


def _get_goal_identity(goal: Goal) -> str:
    """Return a value that a goal keeps from one set to the next, whatever its level."""
    kind, _ = identify_goal(goal.metric, goal.target, goal.title)
    return kind or goal.title


async def _align_water_target(context: UserContext, glass_count: int) -> None:
    if (await get_targets(context, context.today)).water_target_glasses != glass_count:
        await update_targets(context, water_target_glasses=glass_count)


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
    if not goal.start_date <= day <= get_last_goal_date(goal.start_date):
        message = f"date {day} is outside the {GOAL_DAY_COUNT} days from {goal.start_date}."
        raise AppError(ErrorCode.VALIDATION_FAILED, message, field="date")
    if day > context.get_diary_date(context.now + MAX_FUTURE_OFFSET):
        raise AppError(ErrorCode.DATE_IN_FUTURE, f"date {day} is after the current local date.")
