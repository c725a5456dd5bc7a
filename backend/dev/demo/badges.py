"""Claims the earned badges, so that the demo starts without a pending celebration."""

from app.domain.coach.badges import BadgeName
from app.services.badges.badges import claim_badges
from app.services.context import UserContext


async def seed_badges(context: UserContext) -> None:
    await claim_badges(context, list(BadgeName))
