"""The progress of the open goal set, derived on every read so that no job has to run."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from app.domain.errors import AppError, ErrorCode
from app.domain.goals.goals import (
    GoalState,
    get_day_number,
    get_metric_value,
    get_open_state,
    is_target_reached,
)
from app.domain.stats.day_totals import DayTotals
from app.models.goals import Goal, GoalCheckIn
from app.schemas.goals import GoalDay, GoalProgress, GoalWeek
from app.services.context import UserContext
from app.services.stats.day_totals import list_day_totals
from app.services.sync.records import select_records

CheckIns = Mapping[tuple[UUID, date], bool]
"""The `met` value of each check-in, by goal id and date."""


async def list_open_goals(context: UserContext) -> Sequence[Goal]:
    query = select_records(context, Goal).where(Goal.state == GoalState.ACTIVE)
    return (await context.session.scalars(query.order_by(Goal.revision))).all()


async def find_open_week(context: UserContext) -> GoalWeek | None:
    """Return the open set with each goal's result up to today, or None if no set is open."""
    goals = await list_open_goals(context)
    if not goals:
        return None
    start_date = goals[0].start_date
    day_number = get_day_number(start_date, context.today)
    totals = await list_day_totals(context, start_date, start_date + timedelta(day_number - 1))
    check_ins = await _load_check_ins(context, start_date)
    return GoalWeek(
        set_id=goals[0].set_id,
        start_date=start_date,
        day_number=day_number,
        state=get_open_state(start_date, context.today),
        goals=[_build_progress(goal, totals, check_ins, context.today) for goal in goals],
    )


async def get_due_week(context: UserContext, set_id: UUID) -> GoalWeek:
    week = await find_open_week(context)
    if week is None or week.set_id != set_id or week.state != GoalState.RECAP_DUE:
        raise AppError(ErrorCode.RECAP_NOT_DUE, f"Goal set {set_id} is not in state recap_due.")
    return week


async def _load_check_ins(context: UserContext, start_date: date) -> CheckIns:
    query = select_records(context, GoalCheckIn).where(GoalCheckIn.date >= start_date)
    check_ins = await context.session.scalars(query)
    return {(check_in.goal_id, check_in.date): check_in.met for check_in in check_ins}


def _build_progress(
    goal: Goal, week_totals: Sequence[DayTotals], check_ins: CheckIns, today: date
) -> GoalProgress:
    days = []
    for totals in week_totals:
        is_reached = is_target_reached(goal.metric, goal.target, totals, today)
        days.append(
            GoalDay(
                date=totals.date,
                value=get_metric_value(goal.metric, totals),
                is_target_reached=is_reached,
                met=check_ins.get((goal.id, totals.date), is_reached),
            )
        )
    return GoalProgress(
        id=goal.id,
        title=goal.title,
        metric=goal.metric,
        target=goal.target,
        met_day_count=sum(day.met for day in days),
        days=days,
    )
