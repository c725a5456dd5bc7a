from uuid import UUID

from app.models.goals import Goal, GoalCheckIn
from app.schemas.goals import GoalCheckInWrite, GoalWrite
from app.services.context import UserContext
from app.services.records import save_record


async def save_goal(context: UserContext, record_id: UUID, write: GoalWrite) -> Goal:
    return await save_record(context, Goal, record_id, write.model_dump())


async def save_goal_check_in(
    context: UserContext, record_id: UUID, write: GoalCheckInWrite
) -> GoalCheckIn:
    return await save_record(context, GoalCheckIn, record_id, write.model_dump())
