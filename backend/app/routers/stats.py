from fastapi import APIRouter

from app.domain.stats.periods import StatsPeriod
from app.routers.dependencies import ReadOnlyContext
from app.schemas.base import BoundedDate
from app.schemas.stats import StatsRead
from app.services.stats import stats

router = APIRouter(tags=["stats"])


@router.get("/stats")
async def read_stats(
    context: ReadOnlyContext,
    period: StatsPeriod = StatsPeriod.DAY,
    date: BoundedDate | None = None,
) -> StatsRead:
    """Return the calendar period that contains `date`, which defaults to the user's today."""
    return await stats.read_stats(context, period, date or context.today)
