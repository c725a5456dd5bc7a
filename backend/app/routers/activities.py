from fastapi import APIRouter

from app.data.activities import load_activities
from app.routers.dependencies import Claims
from app.schemas.activities import ActivityRead

router = APIRouter(tags=["catalogs"])


@router.get("/activities")
async def list_activities(_: Claims) -> list[ActivityRead]:
    return [ActivityRead.model_validate(activity) for activity in load_activities()]
