"""The metrics of a day, week, month or year."""

from collections.abc import Sequence
from datetime import date

from app.domain.account.targets import Targets
from app.domain.billing.tiers import Feature, get_history_window_start
from app.domain.stats.day_totals import DayTotals
from app.domain.stats.insights import (
    choose_day_insight,
    choose_habit_insight,
    choose_weight_insight,
)
from app.domain.stats.periods import ONE_DAY, ONE_WEEK, StatsPeriod, get_period_range
from app.domain.stats.weight_trend import (
    TREND_LOOKBACK,
    compute_trend,
    compute_trend_change_kg,
)
from app.schemas.stats import DayMetrics, StatsDay, StatsRead
from app.services.account.targets import load_target_history
from app.services.context import UserContext
from app.services.stats.day_totals import list_day_metrics, mark_logged_days
from app.services.stats.logged_days import find_first_counted_date
from app.services.stats.logging_streak import read_logging_streak
from app.services.stats.weight_goal import find_weight_goal


async def read_stats(context: UserContext, period: StatsPeriod, day: date) -> StatsRead:
    first_weekday = context.user.effective_first_weekday
    start, end = get_period_range(period, day, first_weekday)
    previous_start = get_period_range(period, start - ONE_DAY, first_weekday).start
    change_start = min(start - ONE_DAY, end - ONE_WEEK)
    unlocked_start = get_unlocked_start(context)

    first_date = min(previous_start, change_start) - TREND_LOOKBACK
    totals = await list_day_metrics(context, first_date, end)
    history = await load_target_history(context, end)

    trend = compute_unlocked_trend(totals, unlocked_start, context.today)
    weight_goal = await find_weight_goal(context, trend, end)
    weigh_in_dates = [item.date for item in totals if item.weight_kg is not None]
    weight_change_kg = compute_trend_change_kg(trend, weigh_in_dates, change_start)
    locked_dates = [item.date for item in totals if start <= item.date < unlocked_start]
    unlocked_totals = [item for item in totals if item.date >= unlocked_start]
    previous_totals = [item for item in unlocked_totals if previous_start <= item.date < start]
    period_totals = await mark_logged_days(
        context, [item for item in unlocked_totals if item.date >= start]
    )
    targets = {item.date: history.get_targets(item.date) for item in period_totals}

    tracking = context.user.tracking
    if period == StatsPeriod.DAY and period_totals:
        insight = choose_day_insight(period_totals[0], targets[day], context.today, tracking)
    else:
        weight_insight = choose_weight_insight(
            weight_goal if tracking.weight else None, weight_change_kg
        )
        insight = weight_insight or choose_habit_insight(period_totals, targets, tracking)

    return StatsRead(
        period=period,
        start_date=start,
        end_date=end,
        first_counted_date=await find_first_counted_date(
            context, start, period_totals, unlocked_start
        ),
        days=[
            *(StatsDay(date=locked_date, is_locked=True) for locked_date in locked_dates),
            *(_build_day(item, targets[item.date], trend.get(item.date)) for item in period_totals),
        ],
        targets=history.get_targets(end),
        previous_averages=_average_metrics(previous_totals),
        weight_change_kg=weight_change_kg,
        weight_goal=weight_goal,
        insight=insight,
        streak=await read_logging_streak(context) if start == end == context.today else None,
    )


def get_unlocked_start(context: UserContext) -> date:
    if context.has_feature(Feature.FULL_HISTORY):
        return date.min
    return get_history_window_start(context.today)


def compute_unlocked_trend(
    totals: Sequence[DayTotals], unlocked_start: date, today: date
) -> dict[date, float]:
    """Return trend points, oldest first. A locked day's weight counts, but it gets no point."""
    first_date = max(unlocked_start, totals[0].date + TREND_LOOKBACK)
    trend_kg = compute_trend([item.weight_kg for item in totals])
    return {
        item.date: kg
        for item, kg in zip(totals, trend_kg, strict=True)
        if kg is not None and first_date <= item.date <= today
    }


def _build_day(totals: DayTotals, targets: Targets, weight_trend_kg: float | None) -> StatsDay:
    return StatsDay(
        **totals._asdict(),
        weight_trend_kg=weight_trend_kg,
        calorie_target=targets.calorie_target,
        water_target_glasses=targets.water_target_glasses,
    )


def _average_metrics(totals: Sequence[DayTotals]) -> DayMetrics:
    averages = {}
    columns = dict(zip(DayTotals._fields, zip(*totals, strict=True), strict=False))
    for name in DayMetrics.model_fields:
        values = [value for value in columns.get(name, ()) if value is not None]
        averages[name] = sum(values) / len(values) if values else None
    return DayMetrics(**averages)
