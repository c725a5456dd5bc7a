"""Four periods, which put today on day 10 of a cycle."""

from datetime import timedelta

from app.domain.habits.cycle import Flow
from app.domain.sync.records import compute_next_version
from app.schemas.cycle import CycleDayWrite
from app.schemas.profiles import ProfilePatch
from app.services.account.profiles import update_profile
from app.services.context import UserContext
from app.services.habits.cycle import save_cycle_day

PERIOD_START_DAYS_AGO = (93, 66, 37, 9)
PERIOD_FLOWS = (Flow.MEDIUM, Flow.HEAVY, Flow.MEDIUM, Flow.LIGHT, Flow.LIGHT)


async def seed_cycle(context: UserContext) -> None:
    await update_profile(context, ProfilePatch(cycle_tracking=True))
    version = compute_next_version(context.now)
    for days_ago in PERIOD_START_DAYS_AGO:
        for offset, flow in enumerate(PERIOD_FLOWS):
            day = context.today - timedelta(days=days_ago - offset)
            await save_cycle_day(context, CycleDayWrite(date=day, flow=flow, updated_at=version))
