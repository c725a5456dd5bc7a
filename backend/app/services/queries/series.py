"""Answers a query about a metric that has a value per day or per entry."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from app.domain.account.targets import Targets
from app.domain.queries.queries import Aggregation, Measure
from app.domain.queries.ranges import count_days, get_previous_range, get_trailing_range
from app.domain.queries.samples import (
    SELECTING_AGGREGATIONS,
    Sample,
    aggregate_samples,
    select_sample,
)
from app.domain.stats.periods import ONE_WEEK, DateRange, StatsPeriod
from app.schemas.queries import FigurePart, QueryCard, QueryChart, QueryLink
from app.services.account.targets import get_targets
from app.services.context import UserContext
from app.services.queries.charts import build_chart
from app.services.queries.query import Query

COUNT_MEASURES = (Measure.MEALS, Measure.WORKOUTS, Measure.DAYS)
"""Each entry or day is a sample of 1."""
COUNTABLE_MEASURES = (*COUNT_MEASURES, Measure.GLASSES, Measure.STEPS)

DayValueReader = Callable[[UserContext, date, date], Awaitable[dict[date, float]]]
"""Returns the values of an inclusive date range, oldest first. A missing day has no key."""


@dataclass(frozen=True)
class Series:
    measure: Measure
    aggregations: tuple[Aggregation, ...]
    """The meaningful ones. The first is the default."""
    read_day_values: DayValueReader | None = None
    """Reads the value that Stats and trends show for a day."""
    list_entry_samples: Callable[[Query, DateRange], Awaitable[list[Sample]]] | None = None
    """Used for a filter, and without `read_day_values`."""
    entry_measure: Measure = Measure.ENTRIES
    is_selected_by_entry: bool = False
    """Whether the highest, lowest and last value is one entry's, and not a day's."""
    get_target: Callable[[Targets], float] | None = None

    def choose_aggregation(self, query: Query) -> Aggregation:
        # The change of a daily amount is its mean, compared with the period before.
        asked = Aggregation.MEAN if query.aggregation == Aggregation.CHANGE else query.aggregation
        if asked and asked in self.aggregations:
            return asked
        # One day's mean over several entries is not what a question without an aggregation asks.
        is_day_total = count_days(query.dates) == 1 and Aggregation.TOTAL in self.aggregations
        return Aggregation.TOTAL if is_day_total else self.aggregations[0]

    def is_read_by_entry(self, query: Query) -> bool:
        is_selecting = self.choose_aggregation(query) in SELECTING_AGGREGATIONS
        needs_entries = bool(query.filter_text) or (is_selecting and self.is_selected_by_entry)
        return self.read_day_values is None or (needs_entries and bool(self.list_entry_samples))

    async def list_samples(self, query: Query, dates: DateRange) -> list[Sample]:
        if self.list_entry_samples and self.is_read_by_entry(query):
            return await self.list_entry_samples(query, dates)
        values = await self.read_day_values(query.context, *dates) if self.read_day_values else {}
        return [Sample(day, value) for day, value in values.items()]


async def answer_series(series: Series, query: Query) -> QueryCard:
    aggregation = series.choose_aggregation(query)
    samples = await series.list_samples(query, query.visible_dates)
    value = aggregate_samples(samples, aggregation)
    if value is None:
        # A workout can be logged without its distance.
        is_distance = series.measure == Measure.DISTANCE
        return query.build_empty_card("no_distance" if is_distance else "no_data")
    if aggregation in SELECTING_AGGREGATIONS:
        return await _answer_selection(series, query, samples)
    if count_days(query.dates) == 1:
        return await _answer_day(series, query, value)
    return query.build_card(
        value=value,
        figure=query.formatter.build_figure(value, series.measure),
        caption=_describe_basis(series, query, len(samples)),
        chart=build_chart(query, query.dates, samples, aggregation, series.measure),
        note=await _compare_with_previous_range(series, query, value),
    )


async def _answer_day(series: Series, query: Query, value: float) -> QueryCard:
    card = query.build_card(
        value=value,
        figure=query.formatter.build_figure(value, series.measure),
        chart=await _build_week_chart(series, query, Sample(query.dates.end, value)),
    )
    if series.get_target and not query.filter_text:
        target = series.get_target(await get_targets(query.context, query.dates.end))
        target_text = query.formatter.format_number(target, series.measure)
        card.caption = query.formatter.format_phrase("of_target", target=target_text)
    return card


async def _answer_selection(series: Series, query: Query, samples: Sequence[Sample]) -> QueryCard:
    formatter = query.formatter
    aggregation = series.choose_aggregation(query)
    sample = select_sample(samples, aggregation)
    card = query.build_card(
        value=sample.value,
        figure=formatter.build_figure(sample.value, series.measure),
        caption=formatter.format_phrase(aggregation, date=formatter.format_date(sample.date)),
        note=sample.name,
        link=QueryLink(screen="stats", period=StatsPeriod.DAY, date=sample.date),
    )
    if card.note and card.title.startswith(card.note):
        card.note = None
    if series.measure in COUNT_MEASURES:
        card.figure = [FigurePart(value=formatter.format_relative_date(sample.date))]
        card.caption = formatter.format_phrase("last_time")
    elif aggregation == Aggregation.LAST or count_days(query.dates) == 1:
        card.chart = await _build_week_chart(series, query, sample)
    else:
        card.chart = build_chart(
            query, query.dates, samples, aggregation, series.measure, emphasized_date=sample.date
        )
    return card


async def _build_week_chart(series: Series, query: Query, sample: Sample) -> QueryChart | None:
    """Show the day of `sample` after the six before it."""
    week = get_trailing_range(sample.date, ONE_WEEK.days)
    samples = await series.list_samples(query, query.clip_range(week))
    aggregation = series.choose_aggregation(query)
    return build_chart(query, week, samples, aggregation, series.measure, sample.date)


def _describe_basis(series: Series, query: Query, sample_count: int) -> str | None:
    is_by_entry = series.is_read_by_entry(query)
    count_measure = series.entry_measure if is_by_entry else Measure.DAYS
    count = query.formatter.format_quantity(sample_count, count_measure)
    if series.choose_aggregation(query) == Aggregation.MEAN:
        is_daily_amount = not is_by_entry and series.aggregations[0] != Aggregation.LAST
        phrase_key = "mean_per_day" if is_daily_amount else "mean"
        return query.formatter.format_phrase(phrase_key, count=count)
    if series.measure in COUNT_MEASURES:
        return None
    return query.formatter.format_phrase("in_count", count=count)


async def _compare_with_previous_range(series: Series, query: Query, value: float) -> str | None:
    """The total of an unfinished period is compared with as many days of the one before."""
    aggregation = series.choose_aggregation(query)
    dates = get_previous_range(query.dates)
    if query.context.is_date_locked(dates.start):
        return None
    if aggregation == Aggregation.TOTAL and query.dates.end > query.today:
        elapsed = timedelta(count_days(query.visible_dates) - 1)
        dates = DateRange(dates.start, min(dates.end, dates.start + elapsed))
    previous_value = aggregate_samples(await series.list_samples(query, dates), aggregation)
    if previous_value is None:
        return None
    formatter = query.formatter
    amount = formatter.format_quantity(abs(value - previous_value), series.measure)
    decrease_key = "fewer_than" if series.measure in COUNTABLE_MEASURES else "less_than"
    phrase_key = "more_than" if value > previous_value else decrease_key
    if amount == formatter.format_quantity(0, series.measure):
        phrase_key = "same_as"
    return formatter.format_phrase(phrase_key, amount=amount, period=formatter.format_range(dates))
