"""Answers about the body weight."""

from datetime import date
from functools import partial

from app.domain.queries.queries import Aggregation, Measure
from app.domain.queries.samples import Sample
from app.domain.stats.periods import ONE_DAY, ONE_WEEK, StatsPeriod
from app.domain.stats.weight_trend import TREND_LOOKBACK, compute_trend_change_kg
from app.schemas.queries import QueryCard, QueryLink
from app.services.queries.charts import build_trend_chart
from app.services.queries.entry_samples import list_weight_samples
from app.services.queries.query import Query
from app.services.queries.series import Series, answer_series
from app.services.stats.day_totals import list_day_totals, read_day_totals_field
from app.services.stats.stats import compute_unlocked_trend, get_unlocked_start, read_stats

WEIGHT_SERIES = Series(
    Measure.WEIGHT,
    (Aggregation.LAST, Aggregation.MEAN, Aggregation.MAX, Aggregation.MIN),
    read_day_values=partial(read_day_totals_field, "weight_kg"),
    list_entry_samples=list_weight_samples,
    is_selected_by_entry=True,
)


async def answer_weight(query: Query) -> QueryCard:
    if query.aggregation in (Aggregation.CHANGE, Aggregation.TOTAL):
        return await _answer_change(query)
    return await answer_series(WEIGHT_SERIES, query)


async def answer_weight_goal(query: Query) -> QueryCard:
    goal = (await read_stats(query.context, StatsPeriod.MONTH, query.today)).weight_goal
    if goal is None:
        return query.build_empty_card()
    formatter = query.formatter
    target = formatter.format_quantity(goal.goal_kg, Measure.WEIGHT)
    current = formatter.format_quantity(goal.current_kg, Measure.WEIGHT)
    return query.build_card(
        value=goal.remaining_kg,
        figure=[] if goal.is_reached else formatter.build_figure(goal.remaining_kg, Measure.WEIGHT),
        caption=formatter.format_phrase(
            "goal_reached" if goal.is_reached else "to_goal", target=target
        ),
        progress=goal.progress,
        note=formatter.format_phrase("trend_now", weight=current),
        link=QueryLink(screen="stats", period=StatsPeriod.MONTH, date=query.today),
    )


async def _answer_change(query: Query) -> QueryCard:
    """Measure the trend over the same dates as Stats does: at least a week."""
    context, formatter = query.context, query.formatter
    first_date = min(query.dates.start - ONE_DAY, query.dates.end - ONE_WEEK)
    totals = await list_day_totals(context, first_date - TREND_LOOKBACK, query.visible_dates.end)
    trend = compute_unlocked_trend(totals, get_unlocked_start(context), query.today)
    weigh_in_dates = [day.date for day in totals if day.weight_kg is not None]
    change_kg = compute_trend_change_kg(trend, weigh_in_dates, first_date)
    if change_kg is None:
        return query.build_empty_card("too_few_weights")

    samples = _list_trend_samples(trend, first_date)
    current = formatter.format_quantity(trend[max(trend)], Measure.WEIGHT)
    return query.build_card(
        value=change_kg,
        figure=formatter.build_change_figure(change_kg, Measure.WEIGHT),
        caption=formatter.format_phrase("trend_change"),
        chart=build_trend_chart(query, samples, Measure.WEIGHT),
        note=formatter.format_phrase("trend_now", weight=current),
    )


def _list_trend_samples(trend: dict[date, float], baseline_date: date) -> list[Sample]:
    """Start the day after `baseline_date`, with the value that the change is measured from."""
    start_date = baseline_date + ONE_DAY
    values_by_date = {day: kg for day, kg in trend.items() if day >= start_date}
    if baseline_date in trend:
        values_by_date[start_date] = trend[baseline_date]
    return [Sample(day, kg) for day, kg in sorted(values_by_date.items())]
