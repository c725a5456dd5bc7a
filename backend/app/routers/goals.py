from uuid import UUID

from fastapi import APIRouter

from app.models.goals import Goal, GoalCheckIn
from app.routers.dependencies import Context, DeletionVersion
from app.schemas.goals import GoalCheckInRead, GoalCheckInWrite, GoalRead, GoalWrite
from app.services import goals
from app.services.records import delete_record

router = APIRouter(tags=["goals"])


@router.put("/goals/{id}")
async def save_goal(context: Context, id: UUID, body: GoalWrite) -> GoalRead:
    return GoalRead.model_validate(await goals.save_goal(context, id, body))


@router.delete("/goals/{id}")
async def delete_goal(context: Context, id: UUID, version: DeletionVersion = None) -> GoalRead:
    return GoalRead.model_validate(await delete_record(context, Goal, id, version))


@router.put("/goal-check-ins/{id}")
async def save_goal_check_in(context: Context, id: UUID, body: GoalCheckInWrite) -> GoalCheckInRead:
    return GoalCheckInRead.model_validate(await goals.save_goal_check_in(context, id, body))


@router.delete("/goal-check-ins/{id}")
async def delete_goal_check_in(
    context: Context, id: UUID, version: DeletionVersion = None
) -> GoalCheckInRead:
    return GoalCheckInRead.model_validate(await delete_record(context, GoalCheckIn, id, version))
