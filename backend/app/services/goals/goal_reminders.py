"""The promises that remind of a goal."""

from collections.abc import Sequence
from uuid import UUID

from app.models.goals import Goal
from app.models.promises import DailyPromise
from app.services.context import UserContext
from app.services.habits.promises import update_promise
from app.services.sync.records import select_records


async def pause_reminders(context: UserContext, goal_id: UUID) -> None:
    for promise in await _list_reminders(context, goal_id):
        if promise.active:
            await update_promise(context, promise.id, active=False)


async def detach_paused_reminders(context: UserContext, goal_id: UUID) -> None:
    """Unlink the reminders that the user paused, so that the next set does not resume them."""
    for promise in await _list_reminders(context, goal_id):
        if not promise.active:
            await update_promise(context, promise.id, goal_id=None)


async def continue_reminders(context: UserContext, previous_goal: Goal, goal: Goal) -> None:
    """Move the reminders of `previous_goal` to `goal`. A title that the user wrote is kept."""
    for promise in await _list_reminders(context, previous_goal.id):
        title = goal.title if promise.title == previous_goal.title else promise.title
        await update_promise(context, promise.id, goal_id=goal.id, title=title, active=True)


async def _list_reminders(context: UserContext, goal_id: UUID) -> Sequence[DailyPromise]:
    query = select_records(context, DailyPromise).filter_by(goal_id=goal_id)
    return (await context.session.scalars(query)).all()
