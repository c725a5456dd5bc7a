"""A goal's target on each date, so that a change never alters a past day's result."""

from datetime import date
from typing import Any

from app.domain.goals.goals import GoalMetric, GoalState
from app.domain.stats.periods import ONE_DAY
from app.locales.goals import derive_goal_title
from app.models.goals import Goal
from app.schemas.goals import PastTarget
from app.services.context import UserContext
from app.services.sync.records import select_records, update_record


def get_goal_target(goal: Goal, day: date) -> float:
    past_targets = map(PastTarget.model_validate, goal.past_targets)
    return next((past.target for past in past_targets if day <= past.end_date), goal.target)


def build_past_targets(goal: Goal, target: float, change_date: date) -> list[dict[str, Any]]:
    """Return the `past_targets` of `goal` once `target` applies from `change_date`."""
    end_date = change_date - ONE_DAY
    has_applied = goal.start_date <= end_date and all(
        PastTarget.model_validate(past).end_date < end_date for past in goal.past_targets
    )
    if target == goal.target or not has_applied:
        return goal.past_targets
    past_target = PastTarget(target=goal.target, end_date=end_date)
    return [*goal.past_targets, past_target.model_dump(mode="json")]


async def align_water_goal(context: UserContext, glass_count: int) -> None:
    """Give an open water goal the target `glass_count` from today."""
    query = select_records(context, Goal).where(
        Goal.state == GoalState.ACTIVE,
        Goal.metric == GoalMetric.WATER_GLASSES,
        Goal.target != glass_count,
    )
    for goal in (await context.session.scalars(query)).all():
        changes = {
            "target": glass_count,
            "title": derive_goal_title(goal.metric, glass_count, context.user.locale),
            "past_targets": build_past_targets(goal, glass_count, context.today),
        }
        await update_record(context, Goal, goal.id, changes)
