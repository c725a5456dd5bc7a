"""Answers about waist, hips and body fat."""

from datetime import date
from functools import partial

from app.domain.queries.queries import Aggregation, Measure
from app.domain.queries.samples import Sample
from app.models.measurements import Measurement
from app.schemas.queries import QueryCard
from app.services.context import UserContext
from app.services.queries.charts import build_trend_chart
from app.services.queries.query import Query
from app.services.queries.series import Series, answer_series
from app.services.sync.records import select_records

AGGREGATIONS = (Aggregation.LAST, Aggregation.MEAN, Aggregation.MAX, Aggregation.MIN)


def define_series(field: str, measure: Measure) -> Series:
    """`field` is a column of `Measurement`."""
    return Series(measure, AGGREGATIONS, read_day_values=partial(_read_values, field))


async def answer_measurement(series: Series, query: Query) -> QueryCard:
    """A change needs two values."""
    if query.aggregation == Aggregation.CHANGE:
        samples = await series.list_samples(query, query.visible_dates)
        if len(samples) > 1:
            return _build_change_card(query, samples, series.measure)
    return await answer_series(series, query)


async def _read_values(
    field: str, context: UserContext, start_date: date, end_date: date
) -> dict[date, float]:
    column = getattr(Measurement, field)
    rows = await context.session.execute(
        select_records(context, Measurement)
        .with_only_columns(Measurement.date, column)
        .where(Measurement.date.between(start_date, end_date), column.is_not(None))
        .order_by(Measurement.date)
    )
    return dict(rows.all())


def _build_change_card(query: Query, samples: list[Sample], measure: Measure) -> QueryCard:
    formatter = query.formatter
    change = samples[-1].value - samples[0].value
    return query.build_card(
        value=change,
        figure=formatter.build_change_figure(change, measure),
        caption=formatter.format_phrase("since", date=formatter.format_date(samples[0].date)),
        chart=build_trend_chart(query, samples, measure),
    )
