"""Answers about waist, hips and body fat."""

from functools import partial

from app.domain.queries.queries import Aggregation, Measure
from app.domain.queries.samples import Sample
from app.domain.stats.periods import DateRange
from app.models.measurements import Measurement
from app.schemas.queries import QueryCard
from app.services.queries.charts import build_trend_chart
from app.services.queries.query import Query
from app.services.queries.series import Series, answer_series
from app.services.sync.records import select_records

AGGREGATIONS = (Aggregation.LAST, Aggregation.MEAN, Aggregation.MAX, Aggregation.MIN)


async def answer_measurement(field: str, measure: Measure, query: Query) -> QueryCard:
    """`field` is a column of `Measurement`. A change needs two values."""
    if query.aggregation == Aggregation.CHANGE:
        samples = await _list_samples(field, query, query.visible_dates)
        if len(samples) > 1:
            return _build_change_card(query, samples, measure)
    series = Series(measure, AGGREGATIONS, list_entry_samples=partial(_list_samples, field))
    return await answer_series(series, query)


async def _list_samples(field: str, query: Query, dates: DateRange) -> list[Sample]:
    column = getattr(Measurement, field)
    rows = await query.context.session.execute(
        select_records(query.context, Measurement)
        .with_only_columns(Measurement.date, column)
        .where(Measurement.date.between(*dates), column.is_not(None))
        .order_by(Measurement.date)
    )
    return [Sample(day, value) for day, value in rows]


def _build_change_card(query: Query, samples: list[Sample], measure: Measure) -> QueryCard:
    formatter = query.formatter
    change = samples[-1].value - samples[0].value
    return query.build_card(
        value=change,
        figure=formatter.build_change_figure(change, measure),
        caption=formatter.format_phrase("since", date=formatter.format_date(samples[0].date)),
        chart=build_trend_chart(query, samples, measure),
    )
