"""Closes a set of goals. Its results are provisional through day 8, so that day 7 still counts."""

from collections.abc import Sequence
from uuid import UUID

from app.domain.errors import AppError, ErrorCode
from app.domain.goals.goals import GoalState, get_last_check_in_date, get_last_goal_date
from app.models.goals import Goal
from app.services.context import UserContext, lock_user
from app.services.goals.goal_progress import compute_met_days, get_due_week, list_set_goals
from app.services.goals.goal_reminders import detach_paused_reminders, pause_reminders
from app.services.sync.records import select_records, update_record


async def close_goal_set(context: UserContext, set_id: UUID) -> Sequence[Goal]:
    """Store the week's results on its goals. A repeat changes nothing."""
    await lock_user(context.session, context.user.id)
    goals = await list_set_goals(context, set_id)
    if not goals:
        raise AppError(ErrorCode.NOT_FOUND, f"No goal has setId {set_id}.")
    if goals[0].state == GoalState.CLOSED:
        return goals
    await get_due_week(context, set_id)
    for goal in goals:
        await detach_paused_reminders(context, goal.id)
    await store_results(context, goals)
    return goals


async def update_provisional_results(context: UserContext) -> None:
    query = select_records(context, Goal).where(Goal.is_provisional).order_by(Goal.revision)
    await store_results(context, (await context.session.scalars(query)).all())


async def store_results(context: UserContext, goals: Sequence[Goal]) -> None:
    """Write `goals` in order, because their revisions keep the order of a set.

    Reminders ring through day 7.
    """
    for goal in goals:
        changes = {
            "state": GoalState.CLOSED,
            "met_days": await compute_met_days(context, goal),
            "is_provisional": context.today <= get_last_check_in_date(goal.start_date),
        }
        await update_record(context, Goal, goal.id, changes)
        if context.today > get_last_goal_date(goal.start_date):
            await pause_reminders(context, goal.id)
