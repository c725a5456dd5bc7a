"""Dated values, their aggregation and their grouping for a chart."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from statistics import fmean

from app.domain.queries.queries import Aggregation
from app.domain.queries.ranges import count_days, get_month_range, get_year_range
from app.domain.stats.periods import ONE_DAY, ONE_WEEK, DateRange

SELECTING_AGGREGATIONS = (Aggregation.MAX, Aggregation.MIN, Aggregation.LAST)
"""Their result is one of the samples."""


@dataclass(frozen=True)
class Sample:
    """The value of one day or of one entry."""

    date: date
    value: float
    name: str | None = None


class BucketSize(StrEnum):
    DAY = auto()
    WEEK = auto()
    MONTH = auto()
    YEAR = auto()


MAX_DAYS_BY_BUCKET_SIZE = {BucketSize.DAY: 14, BucketSize.WEEK: 92, BucketSize.MONTH: 400}


def filter_samples(samples: Sequence[Sample], dates: DateRange) -> list[Sample]:
    return [sample for sample in samples if dates.start <= sample.date <= dates.end]


def select_sample(samples: Sequence[Sample], aggregation: Aggregation) -> Sample:
    """`samples` are oldest first, and not empty. The newest wins a tie."""
    if aggregation == Aggregation.LAST:
        return samples[-1]
    select = max if aggregation == Aggregation.MAX else min
    return select(reversed(samples), key=lambda sample: sample.value)


def aggregate_samples(samples: Sequence[Sample], aggregation: Aggregation) -> float | None:
    """Return None without samples: a day without entries is missing, not zero."""
    if not samples:
        return None
    if aggregation in SELECTING_AGGREGATIONS:
        return select_sample(samples, aggregation).value
    values = [sample.value for sample in samples]
    return sum(values) if aggregation == Aggregation.TOTAL else fmean(values)


def choose_bucket_size(dates: DateRange) -> BucketSize:
    sizes = (size for size, days in MAX_DAYS_BY_BUCKET_SIZE.items() if count_days(dates) <= days)
    return next(sizes, BucketSize.YEAR)


def split_range(dates: DateRange, size: BucketSize) -> list[DateRange]:
    """Weeks count from `dates.start`; months and years follow the calendar."""
    buckets = []
    start = dates.start
    while start <= dates.end:
        end = {
            BucketSize.DAY: start,
            BucketSize.WEEK: start + ONE_WEEK - ONE_DAY,
            BucketSize.MONTH: get_month_range(start).end,
            BucketSize.YEAR: get_year_range(start.year).end,
        }[size]
        buckets.append(DateRange(start, min(end, dates.end)))
        start = end + ONE_DAY
    return buckets
