from collections import Counter
from uuid import UUID

from app.domain.goals.goals import GoalState
from app.models.goals import Goal
from app.schemas.coach_cards import RecapCard
from app.schemas.goals import GoalWeek
from app.services.context import UserContext
from app.services.sync.records import select_records


async def build_recap_card(context: UserContext, week: GoalWeek) -> RecapCard:
    query = select_records(context, Goal).where(
        Goal.state == GoalState.CLOSED, Goal.set_id != week.set_id
    )
    met_counts_by_set: Counter[UUID] = Counter()
    for goal in await context.session.scalars(query):
        met_counts_by_set[goal.set_id] += len(goal.met_days)
    return RecapCard(
        goal_ids=[goal.id for goal in week.goals],
        previous_best_met_count=max(met_counts_by_set.values(), default=None),
    )
