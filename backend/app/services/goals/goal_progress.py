"""The progress of a goal set, derived from its entries and check-ins on every read."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import bindparam

from app.domain.errors import AppError, ErrorCode
from app.domain.goals.goals import (
    GOAL_DAY_COUNT,
    GoalMetric,
    GoalState,
    get_day_number,
    get_metric_value,
    get_open_state,
    is_target_reached,
)
from app.domain.stats.day_totals import DayTotals
from app.locales.goals import derive_goal_title
from app.models.goals import Goal, GoalCheckIn
from app.schemas.goals import GoalDay, GoalProgress, GoalWeek
from app.services.context import UserContext
from app.services.goals.goal_targets import get_goal_target
from app.services.prebuilt_queries import execute_for_user, fetch_user_rows, prebuild_record_query
from app.services.stats.day_totals import list_day_totals
from app.services.sync.records import select_records

CheckIns = Mapping[tuple[UUID, date], bool]
"""The `met` value of each check-in, by goal id and date."""

_OPEN_GOALS_QUERY = (
    prebuild_record_query(Goal).where(Goal.state == GoalState.ACTIVE).order_by(Goal.revision)
)
_CHECK_INS_QUERY = (
    prebuild_record_query(GoalCheckIn)
    .with_only_columns(GoalCheckIn.goal_id, GoalCheckIn.date, GoalCheckIn.met)
    .where(GoalCheckIn.date >= bindparam("start_date"))
)


async def list_open_goals(context: UserContext) -> Sequence[Goal]:
    return (await execute_for_user(context, _OPEN_GOALS_QUERY)).scalars().all()


async def list_set_goals(context: UserContext, set_id: UUID) -> Sequence[Goal]:
    query = select_records(context, Goal).where(Goal.set_id == set_id).order_by(Goal.revision)
    return (await context.session.scalars(query)).all()


async def list_last_closed_goals(context: UserContext) -> Sequence[Goal]:
    query = select_records(context, Goal).where(Goal.state == GoalState.CLOSED)
    last_goal = await context.session.scalar(query.order_by(Goal.start_date.desc()).limit(1))
    return await list_set_goals(context, last_goal.set_id) if last_goal else []


async def find_open_week(
    context: UserContext, loaded_totals: Sequence[DayTotals] = ()
) -> GoalWeek | None:
    """Return the open set with each goal's result up to today, or None if no set is open.

    If `loaded_totals` covers the set's days, they are not read again.
    """
    goals = await list_open_goals(context)
    if not goals:
        return None
    start_date = goals[0].start_date
    return GoalWeek(
        set_id=goals[0].set_id,
        start_date=start_date,
        day_number=get_day_number(start_date, context.today),
        state=get_open_state(start_date, context.today),
        goals=await _compute_progress(context, goals, loaded_totals),
    )


async def list_progress_on_date(context: UserContext, day: date) -> list[GoalProgress]:
    """Return the goals whose seven days include `day`, even if their set is already closed."""
    query = select_records(context, Goal).where(
        Goal.start_date.between(day - timedelta(GOAL_DAY_COUNT - 1), day)
    )
    goals = (await context.session.scalars(query.order_by(Goal.revision))).all()
    # Sets of the first release can overlap by one day; the later set has that day.
    start_date = max((goal.start_date for goal in goals), default=None)
    set_goals = [goal for goal in goals if goal.start_date == start_date]
    return await _compute_progress(context, set_goals) if set_goals else []


async def compute_met_days(context: UserContext, goal: Goal) -> list[int]:
    [progress] = await _compute_progress(context, [goal])
    return [number for number, day in enumerate(progress.days, start=1) if day.met]


async def read_met_days(context: UserContext, closed_goal: Goal) -> list[int]:
    """The stored `met_days` of a provisional goal can lack its latest entries."""
    if closed_goal.is_provisional:
        return await compute_met_days(context, closed_goal)
    return closed_goal.met_days


async def get_due_week(context: UserContext, set_id: UUID) -> GoalWeek:
    week = await find_open_week(context)
    if week is None or week.set_id != set_id or week.state != GoalState.RECAP_DUE:
        raise AppError(ErrorCode.RECAP_NOT_DUE, f"Goal set {set_id} is not in state recap_due.")
    return week


async def _compute_progress(
    context: UserContext, goals: Sequence[Goal], loaded_totals: Sequence[DayTotals] = ()
) -> list[GoalProgress]:
    """`goals` belong to one set."""
    start_date = goals[0].start_date
    day_number = get_day_number(start_date, context.today)
    end_date = start_date + timedelta(day_number - 1)
    totals = [day for day in loaded_totals if start_date <= day.date <= end_date]
    if len(totals) < day_number:
        totals = await list_day_totals(context, start_date, end_date)
    check_ins = await _load_check_ins(context, start_date)
    return [_build_progress(context, goal, totals, check_ins) for goal in _sort_goals(goals)]


def _sort_goals(goals: Sequence[Goal]) -> list[Goal]:
    """Return `goals` in the display order of the app's `compareGoals`."""
    return sorted(goals, key=lambda goal: (list(GoalMetric).index(goal.metric), goal.id))


async def _load_check_ins(context: UserContext, start_date: date) -> CheckIns:
    rows = await fetch_user_rows(context, _CHECK_INS_QUERY, start_date=start_date)
    return {(goal_id, day): met for goal_id, day, met in rows}


def _build_progress(
    context: UserContext, goal: Goal, week_totals: Sequence[DayTotals], check_ins: CheckIns
) -> GoalProgress:
    days = []
    for totals in week_totals:
        target = get_goal_target(goal, totals.date)
        is_reached = is_target_reached(goal.metric, target, totals, context.today)
        days.append(
            GoalDay(
                date=totals.date,
                value=get_metric_value(goal.metric, totals),
                target=target,
                is_target_reached=is_reached,
                met=check_ins.get((goal.id, totals.date), is_reached),
            )
        )
    return GoalProgress(
        id=goal.id,
        title=derive_goal_title(goal.metric, goal.target, context.user.locale) or goal.title,
        metric=goal.metric,
        target=goal.target,
        met_day_count=sum(day.met for day in days),
        days=days,
    )
