from typing import Annotated

from fastapi import APIRouter, Query

from app.domain.stats.periods import StatsPeriod
from app.domain.stats.trends import TrendMetric
from app.routers.dependencies import ReadOnlyContext
from app.schemas.base import BoundedDate
from app.schemas.stats import StatsRead
from app.schemas.trends import TrendRead
from app.services.stats import stats, trends

router = APIRouter(tags=["stats"])


@router.get("/stats")
async def read_stats(
    context: ReadOnlyContext,
    period: StatsPeriod = StatsPeriod.DAY,
    date: BoundedDate | None = None,
) -> StatsRead:
    """Return the calendar period that contains `date`, which defaults to the user's today."""
    return await stats.read_stats(context, period, date or context.today)


@router.get("/trends/{metric}")
async def read_trend(
    context: ReadOnlyContext,
    metric: TrendMetric,
    from_date: Annotated[BoundedDate | None, Query(alias="from")] = None,
    to_date: Annotated[BoundedDate | None, Query(alias="to")] = None,
) -> TrendRead:
    """Return one metric over a range. `from` defaults to its first value, and `to` to today."""
    return await trends.read_trend(context, metric, from_date, to_date)
