"""Answers a question about the user's stored data with a card."""

from datetime import date

from sqlalchemy import func, select

from app.domain.queries.filters import is_generic_filter
from app.domain.queries.queries import Aggregation, QueryMetric, is_query_hidden
from app.domain.queries.ranges import MIN_DATE, parse_range
from app.domain.queries.samples import SELECTING_AGGREGATIONS
from app.domain.stats.periods import DateRange
from app.domain.text import normalize_text
from app.schemas.queries import QueryCard
from app.services.context import UserContext
from app.services.queries.formatter import QueryFormatter
from app.services.queries.metrics import METRICS
from app.services.queries.query import Query
from app.services.sync.collections import COLLECTIONS
from app.services.sync.records import select_records

ALL_TIME = "all"
DEFAULT_TREND_RANGE = "last_30_days"
CALENDAR_METRICS = {
    QueryMetric.ACTIVE_FAST,
    QueryMetric.CYCLE,
    QueryMetric.PROMISES,
    QueryMetric.SLEEP,
    QueryMetric.STEPS,
}


async def answer_query(
    context: UserContext,
    today: date,
    metric: QueryMetric,
    *,
    calendar_date: date | None = None,
    range_text: str | None = None,
    aggregation: Aggregation | None = None,
    filter_text: str | None = None,
) -> QueryCard:
    """`range_text` is relative to `today`, the diary date on which the question was asked.

    For CALENDAR_METRICS it is relative to `calendar_date`, which defaults to `today`.
    """
    if is_generic_filter(filter_text or ""):
        filter_text = None
    if metric == QueryMetric.STREAK and filter_text:
        metric = QueryMetric.PROMISES
    if calendar_date and metric in CALENDAR_METRICS:
        today = calendar_date
    tracking = context.user.tracking
    if metric == QueryMetric.LEFT_TODAY and not tracking.calories and tracking.water:
        metric, range_text = QueryMetric.WATER, None
    definition = METRICS[metric]
    formatter = QueryFormatter(context.user, today)
    dates, range_label = DateRange(today, today), None
    if definition.default_range:
        text = range_text or _choose_default_range(definition.default_range, aggregation)
        dates, range_label = await _resolve_range(context, formatter, text, today)
    query = Query(
        context=context,
        formatter=formatter,
        today=today,
        metric=metric,
        topic=definition.topic,
        aggregation=aggregation,
        filter_text=filter_text if definition.is_filterable else None,
        dates=dates,
        range_label=range_label,
    )
    if is_query_hidden(metric, definition.topic, tracking):
        return query.build_hidden_card()
    if query.visible_dates.start > query.visible_dates.end:
        return query.build_locked_card()
    return await definition.answer_query(query)


def _choose_default_range(metric_default: str, aggregation: Aggregation | None) -> str:
    if aggregation in SELECTING_AGGREGATIONS:
        return ALL_TIME
    is_trend = aggregation in (Aggregation.MEAN, Aggregation.CHANGE)
    return DEFAULT_TREND_RANGE if is_trend else metric_default


async def _resolve_range(
    context: UserContext, formatter: QueryFormatter, text: str, today: date
) -> tuple[DateRange, str]:
    """Return the dates and their label."""
    if normalize_text(text).startswith(ALL_TIME):
        first_date = min(await _find_first_record_date(context) or today, today)
        return DateRange(max(first_date, MIN_DATE), today), formatter.format_phrase("all_time")
    dates = parse_range(text, today, context.user.effective_first_weekday)
    if dates.start == dates.end:
        return dates, formatter.format_relative_date(dates.start)
    return dates, formatter.format_range(dates)


async def _find_first_record_date(context: UserContext) -> date | None:
    first_dates = [
        select_records(context, definition.model)
        .with_only_columns(func.min(definition.date_column))
        .scalar_subquery()
        for definition in COLLECTIONS.values()
        if definition.date_column is not None
    ]
    first_date: date | None = await context.session.scalar(select(func.least(*first_dates)))
    return first_date
