"""The number of consecutive logged days."""

from collections.abc import AsyncIterator
from datetime import timedelta

from app.domain.stats.day_totals import DayTotals
from app.schemas.stats import LoggingStreakRead
from app.services.context import UserContext
from app.services.stats.day_totals import list_day_totals

MAX_STREAK_DAYS = 365
DAYS_PER_QUERY = 61
"""Most streaks are short, so the days are read in pages instead of a year at once."""


async def read_logging_streak(context: UserContext) -> LoggingStreakRead:
    """Count back from yesterday to the first gap, and add today only if it is logged."""
    day_count = 0
    async for day in _iterate_days_newest_first(context):
        day_count += day.is_logged
        is_gap = not day.is_logged and day.date != context.today
        if is_gap or day_count == MAX_STREAK_DAYS:
            break
    return LoggingStreakRead(day_count=day_count, is_capped=day_count == MAX_STREAK_DAYS)


async def _iterate_days_newest_first(context: UserContext) -> AsyncIterator[DayTotals]:
    for days_ago in range(0, MAX_STREAK_DAYS + 1, DAYS_PER_QUERY):
        end_date = context.today - timedelta(days_ago)
        start_date = end_date - timedelta(DAYS_PER_QUERY - 1)
        for day in reversed(await list_day_totals(context, start_date, end_date)):
            yield day
