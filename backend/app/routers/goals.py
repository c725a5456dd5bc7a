from uuid import UUID

from fastapi import APIRouter

from app.routers.dependencies import AppRuntime, Claims, Context, DeletionVersion, ReadOnlyContext
from app.schemas.chat import ChatResult
from app.schemas.goals import (
    GoalCheckInRead,
    GoalCheckInWrite,
    GoalProposals,
    GoalRead,
    GoalWeek,
    GoalWrite,
)
from app.services.account import profiles
from app.services.goals import goal_closing, goal_progress, goal_proposals, goal_recap, goals

router = APIRouter(tags=["goals"])


@router.get("/goals/proposals")
async def propose_goals(context: ReadOnlyContext) -> GoalProposals:
    profile = await profiles.get_profile(context)
    body = await profiles.load_body_measurements(context)
    return await goal_proposals.propose_goals(context, profile, body, context.user.tracking)


@router.get("/goals/progress")
async def read_goal_progress(context: ReadOnlyContext) -> GoalWeek | None:
    return await goal_progress.find_open_week(context)


@router.put("/goals/{id}")
async def save_goal(context: Context, id: UUID, body: GoalWrite) -> GoalRead:
    return GoalRead.model_validate(await goals.save_goal(context, id, body))


@router.delete("/goals/{id}")
async def delete_goal(context: Context, id: UUID, version: DeletionVersion = None) -> GoalRead:
    return GoalRead.model_validate(await goals.delete_goal(context, id, version))


@router.post("/goal-sets/{id}/recap")
async def recap_goal_set(runtime: AppRuntime, claims: Claims, id: UUID) -> ChatResult:
    return await goal_recap.recap_goal_set(runtime, claims.user_id, id)


@router.post("/goal-sets/{id}/close")
async def close_goal_set(context: Context, id: UUID) -> list[GoalRead]:
    return [
        GoalRead.model_validate(goal) for goal in await goal_closing.close_goal_set(context, id)
    ]


@router.put("/goal-check-ins/{id}")
async def save_goal_check_in(context: Context, id: UUID, body: GoalCheckInWrite) -> GoalCheckInRead:
    return GoalCheckInRead.model_validate(await goals.save_goal_check_in(context, id, body))


@router.delete("/goal-check-ins/{id}")
async def delete_goal_check_in(
    context: Context, id: UUID, version: DeletionVersion = None
) -> GoalCheckInRead:
    return GoalCheckInRead.model_validate(await goals.delete_goal_check_in(context, id, version))
