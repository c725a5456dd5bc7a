"""One metric over any date range. Chat's table of metrics defines how each is read."""

from collections.abc import Mapping
from datetime import date
from statistics import fmean

from app.domain.errors import AppError, ErrorCode
from app.domain.queries.queries import Aggregation, QueryMetric
from app.domain.queries.ranges import MIN_DATE
from app.domain.stats.periods import DateRange, list_dates
from app.domain.stats.trends import TrendMetric, choose_bucket_period, group_values, select_values
from app.domain.stats.weight_rate import fit_weight_rate, project_goal_date
from app.domain.stats.weight_trend import TREND_LOOKBACK, compute_trend, compute_trend_change_kg
from app.schemas.trends import TrendPoint, TrendRead, WeightOutlookRead
from app.services.account.targets import get_targets
from app.services.context import UserContext
from app.services.queries.metrics import METRICS
from app.services.stats.stats import get_unlocked_start
from app.services.stats.weight_goal import find_weight_goal


async def read_trend(
    context: UserContext, metric: TrendMetric, from_date: date | None, to_date: date | None
) -> TrendRead:
    """`from_date` defaults to the first unlocked value, and `to_date` to today."""
    requested = DateRange(from_date or MIN_DATE, min(to_date or context.today, context.today))
    if requested.start > requested.end:
        raise AppError(ErrorCode.VALIDATION_FAILED, "from is after to or today.", field="from")
    series = METRICS[QueryMetric(metric)].series
    if series is None or series.read_day_values is None:
        raise LookupError(f"METRICS defines no daily values for {metric}.")

    unlocked = DateRange(max(requested.start, get_unlocked_start(context)), requested.end)
    # The moving average of a weight also reads the days before the range, locked or not.
    stored_values = await series.read_day_values(
        context, unlocked.start - TREND_LOOKBACK, unlocked.end
    )
    values = select_values(stored_values, unlocked)
    dates = DateRange(from_date or min(values, default=requested.end), requested.end)
    visible = DateRange(max(dates.start, unlocked.start), dates.end)
    aggregation = series.aggregations[0]
    is_weight = metric == TrendMetric.WEIGHT
    averages = _compute_moving_averages(stored_values, visible) if is_weight else {}

    period = choose_bucket_period(dates, is_line=aggregation == Aggregation.LAST)
    first_weekday = context.user.effective_first_weekday
    value, change = _summarize_values(list(values.values()), aggregation)
    if averages:
        value = averages[max(averages)]
        change = compute_trend_change_kg(averages, list(stored_values), visible.start)
    return TrendRead(
        start_date=dates.start,
        end_date=dates.end,
        unlocked_start_date=unlocked.start if unlocked != requested else None,
        bucket_period=period,
        points=_build_points(
            group_values(values, period, first_weekday),
            group_values(averages, period, first_weekday),
            visible,
            aggregation,
        ),
        day_count=len(values),
        value=value,
        highest_value=max(values.values(), default=None),
        change=change,
        target=series.get_target and series.get_target(await get_targets(context, dates.end)),
        weight=await _read_outlook(context, values, averages, dates.end) if is_weight else None,
    )


def _compute_moving_averages(
    weights_kg: Mapping[date, float], dates: DateRange
) -> dict[date, float]:
    first_date = min(weights_kg, default=dates.end)
    days = list_dates(DateRange(first_date, dates.end))
    trend_kg = compute_trend([weights_kg.get(day) for day in days])
    return {
        day: kg
        for day, kg in zip(days, trend_kg, strict=True)
        if kg is not None and day >= dates.start
    }


def _summarize_values(
    values: list[float], aggregation: Aggregation
) -> tuple[float | None, float | None]:
    """Return the `value` and the `change` of a `TrendRead`."""
    if not values:
        return None, None
    if aggregation == Aggregation.LAST:
        return values[-1], (values[-1] - values[0] if len(values) > 1 else None)
    return _aggregate_bucket(values, aggregation), None


def _aggregate_bucket(values: list[float] | None, aggregation: Aggregation) -> float | None:
    if values is None:
        return None
    return sum(values) if aggregation == Aggregation.TOTAL else fmean(values)


def _build_points(
    values_by_bucket: Mapping[DateRange, list[float]],
    averages_by_bucket: Mapping[DateRange, list[float]],
    dates: DateRange,
    aggregation: Aggregation,
) -> list[TrendPoint]:
    return [
        TrendPoint(
            start_date=max(bucket.start, dates.start),
            end_date=min(bucket.end, dates.end),
            value=_aggregate_bucket(values_by_bucket.get(bucket), aggregation),
            moving_average=_aggregate_bucket(averages_by_bucket.get(bucket), Aggregation.MEAN),
        )
        for bucket in sorted(values_by_bucket.keys() | averages_by_bucket.keys())
    ]


async def _read_outlook(
    context: UserContext,
    weights_kg: Mapping[date, float],
    averages_kg: dict[date, float],
    end_date: date,
) -> WeightOutlookRead:
    rate = fit_weight_rate(weights_kg, end_date)
    goal = await find_weight_goal(context, averages_kg, end_date)
    is_current = end_date == context.today
    return WeightOutlookRead(
        weekly_rate_kg=rate.kg_per_week if rate else None,
        goal=goal,
        goal_date=project_goal_date(goal, rate, end_date) if goal and rate and is_current else None,
    )
