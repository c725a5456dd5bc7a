from fastapi import APIRouter

from app.routers.dependencies import Context, ReadOnlyContext
from app.schemas.badges import BadgeClaimRead, BadgeClaimWrite, BadgeRead
from app.services.badges import badges

router = APIRouter(prefix="/badges", tags=["badges"])


@router.get("")
async def list_badges(context: ReadOnlyContext) -> list[BadgeRead]:
    return await badges.list_badges(context)


@router.post("/claims")
async def claim_badges(context: Context, body: BadgeClaimWrite) -> BadgeClaimRead:
    """Grant one device the celebration of each earned badge."""
    return BadgeClaimRead(claimed_names=await badges.claim_badges(context, body.names))
