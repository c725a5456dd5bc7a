"""The goal weight, and the weight that progress toward it starts from."""

from datetime import date

from sqlalchemy import func

from app.domain.stats.weight_trend import WeightGoal
from app.models.entries import WeightEntry
from app.models.profiles import Profile
from app.services.context import UserContext
from app.services.entries.entries import LATEST_WEIGHT_QUERY
from app.services.prebuilt_queries import fetch_user_rows, prebuild_user_query

_WEIGHT_WHEN_SET = LATEST_WEIGHT_QUERY.where(WeightEntry.at <= Profile.goal_weight_set_at)
_GOAL_QUERY = (
    prebuild_user_query(Profile)
    .with_only_columns(
        Profile.goal_weight_kg,
        Profile.goal_weight_set_at,
        func.coalesce(_WEIGHT_WHEN_SET.scalar_subquery(), Profile.start_weight_kg),
    )
    .where(Profile.goal_weight_kg.is_not(None))
)


async def find_weight_goal(
    context: UserContext, trend: dict[date, float], end_date: date
) -> WeightGoal | None:
    """A period that ended before the goal was set has no progress toward it."""
    rows = await fetch_user_rows(context, _GOAL_QUERY) if trend else []
    if not rows:
        return None
    [(goal_kg, set_at, start_kg)] = rows
    if set_at and end_date < context.get_diary_date(set_at):
        return None
    return WeightGoal(start_kg or trend[min(trend)], goal_kg, current_kg=trend[max(trend)])
