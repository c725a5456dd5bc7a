"""The number of consecutive logged days."""

from datetime import timedelta

from app.domain.stats.periods import ONE_DAY
from app.schemas.stats import LoggingStreakRead
from app.services.context import UserContext
from app.services.stats.logged_days import list_logged_dates

MAX_STREAK_DAYS = 365


async def read_logging_streak(context: UserContext) -> LoggingStreakRead:
    """Count back from yesterday to the first gap, and add today only if it is logged."""
    today = context.today
    logged_dates = await list_logged_dates(context, today - timedelta(MAX_STREAK_DAYS), today)
    last_date = today if today in logged_dates else today - ONE_DAY
    day_count = 0
    while day_count < MAX_STREAK_DAYS and last_date - timedelta(day_count) in logged_dates:
        day_count += 1
    return LoggingStreakRead(day_count=day_count, is_capped=day_count == MAX_STREAK_DAYS)
