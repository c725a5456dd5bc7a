"""The small chart of a query card."""

from collections.abc import Sequence
from datetime import date

from app.domain.queries.queries import Aggregation, Measure
from app.domain.queries.samples import (
    BucketSize,
    Sample,
    aggregate_samples,
    choose_bucket_size,
    filter_samples,
    split_range,
)
from app.domain.stats.periods import ONE_WEEK, DateRange
from app.schemas.queries import ChartPoint, QueryChart
from app.services.queries.query import Query

MIN_POINT_COUNT = 2
MAX_TREND_POINT_COUNT = 5


def build_chart(
    query: Query,
    dates: DateRange,
    samples: Sequence[Sample],
    aggregation: Aggregation,
    measure: Measure,
    emphasized_date: date | None = None,
) -> QueryChart | None:
    """Return None if fewer than MIN_POINT_COUNT points have a value."""
    # A current week keeps its future days. A longer period would be mostly empty with them.
    is_week = dates.end - dates.start < ONE_WEEK
    shown_dates = dates if is_week else DateRange(dates.start, min(dates.end, query.today))
    size = choose_bucket_size(shown_dates)
    buckets = split_range(shown_dates, size)
    points = []
    for index, bucket in enumerate(buckets):
        value = aggregate_samples(filter_samples(samples, bucket), aggregation)
        points.append(
            ChartPoint(
                label=_build_label(query, buckets, index, size, is_week=is_week),
                value=value,
                value_text=None if value is None else query.formatter.format_number(value, measure),
                is_emphasized=bool(
                    emphasized_date and bucket.start <= emphasized_date <= bucket.end
                ),
                is_locked=query.context.is_date_locked(bucket.end),
            )
        )
    if sum(point.value is not None for point in points) < MIN_POINT_COUNT:
        return None
    return QueryChart(style="line" if measure == Measure.WEIGHT else "bars", points=points)


def build_trend_chart(
    query: Query, samples: Sequence[Sample], measure: Measure
) -> QueryChart | None:
    """Plot the first sample, the last one and evenly spaced ones between them."""
    if len(samples) < MIN_POINT_COUNT:
        return None
    step = (len(samples) - 1) / (MAX_TREND_POINT_COUNT - 1)
    indexes = sorted({round(number * step) for number in range(MAX_TREND_POINT_COUNT)})
    points = [
        ChartPoint(
            label=query.formatter.format_skeleton(sample.date, "MMMd"),
            value=sample.value,
            value_text=query.formatter.format_number(sample.value, measure),
        )
        for sample in (samples[index] for index in indexes)
    ]
    return QueryChart(style="line", points=points)


def _build_label(
    query: Query, buckets: Sequence[DateRange], index: int, size: BucketSize, *, is_week: bool
) -> str:
    start = buckets[index].start
    if is_week:
        return query.formatter.format_skeleton(start, "E")
    if size in (BucketSize.MONTH, BucketSize.YEAR):
        return query.formatter.format_skeleton(start, "MMM" if size == BucketSize.MONTH else "y")
    is_new_month = index == 0 or buckets[index - 1].start.month != start.month
    return query.formatter.format_skeleton(start, "MMMd" if is_new_month else "d")
